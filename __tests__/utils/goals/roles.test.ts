import * as fc from "fast-check";

import { createRoleChange } from "@/__tests__/support/report-fixtures";
import { reportSettingsSchema, ROLES } from "@/schemas/report-settings";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { applyRoleChange, DEFAULT_GOAL_HOURS, getMonthRole, ROLE_SCOPES } from "@/utils/goals/roles";

test("the default role is publisher, with no goal", () => {
  expect(getMonthRole([createRoleChange("2027-03")], "2027-02")).toEqual({ role: "publisher", goalHours: 0 });
});

test("the earlier role resumes after a change to one month", () => {
  const change = createRoleChange("2026-12", "auxiliaryPioneer", 15);
  expect(applyRoleChange([], change, "singleMonth")).toEqual([change, createRoleChange("2027-01", "publisher", 0)]);
});

test("an onward change replaces later changes", () => {
  const change = createRoleChange("2027-03");
  expect(applyRoleChange([createRoleChange("2027-04", "auxiliaryPioneer", 30)], change, "onward")).toEqual([change]);
});

test("a change to the role that already applies is not stored", () => {
  const roleChanges = [createRoleChange("2026-09")];
  expect(applyRoleChange(roleChanges, createRoleChange("2027-01"), "singleMonth")).toEqual(roleChanges);
});

test.each([
  ["goal", createRoleChange("2027-03", "auxiliaryPioneer", 15)],
  ["role", createRoleChange("2027-03", "personalGoal", 30)],
])("a change of the %s alone is stored", (_fieldName, change) => {
  const earlierChange = createRoleChange("2027-01", "auxiliaryPioneer", 30);
  expect(applyRoleChange([earlierChange], change, "onward")).toEqual([earlierChange, change]);
});

test("the schema rejects role changes that are out of order", () => {
  const roleChanges = [createRoleChange("2027-03"), createRoleChange("2027-01")];
  expect(reportSettingsSchema.safeParse({ roleChanges }).success).toBe(false);
});

test("each month has the role of the last change that covers it", () => {
  const months = listServiceYearMonths("2027-01");
  const editArbitrary = fc.record({
    month: fc.constantFrom(...months),
    role: fc.constantFrom(...ROLES),
    scope: fc.constantFrom(...ROLE_SCOPES),
  });
  const property = fc.property(fc.array(editArbitrary), (edits) => {
    const { roleChanges } = reportSettingsSchema.parse({
      roleChanges: edits.reduce(
        (changes, { month, role, scope }) =>
          applyRoleChange(changes, createRoleChange(month, role, DEFAULT_GOAL_HOURS[role]), scope),
        [],
      ),
    });
    for (const month of months) {
      const lastEdit = edits.findLast((edit) => (edit.scope === "onward" ? edit.month <= month : edit.month === month));
      expect(getMonthRole(roleChanges, month).role).toBe(lastEdit?.role ?? "publisher");
    }
  });
  fc.assert(property, { seed: 5 });
});
