import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { createRoleChange } from "@/__tests__/support/report-fixtures";
import { createTestContext, getStoredFigures, restartContext, TODAY } from "@/__tests__/support/test-context";
import { adjustDays } from "@/services/days";
import { completeReportSetup } from "@/services/report-setup";
import { applyFigureEdits, saveMonthTotals } from "@/services/reports";
import { setCreditCapEnabled } from "@/services/roles";
import { calculateMonthTotals, calculateYearTotals } from "@/utils/day-editor/totals";
import { listGroup } from "@/utils/records/collections";
import { getMonthTotals } from "@/utils/reports/month-totals";
import { buildSubmissionReport } from "@/utils/reports/submission-report";

const SEPTEMBER = "2026-09";

const editDay = (context, figure, difference) => applyFigureEdits(context, [{ date: TODAY, figure, difference }]);
const getSeptemberTotals = ({ recordStore }) => getMonthTotals(recordStore.getState(), SEPTEMBER);
const logSeptemberDay = (context) => adjustDays(context, [{ date: "2026-09-05", delta: { minutes: 120 } }]);

describe("day edits", () => {
  test("a placement decrease takes the Other item before a named title", async () => {
    const days = { [TODAY]: { placements: { "tract-prayers": 2, "other-tract": 1, "book-bible": 1 } } };
    const context = await createTestContext({ records: createRecordsFixture({ days }) });
    await editDay(context, "tract", -2);
    expect(getStoredFigures(context).placements).toEqual({ "tract-prayers": 1, "book-bible": 1 });
  });

  test("undo keeps a write made in between", async () => {
    const context = await createTestContext();
    const { undo } = await editDay(context, "minutes", 120);
    await editDay(context, "minutes", 15);
    await undo();
    expect(getStoredFigures(context).minutes).toBe(15);
  });
});

describe("an undated total", () => {
  test("of 52:00, then 2:00 logged on the 5th, gives 54:00 with one day", async () => {
    const context = await createTestContext();
    await applyFigureEdits(context, [{ month: SEPTEMBER, figure: "minutes", difference: 3120 }]);
    await logSeptemberDay(context);
    const records = (await restartContext(context)).recordStore.getState();
    expect([calculateMonthTotals(records, SEPTEMBER).minutes, listGroup(records, "days", SEPTEMBER).length]).toEqual([
      3240, 1,
    ]);
  });

  test("counts toward the year", async () => {
    const context = await createTestContext();
    await applyFigureEdits(context, [{ month: SEPTEMBER, figure: "tract", difference: 7 }]);
    expect(calculateYearTotals(context.recordStore.getState(), "2027-01").placements).toBe(7);
  });
});

describe("earlier months", () => {
  test("submit the Bible studies that were entered", async () => {
    const context = await createTestContext();
    await saveMonthTotals(context, [{ month: SEPTEMBER, minutes: 3120, bibleStudies: 3 }]);
    const { figures } = buildSubmissionReport(context.recordStore.getState(), SEPTEMBER);
    expect(figures).toMatchObject({ hasParticipated: true, bibleStudies: 3 });
  });

  test("take the typed hours as the total, logged days included", async () => {
    const context = await createTestContext();
    await logSeptemberDay(context);
    await saveMonthTotals(context, [{ month: SEPTEMBER, minutes: 3120 }]);
    expect([getSeptemberTotals(context).minutes, getStoredFigures(context, "2026-09-05").minutes]).toEqual([3120, 120]);
  });

  test("are undone without a day logged in between", async () => {
    const context = await createTestContext();
    const { undo } = await saveMonthTotals(context, [
      { month: SEPTEMBER, minutes: 3120, creditMinutes: 60, bibleStudies: 3 },
    ]);
    await logSeptemberDay(context);
    await undo();
    expect(getSeptemberTotals(context)).toEqual({ minutes: 120, creditMinutes: 0, bibleStudies: 0 });
  });
});

test("the set-up stores the role, the name and the earlier months, and dismisses the welcome card", async () => {
  const context = await createTestContext();
  await completeReportSetup(context, {
    settings: { publisherName: "Ana", isReportReminderEnabled: true },
    roleChange: createRoleChange(SEPTEMBER),
    scope: "onward",
    monthEdits: [{ month: SEPTEMBER, minutes: 3120 }],
  });
  expect((await restartContext(context)).recordStore.getState()).toMatchObject({
    settings: { publisherName: "Ana", roleChanges: [createRoleChange(SEPTEMBER)] },
    device: { isWelcomeDismissed: true },
  });
  expect(getSeptemberTotals(context).minutes).toBe(3120);
});

test("a credit cap of 70 returns after it was turned off and the app restarted", async () => {
  const context = await createTestContext({ records: createRecordsFixture({ settings: { creditCapHours: 70 } }) });
  await setCreditCapEnabled(context, false);
  const restartedContext = await restartContext(context);
  await setCreditCapEnabled(restartedContext, true);
  expect(restartedContext.recordStore.getState().settings.creditCapHours).toBe(70);
});
