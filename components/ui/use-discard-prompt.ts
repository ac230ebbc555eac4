import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

import { useConfirm } from "./use-confirm";

/** Returns a function that asks to discard unsaved changes, and calls `onDiscard` when the user agrees. */
function useConfirmDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslator();
  const confirm = useConfirm();
  return (onDiscard) => {
    void confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && onDiscard());
  };
}

/**
 * Asks before any navigation removes a screen with unsaved changes: Cancel, swipe back or Android's back button.
 * Returns a function that turns the prompt off; call it after a save, before navigating.
 */
export function useDiscardPrompt(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (isSaved.current) resumeNavigation();
    else confirmDiscard(resumeNavigation);
  });

  return () => {
    isSaved.current = true;
  };
}

/** Returns an `onDismiss` handler for a `Sheet`, which asks first when there are unsaved changes. */
export function useSheetDiscardPrompt(hasUnsavedChanges: boolean): () => void {
  const closeSheet = useCloseSheet();
  const confirmDiscard = useConfirmDiscard();
  return hasUnsavedChanges ? () => confirmDiscard(closeSheet) : closeSheet;
}
