import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Role, RoleChange } from "@/schemas/report-settings";
import { getServiceYearBounds, listServiceYearMonths } from "@/utils/common/report-period";

import { DEFAULT_GOAL_HOURS, isFullTimeRole, type RoleScope } from "./roles";

export const SETUP_ROLE_NAMES = [
  "publisher",
  "auxiliaryPioneer",
  "regularPioneer",
  "specialPioneer",
] as const satisfies Role[];
export type SetupRoleName = (typeof SETUP_ROLE_NAMES)[number];

export interface SetupRole extends RoleChange {
  role: SetupRoleName;
  scope: RoleScope;
}

/** Returns whether the user has neither chosen a role nor dismissed the question. */
export function isSetupDue({ device, settings }: Records): boolean {
  return !device.isWelcomeDismissed && settings.roleChanges.length === 0;
}

/** Returns the defaults of `role`: a full-time pioneer since September, and an auxiliary pioneer for this month. */
export function createSetupRole(role: SetupRoleName, currentMonth: MonthKey): SetupRole {
  return {
    role,
    goalHours: DEFAULT_GOAL_HOURS[role],
    month: isFullTimeRole(role) ? getServiceYearBounds(currentMonth).firstMonth : currentMonth,
    scope: role === "auxiliaryPioneer" ? "singleMonth" : "onward",
  };
}

/** Returns the months of this service year, up to `currentMonth`, for which a pioneer may already have hours. */
export function listEarlierMonths({ role, month: startMonth, scope }: SetupRole, currentMonth: MonthKey): MonthKey[] {
  if (role === "publisher") return [];
  return listServiceYearMonths(currentMonth).filter(
    (month) => month <= currentMonth && (scope === "onward" ? month >= startMonth : month === startMonth),
  );
}
