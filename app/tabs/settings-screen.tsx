import type { ReactElement } from "react";

import { SettingsBackupCard } from "@/components/backup/backup-card";
import { AddressLookupRow } from "@/components/call-editor/address-lookup-consent";
import { NameAndGoalRow } from "@/components/goals/name-and-goal-row";
import { LeadTimeRow } from "@/components/notes/lead-time-row";
import { AppearanceRow, LanguageRow, ShakeRow, TimerBarRow, WeekStartRow } from "@/components/settings/preference-rows";
import { SettingsSection } from "@/components/settings/settings-section";
import { ListRow } from "@/components/ui/list-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-headers";
import { useTranslator } from "@/hooks/use-translator";
import type { TabScreenProps } from "@/types/navigation";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen header={<TabHeader title={t("common.tabs.settings")} />} testID="settings-screen">
      <ScreenScrollView>
        <SettingsBackupCard />
        <SettingsSection title={t("settings.section.ministry")}>
          <NameAndGoalRow testID="name-and-goal-link" />
          <ListRow
            icon="bookshelf"
            title={t("publications.library")}
            onPress={() => navigation.navigate("PublicationLibrary")}
            testID="library-link"
          />
        </SettingsSection>
        <SettingsSection title={t("transfer.section")}>
          <ListRow
            icon="tray-arrow-down"
            title={t("transfer.title")}
            onPress={() => navigation.navigate("Import")}
            testID="import-records-link"
          />
          <ListRow
            icon="tray-arrow-up"
            title={t("transfer.export.title")}
            onPress={() => navigation.navigate("Export")}
            testID="export-link"
          />
        </SettingsSection>
        <SettingsSection title={t("common.tabs.calendar")}>
          <LeadTimeRow />
          <ListRow
            icon="bell-ring-outline"
            title={t("reminders.upcoming")}
            onPress={() => navigation.navigate("Reminders")}
            testID="reminders-link"
          />
          <WeekStartRow />
          <TimerBarRow />
          <ShakeRow />
        </SettingsSection>
        <SettingsSection title={t("settings.section.map")}>
          <ListRow
            icon="map-outline"
            title={t("mapRegions.title")}
            onPress={() => navigation.navigate("MapRegions")}
            testID="map-regions-link"
          />
          <AddressLookupRow />
        </SettingsSection>
        <SettingsSection title={t("settings.section.app")}>
          <AppearanceRow />
          <LanguageRow />
          <ListRow
            icon="shield-lock-outline"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
            testID="privacy-link"
          />
          <ListRow
            icon="information-outline"
            title={t("about.title")}
            onPress={() => navigation.navigate("About")}
            testID="about-link"
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
