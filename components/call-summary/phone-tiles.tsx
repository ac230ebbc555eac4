import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionTile } from "@/components/ui/action-tile";
import { Row } from "@/components/ui/layout";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";

import { usePhoneActions } from "./use-phone-actions";

/** Phone and Text, when `phoneNote` has a number. On a narrow screen they take a line of their own. */
export function PhoneTiles({ phoneNote = "" }: { phoneNote: string | undefined }): ReactElement | null {
  const { t } = useTranslator();
  const { hasNumber, dialNumber, textNumber } = usePhoneActions(phoneNote);
  const { isNarrow } = useWidthClass();
  if (!hasNumber) return null;
  const tiles = (
    <>
      <ActionTile label={t("calls.phone")} icon="phone-outline" onPress={dialNumber} testID="call-phone-button" />
      <ActionTile label={t("calls.text")} icon="message-text-outline" onPress={textNumber} testID="call-text-button" />
    </>
  );
  return isNarrow ? (
    <Row gap="sm" isWrapping style={styles.line}>
      {tiles}
    </Row>
  ) : (
    tiles
  );
}

const styles = StyleSheet.create({
  line: { width: "100%" },
});
