import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { RuledPage } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { restoreLatestBackup } from "@/services/backup/restore";
import { backUpToServer } from "@/services/backup/upload";
import { calculateBackupAgeDays, describeBackupAge, describeCounts } from "@/utils/backup/backup-text";

import { IconSummary, type IconSummaryProps } from "./icon-summary";
import { useBackupFlow, type BackupFlowRunner } from "./use-backup-flow";

/** An older backup is shown with a warning icon. */
const MAX_RECENT_AGE_DAYS = 30;

function useBackupStatus(): IconSummaryProps {
  const translator = useTranslator();
  const { t, formatInstant } = translator;
  const today = useToday();
  const lastBackup = useRecords((records) => records.device.lastBackup);
  if (!lastBackup) {
    return { icon: "cloud-upload-outline", title: t("backup.status.never"), detail: t("backup.status.neverDetail") };
  }
  const ageDays = calculateBackupAgeDays(lastBackup.createdAt, today);
  const isRecent = ageDays <= MAX_RECENT_AGE_DAYS;
  return {
    icon: isRecent ? "cloud-check-outline" : "cloud-clock-outline",
    tone: isRecent ? "accent" : "warning",
    title: describeBackupAge(translator, ageDays),
    detail: `${formatInstant(new Date(lastBackup.createdAt))} · ${describeCounts(translator, lastBackup.counts)}`,
  };
}

/** The time of the last backup, with Backup now and Restore. */
export function BackupCard({
  runningFlow,
  startFlow,
  onOpenOptions,
}: BackupFlowRunner & { onOpenOptions?: () => void }): ReactElement {
  const { t } = useTranslator();
  const status = useBackupStatus();
  return (
    <RuledPage testID="backup-card">
      {onOpenOptions ? (
        <Touchable
          label={[status.title, status.detail, t("backup.status.openOptions")].join(", ")}
          onPress={onOpenOptions}
          testID="backup-link"
        >
          <IconSummary {...status}>
            <Icon name="chevron-right" size={20} />
          </IconSummary>
        </Touchable>
      ) : (
        <IconSummary {...status} />
      )}
      <Row gap="sm" isWrapping>
        <Button
          label={t("backup.backUpNow")}
          isFlexible
          isLoading={runningFlow === backUpToServer}
          onPress={() => startFlow(backUpToServer)}
          testID="backup-now-button"
        />
        <Button
          label={t("backup.restore")}
          variant="tonal"
          isFlexible
          isLoading={runningFlow === restoreLatestBackup}
          onPress={() => startFlow(restoreLatestBackup)}
          testID="restore-button"
        />
      </Row>
    </RuledPage>
  );
}

/** The card at the top of Settings, which leads to the Backup screen. */
export function SettingsBackupCard(): ReactElement {
  const navigation = useNavigation();
  return <BackupCard {...useBackupFlow()} onOpenOptions={() => navigation.navigate("Backup")} />;
}
