import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LocationBanner } from "@/components/calls/location-banner";
import { MapFrame } from "@/components/map/map-frame";
import { RouteCallRow, type RouteListItem } from "@/components/route/route-call-row";
import { RouteFooter } from "@/components/route/route-footer";
import { RouteMap } from "@/components/route/route-map";
import { RouteNotices } from "@/components/route/route-notices";
import { RouteSummary } from "@/components/route/route-summary";
import { useRoutePlanner } from "@/components/route/use-route-planner";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SectionList } from "@/components/ui/section-list";
import { SPACING } from "@/constants/theme";
import { useNativeViews } from "@/hooks/use-adapters";
import { usePositionOnFocus } from "@/hooks/use-position-on-focus";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { StackScreenProps } from "@/types/navigation";

export function RouteScreen({ route, navigation }: StackScreenProps<"Route">): ReactElement {
  const { t } = useTranslator();
  const { isNarrow } = useWidthClass();
  const { TileMap } = useNativeViews();
  const { position, failure, requestPosition } = usePositionOnFocus();
  const planner = useRoutePlanner(route.params?.callId, position);
  const header = <BackHeader title={t("route.title")} />;

  if (planner.stops.length + planner.otherCalls.length === 0) {
    return (
      <Screen header={header} testID="route-screen">
        <ScreenScrollView>
          <EmptyState
            illustration="map"
            title={t("map.noPins")}
            message={t("route.noPinsHint")}
            action={{
              label: t("route.backToMap"),
              onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
            }}
          />
          {planner.unreachableCalls.length > 0 && <RouteNotices planner={planner} />}
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<RouteFooter planner={planner} />} testID="route-screen">
      {TileMap && (
        <View style={isNarrow ? styles.shortMap : styles.map}>
          <MapFrame renderContent={(size) => <RouteMap planner={planner} size={size} />} />
        </View>
      )}
      <SectionList<RouteListItem>
        sections={[
          {
            key: "stops",
            title: "",
            items: planner.stops.map((stop) => ({ id: stop.call.id, call: stop.call, stop })),
          },
          {
            key: "others",
            title: t("route.otherCalls"),
            items: planner.otherCalls.map((call) => ({ id: call.id, call })),
          },
        ]}
        renderItem={(item) => <RouteCallRow item={item} planner={planner} />}
        ListHeaderComponent={
          <Column gap="md" style={styles.listHeader}>
            <RouteSummary planner={planner} />
            {failure && <LocationBanner failure={failure} onRetry={requestPosition} />}
            <RouteNotices planner={planner} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: "34%" },
  shortMap: { height: "23%" },
  listHeader: { paddingVertical: SPACING.md },
});
