import type { BackupMeta } from "@/schemas/backup-api";
import type { LocalDate } from "@/schemas/primitives";
import type { RecordCounts } from "@/schemas/record-counts";
import { countDaysBetween, toLocalDate, toLocalTime } from "@/utils/common/local-date";
import { describeSize } from "@/utils/common/size-text";
import type { Translator } from "@/utils/common/translator";

/** Returns text such as "24 calls, 86 days". Someone who only submits reports gets "3 calls, 12 reports". */
export function describeCounts({ t }: Translator, { calls, days, monthlyReports }: RecordCounts): string {
  const activity =
    days === 0 && monthlyReports > 0
      ? t("backup.count.reports", { count: monthlyReports })
      : t("backup.count.days", { count: days });
  return `${t("backup.count.calls", { count: calls })}, ${activity}`;
}

/** Returns the local date, with its year, and the time at which a backup was made. */
export function describeCreationTime({ formatDate, formatTime }: Translator, { createdAt }: BackupMeta): string {
  const instant = new Date(createdAt);
  return `${formatDate(toLocalDate(instant), "shortDateYear")}, ${formatTime(toLocalTime(instant))}`;
}

/** Returns text such as "Pixel 8 · 54 KB". */
export function describeOrigin(translator: Translator, { deviceLabel, sizeBytes }: BackupMeta): string {
  return `${deviceLabel} · ${describeSize(translator, sizeBytes)}`;
}

/** Returns the number of local dates from `createdAt` to `today`. It is 0 if the clock has been set back. */
export function calculateBackupAgeDays(createdAt: string, today: LocalDate): number {
  return Math.max(0, countDaysBetween(toLocalDate(new Date(createdAt)), today));
}

export function describeBackupAge(
  { t }: Translator,
  ageDays: number,
  group: "status" | "fileStatus" = "status",
): string {
  if (ageDays === 0) return t(`backup.${group}.today`);
  return ageDays === 1 ? t(`backup.${group}.yesterday`) : t(`backup.${group}.daysAgo`, { count: ageDays });
}
