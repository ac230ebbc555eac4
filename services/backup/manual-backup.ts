import type { BackupContext, BackupResult } from "./backup-context";
import { updateStateInBackground } from "./backup-state";
import { chooseProtection } from "./password";
import { restoreLatestBackup } from "./restore";
import { checkConnection, renewSession, startSession } from "./session";
import { uploadBackup, type UploadOptions } from "./upload";

interface Answers extends Pick<UploadOptions, "supersededId" | "isIncompleteAccepted"> {
  isSessionRenewed?: boolean;
}

/** Asks the user for whatever the upload needs, and repeats it with the answers so far. */
async function uploadWithPrompts(context: BackupContext, answers: Answers): Promise<BackupResult> {
  const { prompts } = context;
  const result = await uploadBackup(context, { ...answers, startStage: prompts.startStage });
  if (result.ok) return result.outcome === "notDue" ? { ok: true } : { ok: true, outcome: result.outcome };

  switch (result.reason) {
    case "needsSignIn": {
      const { rejectedEmail } = result;
      if (rejectedEmail && answers.isSessionRenewed) return { ok: false, reason: "unauthorized" };
      const session = await (rejectedEmail ? renewSession(context, rejectedEmail) : startSession(context, "backup"));
      return session.ok
        ? uploadWithPrompts(context, { ...answers, isSessionRenewed: Boolean(rejectedEmail) })
        : session;
    }
    case "incomplete":
      await prompts.confirmIncompleteBackup();
      return uploadWithPrompts(context, { ...answers, isIncompleteAccepted: true });
    case "conflict":
      if ((await prompts.resolveConflict(result.conflict)) === "restore") return restoreLatestBackup(context);
      if (result.conflict.cause === "emptyPhone") return { ok: true };
      return uploadWithPrompts(context, { ...answers, supersededId: result.conflict.latest.id });
    case "needsPassword":
      await chooseProtection(context);
      return uploadWithPrompts(context, answers);
    case "unconfirmedCancel":
      return { ok: true, outcome: "unconfirmedCancel" };
    default:
      return result;
  }
}

/** The flow of Backup now. Before the first backup of an install, it explains what is sent. */
export async function backUpToServer(context: BackupContext): Promise<BackupResult> {
  if (!context.recordStore.getState().device.isBackupExplained) {
    const connection = await checkConnection(context);
    if (!connection.ok) return connection;
    await context.prompts.explainBackup();
    await updateStateInBackground(context, () => ({ isBackupExplained: true }));
  }
  return uploadWithPrompts(context, {});
}
