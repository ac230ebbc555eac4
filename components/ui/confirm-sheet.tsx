import type { ReactElement } from "react";

import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Sheet } from "./sheet";

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: ConfirmOptions & { onConfirm: () => void }): ReactElement {
  const { t } = useTranslator();
  const closeSheet = useCloseSheet();

  function handleConfirm(): void {
    onConfirm();
    closeSheet();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="tonal"
            isFlexible
            onPress={closeSheet}
            testID="confirm-cancel"
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "filled"}
            isFlexible
            onPress={handleConfirm}
            testID="confirm-accept"
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
