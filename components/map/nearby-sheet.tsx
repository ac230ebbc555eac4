import BottomSheet, { useBottomSheetScrollableCreator, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { LocationBanner } from "@/components/calls/location-banner";
import { StreetsNotice } from "@/components/map-regions/streets-notice";
import { StreetsPanel } from "@/components/map-regions/streets-panel";
import type { ActiveStreetOffer } from "@/components/map-regions/use-street-offer";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SheetHandle } from "@/components/ui/sheet-handle";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useStartedRoute } from "@/hooks/use-started-route";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { updateDeviceState } from "@/services/settings";
import type { Viewport } from "@/utils/map/map-camera";

import { usePanelStyles } from "./map-panel";
import { NearbyCallList } from "./nearby-call-list";
import type { CallMap } from "./use-call-map";

/** The height at the default text size. */
const INITIAL_HEADER_HEIGHT = 72;
const DEFAULT_SNAP_INDEX = 1;
const EXPANDED_INDEX = 2;

/** Replaces the library's background, which screen readers announce with an untranslated label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, usePanelStyles().surface]} />;
}

interface NearbySheetProps {
  callMap: CallMap;
  /** The sheet rests on the bottom inset and expands to the top one. */
  viewport: Viewport;
  /** Rendered above the sheet, and moved with it. */
  controls: ReactNode;
  /** Leads the sheet as a panel. Once dismissed, or where a panel has no room, it is the list's first row. */
  streetOffer: ActiveStreetOffer | undefined;
}

/** The draggable list of calls by distance. */
export function NearbySheet({
  callMap,
  viewport: { height, insets },
  controls,
  streetOffer,
}: NearbySheetProps): ReactElement {
  const panelStyles = usePanelStyles();
  const { t } = useTranslator();
  const { isNarrow, isLargeText } = useWidthClass();
  const isRouteStarted = useStartedRoute() !== undefined;
  const navigation = useNavigation();
  const context = useServiceContext();
  const isOfferDismissed = useRecords(({ device }) => device.isStreetOfferDismissed);
  const ScrollComponent = useBottomSheetScrollableCreator();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const wasCovered = useRef(false);
  const [mountCount, setMountCount] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const { displayMode, pinnedCalls, unpinnedCalls, location } = callMap;

  const hasStreetsPanel = streetOffer !== undefined && !isNarrow && !isOfferDismissed;
  const expandedHeight = height - insets.top;
  const defaultSnapHeight = Math.max(insets.bottom, headerHeight + (hasStreetsPanel ? SPACING.xs : MIN_TOUCH_SIZE));
  const snapPoints = [headerHeight, defaultSnapHeight, expandedHeight];
  const defaultSnapTop = height - defaultSnapHeight;
  const sheetTop = useSharedValue(defaultSnapTop);
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), defaultSnapTop) - height }],
  }));

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isCovered = layout.height === 0;
    // A covered screen can report an empty layout, from which the library derives a wrong position. It starts anew.
    if (wasCovered.current && !isCovered) {
      setMountCount(mountCount + 1);
      setIsExpanded(false);
    }
    wasCovered.current = isCovered;
    if (!isCovered) setHeaderHeight(Math.max(INITIAL_HEADER_HEIGHT, layout.height));
  }

  const sections = [
    { key: "pinned", title: "", items: pinnedCalls },
    { key: "unpinned", title: t("calls.group.notOnMap"), items: unpinnedCalls },
  ];
  const title = location.position ? t("map.nearestFirst") : t("map.byName");
  const counts = [
    t("map.pinnedCount", { count: pinnedCalls.length }),
    unpinnedCalls.length > 0 && t("map.unpinnedCount", { count: unpinnedCalls.length }),
  ].filter(Boolean);

  return (
    <>
      <Animated.View style={[panelStyles.overlay, controlsStyle]} pointerEvents="box-none">
        {controls}
      </Animated.View>
      <BottomSheet
        key={mountCount}
        ref={sheetRef}
        index={DEFAULT_SNAP_INDEX}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        onChange={(index) => setIsExpanded(index === EXPANDED_INDEX)}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        {/* The list renders every row that fits, and the sheet has no height until it has measured itself. */}
        <View style={[styles.content, { maxHeight: expandedHeight }]}>
          <View onLayout={handleHeaderLayout}>
            <SheetHandle />
            {hasStreetsPanel && (
              <>
                <StreetsPanel
                  offer={streetOffer}
                  onDismiss={() => updateDeviceState(context, { isStreetOfferDismissed: true })}
                />
                <Divider />
              </>
            )}
            <Row isWrapping isJustified gap="sm" style={styles.header}>
              <Touchable
                label={[title, ...counts].join(", ")}
                aria-expanded={isExpanded}
                onPress={() => sheetRef.current?.snapToIndex(isExpanded ? DEFAULT_SNAP_INDEX : EXPANDED_INDEX)}
                testID="nearby-header"
                style={styles.summary}
              >
                <Row>
                  <AppText variant="rowTitle">{title}</AppText>
                  <Icon name={isExpanded ? "chevron-down" : "chevron-up"} size={20} />
                </Row>
                <AppText variant="secondary" color="textSecondary">
                  {counts.join(" · ")}
                </AppText>
              </Touchable>
              <Button
                label={t(isRouteStarted && !isNarrow ? "route.resume" : "route.title")}
                variant={hasStreetsPanel ? "tonal" : "filled"}
                icon={isLargeText ? undefined : "directions"}
                onPress={() => navigation.navigate("Route")}
                testID="route-button"
              />
            </Row>
          </View>
          <NearbyCallList
            sections={sections}
            onSelect={callMap.showCall}
            scrollResetKey={displayMode}
            renderScrollComponent={ScrollComponent}
            ListHeaderComponent={
              <>
                <StreetsNotice offer={hasStreetsPanel ? undefined : streetOffer} style={styles.notice} />
                {location.failure && (
                  <View style={styles.banner}>
                    <LocationBanner failure={location.failure} onRetry={location.requestPosition} />
                  </View>
                )}
              </>
            }
            ListEmptyComponent={
              <View style={styles.banner}>
                <Banner
                  tone="accent"
                  icon="filter-outline"
                  message={t("calls.noMatch")}
                  actions={[
                    {
                      label: t("calls.showAll"),
                      onPress: () => callMap.changeDisplayMode("priority"),
                      testID: "map-show-all",
                    },
                  ]}
                />
              </View>
            }
            testID="nearby-list"
          />
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.lg },
  header: { paddingVertical: SPACING.sm },
  summary: { flexGrow: 1, flexBasis: "45%", justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs, boxShadow: "none" },
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
