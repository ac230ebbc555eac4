import { createCallFixture, createRecordsFixture, createVisitInput } from "@/__tests__/support/fixtures";
import { createRoleChange } from "@/__tests__/support/report-fixtures";
import { createTestContext, getStoredFigures, restartContext } from "@/__tests__/support/test-context";
import { importContent, importIntoEmptyStore, previewContent } from "@/__tests__/support/transfer";
import {
  CALLS_CSV,
  createConversation,
  createTimeEntry,
  createWitnessWorkBackup,
  DAYS_CSV,
} from "@/__tests__/support/transfer-files";
import { applyFigureEdits, saveMonthTotals } from "@/services/reports";
import { importRecords } from "@/services/transfer/import-records";
import { addVisit } from "@/services/visits";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { listRecords } from "@/utils/records/collections";
import { isReportPending } from "@/utils/reports/due-report";
import { summarizeImport } from "@/utils/transfer/import-summary";

const DATE = "2026-11-14";
const BACKUP_TEXT = JSON.stringify(
  createWitnessWorkBackup({
    entries: [createTimeEntry(DATE, 2, 0, { credit: true, tag: "LDC", note: "Roof" })],
    conversations: [createConversation(DATE, { isBibleStudy: true })],
    preferencesStore: { role: "regularPioneer" },
    profileStore: { name: "Sam" },
  }),
);
const DOORS_CSV = "Territory,Street,House number\n14,Mill Road,3";
const FILES = Object.entries({ days: DAYS_CSV, calls: CALLS_CSV, doors: DOORS_CSV, backup: BACKUP_TEXT });

const createContext = (parts) => createTestContext({ records: createRecordsFixture(parts) });
const createContextWithTime = (minutes = 60) => createContext({ days: { [DATE]: { minutes } } });

describe.each(FILES)("a file of %s", (_name, text) => {
  test("adds nothing the second time", async () => {
    const context = await createTestContext();
    await importContent(context, text);
    const records = context.recordStore.getState();
    await importContent(context, text, "add");
    expect(context.recordStore.getState()).toEqual(records);
  });

  test("is taken back whole by undo", async () => {
    const context = await createTestContext();
    const records = context.recordStore.getState();
    await (await importContent(context, text)).undo();
    expect(context.recordStore.getState()).toEqual(records);
  });
});

describe("a day that already has time", () => {
  test.each([
    ["keep", 60],
    ["add", 210],
  ])("with the choice %s has %i minutes", async (choice, expectedMinutes) => {
    const context = await createContextWithTime();
    await importContent(context, DAYS_CSV, choice);
    expect(getStoredFigures(context, DATE).minutes).toBe(expectedMinutes);
  });

  test("is not added to twice, also after a restart", async () => {
    const context = await createContextWithTime();
    await importContent(context, DAYS_CSV, "add");
    const restartedContext = await restartContext(context);
    await importContent(restartedContext, DAYS_CSV, "add");
    expect(getStoredFigures(restartedContext, DATE).minutes).toBe(210);
  });

  test("is reported when the sum passes 24 hours", async () => {
    const { plan } = await previewContent(await createContextWithTime(1400), DAYS_CSV);
    expect(summarizeImport(plan, "add").problems).toEqual([{ cause: "dayLimit", source: DATE }]);
  });

  test("is kept when its time was logged after the preview", async () => {
    const context = await createTestContext();
    const { plan } = await previewContent(context, DAYS_CSV);
    await applyFigureEdits(context, [{ date: DATE, figure: "minutes", difference: 20 }]);
    await importRecords(context, plan, "keep");
    expect(getStoredFigures(context, DATE).minutes).toBe(20);
  });
});

test("does not add a day again after it was edited", async () => {
  const context = await createTestContext();
  await importContent(context, DAYS_CSV);
  await applyFigureEdits(context, [{ date: DATE, figure: "minutes", difference: 20 }]);
  await importContent(context, DAYS_CSV, "add");
  expect(getStoredFigures(context, DATE).minutes).toBe(170);
});

test("keeps the count of a day without time", async () => {
  const context = await createContext({ days: { [DATE]: { returnVisits: 1 } } });
  await importContent(context, `Date,Return visits\n${DATE},2`, "keep");
  expect(getStoredFigures(context, DATE).returnVisits).toBe(1);
});

test("reports the answers that it skips for a month with figures", async () => {
  const { plan } = await previewContent(await createContextWithTime(), "Month,Hours,Notes\n2026-11,5,Ill");
  expect(summarizeImport(plan, "add").duplicateCounts.answers).toBe(1);
});

test("recognizes a call with an edited address by its name and phone", async () => {
  const call = createCallFixture({ name: "Ana", address: "5 Mill Road", phoneNote: "555 0100" });
  const { plan } = await previewContent(
    await createContext({ calls: [call] }),
    "Name,Address,Phone\nAna,Mill Rd,555-0100",
  );
  expect(plan.calls).toEqual([]);
});

test("does not count the days of a month whose total the user entered", async () => {
  const context = await createTestContext();
  await saveMonthTotals(context, [{ month: "2026-11", minutes: 225 }]);
  await importContent(context, DAYS_CSV, "keep");
  expect(calculateMonthTotals(context.recordStore.getState(), "2026-11").minutes).toBe(225);
});

test("counts no visit of a calls file in a day", async () => {
  expect((await importIntoEmptyStore(CALLS_CSV)).days).toEqual([]);
});

test("pins no call", async () => {
  expect((await importIntoEmptyStore(CALLS_CSV)).calls.map(({ lat }) => lat)).toEqual([undefined, undefined]);
});

test("gives a stored call only the visit that it lacks", async () => {
  const call = createCallFixture({ name: "jose garcia", address: "3 Mill Road Wrenfield", notes: "Mine" });
  const context = await createContext({ calls: [call] });
  await importContent(context, CALLS_CSV);
  expect(listRecords(context.recordStore.getState().calls)).toContainEqual({ ...call, lastVisit: "2026-12-14" });
});

test("keeps the user's name and role", async () => {
  const settings = { publisherName: "Ruth", roleChanges: [createRoleChange("2026-09")] };
  const context = await createContext({ settings });
  await importContent(context, BACKUP_TEXT);
  expect(context.recordStore.getState().settings).toMatchObject(settings);
});

test.each([
  ["an imported month", "2026-12", {}, false],
  ["the current month", "2027-01", {}, true],
  ["a month with the user's own time", "2026-12", { "2026-12-01": { minutes: 5 } }, true],
])("decides whether to offer %s for sending", async (_description, month, days, isOffered) => {
  const context = await createContext({ days, settings: { firstUseMonth: "2026-01" } });
  await importContent(context, `Date,Hours\n${month}-05,1`);
  expect(isReportPending(context.recordStore.getState(), month)).toBe(isOffered);
});

test("undo keeps time that was logged since", async () => {
  const context = await createTestContext();
  const { undo } = await importContent(context, DAYS_CSV);
  await applyFigureEdits(context, [{ date: DATE, figure: "minutes", difference: 20 }]);
  await undo();
  expect(getStoredFigures(context, DATE).minutes).toBe(20);
});

test("undo keeps a call that was visited since", async () => {
  const context = await createTestContext();
  const { plan, undo } = await importContent(context, CALLS_CSV);
  await addVisit(context, plan.calls[0].id, createVisitInput());
  await undo();
  expect(listRecords(context.recordStore.getState().calls).map(({ name }) => name)).toEqual(["José García"]);
});
