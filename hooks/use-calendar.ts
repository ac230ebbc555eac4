import { useStore, type StoreApi } from "zustand";

import type { CalendarState } from "@/stores/calendar-store";

import { createRequiredContext } from "./create-required-context";

export const [CalendarStoreContext, useCalendarStore] =
  createRequiredContext<StoreApi<CalendarState>>("CalendarStoreContext");

export function useCalendar<Value>(select: (state: CalendarState) => Value): Value {
  return useStore(useCalendarStore(), select);
}
