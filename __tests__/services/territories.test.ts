import { createDoorFixture, createTerritoryFixture, STREET, TERRITORY } from "@/__tests__/support/territory-fixtures";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { createCall, deleteCall, purgeDeletedCalls } from "@/services/calls";
import {
  deleteStreet,
  deleteTerritory,
  finishTerritory,
  markDoNotCall,
  recordAttempt,
  saveStreet,
  updateDoor,
} from "@/services/territories";
import { convertSnapshotToRecords, createSnapshot } from "@/utils/backup/snapshot";
import { parseSnapshot } from "@/utils/backup/snapshot-validation";
import { listRangeLabels } from "@/utils/territories/door-labels";
import { addDoorStatuses, calculateDoorProgress, isNotAtHome } from "@/utils/territories/door-status";
import { findNextDoor } from "@/utils/territories/door-walk";
import { getTerritoryRecords } from "@/utils/territories/territory-records";

const openTerritory = (options) => createTestContext({ records: createTerritoryFixture(options) });
const getStoredTerritory = ({ recordStore }) => getTerritoryRecords(recordStore.getState(), TERRITORY.id);
const listDoors = (context) => addDoorStatuses(getStoredTerritory(context).doors, context.recordStore.getState().calls);
const getDoor = (context, label) => listDoors(context).find((door) => door.label === label);
const recordAt = (context, label, outcome = "notAtHome") => recordAttempt(context, createDoorFixture(label), outcome);

function getNextLabel(context) {
  const [street] = getStoredTerritory(context).streets;
  return findNextDoor(street, listDoors(context), ({ status }) => status === "untried")?.label;
}

describe("the next door", () => {
  const bothSides = listRangeLabels(1, 6, "all");

  test.each([
    ["is the first one at the start", undefined, [], "1"],
    ["is the following one on the same side", bothSides, ["1"], "3"],
    ["is behind a user who started at the last door", undefined, ["23"], "21"],
    ["follows a user who walks down from the end", undefined, ["23", "21"], "19"],
    ["follows a user who walks down from the middle", undefined, ["11", "9"], "7"],
    ["is across the street at the end of a side", bothSides, ["1", "3", "5"], "6"],
    ["leads back down the other side", bothSides, ["1", "3", "5", "6"], "4"],
    ["is a skipped one when no other is left", ["1", "3", "5", "7"], ["1", "5", "7"], "3"],
    ["stays ahead after a correction of an earlier door", bothSides, ["1", "3", "1"], "5"],
    ["is absent when every door was tried", ["1", "green gate"], ["1", "green gate"], undefined],
  ])("%s", async (_title, labels, triedLabels, expectedLabel) => {
    const context = await openTerritory({ labels });
    for (const label of triedLabels) await recordAt(context, label);
    expect(getNextLabel(await restartContext(context))).toBe(expectedLabel);
  });

  test("skips a do-not-call", async () => {
    const context = await openTerritory({ doorFields: { 7: { doNotCallDate: TODAY } } });
    await recordAt(context, "5");
    expect(getNextLabel(context)).toBe("9");
  });

  test("skips a do-not-call that was marked just before", async () => {
    const context = await openTerritory();
    await markDoNotCall(context, createDoorFixture("7"));
    await recordAt(context, "5");
    expect(getNextLabel(context)).toBe("9");
  });

  test("is the next flat in a building, whatever its number", async () => {
    const context = await openTerritory({ street: { kind: "building" }, labels: ["101", "102", "103"] });
    await recordAt(context, "101");
    expect(getNextLabel(context)).toBe("102");
  });
});

test("an attempt keeps its local date and time", async () => {
  const context = await openTerritory();
  await recordAt(context, "1");
  expect(getDoor(context, "1").attempts).toEqual([{ date: TODAY, time: "09:41", outcome: "notAtHome" }]);
});

test("a door leaves the not-at-homes with three attempts after Not home twice and Spoke", async () => {
  const context = await openTerritory();
  for (const outcome of ["notAtHome", "notAtHome", "spoke"]) await recordAt(context, "1", outcome);
  expect([isNotAtHome(getDoor(context, "1")), getDoor(context, "1").attempts.length]).toEqual([false, 3]);
});

