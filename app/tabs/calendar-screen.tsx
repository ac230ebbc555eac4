import { useEffect, useRef, useState, type ReactElement } from "react";

import { CalendarContent } from "@/components/calendar/calendar-content";
import { MonthHeader } from "@/components/calendar/month-header";
import { Screen } from "@/components/ui/screen";
import { CalendarStoreContext } from "@/hooks/use-calendar";
import { useToday } from "@/hooks/use-today";
import { createCalendarStore } from "@/stores/calendar-store";
import type { TabScreenProps } from "@/types/navigation";

export function CalendarScreen({ route: { params } }: TabScreenProps<"Calendar">): ReactElement {
  const today = useToday();
  const [calendarStore] = useState(() => createCalendarStore(today));

  // A new date selects today, so that a time preset does not write to the day of an earlier visit to the app.
  const previousToday = useRef(today);
  useEffect(() => {
    if (today === previousToday.current) return;
    calendarStore.getState().showDate(today);
    previousToday.current = today;
  }, [calendarStore, today]);

  return (
    <CalendarStoreContext value={calendarStore}>
      <Screen header={<MonthHeader />} testID="calendar-screen">
        <CalendarContent params={params} />
      </Screen>
    </CalendarStoreContext>
  );
}
