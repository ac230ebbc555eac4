import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { CallRow, type CallRowDetail } from "@/components/calls/call-row";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import { isPinned } from "@/utils/common/distance";
import type { Translator } from "@/utils/common/translator";
import { isNavigatedByAddress } from "@/utils/route/navigation-url";
import type { RouteStop } from "@/utils/route/route-plan";

import type { RoutePlanner } from "./use-route-planner";

const STOP_NUMBER_WIDTH = 25;

export interface RouteListItem {
  id: string;
  call: Call;
  /** Undefined for a call that is not in the route. */
  stop?: RouteStop;
}

function getRowDetail({ t, formatDistance }: Translator, call: Call, stop?: RouteStop): CallRowDetail | undefined {
  if (isNavigatedByAddress(call))
    return {
      text: t(isPinned(call) ? "location.approximatePin" : "route.byAddress"),
      color: "warning",
      weight: "medium",
    };
  return stop?.distanceMeters === undefined ? undefined : { text: formatDistance(stop.distanceMeters) };
}

/** The stop's number, or a tick once it is finished. In a started route, a tap switches between the two. */
function StopNumber({ stop, planner }: { stop: RouteStop; planner: RoutePlanner }): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { fontScale } = useWindowDimensions();
  const { call, stopNumber, isFinished } = stop;
  const isInLeg = planner.legStops.includes(stop);
  const mark = isFinished ? (
    <Icon name="check-circle" size={STOP_NUMBER_WIDTH + 4} color="textSecondary" />
  ) : (
    <AppText
      variant="caption"
      weight="bold"
      color={isInLeg ? "onAccent" : "accent"}
      align="center"
      style={[styles.number, isInLeg && styles.legNumber, { minWidth: STOP_NUMBER_WIDTH * fontScale }]}
    >
      {stopNumber}
    </AppText>
  );
  if (!planner.isStarted) return <View style={styles.numberFrame}>{mark}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFinished}
      label={translator.t("route.stopLabel", { stopNumber, name: getCallTitle(translator, call) })}
      onPress={() => planner.toggleFinished(call.id)}
      testID="stop-checkbox"
      style={styles.numberFrame}
    >
      {mark}
    </Touchable>
  );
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
  const { t } = translator;
  const navigation = useNavigation();
  const name = getCallTitle(translator, call);

  return (
    <Row testID={stop ? "route-stop" : "route-other-call"} style={[styles.row, stop && styles.stopRow]}>
      {stop && <StopNumber stop={stop} planner={planner} />}
      <CallRow
        call={call}
        subtitle={describeCallLocation(translator, call)}
        detail={getRowDetail(translator, call, stop)}
        hasAvatar={!stop}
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
  stopRow: { paddingLeft: SPACING.sm },
  numberFrame: {
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  number: {
    flexShrink: 0,
    overflow: "hidden",
    paddingHorizontal: 4,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.accent,
  },
  legNumber: { backgroundColor: colors.accent },
  call: { flex: 1 },
}));
