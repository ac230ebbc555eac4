import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallRow } from "@/components/calls/call-row";
import { StopPin } from "@/components/map/map-pins";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { describeCallLocation, getCallTitle } from "@/utils/call-text";
import type { RouteStop } from "@/utils/route-plan";

import type { RoutePlanner } from "./use-route-planner";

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
  const translator = useTranslator();
  const { t, formatDistance } = translator;
  const navigation = useNavigation();
  const name = getCallTitle(translator, call);

  return (
    <Row testID={stop ? "route-stop" : "route-other-call"} style={styles.row}>
      {stop && (
        <View style={styles.number}>
          <StopPin stopNumber={stop.stopNumber} isInLeg={planner.legStops.includes(stop)} />
        </View>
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

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  number: { marginRight: 6 },
  call: { flex: 1 },
});
