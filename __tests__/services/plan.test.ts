import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { WEEK_PLAN_MINUTES } from "@/__tests__/support/report-fixtures";
import { createTestContext, restartContext } from "@/__tests__/support/test-context";
import { adjustDayPlan, adjustWeekdayPlan, deleteAwayRange, saveAwayRange, setWeekdayPlans } from "@/services/plan";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { getPlannedMinutes } from "@/utils/plan/day-plan";
import { setRangeStart } from "@/utils/plan/plan-changes";

const SATURDAY = "2027-01-23";
const RANGE = { startDate: "2027-01-22", endDate: "2027-01-24" };

const createPlanContext = (settings = {}) =>
  createTestContext({
    records: createRecordsFixture({ settings: { weekPlanMinutes: WEEK_PLAN_MINUTES, ...settings } }),
  });
const getSettings = ({ recordStore }) => recordStore.getState().settings;

test("a day's plan survives a restart", async () => {
  const context = await createPlanContext();
  await adjustDayPlan(context, SATURDAY, -150);
  expect(getPlannedMinutes(getSettings(await restartContext(context)), SATURDAY)).toBe(90);
});

test("a plan adds nothing to the totals", async () => {
  const context = await createPlanContext();
  await adjustDayPlan(context, SATURDAY, -150);
  expect(calculateMonthTotals(context.recordStore.getState(), "2027-01").minutes).toBe(0);
});

test("a day set back to its usual time follows the week again", async () => {
  const context = await createPlanContext();
  await adjustDayPlan(context, SATURDAY, 30);
  await adjustDayPlan(context, SATURDAY, -30);
  expect(getSettings(context).planOverrides).toEqual({});
});

test("a write drops the overrides of past days", async () => {
  const context = await createPlanContext({ planOverrides: { "2027-01-20": 60 } });
  await adjustWeekdayPlan(context, 0, 30);
  expect(getSettings(context).planOverrides).toEqual({});
});

test("two steps that start together both count", async () => {
  const context = await createPlanContext();
  await Promise.all([adjustWeekdayPlan(context, 0, 30), adjustWeekdayPlan(context, 0, 30)]);
  expect(getSettings(context).weekPlanMinutes[0]).toBe(60);
});

test("undo keeps another weekday that changed in between", async () => {
  const context = await createPlanContext();
  const { undo } = await setWeekdayPlans(context, { 2: 0 });
  await adjustWeekdayPlan(context, 0, 30);
  await undo();
  expect(getSettings(context).weekPlanMinutes.slice(0, 3)).toEqual([30, 0, 150]);
});

describe("time away", () => {
  test("removes the plan of a day that had its own", async () => {
    const context = await createPlanContext({ planOverrides: { [SATURDAY]: 60 } });
    await saveAwayRange(context, RANGE);
    expect(getPlannedMinutes(getSettings(context), SATURDAY)).toBe(0);
  });

  test("is undone together with that removal", async () => {
    const context = await createPlanContext({ planOverrides: { [SATURDAY]: 60 } });
    const { undo } = await saveAwayRange(context, RANGE);
    await undo();
    expect(getSettings(context)).toMatchObject({ awayRanges: [], planOverrides: { [SATURDAY]: 60 } });
  });

  test("yields to a day planned afterwards", async () => {
    const context = await createPlanContext({ awayRanges: [RANGE] });
    await adjustDayPlan(context, SATURDAY, 240);
    expect(getPlannedMinutes(getSettings(context), SATURDAY)).toBe(240);
  });

  test("replaces the range that was edited", async () => {
    const context = await createPlanContext({ awayRanges: [RANGE] });
    await saveAwayRange(context, { ...RANGE, endDate: "2027-01-30" }, RANGE);
    expect(getSettings(context).awayRanges).toEqual([{ ...RANGE, endDate: "2027-01-30" }]);
  });

  test("returns when its deletion is undone", async () => {
    const context = await createPlanContext({ awayRanges: [RANGE] });
    const { undo } = await deleteAwayRange(context, RANGE);
    await undo();
    expect(getSettings(context).awayRanges).toEqual([RANGE]);
  });

  test("keeps its length when its start moves past its end", () => {
    expect(setRangeStart(RANGE, "2027-07-01")).toEqual({ startDate: "2027-07-01", endDate: "2027-07-03" });
  });
});
