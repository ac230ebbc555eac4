import type { RoleChange } from "@/schemas/report-settings";
import type { Success, Undo, WriteFailure } from "@/types/result";
import { applyRoleChange, type RoleScope } from "@/utils/goals/roles";

import type { ServiceContext } from "./service-context";
import { updateSettings } from "./settings";

export async function changeRole(
  context: ServiceContext,
  change: RoleChange,
  scope: RoleScope,
): Promise<Success<{ undo: Undo }> | WriteFailure> {
  const { roleChanges } = context.recordStore.getState().settings;
  const result = await updateSettings(context, { roleChanges: applyRoleChange(roleChanges, change, scope) });
  return result.ok ? { ok: true, undo: () => updateSettings(context, { roleChanges }) } : result;
}

/** Turns the credit cap off, or on again with the value that it last had. */
export function setCreditCapEnabled(context: ServiceContext, isEnabled: boolean): Promise<Success | WriteFailure> {
  const { creditCapHours, previousCreditCapHours } = context.recordStore.getState().settings;
  const capHours = creditCapHours ?? previousCreditCapHours;
  return updateSettings(context, { creditCapHours: isEnabled ? capHours : null, previousCreditCapHours: capHours });
}
