import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import { useCalendarStore } from "@/hooks/use-calendar";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/hooks/use-double-tap";
import type { LocalDate } from "@/schemas/primitives";
import { getMonthKey } from "@/utils/common/local-date";

export type DayTapHandler = (date: LocalDate, timeMs: number) => void;

/** Returns the handler of all day cells. A tap selects the day and shows its month; a double tap opens its editor. */
export function useDayTap(): DayTapHandler {
  const navigation = useNavigation();
  const calendarStore = useCalendarStore();
  const lastTap = useRef<{ date: LocalDate; timeMs: number; hasChangedMonth: boolean }>(null);

  return (date, timeMs) => {
    const { visibleMonth, showDate } = calendarStore.getState();
    const firstTap = lastTap.current;
    // After a tap on a day of an adjacent month, another date is under the finger.
    if (
      firstTap &&
      timeMs - firstTap.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
      (firstTap.hasChangedMonth || firstTap.date === date)
    ) {
      lastTap.current = null;
      navigation.navigate("DayEditor", { date: firstTap.date });
    } else {
      lastTap.current = { date, timeMs, hasChangedMonth: getMonthKey(date) !== visibleMonth };
      showDate(date);
    }
  };
}
