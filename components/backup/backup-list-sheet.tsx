import type { ReactElement } from "react";

import { RuledList } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupMeta } from "@/schemas/backup-api";
import { describeCreationTime, describeOrigin } from "@/utils/backup/backup-text";

interface BackupListSheetProps {
  /** Most recent first. */
  backups: readonly BackupMeta[];
  onChoose: (meta: BackupMeta) => void;
}

export function BackupListSheet({ backups, onChoose }: BackupListSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;

  function describeBackup(meta: BackupMeta, isLatest: boolean): string {
    const origin = describeOrigin(translator, meta);
    return isLatest ? `${t("backup.earlier.latest")} · ${origin}` : origin;
  }

  return (
    <Sheet title={t("backup.earlier.title")} subtitle={t("backup.earlier.detail")}>
      <RuledList>
        {backups.map((meta, index) => (
          <ListRow
            key={meta.id}
            icon={index === 0 ? "cloud-check-outline" : "history"}
            title={describeCreationTime(translator, meta)}
            subtitle={describeBackup(meta, index === 0)}
            onPress={() => onChoose(meta)}
            testID="backup-list-row"
          />
        ))}
      </RuledList>
    </Sheet>
  );
}
