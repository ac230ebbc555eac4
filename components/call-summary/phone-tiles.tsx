import type { ReactElement } from "react";

import { ActionTile } from "@/components/ui/action-tile";
import { useTranslator } from "@/hooks/use-translator";

import { usePhoneActions } from "./use-phone-actions";

/** Phone and Text, when `phoneNote` has a number. */
export function PhoneTiles({ phoneNote = "" }: { phoneNote: string | undefined }): ReactElement | null {
  const { t } = useTranslator();
  const { hasNumber, dialNumber, textNumber } = usePhoneActions(phoneNote);
  if (!hasNumber) return null;
  return (
    <>
      <ActionTile label={t("calls.phone")} icon="phone-outline" onPress={dialNumber} testID="call-phone-button" />
      <ActionTile label={t("calls.text")} icon="message-text-outline" onPress={textNumber} testID="call-text-button" />
    </>
  );
}
