import type { DayEntry } from "@/schemas/day-entry";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getMonthKey } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { listGroup, listRecords, putRecord } from "@/utils/records/collections";

import { getUndatedFigures } from "./undated-figures";

/** The longest text that `idSchema` accepts. */
const MAX_ID_LENGTH = 80;

/** The different students of a month, as far as its records identify them. */
export interface BibleStudies {
  count: number;
  /** The calls among them. */
  callIds: string[];
  /** True when some studies have no call, so that `count` is a lower bound. */
  isEstimate: boolean;
}

/**
 * Attributes a day's studies to its study visits, and the rest to the calls linked by hand. When there are more
 * candidates than studies, the records do not say which of them studied, so those studies stay unattributed.
 */
function attributeDayStudies(
  records: Records,
  { date, studies }: Pick<DayEntry, "date" | "studies">,
): { callIds: string[]; unattributedCount: number } {
  const month = getMonthKey(date);
  const visitCallIds = listGroup(records, "studiedCalls", month)
    .filter((studiedCall) => studiedCall.date === date)
    .map(({ callId }) => callId);
  const callIds = [...new Set(visitCallIds)];
  if (callIds.length > studies) return { callIds: [], unattributedCount: studies };

  const remainingCount = Math.max(0, studies - visitCallIds.length);
  const linkedCallIds = listGroup(records, "callLinks", month)
    .filter((link) => link.date === date && link.isManual && !callIds.includes(link.callId))
    .map(({ callId }) => callId);
  return linkedCallIds.length > remainingCount
    ? { callIds, unattributedCount: remainingCount }
    : { callIds: [...callIds, ...linkedCallIds], unattributedCount: remainingCount - linkedCallIds.length };
}

export function deriveBibleStudies(records: Records, month: MonthKey): BibleStudies {
  const days = listGroup(records, "days", month).map((entry) => attributeDayStudies(records, entry));
  const callIds = [...new Set(days.flatMap((day) => day.callIds))];
  const hasUndatedStudies = getUndatedFigures(records, month).studies > 0;
  return {
    // The studies of one day are taken to be with different students.
    count: Math.max(
      callIds.length,
      hasUndatedStudies ? 1 : 0,
      ...days.map((day) => day.callIds.length + day.unattributedCount),
    ),
    callIds,
    isEstimate: hasUndatedStudies || days.some(({ unattributedCount }) => unattributedCount > 0),
  };
}

/** Stores the studies that only a link attributes to `callId` as studied calls, so that they outlive its links. */
export function preserveLinkedStudies(records: Records, callId: string): Records {
  const isStudiedOn = (date: LocalDate): boolean =>
    listGroup(records, "studiedCalls", getMonthKey(date)).some(
      (study) => study.date === date && study.callId === callId,
    );
  return listRecords(records.callLinks)
    .filter((link) => link.callId === callId && !isStudiedOn(link.date))
    .filter(({ date }) =>
      attributeDayStudies(records, { date, ...getDayFigures(records, date) }).callIds.includes(callId),
    )
    .map(({ date }) => ({ date, callId, visitId: `${date}_${callId}`.slice(0, MAX_ID_LENGTH) }))
    .reduce((updated, studiedCall) => putRecord(updated, "studiedCalls", studiedCall), records);
}
