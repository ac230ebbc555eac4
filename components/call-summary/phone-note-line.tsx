import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";

import { DetailLine } from "./detail-line";
import { usePhoneActions } from "./use-phone-actions";

/** A press anywhere on the line dials the number in `phoneNote`. */
export function PhoneNoteLine({ phoneNote }: { phoneNote: string }): ReactElement {
  const { parts, hasNumber, dialNumber } = usePhoneActions(phoneNote);
  if (!hasNumber) return <DetailLine icon="phone-outline">{phoneNote}</DetailLine>;

  return (
    <Touchable role="link" label={phoneNote} onPress={dialNumber} testID="phone-note" style={styles.touchTarget}>
      <DetailLine icon="phone-outline">
        {parts.map(({ text, phoneNumber }, index) =>
          phoneNumber === undefined ? (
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
