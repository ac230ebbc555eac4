import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconText } from "@/components/ui/icon-text";
import { ListRow } from "@/components/ui/list-row";
import { ScreenScrollView } from "@/components/ui/screen";
import { useConfirm } from "@/components/ui/use-confirm";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import type { TerritoryView } from "@/hooks/use-territory";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { deleteTerritory, finishTerritory } from "@/services/territories";
import { sortByLabel } from "@/utils/territories/door-labels";
import { calculateDoorProgress, isNotAtHome } from "@/utils/territories/door-status";
import { buildTerritoryMessage, describeTerritoryDate, getTerritoryTitle } from "@/utils/territories/territory-text";

import { ProgressPage } from "./progress-page";
import { ProgressRow } from "./progress-row";
import { useUndoSnackbar } from "./use-undo-snackbar";

function TerritoryActions({ territory, streets, doors }: TerritoryView): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showUndo = useUndoSnackbar();
  const showSnackbar = useShowSnackbar();
  const name = getTerritoryTitle(translator, territory);

  function shareDoors(): void {
    context.adapters.sharing
      .shareText(buildTerritoryMessage(translator, territory, streets, doors))
      .catch((error: unknown) => {
        context.adapters.logError("shareTerritory", error);
        showSnackbar({ message: t("territories.shareFailed") });
      });
  }

  async function confirmFinish(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("territories.finish.title", { name }),
      message: t("territories.finish.message"),
      confirmLabel: t("territories.finish.confirm"),
    });
    if (isConfirmed) await showUndo(finishTerritory(context, territory.id), t("territories.finish.done", { name }));
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("territories.delete.title", { name }),
      message: t("territories.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await showUndo(deleteTerritory(context, territory.id), t("territories.deleted", { name })))) {
      navigation.goBack();
    }
  }

  return (
    <ListCard>
      {doors.some((door) => isNotAtHome(door) || door.doNotCallDate) && (
        <ListRow
          icon="share-variant-outline"
          title={t("territories.share")}
          subtitle={t("territories.shareHint")}
          trailingIcon={null}
          onPress={shareDoors}
          testID="territory-share"
        />
      )}
      {doors.length > 0 && (
        <ListRow
          icon="flag-checkered"
          title={t("territories.finish.action")}
          trailingIcon={null}
          onPress={confirmFinish}
          testID="territory-finish"
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title={t("territories.delete.action")}
        isDestructive
        trailingIcon={null}
        onPress={confirmDelete}
        testID="territory-delete"
      />
    </ListCard>
  );
}

/** A territory's progress, streets and actions. */
export function TerritoryStreets({ view }: { view: TerritoryView }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const { territory, streets, doors } = view;
  const territoryDate = describeTerritoryDate(translator, territory, today);
  const openNewStreet = (): void => navigation.navigate("StreetEditor", { territoryId: territory.id });

  return (
    <ScreenScrollView>
      {streets.length === 0 ? (
        <EmptyState
          illustration="street"
          message={t("territories.noStreets")}
          action={{
            label: t("territories.addStreet"),
            icon: "plus",
            onPress: openNewStreet,
            testID: "add-street-button",
          }}
        />
      ) : (
        <>
          <ProgressPage progress={calculateDoorProgress(doors)}>
            {territoryDate && (
              <IconText
                icon="calendar-blank-outline"
                variant="secondary"
                color={territoryDate.isOverdue ? "error" : "textSecondary"}
              >
                {territoryDate.text}
              </IconText>
            )}
          </ProgressPage>
          <ListCard>
            {sortByLabel(streets, ({ name }) => name).map(({ id, name, kind }) => (
              <ProgressRow
                key={id}
                icon={kind === "building" ? "office-building-outline" : "road-variant"}
                title={name}
                progress={calculateDoorProgress(doors.filter(({ streetId }) => streetId === id))}
                onPress={() => navigation.navigate("Street", { territoryId: territory.id, streetId: id })}
                testID="street-row"
              />
            ))}
            <ListRow
              icon="plus"
              title={t("territories.addStreet")}
              trailingIcon={null}
              onPress={openNewStreet}
              testID="add-street-button"
            />
          </ListCard>
        </>
      )}
      <TerritoryActions {...view} />
    </ScreenScrollView>
  );
}
