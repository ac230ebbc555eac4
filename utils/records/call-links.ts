import type { CallLink } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getMonthKey } from "@/utils/common/local-date";

import { listGroup, listRecords, putRecord, removeRecord } from "./collections";

type CallLinkKey = Pick<CallLink, "date" | "callId">;

export function listLinkedCallIds(callLinks: readonly CallLink[], date: LocalDate): string[] {
  return callLinks.filter((link) => link.date === date).map((link) => link.callId);
}

/** Adds `link`, replacing a link between the same date and call. */
export function putCallLink(records: Records, link: CallLink): Records {
  return putRecord(records, "callLinks", link);
}

export function findCallLink(records: Records, { date, callId }: CallLinkKey): CallLink | undefined {
  return listGroup(records, "callLinks", getMonthKey(date)).find(
    (link) => link.date === date && link.callId === callId,
  );
}

export function removeCallLink(records: Records, key: CallLinkKey): Records {
  const link = findCallLink(records, key);
  return link ? removeRecord(records, "callLinks", link) : records;
}

export function removeLinksToCall(records: Records, callId: string): Records {
  return listRecords(records.callLinks)
    .filter((link) => link.callId === callId)
    .reduce(removeCallLink, records);
}
