import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { BottomPanel } from "@/components/territories/bottom-panel";
import { CurrentDoorPanel } from "@/components/territories/current-door-panel";
import { DoorGrid } from "@/components/territories/door-grid";
import { ProgressPage } from "@/components/territories/progress-page";
import { filterDoors, StreetFilterBar, type DoorFilter } from "@/components/territories/street-filter-bar";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SPACING } from "@/constants/theme";
import { useTerritory } from "@/hooks/use-territory";
import { useTranslator } from "@/hooks/use-translator";
import { useWallClockTime } from "@/hooks/use-wall-clock-time";
import type { StackScreenProps } from "@/types/navigation";
import { isOnSide } from "@/utils/territories/door-labels";
import { calculateDoorProgress, type StatusedDoor } from "@/utils/territories/door-status";
import { findNextDoor, sortDoors } from "@/utils/territories/door-walk";
import { isWorthRetrying } from "@/utils/territories/not-at-home";
import { getTerritoryTitle } from "@/utils/territories/territory-text";

export function StreetScreen({ navigation, route: { params } }: StackScreenProps<"Street">): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const view = useTerritory(params.territoryId);
  const [now, refreshTime] = useWallClockTime();
  const [filter, setFilter] = useState<DoorFilter>("all");
  const [selectedDoorId, setSelectedDoorId] = useState<string>();

  const street = view?.streets.find(({ id }) => id === params.streetId);
  if (!view || !street) return <Screen header={<BackHeader />} />;

  const doors = sortDoors(
    street,
    view.doors.filter(({ streetId }) => streetId === street.id),
  );
  const isPending = (door: StatusedDoor): boolean =>
    filter === "notAtHome" ? isWorthRetrying(door, now) : door.status === "untried" && isOnSide(door.label, filter);
  const currentDoor = doors.find(({ id }) => id === selectedDoorId) ?? findNextDoor(street, doors, isPending);
  const shownDoors = filterDoors(doors, filter);
  const openEditor = (): void => navigation.navigate("StreetEditor", params);

  function selectDoor(doorId: string | undefined): void {
    setSelectedDoorId(doorId);
    refreshTime();
  }

  function changeFilter(nextFilter: DoorFilter): void {
    setFilter(nextFilter);
    selectDoor(undefined);
  }

  function handleDoorPress({ id, status, callId }: StatusedDoor): void {
    selectDoor(id);
    if (status === "call" && callId) navigation.navigate("CallDetail", { callId });
  }

  const finishedPanel = shownDoors.length > 0 && (
    <BottomPanel testID="street-finished">
      <AppText variant="subheading">{t("territories.street.finished")}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {t("territories.street.finishedHint")}
      </AppText>
      <Button label={t("territories.street.backToStreets")} variant="tonal" onPress={() => navigation.goBack()} />
    </BottomPanel>
  );

  return (
    <Screen
      testID="street-screen"
      header={
        <BackHeader title={getTerritoryTitle(translator, view.territory)}>
          <Button label={t("common.edit")} variant="text" onPress={openEditor} testID="edit-street-button" />
        </BackHeader>
      }
      footer={
        currentDoor ? <CurrentDoorPanel street={street} door={currentDoor} selectDoor={selectDoor} /> : finishedPanel
      }
    >
      <DoorGrid
        doors={shownDoors}
        currentDoorId={currentDoor?.id}
        onSelectDoor={handleDoorPress}
        onAddDoors={filter === "notAtHome" ? undefined : openEditor}
        header={
          <Column gap="xs" style={styles.header}>
            <ProgressPage title={street.name} progress={calculateDoorProgress(doors)} />
            {doors.length > 0 && (
              <StreetFilterBar street={street} doors={doors} filter={filter} onChange={changeFilter} />
            )}
          </Column>
        }
        emptyState={
          doors.length > 0 ? (
            <EmptyState illustration="door" message={t("territories.notAtHome.empty")} />
          ) : (
            <EmptyState
              illustration="street"
              message={t("territories.street.empty")}
              action={{ label: t("territories.street.addDoors"), icon: "plus", onPress: openEditor }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
});
