import { clamp } from "es-toolkit/math/clamp";

import type { MonthKey } from "@/schemas/primitives";
import { MAX_GOAL_HOURS, type Role, type RoleChange } from "@/schemas/report-settings";
import type { Preferences, WitnessWorkRole } from "@/schemas/witnesswork";
import { applyRoleChange, DEFAULT_GOAL_HOURS, getMonthRole } from "@/utils/goals/roles";

import type { ImportedSettings } from "../import-batch";

/** A circuit overseer reports hours as a regular pioneer does. */
const ROLES: Record<WitnessWorkRole, Role> = {
  publisher: "publisher",
  regularAuxiliary: "auxiliaryPioneer",
  regularPioneer: "regularPioneer",
  specialPioneer: "specialPioneer",
  circuitOverseer: "regularPioneer",
  custom: "personalGoal",
};

function toGoalHours(hours: number): number {
  return clamp(Math.round(hours), 0, MAX_GOAL_HOURS);
}

function convertRoles(preferences: Preferences, firstMonth: MonthKey): RoleChange[] {
  const { roleHistory, publisherHours, monthlyGoalOverrides } = preferences;
  const initialRole = roleHistory?.initial ?? preferences.role ?? preferences.publisher ?? "publisher";
  const history = Object.entries(roleHistory?.changes ?? {}).sort();
  const startsLater = history.every(([month]) => month > firstMonth);

  let roleChanges: RoleChange[] = [];
  for (const [month, sourceRole] of startsLater ? [[firstMonth, initialRole] as const, ...history] : history) {
    const role = ROLES[sourceRole];
    const goalHours = role === "publisher" ? 0 : toGoalHours(publisherHours[sourceRole] ?? DEFAULT_GOAL_HOURS[role]);
    roleChanges = applyRoleChange(roleChanges, { month, role, goalHours }, "onward");
  }
  for (const [month, hours] of Object.entries(monthlyGoalOverrides)) {
    const { role } = getMonthRole(roleChanges, month);
    if (role === "publisher") continue;
    roleChanges = applyRoleChange(roleChanges, { month, role, goalHours: toGoalHours(hours) }, "singleMonth");
  }
  return roleChanges;
}

/** The first role applies from `firstMonth`. A credit limit of 0 means none. */
export function convertPreferences(preferences: Preferences, firstMonth: MonthKey): ImportedSettings {
  const limitHours = preferences.overrideCreditLimit ? preferences.customCreditLimitHours : undefined;
  return {
    roleChanges: convertRoles(preferences, firstMonth),
    creditCapHours: typeof limitHours === "number" ? toGoalHours(limitHours) || null : undefined,
  };
}
