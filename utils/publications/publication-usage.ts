import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { compareValues } from "@/utils/common/compare-values";
import { listAllCallRecords } from "@/utils/records/call-records";
import { listMonthRecords } from "@/utils/records/month-records";

/** Returns the ids of the publications that a day or a visit references, most recently used first. */
export function listUsedPublicationIds(records: Pick<Records, "years" | "callBuckets">): string[] {
  const dayEntries = listMonthRecords(records).flatMap(([, monthRecords]) => Object.values(monthRecords.dayEntries));
  const visits = listAllCallRecords(records.callBuckets).flatMap((callRecord) => callRecord.visits);

  const lastUseDates = new Map<string, LocalDate>();
  for (const { date, placements } of [...dayEntries, ...visits]) {
    for (const id in placements) {
      if (date > (lastUseDates.get(id) ?? "")) lastUseDates.set(id, date);
    }
  }
  return [...lastUseDates].sort(([, leftDate], [, rightDate]) => compareValues(rightDate, leftDate)).map(([id]) => id);
}
