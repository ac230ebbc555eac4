import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { splitPhoneNote } from "@/utils/calls/phone-note";

import { DetailLine } from "./detail-line";

/** A press anywhere on the line dials the number in `phoneNote`, or offers a choice when there are several. */
export function PhoneNoteLine({ phoneNote }: { phoneNote: string }): ReactElement {
  const { t } = useTranslator();
  const { linking } = useAdapters();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();

  const dialNumber = (dialUrl: string): void =>
    void linking.openUrl(dialUrl).catch(() => showSnackbar({ message: t("calls.cannotDial") }));
  const parts = splitPhoneNote(phoneNote);
  const dialActions = parts.flatMap(({ text, dialUrl }): SheetAction[] =>
    dialUrl === undefined ? [] : [{ title: text, icon: "phone-outline", onPress: () => dialNumber(dialUrl) }],
  );
  const [firstAction] = dialActions;
  if (!firstAction) return <DetailLine icon="phone-outline">{phoneNote}</DetailLine>;

  const openNumberSheet = (): void =>
    openSheet(<ActionSheet title={t("calls.chooseNumber")} subtitle={phoneNote} actions={dialActions} />);

  return (
    <Touchable
      role="link"
      label={phoneNote}
      onPress={dialActions.length > 1 ? openNumberSheet : firstAction.onPress}
      testID="phone-note"
      style={styles.touchTarget}
    >
      <DetailLine icon="phone-outline">
        {parts.map(({ text, dialUrl }, index) =>
          dialUrl === undefined ? (
            text
          ) : (
            <AppText key={index} color="accent" weight="semibold">
              {text}
            </AppText>
          ),
        )}
      </DetailLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends over the adjacent text lines to reach the minimum touch size.
  touchTarget: { paddingVertical: SPACING.md, marginVertical: -SPACING.md, zIndex: 1 },
});
