import type { CallLink } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getMonthKey } from "@/utils/common/local-date";

import { getMonthRecords, listMonthRecords, updateMonthRecords } from "./month-records";

type CallLinkKey = Pick<CallLink, "date" | "callId">;

function excludeCallLink(callLinks: readonly CallLink[], { date, callId }: CallLinkKey): CallLink[] {
  return callLinks.filter((link) => link.date !== date || link.callId !== callId);
}

export function listLinkedCallIds(callLinks: readonly CallLink[], date: LocalDate): string[] {
  return callLinks.filter((link) => link.date === date).map((link) => link.callId);
}

/** Adds `link`, replacing a link between the same date and call. */
export function putCallLink(records: Records, link: CallLink): Records {
  return updateMonthRecords(records, getMonthKey(link.date), ({ callLinks }) => ({
    callLinks: [...excludeCallLink(callLinks, link), link],
  }));
}

export function removeCallLink(records: Records, key: CallLinkKey): Records {
  return updateMonthRecords(records, getMonthKey(key.date), ({ callLinks }) => ({
    callLinks: excludeCallLink(callLinks, key),
  }));
}

export function findCallLink(records: Records, { date, callId }: CallLinkKey): CallLink | undefined {
  return getMonthRecords(records, getMonthKey(date)).callLinks.find(
    (link) => link.date === date && link.callId === callId,
  );
}

export function removeLinksToCall(records: Records, callId: string): Records {
  return listMonthRecords(records)
    .flatMap(([, { callLinks }]) => callLinks.filter((link) => link.callId === callId))
    .reduce(removeCallLink, records);
}
