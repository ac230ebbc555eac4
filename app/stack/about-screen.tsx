import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TopicCard } from "@/components/settings/topic-card";
import { ErrorLogButton } from "@/components/startup/error-log-button";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { Logo } from "@/components/ui/logo";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { version } from "@/package.json";

const TOPICS = [
  { name: "independence", icon: "information-outline" },
  { name: "mapData", icon: "map-outline" },
  { name: "design", icon: "format-font" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<BackHeader title={t("about.title")} />} testID="about-screen">
      <ScreenScrollView>
        <Column gap="md" style={styles.identity}>
          <Logo size={88} />
          <Column>
            <AppText role="heading" variant="title" align="center">
              Doorleaf
            </AppText>
            <AppText variant="secondary" color="textSecondary" align="center">
              {t("about.version", { version })}
            </AppText>
          </Column>
          <AppText align="center">{t("about.tagline")}</AppText>
        </Column>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            title={t(`about.topics.${name}.title`)}
            text={t(`about.topics.${name}.text`)}
          />
        ))}
        <ErrorLogButton />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", padding: SPACING.lg },
});
