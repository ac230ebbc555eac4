import type { ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupMeta } from "@/schemas/backup-api";
import { describeCreationTime, describeOrigin } from "@/utils/backup/backup-text";

import { IconSummary } from "./icon-summary";

/** The date, device and size of a backup. */
export function BackupSummary({ meta, icon }: { meta: BackupMeta; icon: IconName }): ReactElement {
  const translator = useTranslator();
  return (
    <IconSummary icon={icon} title={describeCreationTime(translator, meta)} detail={describeOrigin(translator, meta)} />
  );
}
