import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { RuledList } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupMeta } from "@/schemas/backup-api";
import { describeCreationTime, describeOrigin } from "@/utils/backup-text";

interface BackupListSheetProps {
  /** Most recent first. */
  backups: readonly BackupMeta[];
  onChoose: (meta: BackupMeta) => void;
}

export function BackupListSheet({ backups, onChoose }: BackupListSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  return (
    <Sheet title={t("backup.earlier.title")} subtitle={t("backup.earlier.detail")}>
      <RuledList>
        {backups.map((meta, index) => (
          <ListRow
            key={meta.id}
            icon={index === 0 ? "cloud-check-outline" : "history"}
            title={describeCreationTime(translator, meta)}
            subtitle={describeOrigin(translator, meta)}
            onPress={() => onChoose(meta)}
            testID="backup-list-row"
          >
            {index === 0 && <Badge label={t("backup.earlier.latest")} tone="accent" />}
          </ListRow>
        ))}
      </RuledList>
    </Sheet>
  );
}
