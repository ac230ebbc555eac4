import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupConflict } from "@/services/backup/backup-context";
import { describeCounts, describeCreationTime, describeOrigin } from "@/utils/backup/backup-text";
import { describeSize } from "@/utils/common/size-text";

import { IconSummary } from "./icon-summary";

interface ConflictSheetProps extends BackupConflict {
  onChoose: (choice: "restore" | "backUp") => void;
}

/** Shows the server's latest backup beside this phone's records. An empty phone can only restore. */
export function ConflictSheet({
  cause,
  latest,
  localCounts,
  localSizeBytes,
  onChoose,
}: ConflictSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const closeSheet = useCloseSheet();
  const isRestoreAdvised = cause !== "smallerOtherInstall";
  const backUpButton = (
    <Button
      label={isRestoreAdvised ? t("backup.conflict.backUp") : t("backup.conflict.backUpThisPhone")}
      variant={isRestoreAdvised ? "tonal" : "filled"}
      isFlexible
      onPress={() => onChoose("backUp")}
      testID="backup-conflict-back-up"
    />
  );
  const cancelButton = <Button label={t("common.cancel")} variant="tonal" isFlexible onPress={closeSheet} />;
  const restoreButton = (
    <Button
      label={cause === "emptyPhone" ? t("backup.restore") : t("backup.conflict.restore")}
      isFlexible
      onPress={() => onChoose("restore")}
      testID="backup-conflict-restore"
    />
  );
  return (
    <Sheet
      title={t(`backup.conflict.${cause}.title`)}
      testID={`backup-conflict-${cause}`}
      footer={
        <>
          {isRestoreAdvised && cause !== "emptyPhone" ? backUpButton : cancelButton}
          {isRestoreAdvised ? restoreButton : backUpButton}
        </>
      }
    >
      <AppText color="textSecondary">{t(`backup.conflict.${cause}.message`)}</AppText>
      <Divider />
      <IconSummary
        icon="cloud-check-outline"
        title={t("backup.conflict.latest")}
        detail={`${describeCreationTime(translator, latest)} · ${describeOrigin(translator, latest)}`}
      />
      <Divider />
      <IconSummary
        icon="cellphone"
        tone="neutral"
        title={t("backup.confirmation.thisPhone")}
        detail={`${describeCounts(translator, localCounts)} · ${describeSize(translator, localSizeBytes)}`}
      />
    </Sheet>
  );
}
