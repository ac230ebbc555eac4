import type { TFunction } from "i18next";
import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { BackupPrompts, Session, SignInPurpose } from "@/services/backup/backup-context";
import { findUsableCode } from "@/services/backup/session";
import type { ServiceContext } from "@/services/service-context";
import type { SheetStore } from "@/stores/sheet-store";
import { CancellationError } from "@/utils/common/task-progress";

import { BackupListSheet } from "./backup-list-sheet";
import { CodeSheet } from "./code-sheet";
import { ConflictSheet } from "./conflict-sheet";
import { EmailSheet } from "./email-sheet";
import { IntroSheet } from "./intro-sheet";
import { NewPasswordSheet } from "./new-password-sheet";
import { createProgressPresenter } from "./progress-presenter";
import { RestoreSheet } from "./restore-sheet";
import { UnlockSheet } from "./unlock-sheet";

/** Returns the prompts of one run of a flow, each shown as a sheet. The user's Cancel aborts `controller`. */
export function createBackupPrompts(
  context: ServiceContext,
  sheetStore: SheetStore,
  controller: AbortController,
  t: TFunction,
): Omit<BackupPrompts, "enableReminders"> {
  const { openSheet, closeSheet } = sheetStore.getState();
  const { startStage, endStage } = createProgressPresenter(sheetStore, controller);

  /** Opens the sheet that `renderSheet` returns, and closes it once it calls `submit`. */
  function askInSheet<Answer = void>(renderSheet: (submit: (answer: Answer) => void) => ReactElement): Promise<Answer> {
    endStage();
    if (controller.signal.aborted) return Promise.reject(new CancellationError());
    return new Promise((resolve, reject) => {
      const element = renderSheet((answer) => {
        resolve(answer);
        const sheet = sheetStore.getState().sheets.find((entry) => entry.element === element);
        if (sheet) closeSheet(sheet.id);
      });
      openSheet(element, () => reject(new CancellationError()));
    });
  }

  async function askEmailAndCode(purpose: SignInPurpose, initialEmail: string): Promise<Session> {
    const email = await askInSheet<string>((submit) => (
      <EmailSheet purpose={purpose} initialEmail={initialEmail} onCodeSent={submit} />
    ));
    return askCode(purpose, email);
  }

  async function askCode(purpose: SignInPurpose, email: string): Promise<Session> {
    const session = await askInSheet<Session | null>((submit) => (
      <CodeSheet email={email} onSignedIn={submit} onChangeEmail={() => submit(null)} />
    ));
    return session ?? askEmailAndCode(purpose, email);
  }

  return {
    startStage,
    endStage,
    explainBackup: () => askInSheet((submit) => <IntroSheet onContinue={submit} />),
    signIn: (purpose) => {
      const sentCode = findUsableCode(context);
      if (sentCode) return askCode(purpose, sentCode.email);
      return askEmailAndCode(purpose, context.recordStore.getState().device.backupEmail ?? "");
    },
    renewSession: (email) => askInSheet((submit) => <CodeSheet email={email} isRenewal onSignedIn={submit} />),
    confirmIncompleteBackup: () =>
      askInSheet((submit) => (
        <ConfirmSheet
          title={t("backup.incomplete.title")}
          message={t("backup.incomplete.message")}
          confirmLabel={t("backup.incomplete.confirm")}
          onConfirm={submit}
        />
      )),
    resolveConflict: (conflict) => askInSheet((submit) => <ConflictSheet {...conflict} onChoose={submit} />),
    offerPassword: (offer) =>
      askInSheet((submit) => <NewPasswordSheet purpose={offer} onSubmit={submit} onDecline={() => submit(null)} />),
    choosePassword: (purpose) => askInSheet((submit) => <NewPasswordSheet purpose={purpose} onSubmit={submit} />),
    askPassword: (meta, isRetry) =>
      askInSheet((submit) => <UnlockSheet meta={meta} isRetry={isRetry} onSubmit={submit} />),
    chooseBackup: (backups) => askInSheet((submit) => <BackupListSheet backups={backups} onChoose={submit} />),
    confirmRestore: (preview) => askInSheet((submit) => <RestoreSheet {...preview} onChoose={submit} />),
    confirmAccountDeletion: (email) =>
      askInSheet((submit) => (
        <ConfirmSheet
          title={t("backup.account.deleteTitle")}
          message={t("backup.account.deleteMessage", { email })}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={submit}
        />
      )),
  };
}
