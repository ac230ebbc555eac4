import type { ReactElement } from "react";

import { BackupPrompt } from "@/components/backup/backup-prompt";
import { ReportCard } from "@/components/submission/report-card";
import { WelcomeCard } from "@/components/welcome/welcome-card";
import { useCalendar } from "@/hooks/use-calendar";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useWidthClass } from "@/hooks/use-width-class";
import { getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { findCalendarPrompt, type CalendarPromptName } from "@/utils/prompts/calendar-prompt";

interface CalendarPrompt {
  position: "aboveMonth" | "belowMonth";
  element: ReactElement;
}

export function useCalendarPrompt(): CalendarPrompt | undefined {
  const today = useToday();
  const { isNarrow } = useWidthClass();
  const isCurrentMonthVisible = useCalendar((state) => state.visibleMonth === getMonthKey(today));
  const name = useRecords((records) => findCalendarPrompt(records, today, isCurrentMonthVisible));

  const prompts: Record<CalendarPromptName, CalendarPrompt> = {
    report: { position: "aboveMonth", element: <ReportCard month={shiftMonth(getMonthKey(today), -1)} /> },
    backup: { position: "aboveMonth", element: <BackupPrompt /> },
    // On a small phone and with enlarged text, the month fills the first view.
    welcome: { position: isNarrow ? "aboveMonth" : "belowMonth", element: <WelcomeCard /> },
  };
  return name && prompts[name];
}
