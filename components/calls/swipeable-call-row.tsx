import { useNavigation } from "@react-navigation/native";
import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type RefObject } from "react";
import { useWindowDimensions, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { SPACING } from "@/constants/theme";
import { createRequiredContext } from "@/hooks/create-required-context";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { useSetting } from "@/hooks/use-records";
import { createThemedStyles } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import { describeSlotBriefly } from "@/utils/appointments/appointment-text";
import { getStoredOccurrence } from "@/utils/appointments/occurrences";
import { describeCallLocation } from "@/utils/calls/call-text";
import { getCallDistanceMeters } from "@/utils/common/distance";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import type { Translator } from "@/utils/common/translator";
import { describeRelativeDate } from "@/utils/day-editor/day-text";

import { CallActionsSheet } from "./call-actions-sheet";
import { CallRow, type CallRowDetail } from "./call-row";
import { CallSwipeButtons } from "./call-swipe-buttons";
import { useCallActions } from "./use-call-actions";

const ACTIONS_WIDTH = 228;
/** The swipe distance after which a released row opens. */
const OPEN_THRESHOLD = 38;

function describeNextVisit(translator: Translator, call: Call, today: LocalDate): CallRowDetail | undefined {
  const occurrence = call.isArchived ? undefined : getStoredOccurrence(call);
  if (!occurrence) return call.study?.pausedSchedule && { text: translator.t("studies.paused") };
  const { date } = occurrence;
  const text = capitalizeFirstLetter(describeSlotBriefly(translator, occurrence, today));
  return date > today ? { text } : { text, color: date < today ? "error" : "accent", weight: "semibold" };
}

function describeLastVisit(translator: Translator, { lastVisit }: Call, today: LocalDate): CallRowDetail | undefined {
  return lastVisit === undefined ? undefined : { text: describeRelativeDate(translator, lastVisit, today) };
}

/** Provides a row's state without rendering its `Swipeable` again, which is the costly part. */
const [RowContext, useRow] = createRequiredContext<{ call: Call; isRevealed: boolean }>("RowContext");

function RowContent(): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const [sortOrder] = useSetting("callSortOrder");
  const { position } = useDevicePosition();
  const { call, isRevealed } = useRow();
  const actions = useCallActions(call.id);
  return (
    <CallRow
      call={call}
      subtitle={describeCallLocation(translator, call, getCallDistanceMeters(call, position))}
      detail={(sortOrder === "lastVisit" ? describeLastVisit : describeNextVisit)(translator, call, today)}
      onPress={() => !isRevealed && navigation.navigate("CallDetail", { callId: call.id })}
      onLongPress={() => !isRevealed && openSheet(<CallActionsSheet call={call} />)}
      accessibilityActions={Object.entries(actions).map(([name, { title }]) => ({ name, label: title }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName as keyof typeof actions].onPress()}
      testID="call-row"
      style={styles.row}
    />
  );
}

/** `Swipeable` measures this view in advance, so it has its width before it has its buttons. */
function RowActions({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { call, isRevealed } = useRow();
  return (
    <View style={[styles.actions, { width: ACTIONS_WIDTH * fontScale }]}>
      {isRevealed && <CallSwipeButtons callId={call.id} onClose={onClose} />}
    </View>
  );
}

type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeableCallRowProps {
  call: Call;
  onReveal: (swipeableRef: SwipeableRef) => void;
}

/** Returns an `onReveal` handler for the rows of one list. It closes the row that was revealed before. */
export function useExclusiveReveal(): SwipeableCallRowProps["onReveal"] {
  const revealedRow = useRef<SwipeableRef>(null);
  return (swipeableRef) => {
    const previousRef = revealedRow.current;
    if (previousRef !== swipeableRef) previousRef?.current?.close();
    revealedRow.current = swipeableRef;
  };
}

/** A row of the Calls list. A swipe, a long press and the screen reader's actions offer the same commands. */
export function SwipeableCallRow({ call, onReveal }: SwipeableCallRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [call.id]);

  // Closes a row that the list recycles for another call.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (!isRevealed) return undefined;
    return () => {
      swipeable?.reset();
      // `reset` leaves the tap gesture of an open row enabled, which would cancel presses.
      swipeable?.close();
    };
  }, [isRevealed]);

  return (
    <RowContext value={{ call, isRevealed }}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={OPEN_THRESHOLD}
        renderRightActions={(_progress, _translation, { close }) => <RowActions onClose={close} />}
        onSwipeableOpenStartDrag={() => {
          setIsRevealed(true);
          onReveal(swipeableRef);
        }}
        onSwipeableClose={() => setIsRevealed(false)}
        childrenContainerStyle={styles.foreground}
      >
        <RowContent />
      </Swipeable>
    </RowContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  foreground: { backgroundColor: colors.surface },
  row: { paddingHorizontal: SPACING.lg },
  actions: { flexDirection: "row", maxWidth: "90%" },
}));
