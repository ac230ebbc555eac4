import type { ReactElement } from "react";

import { SettingsSection } from "@/components/settings/settings-section";
import { ListCard } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { deleteAccount, signIn, signOut, signOutOtherPhones } from "@/services/backup/account";
import { restoreBackupFile, saveBackupFile } from "@/services/backup/backup-file";
import { removeBackupPassword, setBackupPassword } from "@/services/backup/password";
import { restoreEarlierBackup } from "@/services/backup/restore";

import type { BackupFlowRunner } from "./use-backup-flow";

type SectionProps = Pick<BackupFlowRunner, "startFlow">;

export function AccountSection({ startFlow }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const email = useRecords((records) => records.device.backupEmail);
  const isSessionRejected = useRecords((records) => records.device.isSessionRejected);
  return (
    <SettingsSection title={t("backup.account.title")}>
      {email && !isSessionRejected ? (
        <ListRow
          icon="account-check-outline"
          title={t("backup.account.signedInAs")}
          subtitle={email}
          testID="backup-account-row"
        />
      ) : (
        <ListRow
          icon="account-outline"
          title={email ? t("backup.account.signInAgain") : t("backup.account.signedOut")}
          subtitle={email ?? t("backup.account.signedOutDetail")}
          onPress={() => startFlow(signIn)}
          testID="backup-account-row"
        />
      )}
      <ListRow
        icon="history"
        title={t("backup.earlier.title")}
        subtitle={t("backup.earlier.detail")}
        onPress={() => startFlow(restoreEarlierBackup)}
        testID="earlier-backups-row"
      />
    </SettingsSection>
  );
}

export function PasswordSection({ startFlow }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  const hasPassword = useRecords((records) => records.device.backupProtection === "password");
  const removalSheet = (
    <ConfirmSheet
      title={t("backup.password.removeTitle")}
      message={t("backup.password.removeMessage")}
      confirmLabel={t("common.remove")}
      isDestructive
      onConfirm={() => startFlow(removeBackupPassword)}
    />
  );
  return (
    <SettingsSection title={t("backup.password.title")}>
      <ListRow
        icon={hasPassword ? "lock-check-outline" : "lock-plus-outline"}
        title={hasPassword ? t("backup.password.change") : t("backup.password.set")}
        subtitle={hasPassword ? t("backup.password.changeDetail") : t("backup.password.setDetail")}
        onPress={() => startFlow(setBackupPassword)}
        testID="backup-password-row"
      />
      {hasPassword && (
        <ListRow
          icon="lock-open-variant-outline"
          title={t("backup.password.remove")}
          onPress={() => openSheet(removalSheet)}
          testID="backup-password-remove-row"
        />
      )}
    </SettingsSection>
  );
}

export function FileSection({ startFlow }: SectionProps): ReactElement {
  const { t } = useTranslator();
  return (
    <SettingsSection title={t("backup.file.title")}>
      <ListRow
        icon="file-export-outline"
        title={t("backup.file.save")}
        subtitle={t("backup.file.saveDetail")}
        onPress={() => startFlow((context) => saveBackupFile(context, t("backup.file.save")))}
        testID="backup-file-save-row"
      />
      <ListRow
        icon="file-restore-outline"
        title={t("backup.file.restore")}
        onPress={() => startFlow(restoreBackupFile)}
        testID="backup-file-restore-row"
      />
    </SettingsSection>
  );
}

export function AccountActions({ startFlow }: SectionProps): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  const isSignedIn = useRecords((records) => records.device.backupEmail !== undefined);
  const signOutSheet = (
    <ConfirmSheet
      title={t("backup.account.signOutTitle")}
      message={t("backup.account.signOutMessage")}
      confirmLabel={t("backup.account.signOut")}
      onConfirm={() => startFlow(signOut)}
    />
  );
  const otherPhonesSheet = (
    <ConfirmSheet
      title={t("backup.account.signOutOthersTitle")}
      message={t("backup.account.signOutOthersMessage")}
      confirmLabel={t("backup.account.signOutOthersConfirm")}
      onConfirm={() => startFlow(signOutOtherPhones)}
    />
  );
  return (
    <ListCard>
      {isSignedIn && (
        <ListRow
          icon="cellphone-remove"
          title={t("backup.account.signOutOthers")}
          subtitle={t("backup.account.signOutOthersDetail")}
          trailingIcon={null}
          onPress={() => openSheet(otherPhonesSheet)}
          testID="backup-sign-out-others-row"
        />
      )}
      {isSignedIn && (
        <ListRow
          icon="logout"
          title={t("backup.account.signOut")}
          trailingIcon={null}
          onPress={() => openSheet(signOutSheet)}
          testID="backup-sign-out-row"
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title={t("backup.account.delete")}
        isDestructive
        trailingIcon={null}
        onPress={() => startFlow(deleteAccount)}
        testID="backup-delete-row"
      />
    </ListCard>
  );
}
