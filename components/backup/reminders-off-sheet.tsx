import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

/** Says that restored reminders are not scheduled, because notifications are not allowed. */
export function RemindersOffSheet(): ReactElement {
  const { t } = useTranslator();
  const { linking } = useAdapters();
  const closeSheet = useCloseSheet();

  function openSettings(): void {
    closeSheet();
    void linking.openAppSettings();
  }

  return (
    <Sheet
      title={t("backup.remindersOff.title")}
      testID="restore-reminders-off"
      footer={
        <>
          <Button label={t("common.close")} variant="tonal" isFlexible onPress={closeSheet} />
          <Button label={t("common.openSettings")} isFlexible onPress={openSettings} />
        </>
      }
    >
      <Column gap="md" style={styles.content}>
        <Illustration name="reminder" />
        <AppText variant="rowLabel" align="center">
          {t("backup.remindersOff.message")}
        </AppText>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", padding: SPACING.sm },
});
