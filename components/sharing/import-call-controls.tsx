import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { usePickFile } from "@/hooks/use-call-file";
import { useTranslator } from "@/hooks/use-translator";

export function ImportCallButton(): ReactElement {
  const { t } = useTranslator();
  const pickCallFile = usePickFile("ReceiveCall");
  return (
    <IconButton
      label={t("sharing.receive.title")}
      icon="tray-arrow-down"
      onPress={pickCallFile}
      testID="import-call-button"
    />
  );
}
