import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { updateDeviceState } from "@/services/settings";

import { SetupSheet } from "./setup-sheet";

/** Asks a new user how she reports, and leads to the records that she already has. */
export function WelcomeCard(): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const navigation = useNavigation();
  const { isNarrow } = useWidthClass();

  return (
    <Card testID="welcome-card" style={styles.card}>
      <Row style={styles.header}>
        <Column isFlexible style={styles.title}>
          <AppText role="heading" variant="rowTitle">
            {t("welcome.title")}
          </AppText>
        </Column>
        <View style={styles.dismiss}>
          <IconButton
            label={t("common.close")}
            icon="close"
            color="textSecondary"
            onPress={() => updateDeviceState(context, { isWelcomeDismissed: true })}
            testID="welcome-dismiss"
          />
        </View>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          label={t("welcome.asPublisher")}
          variant="tonal"
          isFlexible
          onPress={() => openSheet(<SetupSheet initialRole="publisher" />)}
          testID="welcome-publisher"
        />
        <Button
          label={t("welcome.asPioneer")}
          variant="tonal"
          isFlexible
          onPress={() => openSheet(<SetupSheet initialRole="regularPioneer" />)}
          testID="welcome-goal"
        />
      </Row>
      <Row isWrapping style={[styles.links, isNarrow && styles.wrappedLinks]}>
        <Button
          label={t("welcome.bringIn")}
          variant="text"
          isCompact
          onPress={() => navigation.navigate("Import")}
          testID="welcome-import"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  header: { alignItems: "flex-start" },
  dismiss: { marginRight: -SPACING.md },
  title: { paddingVertical: 11 },
  links: { justifyContent: "center" },
  wrappedLinks: { paddingVertical: SPACING.sm },
});
