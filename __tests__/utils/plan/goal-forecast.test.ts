import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { createRoleChange, WEEK_PLAN_MINUTES } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { calculateGoalProgress } from "@/utils/goals/goal-progress";
import { calculateGoalForecast } from "@/utils/plan/goal-forecast";
import { describeMonthOutlook, describeNeededTime, describeReachDate } from "@/utils/plan/plan-text";

/** 35:45 counted on Thursday 21 January, 1:45 of it that day. */
const DAYS = {
  "2027-01-05": { minutes: 900, creditMinutes: 240 },
  "2027-01-12": { minutes: 900 },
  [TODAY]: { minutes: 105 },
};

function calculateOutlook({ days = DAYS, settings = {}, today = TODAY, months = ["2027-01"] } = {}) {
  const records = createRecordsFixture({
    days,
    settings: { roleChanges: [createRoleChange("2026-09")], weekPlanMinutes: WEEK_PLAN_MINUTES, ...settings },
  });
  const progress = calculateGoalProgress(records, months, today);
  return { progress, forecast: calculateGoalForecast(records, progress, today) };
}

const calculateForecast = (options) => calculateOutlook(options).forecast;

describe("the projection", () => {
  test("adds the rest of today's plan and five later days", () => {
    expect(calculateForecast().projectedMinutes).toBe(51 * 60 + 30);
  });

  test("loses a planned day that passed with nothing logged", () => {
    expect(calculateForecast({ today: "2027-01-24" }).projectedMinutes).toBe(47 * 60 + 15);
  });

  test("subtracts nothing when today has more than its plan", () => {
    expect(calculateForecast({ days: { ...DAYS, [TODAY]: { minutes: 180 } } }).projectedMinutes).toBe(52 * 60 + 30);
  });

  test("uses a day's override in place of its weekday", () => {
    expect(calculateForecast({ settings: { planOverrides: { "2027-01-23": 0 } } }).projectedMinutes).toBe(47 * 60 + 30);
  });

  test("counts credit only up to the cap", () => {
    const days = { ...DAYS, "2027-01-06": { creditMinutes: 900 } };
    expect(calculateForecast({ days }).projectedMinutes).toBe(55 * 60);
  });
});

test("the goal is reached on the planned day that completes it", () => {
  expect(calculateForecast().reachDate).toBe("2027-01-30");
});

test("the weekly need divides the rest by the weeks after today, rounded up to five minutes", () => {
  expect(calculateForecast().weeklyNeededMinutes).toBe(600);
});

describe("time away from 1 to 14 July", () => {
  const months = listServiceYearMonths("2027-01");
  const atHome = calculateForecast({ months });
  const away = calculateForecast({
    months,
    settings: { awayRanges: [{ startDate: "2027-07-01", endDate: "2027-07-14" }] },
  });

  test("removes two weeks from the plan", () => {
    expect(atHome.projectedMinutes - away.projectedMinutes).toBe(2 * 690);
  });

  test("raises the weekly need", () => {
    expect([atHome.weeklyNeededMinutes, away.weeklyNeededMinutes]).toEqual([1070, 1140]);
  });
});

test("a goal that is met needs nothing", () => {
  const days = { ...DAYS, "2027-01-13": { minutes: 1200 } };
  expect(calculateForecast({ days })).toMatchObject({ neededMinutes: 0, weeklyNeededMinutes: 0, reachDate: undefined });
});

test.each([
  ["on the last day", { today: "2027-01-31" }],
  ["while away for the rest of the month", { settings: { awayRanges: [{ startDate: TODAY, endDate: "2027-02-03" }] } }],
])("%s, the need has a date and no weekly figure", (_title, options) => {
  expect(describeNeededTime(ENGLISH_TRANSLATOR, calculateForecast(options))).toBe("You need 14:15 more by January 31.");
});

test("a month that has ended has no forecast", () => {
  expect(calculateForecast({ today: "2027-02-01" })).toBeUndefined();
});

test.each([
  [TODAY, { text: "Reaches 50 on January 30", tone: "success" }],
  ["2027-01-24", { text: "2:45 short of 50", tone: "warning" }],
])("on %s the plan's result is %j", (today, expected) => {
  const { progress, forecast } = calculateOutlook({ today });
  expect(describeReachDate(ENGLISH_TRANSLATOR, progress, forecast)).toEqual(expected);
});

test.each([
  [WEEK_PLAN_MINUTES, "Plan reaches 51:30"],
  [Array(7).fill(0), "1:53 ahead · Plan"],
])("with the week %j the month's outlook is %j", (weekPlanMinutes, expectedText) => {
  const { progress, forecast } = calculateOutlook({ settings: { weekPlanMinutes } });
  expect(describeMonthOutlook(ENGLISH_TRANSLATOR, progress, forecast).text).toBe(expectedText);
});
