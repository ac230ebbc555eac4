import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupConflict } from "@/services/backup/backup-context";
import { describeCounts, describeCreationTime, describeOrigin } from "@/utils/backup/backup-text";
import { describeSize } from "@/utils/common/size-text";

import { IconSummary } from "./icon-summary";

interface ConflictSheetProps extends BackupConflict {
  onChoose: (choice: "restore" | "backUp") => void;
}

/** Shows the server's latest backup beside this phone's records, and offers Restore first. */
export function ConflictSheet({
  cause,
  latest,
  localCounts,
  localSizeBytes,
  onChoose,
}: ConflictSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  return (
    <Sheet
      title={t("backup.conflict.title")}
      footer={
        <>
          <Button
            label={t("backup.conflict.backUp")}
            variant="tonal"
            isFlexible
            onPress={() => onChoose("backUp")}
            testID="backup-conflict-back-up"
          />
          <Button
            label={t("backup.conflict.restore")}
            isFlexible
            onPress={() => onChoose("restore")}
            testID="backup-conflict-restore"
          />
        </>
      }
    >
      <AppText color="textSecondary">{t(`backup.conflict.${cause}`)}</AppText>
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
