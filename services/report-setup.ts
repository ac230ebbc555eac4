import type { RoleChange } from "@/schemas/report-settings";
import type { Settings } from "@/schemas/settings";
import type { Success, WriteFailure } from "@/types/result";
import { applyRoleChange, type RoleScope } from "@/utils/goals/roles";
import { applyMonthChanges, createMonthChange, type MonthTotalsEdit } from "@/utils/reports/month-totals";

import type { ServiceContext } from "./service-context";

export interface ReportSetup {
  settings: Pick<Settings, "publisherName" | "isReportReminderEnabled">;
  roleChange: RoleChange;
  scope: RoleScope;
  monthEdits: readonly MonthTotalsEdit[];
}

/** Stores the answers of the first-use sheet and dismisses the welcome card, in one commit. */
export function completeReportSetup(
  { recordStore }: ServiceContext,
  { settings, roleChange, scope, monthEdits }: ReportSetup,
): Promise<Success | WriteFailure> {
  return recordStore.commitChange((records) => {
    const roleChanges = applyRoleChange(records.settings.roleChanges, roleChange, scope);
    const monthChanges = monthEdits.map((edit) => createMonthChange(records, edit));
    return {
      ok: true,
      records: {
        ...applyMonthChanges(records, monthChanges).records,
        settings: { ...records.settings, ...settings, roleChanges },
        device: { ...records.device, isWelcomeDismissed: true },
      },
    };
  });
}
