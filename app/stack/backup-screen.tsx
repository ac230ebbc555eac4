import { useEffect, type ReactElement } from "react";

import { BackupCard } from "@/components/backup/backup-card";
import { AccountActions, AccountSection, FileSection, PasswordSection } from "@/components/backup/backup-sections";
import { useBackupFlow } from "@/components/backup/use-backup-flow";
import { AppText } from "@/components/ui/app-text";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { refreshAccount } from "@/services/backup/account";

export function BackupScreen(): ReactElement {
  const { t } = useTranslator();
  const { runningFlow, startFlow } = useBackupFlow();
  const context = useServiceContext();
  useEffect(() => void refreshAccount(context), [context]);
  return (
    <Screen header={<BackHeader title={t("backup.title")} />} testID="backup-screen">
      <ScreenScrollView>
        <BackupCard runningFlow={runningFlow} startFlow={startFlow} />
        <AccountSection startFlow={startFlow} />
        <PasswordSection startFlow={startFlow} />
        <FileSection startFlow={startFlow} />
        <AccountActions startFlow={startFlow} />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("backup.account.footnote")}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
