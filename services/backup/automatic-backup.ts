import type { AutomaticFailure } from "@/schemas/backup-state";
import type { ServiceContext } from "@/services/service-context";
import { updateDeviceState } from "@/services/settings";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { countAutomaticFailure } from "@/utils/backup/backup-schedule";
import { toLocalDate } from "@/utils/common/local-date";

import { updateStateInBackground } from "./backup-state";
import { uploadBackup } from "./upload";

/** Resolves to the cause of the failure, or to undefined when there was none. */
async function attemptAutomaticUpload(context: ServiceContext): Promise<AutomaticFailure["cause"] | undefined> {
  const result = await uploadBackup(context, { isAutomatic: true });
  if (result.ok) return undefined;
  switch (result.reason) {
    case "needsSignIn":
    case "needsPassword":
    case "conflict":
    case "incomplete":
    case "quotaExceeded":
    case "tooLarge":
      return result.reason;
    case "offline":
      return result.isServerError ? "server" : "offline";
    default:
      return "server";
  }
}

/** Uploads if the user turned that on, the records changed, and no backup was made today. It never rejects. */
export async function backUpAutomatically(context: ServiceContext): Promise<void> {
  const cause = await attemptAutomaticUpload(context).catch((error: unknown) => {
    context.adapters.logError("backUpAutomatically", error);
    return "unexpected" as const;
  });
  if (!cause) return;
  const today = toLocalDate(context.adapters.clock.getNow());
  await updateStateInBackground(context, ({ device }) =>
    device.isAutomaticBackupOn
      ? { automaticFailure: countAutomaticFailure(device.automaticFailure, cause, today) }
      : undefined,
  );
}

export async function setAutomaticBackup(
  context: ServiceContext,
  isOn: boolean,
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const { isAutomaticBackupOn } = context.recordStore.getState().device;
  const result = await updateDeviceState(context, { isAutomaticBackupOn: isOn, automaticFailure: undefined });
  return result.ok ? { ok: true, undo: () => updateDeviceState(context, { isAutomaticBackupOn }) } : result;
}

/** Hides Calendar's backup row for a week. */
export async function postponeBackupPrompt(context: ServiceContext): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const { backupPromptDismissedAt } = context.recordStore.getState().device;
  const now = context.adapters.clock.getNow().toISOString();
  const result = await updateDeviceState(context, { backupPromptDismissedAt: now });
  return result.ok ? { ok: true, undo: () => updateDeviceState(context, { backupPromptDismissedAt }) } : result;
}