test("a conversation at a door counts nothing and adds no call", async () => {
  const context = await openTerritory();
  await recordAt(context, "1", "spoke");
  expect([getStoredFigures(context).returnVisits, context.recordStore.getState().calls]).toEqual([0, {}]);
});

test.each([
  ["an attempt", (context) => recordAt(context, "3")],
  ["a do-not-call", (context) => markDoNotCall(context, createDoorFixture("3"))],
  ["added doors", (context) => saveStreet(context, getStoredTerritory(context).streets[0], [{ label: "2" }])],
  ["a finished territory", (context) => finishTerritory(context, TERRITORY.id)],
  ["a deleted street", (context) => deleteStreet(context, STREET)],
  ["a deleted territory", (context) => deleteTerritory(context, TERRITORY.id)],
])("Undo reverses %s", async (_name, changeTerritory) => {
  const context = await openTerritory({ doorFields: { 5: { note: "Dog" } } });
  await recordAt(context, "1");
  const expectedTerritory = getStoredTerritory(context);
  await (await changeTerritory(context)).undo();
  expect(getStoredTerritory(await restartContext(context))).toEqual(expectedTerritory);
});

test("a typed door gets its position when its street is chosen from the address data", async () => {
  const context = await openTerritory({ labels: ["11A"] });
  await saveStreet(context, STREET, [], [{ houseNumber: "11 a", lat: 1, lng: 2 }]);
  expect(getDoor(context, "11A")).toMatchObject({ lat: 1, lng: 2 });
});

test("Undo of an attempt keeps a note that was written since", async () => {
  const context = await openTerritory();
  const { undo } = await recordAt(context, "1");
  await updateDoor(context, createDoorFixture("1"), { note: "Dog" });
  await undo();
  expect(getDoor(context, "1")).toMatchObject({ attempts: [], note: "Dog" });
});

describe("finishing a territory", () => {
  async function finishWorkedTerritory() {
    const context = await openTerritory({ labels: ["1", "3"], doorFields: { 1: { note: "Dog" } } });
    await recordAt(context, "1");
    await markDoNotCall(context, createDoorFixture("3"));
    await finishTerritory(context, TERRITORY.id);
    return context;
  }

  test("keeps only the doors and the do-not-calls", async () => {
    expect(getStoredTerritory(await finishWorkedTerritory()).doors).toEqual([
      createDoorFixture("1"),
      createDoorFixture("3", { doNotCallDate: TODAY }),
    ]);
  });

  test("resets the progress", async () => {
    const progress = calculateDoorProgress(listDoors(await finishWorkedTerritory()));
    expect(progress).toEqual({ doorCount: 2, doneCount: 0, notAtHomeCount: 0 });
  });
});

describe("a door's call", () => {
  async function createDoorCall() {
    const context = await openTerritory();
    const input = { name: "Ana", address: "1 Mill Road", priority: "medium", magazineRoute: false, notes: "" };
    const { callId } = await createCall(context, input, undefined, createDoorFixture("1"));
    return { context, callId };
  }

  test("is linked again after its deletion is undone", async () => {
    const { context, callId } = await createDoorCall();
    await (await deleteCall(context, callId)).undo();
    expect(getDoor(context, "1")).toMatchObject({ status: "call", callId });
  });

  test("leaves the door as spoken to when it is deleted", async () => {
    const { context, callId } = await createDoorCall();
    await deleteCall(context, callId);
    await purgeDeletedCalls(context);
    expect(getDoor(context, "1").status).toBe("spoke");
  });
});

test("rejects doors past the territory's limit and stores none", async () => {
  const context = await openTerritory({ labels: listRangeLabels(1, 4990, "all") });
  const newDoors = listRangeLabels(1, 11, "all").map((label) => ({ label }));
  const result = await saveStreet(context, { ...STREET, id: "street-2" }, newDoors);
  expect([result.reason, getStoredTerritory(context).streets.length]).toEqual(["territoryLimit", 1]);
});

test("a backup restores the territory with its attempts", async () => {
  const context = await openTerritory();
  await recordAt(context, "1");
  const { snapshot } = parseSnapshot(JSON.parse(JSON.stringify(createSnapshot(context.recordStore.getState()))));
  expect(getTerritoryRecords(convertSnapshotToRecords(snapshot), TERRITORY.id)).toEqual(getStoredTerritory(context));
});
