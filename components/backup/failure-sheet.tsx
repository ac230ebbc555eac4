import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { Column, Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupFailure, BackupFlow } from "@/services/backup/backup-context";
import { restoreFromOtherAccount } from "@/services/backup/restore";

import { describeFailure } from "./failure-text";

/** The failures that a repeat of the same flow would give again. */
const PERMANENT_REASONS: readonly BackupFailure["reason"][] = [
  "noBackup",
  "tooLarge",
  "tooManyRequests",
  "newerVersion",
  "notBackup",
  "corrupt",
];

interface FailureSheetProps {
  failure: BackupFailure;
  failedFlow: BackupFlow;
  onStartFlow: (flow: BackupFlow) => void;
}

export function FailureSheet({ failure, failedFlow, onStartFlow }: FailureSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const closeSheet = useCloseSheet();
  const email = useRecords((records) => records.device.backupEmail);
  const { title, message } = describeFailure(translator, failure, email);
  const isAccountEmpty = failure.reason === "noBackup";

  function startFlow(flow: BackupFlow): void {
    onStartFlow(flow);
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      testID={`backup-failure-${failure.reason}`}
      footer={
        <>
          <Button label={t("common.close")} variant="tonal" isFlexible onPress={closeSheet} />
          {!PERMANENT_REASONS.includes(failure.reason) && (
            <Button label={t("common.retry")} isFlexible onPress={() => startFlow(failedFlow)} testID="backup-retry" />
          )}
          {isAccountEmpty && (
            <Button
              label={t("backup.code.changeEmail")}
              isFlexible
              onPress={() => startFlow(restoreFromOtherAccount)}
              testID="backup-other-account"
            />
          )}
        </>
      }
    >
      <Column gap="md" style={styles.content}>
        <Illustration name={isAccountEmpty ? "search" : "warning"} />
        <AppText role="alert" variant="rowLabel" align="center">
          {message}
        </AppText>
        <Row gap="xs">
          <Icon name="check-circle-outline" size={16} color="success" />
          <AppText variant="secondary" color="textSecondary">
            {t("backup.failure.unchanged")}
          </AppText>
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", padding: SPACING.sm },
});
