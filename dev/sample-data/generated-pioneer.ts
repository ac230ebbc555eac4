import type { Records } from "@/schemas/records";
import { getMonthKey, shiftMonth, toLocalDate } from "@/utils/common/local-date";
import { DEFAULT_GOAL_HOURS } from "@/utils/goals/roles";
import { listRecords, putRecord } from "@/utils/records/collections";

/** Makes the publisher a regular pioneer with a plan and a due report, whose agenda for today lists only studies. */
export function addGeneratedPioneer(records: Records, now: Date): Records {
  const today = toLocalDate(now);
  const month = shiftMonth(getMonthKey(today), -12);
  const settings: Records["settings"] = {
    ...records.settings,
    firstUseMonth: month,
    roleChanges: [{ month, role: "regularPioneer", goalHours: DEFAULT_GOAL_HOURS.regularPioneer }],
    weekPlanMinutes: [0, 0, 150, 180, 120, 0, 240],
  };
  return listRecords(records.calls)
    .filter(({ nextVisit }, index) => index === 0 || (nextVisit !== undefined && nextVisit <= today))
    .reduce((updated, call) => putRecord(updated, "calls", { ...call, nextVisit: today, study: { lesson: 1 } }), {
      ...records,
      settings,
    });
}
