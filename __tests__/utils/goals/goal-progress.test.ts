import { calculateJanuaryProgress, createPioneerRecords, createRoleChange } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { calculateGoalProgress, findEmptyGoalMonth } from "@/utils/goals/goal-progress";
import { applyReportChanges, createSubmissionChanges } from "@/utils/reports/submission-report";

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
  expect(calculateGoalProgress(records, SERVICE_YEAR_MONTHS, TODAY).countedMinutes).toBe(60);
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

  test("is not the current month", () => {
    expect(findEmptyGoalMonth(records, SERVICE_YEAR_MONTHS, "2026-12-31")).toBeUndefined();
  });

  test("is not a month whose report was sent", () => {
    const changes = createSubmissionChanges(records, "2026-12", new Date("2027-01-02T12:00"));
    const sentRecords = applyReportChanges(records, "2026-12", changes).records;
    expect(findEmptyGoalMonth(sentRecords, SERVICE_YEAR_MONTHS, TODAY)).toBeUndefined();
  });
});
