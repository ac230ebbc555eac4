import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { CallRow } from "@/components/calls/call-row";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import type { RouteStop } from "@/utils/route/route-plan";

import type { RoutePlanner } from "./use-route-planner";

const STOP_NUMBER_WIDTH = 25;

export interface RouteListItem {
  id: string;
  call: Call;
  /** Undefined for a call that is not in the route. */
  stop?: RouteStop;
}

/** A stop with its number and a button that drops it, or another call with a button that adds it. */
export function RouteCallRow({
  item: { call, stop },
  planner,
}: {
  item: RouteListItem;
  planner: RoutePlanner;
}): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatDistance } = translator;
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const name = getCallTitle(translator, call);
  const isInLeg = stop !== undefined && planner.legStops.includes(stop);

  return (
    <Row testID={stop ? "route-stop" : "route-other-call"} style={styles.row}>
      {stop && (
        <AppText
          variant="caption"
          weight="bold"
          color={isInLeg ? "onAccent" : "accent"}
          align="center"
          style={[styles.number, isInLeg && styles.legNumber, { minWidth: STOP_NUMBER_WIDTH * fontScale }]}
        >
          {stop.stopNumber}
        </AppText>
      )}
      <CallRow
        call={call}
        subtitle={describeCallLocation(translator, call)}
        detail={stop?.distanceMeters === undefined ? undefined : { text: formatDistance(stop.distanceMeters) }}
        hasStripe={!stop}
        onPress={() => navigation.navigate("CallDetail", { callId: call.id })}
        style={styles.call}
      />
      <IconButton
        label={stop ? t("route.removeStop", { name }) : t("route.addStop", { name })}
        icon={stop ? "minus-circle-outline" : "plus-circle-outline"}
        color={stop ? "textSecondary" : "accent"}
        onPress={() => planner.toggleCall(call.id)}
        testID={stop ? "drop-stop-button" : "add-stop-button"}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  number: {
    flexShrink: 0,
    overflow: "hidden",
    marginRight: 6,
    paddingHorizontal: 4,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.accent,
  },
  legNumber: { backgroundColor: colors.accent },
  call: { flex: 1 },
}));
