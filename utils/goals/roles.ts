import type { MonthKey } from "@/schemas/primitives";
import type { Role, RoleChange } from "@/schemas/report-settings";
import { shiftMonth } from "@/utils/common/local-date";

export const ROLE_SCOPES = ["onward", "singleMonth"] as const;
export type RoleScope = (typeof ROLE_SCOPES)[number];

type MonthRole = Omit<RoleChange, "month">;

export const DEFAULT_GOAL_HOURS: Record<Role, number> = {
  publisher: 0,
  auxiliaryPioneer: 30,
  regularPioneer: 50,
  specialPioneer: 100,
  personalGoal: 10,
};
export const REDUCED_AUXILIARY_GOAL_HOURS = 15;

const DEFAULT_ROLE: MonthRole = { role: "publisher", goalHours: 0 };

/** Returns whether a report for a month with `role` includes hours. */
export function isPioneerRole(role: Role): boolean {
  return role !== "publisher" && role !== "personalGoal";
}

/** Returns whether `role` is usually held for whole service years. */
export function isFullTimeRole(role: Role): boolean {
  return role === "regularPioneer" || role === "specialPioneer";
}

export function getMonthRole(roleChanges: readonly RoleChange[], month: MonthKey): MonthRole {
  const { role, goalHours } = roleChanges.findLast((change) => change.month <= month) ?? DEFAULT_ROLE;
  return { role, goalHours };
}

function removeRedundantChanges(roleChanges: readonly RoleChange[]): RoleChange[] {
  return roleChanges.filter(({ role, goalHours }, index) => {
    const previous = roleChanges[index - 1] ?? DEFAULT_ROLE;
    return role !== previous.role || goalHours !== previous.goalHours;
  });
}

/** Applies `change` to its month and every later one (`onward`), or to its month alone (`singleMonth`). */
export function applyRoleChange(
  roleChanges: readonly RoleChange[],
  change: RoleChange,
  scope: RoleScope,
): RoleChange[] {
  const updatedChanges = [...roleChanges.filter(({ month }) => month < change.month), change];
  if (scope === "singleMonth") {
    const nextMonth = shiftMonth(change.month, 1);
    updatedChanges.push(
      { month: nextMonth, ...getMonthRole(roleChanges, nextMonth) },
      ...roleChanges.filter(({ month }) => month > nextMonth),
    );
  }
  return removeRedundantChanges(updatedChanges);
}
