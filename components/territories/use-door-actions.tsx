import { useNavigation } from "@react-navigation/native";

import { PlacementPickerSheet } from "@/components/publications/placement-picker-sheet";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Placements } from "@/schemas/primitives";
import { PLACEMENT_KINDS } from "@/schemas/publication";
import type { AttemptOutcome, Door, Street } from "@/schemas/territory";
import { adjustDays } from "@/services/days";
import { markDoNotCall, recordAttempt, type TerritoryResult } from "@/services/territories";
import { toLocalDate } from "@/utils/common/local-date";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { sumPlacements } from "@/utils/publications/placements";
import { getDoorAddress, getDoorTitle } from "@/utils/territories/territory-text";

export interface DoorActions {
  recordOutcome: (outcome: AttemptOutcome) => Promise<void>;
  recordDoNotCall: () => Promise<void>;
  openNewCall: () => void;
  openPlacementPicker: () => void;
}

/** `selectDoor` is called with undefined to move on to the next door, and with the door's id after Undo. */
export function useDoorActions(
  street: Street,
  door: Door,
  selectDoor: (doorId: string | undefined) => void,
): DoorActions {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();

  function finishDoor(result: TerritoryResult, status: AttemptOutcome | "doNotCall"): void {
    if (!result.ok) return;
    selectDoor(undefined);
    context.adapters.haptics.playFeedback("selection");
    showSnackbar({
      message: `${getDoorTitle(translator, street, door)} · ${t(`territories.status.${status}`)}`,
      undo: () => result.undo().finally(() => selectDoor(door.id)),
    });
  }

  function openNewCall(): void {
    const { lat, lng } = door.lat === undefined && street.kind === "building" ? street : door;
    navigation.navigate("CallEditor", {
      door: {
        key: { id: door.id, territoryId: door.territoryId },
        address: getDoorAddress(translator, street, door),
        pin: lat === undefined || lng === undefined ? null : { lat, lng, isApproximate: false },
      },
    });
  }

  async function addPlacements(placements: Placements): Promise<void> {
    const count = sumPlacements(placements);
    if (count === 0) return;
    const result = await adjustDays(context, [
      { date: toLocalDate(context.adapters.clock.getNow()), delta: { placements } },
    ]);
    if (result.ok) showSnackbar({ message: t("territories.door.placed", { count }), undo: result.undo });
    else if (result.reason === "dayLimit") showSnackbar({ message: describeDayLimit(translator, result) });
  }

  function openPlacementPicker(): void {
    const selection = { placements: {} };
    openSheet(
      <PlacementPickerSheet
        kinds={PLACEMENT_KINDS}
        initialPlacements={{}}
        onChange={(placements) => Object.assign(selection, { placements })}
      />,
      () => void addPlacements(selection.placements),
    );
  }

  return {
    recordOutcome: async (outcome) => finishDoor(await recordAttempt(context, door, outcome), outcome),
    recordDoNotCall: async () => finishDoor(await markDoNotCall(context, door), "doNotCall"),
    openNewCall,
    openPlacementPicker,
  };
}
