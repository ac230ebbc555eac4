import { DAYS_PER_WEEK } from "@/constants/time";
import type { AutomaticFailure } from "@/schemas/backup-state";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { toLocalDate } from "@/utils/common/local-date";
import { listRecords } from "@/utils/records/collections";

import { findUnsavedSince, getChangeTimes, hasRecords } from "./backup-changes";
import { calculateBackupAgeDays } from "./backup-text";

/** These can end without the user's help, so they are shown only after failures on `MIN_FAILED_DAY_COUNT` dates. */
const TRANSIENT_CAUSES: readonly AutomaticFailure["cause"][] = ["offline", "server", "unexpected"];
const MIN_FAILED_DAY_COUNT = 2;
/** Detecting these takes a serialization or a whole upload, so they are not retried on the same date. */
const COSTLY_CAUSES: readonly AutomaticFailure["cause"][] = ["conflict", "quotaExceeded", "tooLarge"];

export type BackupPromptKind = "automaticFailure" | "reportSent" | "unsavedChanges" | "automaticOffer";

export function isAutomaticBackupDue(records: Records, today: LocalDate): boolean {
  const { isAutomaticBackupOn, automaticFailure } = records.device;
  if (!isAutomaticBackupOn || !hasRecords(records)) return false;
  if (automaticFailure?.date === today && COSTLY_CAUSES.includes(automaticFailure.cause)) return false;
  const { lastBackup } = getChangeTimes(records);
  return !lastBackup || (lastBackup.outdatedAt !== undefined && toLocalDate(new Date(lastBackup.createdAt)) !== today);
}

export function countAutomaticFailure(
  previous: AutomaticFailure | undefined,
  cause: AutomaticFailure["cause"],
  date: LocalDate,
): AutomaticFailure {
  if (previous?.date !== date) return { cause, date, dayCount: (previous?.dayCount ?? 0) + 1 };
  return { ...previous, cause };
}

function isPersistent({ cause, dayCount }: AutomaticFailure): boolean {
  return dayCount >= MIN_FAILED_DAY_COUNT || !TRANSIENT_CAUSES.includes(cause);
}

/** Returns whether a report was sent after the last dismissal, and no copy holds it. */
function hasUnsavedSubmission({ monthlyReports, device }: Records, unsavedSince: string): boolean {
  const copyTimes = [device.lastBackup?.createdAt, device.lastFileBackup?.createdAt, device.backupPromptDismissedAt];
  return listRecords(monthlyReports).some(
    ({ submission }) =>
      submission !== undefined &&
      toLocalDate(new Date(submission.sentAt)) >= toLocalDate(new Date(unsavedSince)) &&
      copyTimes.every((time) => time === undefined || time < submission.sentAt),
  );
}

function findRiskPrompt(records: Records, today: LocalDate): BackupPromptKind | undefined {
  const { isAutomaticBackupOn, automaticFailure, backupPromptDismissedAt } = records.device;
  const unsavedSince = findUnsavedSince(records);
  if (!unsavedSince || !hasRecords(records)) return undefined;
  if (!isAutomaticBackupOn && hasUnsavedSubmission(records, unsavedSince)) return "reportSent";
  if (backupPromptDismissedAt && calculateBackupAgeDays(backupPromptDismissedAt, today) < DAYS_PER_WEEK)
    return undefined;

  const isWeekOld = calculateBackupAgeDays(unsavedSince, today) >= DAYS_PER_WEEK;
  if (automaticFailure && (isWeekOld || isPersistent(automaticFailure))) return "automaticFailure";
  return isWeekOld ? "unsavedChanges" : undefined;
}

/** Returns what Calendar's backup row says on `today`, or undefined when it is hidden. */
export function findBackupPrompt(records: Records, today: LocalDate): BackupPromptKind | undefined {
  const { isAutomaticBackupOn, backupEmail, lastBackup } = records.device;
  const isOfferOpen = isAutomaticBackupOn === undefined && backupEmail !== undefined && lastBackup !== undefined;
  return findRiskPrompt(records, today) ?? (isOfferOpen ? "automaticOffer" : undefined);
}
