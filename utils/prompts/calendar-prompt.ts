import { DAYS_PER_WEEK } from "@/constants/time";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { findBackupPrompt } from "@/utils/backup/backup-schedule";
import { getDayOfMonth } from "@/utils/common/local-date";
import { isSetupDue } from "@/utils/goals/setup-role";
import { getMonthlyReport } from "@/utils/records/monthly-reports";
import { findDueReportMonth } from "@/utils/reports/due-report";

export type CalendarPromptName = "report" | "backup" | "welcome";

/** Returns the one prompt that Calendar shows, if any is due. */
export function findCalendarPrompt(
  records: Records,
  today: LocalDate,
  isCurrentMonthVisible: boolean,
): CalendarPromptName | undefined {
  const backupPromptKind = findBackupPrompt(records, today);
  // An ignored report must not hide failing backups for the whole month.
  if (backupPromptKind === "automaticFailure" && getDayOfMonth(today) > DAYS_PER_WEEK) return "backup";

  const dueMonth = findDueReportMonth(records, today);
  // The card of a sent report must not appear, and move the controls, while the user corrects that month's days.
  const isReportShown =
    dueMonth !== undefined && (!getMonthlyReport(records, dueMonth).submission || isCurrentMonthVisible);
  if (isReportShown) return "report";
  if (backupPromptKind) return "backup";
  return isSetupDue(records) ? "welcome" : undefined;
}
