import type { ReactElement } from "react";

import { TopicCard } from "@/components/settings/topic-card";
import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { useTranslator } from "@/hooks/use-translator";

const TOPICS = [
  { name: "backup", icon: "cloud-upload-outline" },
  { name: "signIn", icon: "email-outline" },
  { name: "addresses", icon: "home-search-outline" },
  { name: "location", icon: "crosshairs-gps" },
  { name: "streets", icon: "map-plus" },
  { name: "map", icon: "map-outline" },
  { name: "sharing", icon: "share-variant-outline" },
  { name: "phone", icon: "cellphone-lock" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<BackHeader title={t("privacy.title")} />} testID="privacy-screen">
      <ScreenScrollView>
        <RuledPage>
          <AppText role="heading" variant="heading">
            {t("privacy.headline")}
          </AppText>
          <AppText>{t("privacy.summary")}</AppText>
        </RuledPage>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            title={t(`privacy.topics.${name}.title`)}
            text={t(`privacy.topics.${name}.text`)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
