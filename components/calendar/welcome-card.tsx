import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useStartRestore } from "@/components/backup/use-backup-flow";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { Logo } from "@/components/ui/logo";
import { SPACING } from "@/constants/theme";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { updateDeviceState } from "@/services/settings";

const GESTURE_TIPS = [
  { name: "doubleTap", icon: "gesture-double-tap" },
  { name: "swipe", icon: "gesture-swipe-horizontal" },
  { name: "shake", icon: "vibrate" },
] as const;

/** Explains the gestures on a new install, until it is dismissed. */
export function WelcomeCard(): ReactElement | null {
  const { t } = useTranslator();
  const context = useServiceContext();
  const navigation = useNavigation();
  const startRestore = useStartRestore();
  if (useRecords((records) => records.device.isWelcomeDismissed)) return null;

  return (
    <Card testID="welcome-card" style={styles.card}>
      <View style={styles.header}>
        <Logo size={26} />
        <Column isFlexible style={styles.title}>
          <AppText role="heading" variant="rowTitle">
            {t("about.welcome.title")}
          </AppText>
        </Column>
        <IconButton
          label={t("common.close")}
          icon="close"
          color="textSecondary"
          onPress={() => void updateDeviceState(context, { isWelcomeDismissed: true })}
          testID="welcome-dismiss"
        />
      </View>
      {GESTURE_TIPS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon name={icon} color="accent" />
          <AppText variant="secondary" color="textSecondary">
            {t(`about.welcome.${name}`)}
          </AppText>
        </Row>
      ))}
      <Row gap="sm" isWrapping style={styles.actions}>
        <Button
          label={t("about.welcome.setGoal")}
          variant="tonal"
          isFlexible
          onPress={() => navigation.navigate("NameAndGoal")}
          testID="welcome-goal"
        />
        <Button
          label={t("about.welcome.restore")}
          variant="tonal"
          isFlexible
          onPress={startRestore}
          testID="welcome-restore"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { paddingVertical: SPACING.sm },
  actions: { paddingTop: SPACING.xs },
});
