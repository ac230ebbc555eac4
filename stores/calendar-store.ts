import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocalDate, MonthKey } from "@/schemas/primitives";
import { getFirstDateOfMonth, getMonthKey, shiftMonth } from "@/utils/common/local-date";

export interface CalendarState {
  visibleMonth: MonthKey;
  selectedDate: LocalDate;
  /** Selects `date` and shows its month. */
  showDate: (date: LocalDate) => void;
  /** Moves by `monthCount` months, and selects `today` if it is in that month, otherwise the first day. */
  shiftVisibleMonth: (monthCount: number, today: LocalDate) => void;
}

export function createCalendarStore(initialDate: LocalDate): StoreApi<CalendarState> {
  return createStore<CalendarState>((set, get) => ({
    visibleMonth: getMonthKey(initialDate),
    selectedDate: initialDate,
    showDate: (date) => set({ visibleMonth: getMonthKey(date), selectedDate: date }),
    shiftVisibleMonth: (monthCount, today) => {
      const month = shiftMonth(get().visibleMonth, monthCount);
      get().showDate(month === getMonthKey(today) ? today : getFirstDateOfMonth(month));
    },
  }));
}
