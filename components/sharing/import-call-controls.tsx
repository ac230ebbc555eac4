import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { usePickCallFile } from "@/hooks/use-call-file";
import { useTranslator } from "@/hooks/use-translator";

const IMPORT_ICON = "tray-arrow-down";

export function ImportCallButton(): ReactElement {
  const { t } = useTranslator();
  const pickCallFile = usePickCallFile();
  return (
    <IconButton
      label={t("sharing.receive.title")}
      icon={IMPORT_ICON}
      onPress={pickCallFile}
      testID="import-call-button"
    />
  );
}

export function ImportCallRow(): ReactElement {
  const { t } = useTranslator();
  const pickCallFile = usePickCallFile();
  return (
    <ListRow title={t("sharing.receive.title")} icon={IMPORT_ICON} onPress={pickCallFile} testID="import-call-link" />
  );
}
