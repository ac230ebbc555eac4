import { useEffect, useRef, useState, type ReactElement } from "react";

import { CalendarContent } from "@/components/calendar/calendar-content";
import { MonthHeader } from "@/components/calendar/month-header";
import { TimerBar } from "@/components/timer/timer-bar";
import { Screen } from "@/components/ui/screen";
import { CalendarStoreContext } from "@/hooks/use-calendar";
import { useToday } from "@/hooks/use-today";
import { createCalendarStore } from "@/stores/calendar-store";
import type { TabScreenProps } from "@/types/navigation";

export function CalendarScreen({ route: { params } }: TabScreenProps<"Calendar">): ReactElement {
  const today = useToday();
  const [calendarStore] = useState(() => createCalendarStore(today));

  // A selection of today follows a date change, so that a time preset does not write to yesterday.
  const previousToday = useRef(today);
  useEffect(() => {
    if (today === previousToday.current) return;
    const { selectedDate, showDate } = calendarStore.getState();
    if (selectedDate === previousToday.current) showDate(today);
    previousToday.current = today;
  }, [calendarStore, today]);

  return (
    <CalendarStoreContext value={calendarStore}>
      <Screen header={<MonthHeader />} footer={<TimerBar />} testID="calendar-screen">
        <CalendarContent params={params} />
      </Screen>
    </CalendarStoreContext>
  );
}
