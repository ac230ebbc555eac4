import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PaddedRow, SectionList } from "@/components/ui/section-list";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTerritory } from "@/hooks/use-territory";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { listRecords } from "@/utils/records/collections";
import { sortByLabel } from "@/utils/territories/door-labels";
import { calculateDoorProgress } from "@/utils/territories/door-status";
import { describeTerritoryDate, getTerritoryTitle } from "@/utils/territories/territory-text";

import { ProgressRow } from "./progress-row";
import { TerritorySheet } from "./territory-sheet";

function useOpenNewTerritory(): () => void {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return () =>
    openSheet(<TerritorySheet onSaved={(territoryId) => navigation.navigate("Territory", { territoryId })} />);
}

export function NewTerritoryButton(): ReactElement {
  const { t } = useTranslator();
  const openNewTerritory = useOpenNewTerritory();
  return (
    <IconButton
      label={t("territories.new")}
      icon="plus"
      variant="filled"
      onPress={openNewTerritory}
      testID="new-territory-button"
    />
  );
}

function TerritoryRow({ territoryId }: { territoryId: string }): ReactElement | null {
  const translator = useTranslator();
  const navigation = useNavigation();
  const today = useToday();
  const view = useTerritory(territoryId);
  if (!view) return null;
  return (
    <ProgressRow
      icon="home-group"
      title={getTerritoryTitle(translator, view.territory)}
      progress={calculateDoorProgress(view.doors)}
      detail={describeTerritoryDate(translator, view.territory, today)}
      onPress={() => navigation.navigate("Territory", { territoryId })}
      testID="territory-row"
    />
  );
}

export function TerritoryList(): ReactElement {
  const { t } = useTranslator();
  const openNewTerritory = useOpenNewTerritory();
  const territories = useRecords((records) => listRecords(records.territories));
  return (
    <SectionList
      testID="territory-list"
      sections={[
        {
          key: "territories",
          title: t("territories.count", { count: territories.length }),
          items: sortByLabel(territories, ({ name }) => name),
        },
      ]}
      renderItem={({ id }) => (
        <PaddedRow>
          <TerritoryRow territoryId={id} />
        </PaddedRow>
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="street"
          message={t("territories.empty")}
          action={{ label: t("territories.new"), icon: "plus", onPress: openNewTerritory }}
        />
      }
    />
  );
}
