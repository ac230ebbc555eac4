import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CurrentDoorPanel } from "@/components/territories/current-door-panel";
import { NotAtHomeList } from "@/components/territories/not-at-home-list";
import { TerritoryMap } from "@/components/territories/territory-map";
import { TerritorySheet } from "@/components/territories/territory-sheet";
import { TerritoryStreets } from "@/components/territories/territory-streets";
import { Button } from "@/components/ui/button";
import { IndexTabs } from "@/components/ui/index-tabs";
import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTerritory } from "@/hooks/use-territory";
import { useTranslator } from "@/hooks/use-translator";
import { useWallClockTime } from "@/hooks/use-wall-clock-time";
import type { StackScreenProps } from "@/types/navigation";
import { isWorthRetrying, listNotAtHomeDoors } from "@/utils/territories/not-at-home";
import { getTerritoryTitle } from "@/utils/territories/territory-text";

const TABS = ["streets", "notAtHome", "map"] as const;

export function TerritoryScreen({ route }: StackScreenProps<"Territory">): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const view = useTerritory(route.params.territoryId);
  const [now, refreshTime] = useWallClockTime();
  const [tab, setTab] = useState<(typeof TABS)[number]>("streets");
  const [selectedDoorId, setSelectedDoorId] = useState<string>();
  if (!view) return <Screen header={<BackHeader />} />;

  const { territory, streets, doors } = view;
  const notAtHomeDoors = tab === "notAtHome" ? listNotAtHomeDoors(streets, doors, now) : [];
  const currentDoor =
    doors.find(({ id }) => id === selectedDoorId) ??
    notAtHomeDoors.find(({ door }) => isWorthRetrying(door, now))?.door;
  const currentStreet = streets.find(({ id }) => id === currentDoor?.streetId);

  function selectDoor(doorId: string | undefined): void {
    setSelectedDoorId(doorId);
    refreshTime();
  }

  function changeTab(nextTab: typeof tab): void {
    setTab(nextTab);
    selectDoor(undefined);
  }

  return (
    <Screen
      testID="territory-screen"
      header={
        <>
          <BackHeader title={getTerritoryTitle(translator, territory)}>
            <Button
              label={t("common.edit")}
              variant="text"
              onPress={() => openSheet(<TerritorySheet territory={territory} />)}
              testID="edit-territory-button"
            />
          </BackHeader>
          {streets.length > 0 && (
            <View style={[styles.tabs, tab === "streets" && styles.spacedTabs]}>
              <IndexTabs
                options={TABS.map((value) => ({ value, title: t(`territories.tab.${value}`) }))}
                selectedValue={tab}
                onSelect={changeTab}
                testID="territory-tab"
              />
            </View>
          )}
        </>
      }
      footer={
        tab !== "streets" &&
        currentDoor &&
        currentStreet && <CurrentDoorPanel street={currentStreet} door={currentDoor} selectDoor={selectDoor} />
      }
    >
      {tab === "streets" && <TerritoryStreets view={view} />}
      {tab === "notAtHome" && (
        <NotAtHomeList items={notAtHomeDoors} now={now} currentDoorId={currentDoor?.id} selectDoor={selectDoor} />
      )}
      {tab === "map" && <TerritoryMap view={view} currentDoorId={currentDoor?.id} selectDoor={selectDoor} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.md },
  spacedTabs: { paddingBottom: SPACING.md },
});
