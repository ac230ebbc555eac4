import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useStore, type StoreApi } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Sheet } from "@/components/ui/sheet";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { isCancellableStage, type BackupStage } from "@/services/backup/backup-context";

export interface Progress {
  stage: BackupStage;
  percent: number;
}

interface ProgressSheetProps {
  progressStore: StoreApi<Progress>;
  onCancel: () => void;
}

export function ProgressSheet({ progressStore, onCancel }: ProgressSheetProps): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const stage = useStore(progressStore, (progress) => progress.stage);
  const percent = useStore(progressStore, (progress) => progress.percent);
  const title = t(`backup.stage.${stage}.title`);
  const isCancellable = isCancellableStage(stage);
  useAnnouncement(title);

  function handleDismiss(): void {
    if (isCancellable) onCancel();
  }

  return (
    <Sheet
      title={title}
      onDismiss={handleDismiss}
      testID={`backup-progress-${stage}`}
      footer={
        isCancellable && (
          <Button label={t("common.cancel")} variant="tonal" isFlexible onPress={onCancel} testID="backup-cancel" />
        )
      }
    >
      <Row gap="md">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="textSecondary">{t(`backup.stage.${stage}.message`)}</AppText>
      </Row>
      {percent > 0 && <ProgressBar label={title} fraction={percent / 100} />}
    </Sheet>
  );
}
