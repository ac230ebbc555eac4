import type { PropsWithChildren, ReactElement } from "react";

import type { PressAction } from "@/hooks/use-press";
import { useTranslator } from "@/hooks/use-translator";

import { Button } from "./button";
import { Sheet, type SheetProps } from "./sheet";
import { useSheetDiscardPrompt } from "./use-discard-prompt";

interface FormSheetProps extends Pick<SheetProps, "title" | "subtitle"> {
  hasUnsavedChanges: boolean;
  saveLabel?: string;
  onSave: PressAction;
}

/** A sheet with a Save button. It asks before a dismissal discards unsaved changes. */
export function FormSheet({
  hasUnsavedChanges,
  saveLabel,
  onSave,
  ...sheetProps
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const { t } = useTranslator();
  const dismissSheet = useSheetDiscardPrompt(hasUnsavedChanges);
  return (
    <Sheet
      {...sheetProps}
      onDismiss={dismissSheet}
      footer={<Button label={saveLabel ?? t("common.save")} isFlexible onPress={onSave} testID="sheet-save" />}
    />
  );
}
