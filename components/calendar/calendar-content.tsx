import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { Column } from "@/components/ui/layout";
import { ScreenScrollView, useContentPadding } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useCalendarStore } from "@/hooks/use-calendar";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/hooks/use-double-tap";
import type { TabParamList } from "@/types/navigation";

import { CalendarHint } from "./calendar-hint";
import { MonthCard } from "./month-card";
import { SelectedDayPage } from "./selected-day-page";
import { useCalendarPrompt } from "./use-calendar-prompt";

/** The gap above the selected day's page plus that page's top padding. */
const SUMMARY_MARGIN = SPACING.sm + SPACING.xs;

/** The height of the two rows of the agenda that are visible at launch. */
const FIRST_ROWS_HEIGHT = 102;

/** Calendar's cards. It scrolls to the selected day's summary when that is off screen or under the snackbar. */
export function CalendarContent({ params }: { params: TabParamList["Calendar"] }): ReactElement {
  const calendarStore = useCalendarStore();
  const prompt = useCalendarPrompt();
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const snackbarInset = useContentPadding().paddingBottom;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const metrics = useRef({ scrollOffset: 0, viewportHeight: 0, upperCardsHeight: 0, summaryHeight: 0 });
  const scrollTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useScrollToTop(scrollViewRef);

  /** Shows at least `minimumInset` below the summary, or as much as fits with the summary at the top. */
  const scrollToSummary = (minimumInset: number): void => {
    clearTimeout(scrollTimeout.current);
    // The tapped control must stay in position for the second tap of a double tap.
    scrollTimeout.current = setTimeout(() => {
      const { scrollOffset, viewportHeight, upperCardsHeight, summaryHeight } = metrics.current;
      const inset = scrollOffset + viewportHeight - (upperCardsHeight + SUMMARY_MARGIN + summaryHeight);
      if (inset >= minimumInset || !navigation.isFocused()) return;
      scrollViewRef.current?.scrollTo({
        y: Math.min(upperCardsHeight, scrollOffset + Math.max(minimumInset, snackbarInset) - inset),
        animated: !isMotionReduced,
      });
    }, DOUBLE_TAP_TIMEOUT_MS);
  };

  const handleCalendarChange = useEffectEvent((isMonthChange: boolean) => {
    if (isMonthChange) clearTimeout(scrollTimeout.current);
    else scrollToSummary(0);
  });
  useEffect(
    () =>
      calendarStore.subscribe((state, previousState) =>
        handleCalendarChange(state.visibleMonth !== previousState.visibleMonth),
      ),
    [calendarStore],
  );

  const revealDate = useEffectEvent(({ date, shouldShowPrompt }: NonNullable<typeof params>) => {
    calendarStore.getState().showDate(date);
    if (shouldShowPrompt) {
      clearTimeout(scrollTimeout.current);
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    } else {
      scrollToSummary(Infinity);
    }
  });
  useEffect(() => {
    if (params) revealDate(params);
  }, [params]);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => (metrics.current.viewportHeight = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (metrics.current.scrollOffset = nativeEvent.contentOffset.y)}
    >
      <Column gap="sm">
        <Column gap="sm" onLayout={({ nativeEvent }) => (metrics.current.upperCardsHeight = nativeEvent.layout.height)}>
          {prompt?.position === "aboveMonth" && prompt.element}
          <MonthCard />
          <CalendarHint />
          {prompt?.position === "belowMonth" && prompt.element}
        </Column>
        <SelectedDayPage
          onSummaryLayout={({ nativeEvent }) => (metrics.current.summaryHeight = nativeEvent.layout.height)}
          onTimeAdded={() => scrollToSummary(snackbarInset)}
          onStudied={() => scrollToSummary(snackbarInset + FIRST_ROWS_HEIGHT)}
        />
      </Column>
    </ScreenScrollView>
  );
}
