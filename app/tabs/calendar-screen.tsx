import { useEffect, useRef, useState, type ReactElement } from "react";

import { MonthCard } from "@/components/calendar/month-card";
import { MonthHeader } from "@/components/calendar/month-header";
import { SelectedDayPage } from "@/components/calendar/selected-day-page";
import { WelcomeCard } from "@/components/calendar/welcome-card";
import { DueReportPrompt } from "@/components/reports/due-report-prompt";
import { TimerBar } from "@/components/timer/timer-bar";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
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
    const { selectedDate, showDate } = calendarStore.getState();
    if (selectedDate === previousToday.current) showDate(today);
    previousToday.current = today;
  }, [calendarStore, today]);

  useEffect(() => {
    if (params) calendarStore.getState().showDate(params.date);
  }, [calendarStore, params]);

  return (
    <CalendarStoreContext value={calendarStore}>
      <Screen header={<MonthHeader />} footer={<TimerBar />} testID="calendar-screen">
        <ScreenScrollView>
          <DueReportPrompt />
          <MonthCard />
          <SelectedDayPage />
          <WelcomeCard />
        </ScreenScrollView>
      </Screen>
    </CalendarStoreContext>
  );
}
