import { createRecordsFixture } from "@/__tests__/support/fixtures";
import {
  calculateJanuaryProgress,
  createPioneerRecords,
  createRoleChange,
  changeReport,
  markSent,
} from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { calculateCurrentGoalProgress, calculateGoalProgress, findEmptyGoalMonth } from "@/utils/goals/goal-progress";

const SERVICE_YEAR_MONTHS = listServiceYearMonths("2027-01");

test("a publisher has no goal", () => {
  expect(calculateJanuaryProgress({ minutes: 200 }, { settings: { roleChanges: [] } })).toBeUndefined();
});

test.each([
  [30, 40, 55, 55],
  [60, 10, 55, 60],
  [30, 10, 55, 40],
  [30, 40, 60, 60],
  [30, 40, null, 70],
])(
  "%i field hours and %i of credit with a cap of %s count as %i",
  (fieldHours, creditHours, creditCapHours, expectedHours) => {
    const totals = { minutes: fieldHours * 60, creditMinutes: creditHours * 60 };
    expect(calculateJanuaryProgress(totals, { settings: { creditCapHours } }).countedMinutes).toBe(expectedHours * 60);
  },
);

test.each([
  ["the default cap rises to the goal", 55, 100],
  ["a cap that the user chose applies", 95, 95],
])("with 92 hours and 8 of credit toward 100, %s", (_title, creditCapHours, expectedHours) => {
  const settings = { creditCapHours, roleChanges: [createRoleChange("2026-09", "specialPioneer", 100)] };
  const progress = calculateJanuaryProgress({ minutes: 92 * 60, creditMinutes: 8 * 60 }, { settings });
  expect(progress.countedMinutes).toBe(expectedHours * 60);
});

describe("carried minutes", () => {
  const records = createPioneerRecords({ "2026-12": { minutes: 40 }, "2027-01": { minutes: 29 * 60 + 30 } });

  test("count toward the month that hands them in", () => {
    expect(calculateGoalProgress(records, ["2027-01"], TODAY).countedMinutes).toBe(30 * 60 + 10);
  });

  test("count once in a year", () => {
    expect(calculateGoalProgress(records, SERVICE_YEAR_MONTHS, TODAY).countedMinutes).toBe(30 * 60 + 10);
  });

  test("do not count toward a future month", () => {
    expect(calculateGoalProgress(records, ["2027-02"], TODAY).countedMinutes).toBe(0);
  });
});

describe("future figures", () => {
  test("on a later day of this month do not count", () => {
    const days = { [TODAY]: { minutes: 60 }, "2027-01-22": { minutes: 120, creditMinutes: 30 } };
    const records = createRecordsFixture({ days, settings: { roleChanges: [createRoleChange("2026-09")] } });
    expect(calculateGoalProgress(records, ["2027-01"], TODAY)).toMatchObject({
      countedMinutes: 60,
      futureMinutes: 150,
    });
  });

  test("in the undated total of next August do not count", () => {
    const undatedFigures = { ...ZERO_FIGURES, minutes: 300 * 60 };
    const records = changeReport(createPioneerRecords(), "2027-08", { undatedFigures });
    expect(calculateGoalProgress(records, SERVICE_YEAR_MONTHS, TODAY).countedMinutes).toBe(0);
  });
});

test.each([
  ["a regular pioneer's service year", [createRoleChange("2026-09")], 600],
  ["an auxiliary pioneer's next month with a goal", [createRoleChange("2027-03", "auxiliaryPioneer", 30)], 30],
])("the current goal is that of %s", (_title, roleChanges, expectedHours) => {
  expect(calculateCurrentGoalProgress(createPioneerRecords({}, { roleChanges }), TODAY).goalMinutes).toBe(
    expectedHours * 60,
  );
});

test("keeps the whole credit beside the capped total", () => {
  expect(calculateJanuaryProgress({ creditMinutes: 4200 })).toMatchObject({
    creditMinutes: 4200,
    countedMinutes: 3300,
  });
});

test("a year applies the cap to each month separately", () => {
  const records = createPioneerRecords({ "2026-09": { creditMinutes: 70 * 60 }, "2026-10": { minutes: 10 * 60 } });
  expect(calculateGoalProgress(records, SERVICE_YEAR_MONTHS, TODAY).countedMinutes).toBe(65 * 60);
});

test("a regular pioneer from March has a year goal of 300 hours", () => {
  const records = createPioneerRecords({}, { roleChanges: [createRoleChange("2027-03")] });
  expect(calculateGoalProgress(records, SERVICE_YEAR_MONTHS, TODAY).goalMinutes).toBe(300 * 60);
});

test("time in a month without a goal does not count toward the year", () => {
  const totalsByMonth = { "2027-02": { minutes: 600 }, "2027-03": { minutes: 60 } };
  const records = createPioneerRecords(totalsByMonth, { roleChanges: [createRoleChange("2027-03")] });
  expect(calculateGoalProgress(records, SERVICE_YEAR_MONTHS, "2027-03-31").countedMinutes).toBe(60);
});

test("a year expects the finished months plus the current month prorated by days", () => {
  const { expectedMinutes } = calculateGoalProgress(createPioneerRecords(), SERVICE_YEAR_MONTHS, TODAY);
  expect(expectedMinutes).toBe(4 * 3000 + Math.round((3000 * 21) / 31));
});

describe("the first empty month with a goal", () => {
  const records = createPioneerRecords({ "2026-11": { minutes: 60 } }, { roleChanges: [createRoleChange("2026-11")] });

  test("is after the months without a goal or with an entry", () => {
    expect(findEmptyGoalMonth(records, SERVICE_YEAR_MONTHS, TODAY)).toBe("2026-12");
  });

  test("is not a month with an undated total", () => {
    const undatedRecords = changeReport(records, "2026-12", { undatedFigures: { ...ZERO_FIGURES, minutes: 60 } });
    expect(findEmptyGoalMonth(undatedRecords, SERVICE_YEAR_MONTHS, TODAY)).toBeUndefined();
  });

  test("is not the current month", () => {
    expect(findEmptyGoalMonth(records, SERVICE_YEAR_MONTHS, "2026-12-31")).toBeUndefined();
  });

  test("is not a month whose report was sent", () => {
    const sentRecords = markSent(records, "2026-12");
    expect(findEmptyGoalMonth(sentRecords, SERVICE_YEAR_MONTHS, TODAY)).toBeUndefined();
  });
});
