import { createSetupRole, listEarlierMonths } from "@/utils/goals/setup-role";

test.each([
  ["regularPioneer", { month: "2026-09", scope: "onward", goalHours: 50 }],
  ["auxiliaryPioneer", { month: "2027-01", scope: "singleMonth", goalHours: 30 }],
])("in January, %s defaults to %j", (role, expected) => {
  expect(createSetupRole(role, "2027-01")).toMatchObject(expected);
});

test.each([
  ["publisher", "2026-09", []],
  ["regularPioneer", "2026-11", ["2026-11", "2026-12", "2027-01"]],
  ["regularPioneer", "2020-03", ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01"]],
  ["regularPioneer", "2027-02", []],
  ["auxiliaryPioneer", "2026-12", ["2026-12"]],
])("in January, %s from %s enters the months %j", (role, month, expectedMonths) => {
  expect(listEarlierMonths({ ...createSetupRole(role, "2027-01"), month }, "2027-01")).toEqual(expectedMonths);
});
