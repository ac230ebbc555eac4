import type { Records } from "@/schemas/records";
import type { Attempt, AttemptOutcome, Door, Street } from "@/schemas/territory";
import { shiftDate, toLocalDate } from "@/utils/common/local-date";
import { listActiveCalls } from "@/utils/records/call-records";
import { listRangeLabels } from "@/utils/territories/door-labels";
import { putTerritoryRecords } from "@/utils/territories/territory-records";

const TERRITORY_ID = "sample-territory";

/** The outcomes of each door that was tried, oldest first. */
const MILL_ROAD_OUTCOMES: Record<string, AttemptOutcome[]> = {
  1: ["spoke"],
  3: ["notAtHome"],
  5: ["spoke"],
  7: ["notAtHome", "notAtHome"],
  9: ["tryLater"],
  11: ["spoke"],
  "11A": ["notAtHome"],
  15: ["spoke"],
  17: ["notAtHome"],
  19: ["spoke"],
  21: ["notAtHome", "spoke"],
  23: ["notAtHome", "notAtHome"],
  8: ["spoke"],
};

function createStreet(id: string, kind: Street["kind"], name: string): Street {
  return { id, territoryId: TERRITORY_ID, kind, name, isNumberFirst: true };
}

function createDoors({ id: streetId }: Street, labels: readonly string[]): Door[] {
  return labels.map((label) => ({
    id: `${streetId}-${label}`,
    territoryId: TERRITORY_ID,
    streetId,
    label,
    attempts: [],
  }));
}

/** Adds a territory with a half-worked street, an untried street and a building. */
export function addSampleTerritory(records: Records, now: Date): Records {
  const today = toLocalDate(now);
  const createAttempt = (outcome: AttemptOutcome, index: number): Attempt =>
    index === 0
      ? { date: shiftDate(today, -5), time: "10:20", outcome }
      : { date: shiftDate(today, -2), time: "15:05", outcome };

  const millRoad = {
    ...createStreet("mill-road", "street", "Mill Road"),
    walk: { lastDoorId: "mill-road-23", isDescending: false },
  };
  const quarryHill = createStreet("quarry-hill", "street", "Quarry Hill");
  const building = createStreet("coopers-yard", "building", "4 Coopers Yard");

  const millRoadLabels = [...listRangeLabels(1, 33, "odd"), "11A", ...listRangeLabels(2, 12, "even")];
  const millRoadDoors = createDoors(millRoad, millRoadLabels).map((door): Door => {
    const houseNumber = Number.parseInt(door.label, 10);
    return {
      ...door,
      lat: houseNumber % 2 === 1 ? 40.87035 : 40.86989,
      lng:
        -119.069 + houseNumber * (houseNumber % 2 === 1 ? 0.000145 : 0.000115) + (door.label === "11A" ? 0.00014 : 0),
      attempts: (MILL_ROAD_OUTCOMES[door.label] ?? []).map(createAttempt),
      ...(door.label === "9" && { note: "Busy, mornings are better" }),
      ...(door.label === "13" && { doNotCallDate: shiftDate(today, -200) }),
      ...(door.label === "8" && {
        callId: listActiveCalls(records).find(({ address }) => address === "8 Mill Road")?.id,
      }),
    };
  });

  return putTerritoryRecords(records, TERRITORY_ID, {
    territories: [{ id: TERRITORY_ID, name: "14", returnBy: shiftDate(today, 70) }],
    streets: [millRoad, quarryHill, building],
    doors: [
      ...millRoadDoors,
      ...createDoors(quarryHill, listRangeLabels(1, 20, "all")),
      ...createDoors(building, ["1A", "1B", "1C", "2A", "2B", "2C", "3A", "3B", "3C"]),
    ],
  });
}
