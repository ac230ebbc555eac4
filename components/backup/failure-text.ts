import { MS_PER_MINUTE, MS_PER_SECOND } from "@/constants/time";
import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import { MINUTES_PER_HOUR } from "@/schemas/limits";
import type { BackupFailure } from "@/services/backup/backup-context";
import { describeSize } from "@/utils/common/size-text";
import type { Translator } from "@/utils/common/translator";

function describeRetryDelay({ t }: Translator, delaySeconds: number): string {
  const minutes = Math.ceil((delaySeconds * MS_PER_SECOND) / MS_PER_MINUTE);
  return minutes <= MINUTES_PER_HOUR
    ? t("backup.failure.retryAfterMinutes", { count: minutes })
    : t("backup.failure.retryAfterHours", { count: Math.ceil(minutes / MINUTES_PER_HOUR) });
}

/** `email` is the signed-in address. */
export function describeFailure(
  translator: Translator,
  failure: BackupFailure,
  email = "",
): { title: string; message: string } {
  const { t } = translator;
  const textKey = isRejection(failure.reason) ? "rejected" : failure.reason;
  const title = t(`backup.failure.${textKey}.title`);

  if (failure.reason === "corrupt" && failure.section) {
    const section = t(`backup.section.${failure.section}`, { defaultValue: t("startup.shard.other") });
    return { title, message: t("backup.failure.corruptSection", { section }) };
  }
  if (failure.reason === "tooManyRequests" && failure.retryAfterSeconds) {
    return { title, message: describeRetryDelay(translator, failure.retryAfterSeconds) };
  }
  if (failure.reason === "offline" && failure.isServerError) return { title, message: t("backup.failure.serverError") };
  const limit = describeSize(translator, MAX_SNAPSHOT_BYTES);
  return { title, message: t(`backup.failure.${textKey}.message`, { email, limit }) };
}

type CodeRejection = "wrongCode" | "expiredCode" | "tooManyAttempts";

export function isCodeRejection(reason: BackupFailure["reason"]): reason is CodeRejection {
  return reason === "wrongCode" || reason === "expiredCode" || reason === "tooManyAttempts";
}

function isRejection(reason: BackupFailure["reason"]): reason is CodeRejection | "invalidRequest" | "unauthorized" {
  return reason === "invalidRequest" || reason === "unauthorized" || isCodeRejection(reason);
}
