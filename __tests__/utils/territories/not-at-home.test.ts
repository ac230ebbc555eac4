import { createDoorFixture, STREET, TERRITORY } from "@/__tests__/support/territory-fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { addDoorStatuses } from "@/utils/territories/door-status";
import { listNotAtHomeDoors } from "@/utils/territories/not-at-home";
import { buildTerritoryMessage } from "@/utils/territories/territory-text";

const THURSDAY_MORNING = { date: "2027-01-21", time: "09:41" };

const createTriedDoor = (label, date, time, overrides) =>
  createDoorFixture(label, { attempts: [{ date, time, outcome: "notAtHome" }], ...overrides });

test("lists first the doors not yet tried at this time of the week", () => {
  const doors = [
    createTriedDoor("1", "2027-01-21", "09:00"),
    createTriedDoor("3", "2027-01-14", "10:00"),
    createTriedDoor("5", "2027-01-19", "10:00"),
    createTriedDoor("7", "2027-01-16", "10:00"),
    createTriedDoor("9", "2027-01-14", "18:00"),
  ];
  const items = listNotAtHomeDoors([STREET], addDoorStatuses(doors, {}), THURSDAY_MORNING);
  expect(items.map(({ door }) => door.label)).toEqual(["7", "9", "5", "3", "1"]);
});

test("shares the not-at-homes and do-not-calls without their notes", () => {
  const doors = [
    createTriedDoor("3", "2027-01-16", "10:00", { note: "Dog" }),
    createDoorFixture("5"),
    createDoorFixture("7", { doNotCallDate: "2026-05-02" }),
  ];
  expect(buildTerritoryMessage(ENGLISH_TRANSLATOR, TERRITORY, [STREET], addDoorStatuses(doors, {})).body).toBe(
    "Territory 14\n\nNot at home\n3 Mill Road (Saturday morning)\n\nDo not call\n7 Mill Road (May 2, 2026)",
  );
});
