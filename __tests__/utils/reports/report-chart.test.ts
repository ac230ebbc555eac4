import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { WEEK_PLAN_MINUTES } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listChartBars } from "@/utils/reports/report-chart";

const MONDAY = 1;
const records = createRecordsFixture({
  days: { "2027-01-01": { minutes: 30 }, [TODAY]: { minutes: 60, creditMinutes: 15 } },
  settings: { weekPlanMinutes: WEEK_PLAN_MINUTES },
});

const listBarMinutes = (unit) =>
  listChartBars(records, { unit, date: TODAY }, MONDAY, TODAY).map(({ minutes }) => minutes);

test("a day has one bar for each day of its week", () => {
  expect(listBarMinutes("day")).toEqual([0, 0, 0, 60, 0, 0, 0]);
});

test("a month has one bar for each of its days", () => {
  expect(listBarMinutes("month")).toEqual([30, ...Array(19).fill(0), 60, ...Array(10).fill(0)]);
});

test("a year has one bar for each month from September", () => {
  expect(listBarMinutes("year")).toEqual([0, 0, 0, 0, 90, 0, 0, 0, 0, 0, 0, 0]);
});

test("a week's bars have the plan that is still ahead", () => {
  const bars = listChartBars(records, { unit: "day", date: TODAY }, MONDAY, TODAY);
  expect(bars.map(({ plannedMinutes }) => plannedMinutes)).toEqual([0, 0, 0, 60, 0, 240, 0]);
});

test("a year's bars have no plan before the current month", () => {
  const bars = listChartBars(records, { unit: "year", date: TODAY }, MONDAY, TODAY);
  expect(bars.slice(3, 6).map(({ plannedMinutes }) => plannedMinutes)).toEqual([0, 990, 2760]);
});
