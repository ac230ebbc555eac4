import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import type { IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { TRAVEL_MODES, type TravelMode } from "@/schemas/map";
import { calculateRouteMeters } from "@/utils/route-plan";

import { ROUTE_SCOPES, type RoutePlanner } from "./use-route-planner";

const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = { walking: "walk", driving: "car-outline" };

/** The route's length, its travel mode, and the choice of calls when there is more than one. */
export function RouteSummary({ planner }: { planner: RoutePlanner }): ReactElement {
  const { t, formatDistance } = useTranslator();
  const [travelMode, setTravelMode] = useSetting("travelMode");
  const [displayMode] = useSetting("mapDisplayMode");
  const allCallsLabel = displayMode === "priority" ? t("route.scope.all") : t(`map.mode.${displayMode}`);
  const routeMeters = calculateRouteMeters(planner.stops);

  return (
    <RuledPage style={styles.page}>
      <Row isWrapping isJustified testID="route-summary" style={styles.totals}>
        <AppText role="heading" variant="heading">
          {t("route.stopCount", { count: planner.stops.length })}
        </AppText>
        {routeMeters > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {t("route.totalDistance", { distance: formatDistance(routeMeters) })}
          </AppText>
        )}
      </Row>
      <Column>
        {planner.callCounts.all !== 1 && (
          <Row role="radiogroup" aria-label={t("route.scope.label")} isWrapping style={styles.chips}>
            {ROUTE_SCOPES.map((scope) => (
              <Chip
                key={scope}
                role="radio"
                label={scope === "all" ? allCallsLabel : t(`route.scope.${scope}`)}
                count={planner.callCounts[scope]}
                isSelected={scope === planner.scope}
                isFlexible
                onPress={() => planner.changeScope(scope)}
                testID={`route-scope-${scope}`}
              />
            ))}
          </Row>
        )}
        <Row role="radiogroup" aria-label={t("route.travelMode.label")} isWrapping style={styles.chips}>
          {TRAVEL_MODES.map((mode) => (
            <Chip
              key={mode}
              role="radio"
              label={t(`route.travelMode.${mode}`)}
              icon={TRAVEL_MODE_ICONS[mode]}
              isSelected={mode === travelMode}
              isFlexible
              onPress={() => setTravelMode(mode)}
              testID={`travel-mode-${mode}`}
            />
          ))}
        </Row>
      </Column>
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  totals: { alignItems: "baseline", columnGap: SPACING.sm },
  chips: { columnGap: SPACING.sm },
});
