import { ActionSheet } from "@/components/ui/action-sheet";
import type { IconName } from "@/components/ui/icon";
import { useAdapters } from "@/hooks/use-adapters";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { splitPhoneNote } from "@/utils/calls/phone-note";

interface PhoneActions {
  parts: ReturnType<typeof splitPhoneNote>;
  hasNumber: boolean;
  dialNumber: () => void;
  textNumber: () => void;
}

/** Returns the actions on the number in `phoneNote`. Each offers a choice when there are several. */
export function usePhoneActions(phoneNote: string): PhoneActions {
  const { t, locale } = useTranslator();
  const { linking, textMessages, logError } = useAdapters();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();

  const [, regionCode] = locale.localeTag.split("-");
  const parts = splitPhoneNote(phoneNote, regionCode);
  const numbers = parts.flatMap(({ text, phoneNumber }) => (phoneNumber === undefined ? [] : [{ text, phoneNumber }]));

  function contactNumber(
    icon: IconName,
    failureMessage: string,
    openApp: (phoneNumber: string) => Promise<unknown>,
  ): void {
    function handleFailure(error: unknown): void {
      logError("contactNumber", error);
      showSnackbar({ message: failureMessage });
    }
    const actions = numbers.map(({ text, phoneNumber }) => ({
      title: text,
      icon,
      onPress: () => void openApp(phoneNumber).catch(handleFailure),
    }));
    if (actions.length === 1) actions[0]?.onPress();
    else openSheet(<ActionSheet title={t("calls.chooseNumber")} subtitle={phoneNote} actions={actions} />);
  }

  return {
    parts,
    hasNumber: numbers.length > 0,
    dialNumber: () =>
      contactNumber("phone-outline", t("calls.cannotDial"), (phoneNumber) => linking.openUrl(`tel:${phoneNumber}`)),
    textNumber: () =>
      contactNumber("message-text-outline", t("calls.cannotText"), (phoneNumber) =>
        textMessages.composeTextMessage({ recipients: [phoneNumber], body: "" }),
      ),
  };
}
