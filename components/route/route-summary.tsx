import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RuledPage } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip-group";
import type { IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { TRAVEL_MODES, type TravelMode } from "@/schemas/map";
import { ROUTE_SCOPES } from "@/schemas/started-route";
import { calculateRouteMeters } from "@/utils/route/route-plan";

import type { RoutePlanner } from "./use-route-planner";

const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = { walking: "walk", driving: "car-outline" };

/** The route's length, its travel mode, and the choice of calls or, once it is started, its progress. */
export function RouteSummary({ planner }: { planner: RoutePlanner }): ReactElement {
  const { t, formatDistance } = useTranslator();
  const [travelMode, setTravelMode] = useSetting("travelMode");
  const [displayMode] = useSetting("mapDisplayMode");
  const allCallsLabel = displayMode === "priority" ? t("route.scope.all") : t(`map.mode.${displayMode}`);
  const routeMeters = calculateRouteMeters(planner.stops);
  const stopCount = planner.stops.length;
  const finishedCount = planner.stops.filter(({ isFinished }) => isFinished).length;
  const progress = t("route.progress", { openCount: stopCount - finishedCount, stopCount });

  return (
    <RuledPage style={styles.page}>
      <Row isWrapping isJustified testID="route-summary" style={styles.totals}>
        <AppText role="heading" variant="heading">
          {t("route.stopCount", { count: stopCount })}
        </AppText>
        {routeMeters > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {t("route.totalDistance", { distance: formatDistance(routeMeters) })}
          </AppText>
        )}
      </Row>
      <Column>
        {planner.isStarted && (
          <Column>
            <ProgressBar label={progress} fraction={finishedCount / stopCount} />
            <Row isWrapping isJustified>
              <AppText color="textSecondary" testID="route-progress">
                {progress}
              </AppText>
              <Button label={t("route.end")} variant="text" onPress={planner.endRoute} testID="end-route-button" />
            </Row>
          </Column>
        )}
        {planner.scope !== undefined && !planner.isStarted && (
          <ChipGroup
            label={t("route.scope.label")}
            options={ROUTE_SCOPES.map((value) => ({
              value,
              label: value === "all" ? allCallsLabel : t(`route.scope.${value}`),
              count: planner.callCounts[value],
            }))}
            selectedValue={planner.scope}
            onSelect={planner.changeScope}
            testID="route-scope"
          />
        )}
        <ChipGroup
          label={t("route.travelMode.label")}
          options={TRAVEL_MODES.map((value) => ({
            value,
            label: t(`route.travelMode.${value}`),
            icon: TRAVEL_MODE_ICONS[value],
          }))}
          selectedValue={travelMode}
          onSelect={setTravelMode}
          testID="travel-mode"
        />
      </Column>
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  totals: { alignItems: "baseline", columnGap: SPACING.sm },
});
