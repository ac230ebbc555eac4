import type { ReactElement } from "react";

import { BackupCard } from "@/components/backup/backup-card";
import { AccountActions, FileSection, PasswordSection, ServerSection } from "@/components/backup/backup-sections";
import { useBackupFlow } from "@/components/backup/use-backup-flow";
import { AppText } from "@/components/ui/app-text";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";

export function BackupScreen(): ReactElement {
  const { t } = useTranslator();
  const { runningFlow, startFlow } = useBackupFlow();
  const email = useRecords((records) => records.device.backupEmail);
  return (
    <Screen header={<BackHeader title={t("backup.title")} />} testID="backup-screen">
      <ScreenScrollView>
        <BackupCard runningFlow={runningFlow} startFlow={startFlow} />
        <ServerSection email={email} startFlow={startFlow} />
        <PasswordSection startFlow={startFlow} />
        <FileSection startFlow={startFlow} />
        {email !== undefined && <AccountActions email={email} startFlow={startFlow} />}
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("backup.account.footnote")}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
