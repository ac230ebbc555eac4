import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Divider, RuledPage } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SwitchRow } from "@/components/ui/switch-row";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { setAutomaticBackup } from "@/services/backup/automatic-backup";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreLatestBackup } from "@/services/backup/restore";
import { findUnsavedSince } from "@/utils/backup/backup-changes";
import { calculateBackupAgeDays, describeBackupAge, describeCounts } from "@/utils/backup/backup-text";

import { IconSummary, type IconSummaryProps } from "./icon-summary";
import { useBackupFlow, type BackupFlowRunner } from "./use-backup-flow";

/** An older backup that lacks changes is shown with a warning icon. */
const MAX_RECENT_AGE_DAYS = 30;

function useBackupStatus(): IconSummaryProps {
  const translator = useTranslator();
  const { t, formatInstant } = translator;
  const today = useToday();
  const { lastBackup, lastFileBackup, isSessionRejected } = useRecords((records) => records.device);
  const hasUnsavedChanges = useRecords((records) => findUnsavedSince(records) !== undefined);
  const isFileNewer = lastFileBackup !== undefined && (!lastBackup || lastFileBackup.createdAt > lastBackup.createdAt);
  const copy = isFileNewer ? lastFileBackup : lastBackup;
  if (!copy) {
    return { icon: "cloud-upload-outline", title: t("backup.status.never"), detail: t("backup.status.neverDetail") };
  }
  if (isSessionRejected && !isFileNewer) {
    const detail = t("backup.status.unverifiedDetail");
    return { icon: "cloud-alert-outline", tone: "warning", title: t("backup.status.unverified"), detail };
  }

  const ageDays = calculateBackupAgeDays(copy.createdAt, today);
  const isStale = hasUnsavedChanges && ageDays > MAX_RECENT_AGE_DAYS;
  const serverIcon = isStale ? "cloud-clock-outline" : "cloud-check-outline";
  const summary = `${formatInstant(new Date(copy.createdAt))} · ${describeCounts(translator, copy.counts)}`;
  return {
    icon: isFileNewer ? "file-check-outline" : serverIcon,
    tone: isStale ? "warning" : "accent",
    title: describeBackupAge(translator, ageDays, isFileNewer ? "fileStatus" : "status"),
    detail: hasUnsavedChanges ? `${summary}\n${t("backup.status.hasUnsavedChanges")}` : summary,
  };
}

/** Appears once this phone has a backup on the server. */
function AutomaticBackupSwitch(): ReactElement | null {
  const { t } = useTranslator();
  const context = useServiceContext();
  const {
    isAutomaticBackupOn = false,
    automaticFailure,
    backupEmail,
    lastBackup,
  } = useRecords((records) => records.device);
  if (!isAutomaticBackupOn && !(backupEmail && lastBackup)) return null;
  return (
    <View style={styles.switch}>
      <Divider />
      <SwitchRow
        title={t("backup.automatic.title")}
        subtitle={automaticFailure ? t(`backup.prompt.cause.${automaticFailure.cause}`) : t("backup.automatic.detail")}
        isOn={isAutomaticBackupOn}
        onChange={(isOn) => void setAutomaticBackup(context, isOn)}
        testID="automatic-backup-switch"
      />
    </View>
  );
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
      <AutomaticBackupSwitch />
    </RuledPage>
  );
}

/** The card at the top of Settings, which leads to the Backup screen. */
export function SettingsBackupCard(): ReactElement {
  const navigation = useNavigation();
  return <BackupCard {...useBackupFlow()} onOpenOptions={() => navigation.navigate("Backup")} />;
}

const styles = StyleSheet.create({
  switch: { marginTop: SPACING.xs, marginBottom: -SPACING.lg },
});
