import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StreetsNotice } from "@/components/map-regions/streets-notice";
import { useStreetOffer } from "@/components/map-regions/use-street-offer";
import { EmptyState } from "@/components/ui/empty-state";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useIsMapDrawn } from "@/hooks/use-map-library";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Call } from "@/schemas/call";
import type { Size } from "@/types/adapters/map";
import type { TabParamList } from "@/types/navigation";
import { isPinned } from "@/utils/common/distance";
import { createViewport } from "@/utils/map/map-camera";
import { traceOutline } from "@/utils/map-regions/street-coverage";

import { DisplayModeChips } from "./display-mode-chips";
import { MapCanvas } from "./map-canvas";
import { MapControls } from "./map-controls";
import { MapPanel } from "./map-panel";
import { NearbySheet } from "./nearby-sheet";
import { PinCard } from "./pin-card";
import { useCallMap } from "./use-call-map";
import { useCallMarkers } from "./use-call-markers";

const CHIP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;
/** The fractions of the map's height that the default list and the empty state cover. */
const DEFAULT_SNAP_FRACTION = 0.36;
const LARGE_TEXT_SHEET_FRACTION = 0.55;
const EMPTY_PANEL_FRACTION = 0.43;

interface CallMapViewProps {
  calls: readonly Call[];
  size: Size;
  routeParams: TabParamList["Map"];
}

/** The content of the Map tab: the map, the display modes above it, and the list or the selected call below it. */
export function CallMapView({ calls, size, routeParams }: CallMapViewProps): ReactElement {
  const { t } = useTranslator();
  const { isNarrow, isLargeText } = useWidthClass();
  const navigation = useNavigation();
  const isOfferDismissed = useRecords(({ device }) => device.isStreetOfferDismissed);
  const safeTop = useSafeAreaInsets().top;
  const hasCalls = calls.length > 0;
  const sheetFraction = isLargeText ? LARGE_TEXT_SHEET_FRACTION : DEFAULT_SNAP_FRACTION;
  const bottomInset = Math.round(size.height * (hasCalls ? sheetFraction : EMPTY_PANEL_FRACTION));
  const viewport = createViewport(size, { top: safeTop + CHIP_BAR_HEIGHT, bottom: bottomInset });
  const callMap = useCallMap(calls, viewport, routeParams);
  const markers = useCallMarkers(calls, callMap, viewport);
  const { camera, setCamera, selectedCall, clearSelection } = callMap;
  const hasList = hasCalls && !selectedCall;
  const pins = hasList && !isOfferDismissed ? calls.filter(isPinned) : [];
  const offer = useStreetOffer({ view: { camera, viewport }, pins, locateUser: callMap.moveToUser });
  // A tall card moves the map's controls up to the chips.
  const hasRoomForChips = !(isNarrow && selectedCall);
  const controls = useIsMapDrawn() && (
    <MapControls camera={camera} viewport={viewport} onCameraChange={setCamera} onLocate={callMap.moveToUser} />
  );

  return (
    <>
      <MapCanvas
        viewport={viewport}
        camera={camera}
        markers={markers}
        path={traceOutline(offer?.viewAreas ?? [])}
        onCameraChange={setCamera}
        onPress={clearSelection}
      />
      <View style={[styles.topBar, { top: safeTop + SPACING.sm }]}>
        {hasCalls && hasRoomForChips && (
          <DisplayModeChips displayMode={callMap.displayMode} onChange={callMap.changeDisplayMode} />
        )}
        {!hasList && hasRoomForChips && (
          <StreetsNotice offer={offer} style={[styles.notice, isNarrow && styles.besideControls]} />
        )}
      </View>
      {!hasCalls && (
        <MapPanel minHeight={bottomInset} controls={controls}>
          <EmptyState
            illustration="map"
            message={t("map.noCalls")}
            action={{ label: t("calls.newCall"), icon: "plus", onPress: () => navigation.navigate("CallEditor") }}
            testID="map-empty"
          />
        </MapPanel>
      )}
      {selectedCall && (
        <MapPanel minHeight={bottomInset} controls={controls}>
          <PinCard call={selectedCall} onClose={clearSelection} />
        </MapPanel>
      )}
      {hasList && <NearbySheet callMap={callMap} viewport={viewport} controls={controls} streetOffer={offer} />}
    </>
  );
}

const styles = StyleSheet.create({
  topBar: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  notice: { marginTop: SPACING.xs, marginHorizontal: SPACING.md },
  besideControls: { marginRight: MIN_TOUCH_SIZE + SPACING.xl },
});
