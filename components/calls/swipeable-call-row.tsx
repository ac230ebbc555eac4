import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useEffect, useRef, useState, type ReactElement, type RefObject } from "react";
import { useWindowDimensions, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { createThemedStyles } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import { describeCallLocation } from "@/utils/call-text";
import { describeRelativeDate } from "@/utils/day-text";
import { getCallDistanceMeters } from "@/utils/distance";
import type { Translator } from "@/utils/translator";

import { CallActionsSheet } from "./call-actions-sheet";
import { CallRow, type CallRowDetail } from "./call-row";
import { useCallActions, type CallAction } from "./use-call-actions";

const SWIPE_ACTION_WIDTH = 76;

function describeNextVisit(translator: Translator, { nextVisit }: Call, today: LocalDate): CallRowDetail | undefined {
  if (nextVisit === undefined) return undefined;
  const text = describeRelativeDate(translator, nextVisit, today);
  return nextVisit > today ? { text } : { text, color: nextVisit < today ? "error" : "accent", weight: "semibold" };
}

type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeableCallRowProps {
  call: Call;
  onReveal: (swipeableRef: SwipeableRef) => void;
}

/** Returns an `onReveal` handler for the rows of one list. It closes the row that was revealed before. */
export function useExclusiveReveal(): SwipeableCallRowProps["onReveal"] {
  const revealedRow = useRef<SwipeableRef>(null);
  return useCallback((swipeableRef) => {
    const previousRef = revealedRow.current;
    if (previousRef !== swipeableRef) previousRef?.current?.close();
    revealedRow.current = swipeableRef;
  }, []);
}

/** A row of the Calls list. A swipe, a long press and the screen reader's actions offer the same commands. */
export const SwipeableCallRow = memo(function SwipeableCallRow({
  call,
  onReveal,
}: SwipeableCallRowProps): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { position } = useDevicePosition();
  const actions = useCallActions(call.id);
  const swipeActions = [actions.visit, actions.share, actions.delete];

  // The list recycles this component for other calls, so the open state is tied to a call id.
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [revealedCallId, setRevealedCallId] = useState<string>();
  const isRevealed = revealedCallId === call.id;
  if (revealedCallId !== undefined && !isRevealed) setRevealedCallId(undefined);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isRevealed ? () => swipeable?.reset() : undefined;
  }, [isRevealed]);

  function revealActions(): void {
    setRevealedCallId(call.id);
    onReveal(swipeableRef);
  }

  function runSwipeAction(action: CallAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  const renderSwipeActions = (): ReactElement => (
    <View style={[styles.actions, { width: swipeActions.length * SWIPE_ACTION_WIDTH * fontScale }]}>
      {isRevealed &&
        swipeActions.map((action) => (
          <Touchable
            key={action.testID}
            label={action.title}
            onPress={() => runSwipeAction(action)}
            testID={action.testID}
            style={[
              styles.action,
              action === actions.share && styles.shareAction,
              action.isDestructive && styles.destructiveAction,
            ]}
          >
            <Icon name={action.icon} color="onAccent" />
            <AppText
              variant="caption"
              weight="semibold"
              color="onAccent"
              align="center"
              numberOfLines={2}
              adjustsFontSizeToFit
            >
              {action.title}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={SWIPE_ACTION_WIDTH / 2}
      renderRightActions={renderSwipeActions}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setRevealedCallId(undefined)}
      childrenContainerStyle={styles.foreground}
    >
      <CallRow
        call={call}
        subtitle={describeCallLocation(translator, call, getCallDistanceMeters(call, position))}
        detail={describeNextVisit(translator, call, today)}
        onPress={() => !isRevealed && navigation.navigate("CallDetail", { callId: call.id })}
        onLongPress={() => !isRevealed && openSheet(<CallActionsSheet call={call} />)}
        accessibilityActions={Object.entries(actions).map(([name, { title }]) => ({ name, label: title }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName as keyof typeof actions].onPress()}
        testID="call-row"
        style={styles.row}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  foreground: { backgroundColor: colors.surface },
  row: { paddingHorizontal: SPACING.lg },
  actions: { flexDirection: "row", maxWidth: "90%" },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 2,
    backgroundColor: colors.accent,
  },
  shareAction: { backgroundColor: colors.neutral },
  destructiveAction: { backgroundColor: colors.error },
}));
