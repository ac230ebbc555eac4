import type { ReactElement } from "react";

import { BackupPrompt, useBackupPromptKind } from "@/components/backup/backup-prompt";
import { ReportCard } from "@/components/submission/report-card";
import { WelcomeCard } from "@/components/welcome/welcome-card";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { getMonthKey, shiftMonth } from "@/utils/common/local-date";
import { findDueReportMonth } from "@/utils/reports/due-report";

interface CalendarPrompt {
  isDue: boolean;
  position: "aboveMonth" | "belowMonth";
  element: ReactElement;
}

/** Returns the one prompt that Calendar shows: the first that is due. */
export function useCalendarPrompt(): CalendarPrompt | undefined {
  const today = useToday();
  const isReportDue = useRecords((records) => findDueReportMonth(records, today) !== undefined);
  const isWelcomeDue = useRecords((records) => !records.device.isWelcomeDismissed);
  const backupPromptKind = useBackupPromptKind();

  const prompts: CalendarPrompt[] = [
    { isDue: isReportDue, position: "aboveMonth", element: <ReportCard month={shiftMonth(getMonthKey(today), -1)} /> },
    { isDue: backupPromptKind !== undefined, position: "aboveMonth", element: <BackupPrompt /> },
    { isDue: isWelcomeDue, position: "belowMonth", element: <WelcomeCard /> },
  ];
  return prompts.find(({ isDue }) => isDue);
}
