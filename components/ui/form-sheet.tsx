import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { useTranslator } from "@/hooks/use-translator";

import { Button } from "./button";
import { Divider } from "./card";
import { Column } from "./layout";
import { Sheet, type SheetProps } from "./sheet";
import { useSheetDiscardPrompt } from "./use-discard-prompt";

interface FormSheetProps extends Pick<SheetProps, "title" | "subtitle"> {
  hasUnsavedChanges: boolean;
  onSave: () => void;
  /** Stays visible above the Save button while the content scrolls. */
  footerField?: ReactNode;
}

/** A sheet with a Save button. It asks before a dismissal discards unsaved changes. */
export function FormSheet({
  hasUnsavedChanges,
  onSave,
  footerField,
  ...sheetProps
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const { t } = useTranslator();
  const dismissSheet = useSheetDiscardPrompt(hasUnsavedChanges);
  return (
    <Sheet
      {...sheetProps}
      onDismiss={dismissSheet}
      footer={
        <Column gap="sm" isFlexible>
          {footerField ? <Divider /> : null}
          {footerField}
          <Button label={t("common.save")} onPress={onSave} testID="sheet-save" />
        </Column>
      }
    />
  );
}
