import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { compareValues } from "@/utils/common/compare-values";
import { listRecords } from "@/utils/records/collections";

/** Returns the ids of the publications that a day or a visit references, most recently used first. */
export function listUsedPublicationIds(records: Pick<Records, "days" | "visits">): string[] {
  const lastUseDates = new Map<string, LocalDate>();
  for (const { date, placements } of [...listRecords(records.days), ...listRecords(records.visits)]) {
    for (const id in placements) {
      if (date > (lastUseDates.get(id) ?? "")) lastUseDates.set(id, date);
    }
  }
  return [...lastUseDates].sort(([, leftDate], [, rightDate]) => compareValues(rightDate, leftDate)).map(([id]) => id);
}
