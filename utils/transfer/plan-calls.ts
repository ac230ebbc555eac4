import type { Call } from "@/schemas/call";
import type { Records } from "@/schemas/records";
import type { StudiedCall, Visit } from "@/schemas/visit";
import type { TaskOptions } from "@/types/task";
import { listRetainedCalls } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import type { ImportedCall } from "./import-batch";
import { createMatcher, getCallKey } from "./match-keys";
import { forEachInSlices } from "./slices";
import type { TitleResolver } from "./title-references";

export interface PlannedCalls {
  calls: Call[];
  /** Those of `calls`, and those that stored calls lack. */
  visits: Visit[];
  studiedCalls: StudiedCall[];
}

interface CallPlanContext {
  titles: TitleResolver;
  generateId: () => string;
  now: Date;
}

function getPhoneKey({ name, phoneNote }: ImportedCall["call"]): string {
  return getCallKey({ name, phoneNote, address: "" });
}

/** Matches by `getCallKey`, and the rest by name and phone, which recognizes a call whose address was edited. */
function matchStoredCalls(
  records: Records,
  importedCalls: readonly ImportedCall[],
): Map<ImportedCall, Call | undefined> {
  const storedCalls = listRetainedCalls(records);
  if (storedCalls.length === 0) return new Map();
  const takeByCallKey = createMatcher(storedCalls, getCallKey);
  const matches = new Map(importedCalls.map((imported) => [imported, takeByCallKey(getCallKey(imported.call))]));
  const matchedCalls = new Set(matches.values());
  const remainingCalls = storedCalls.filter((call) => call.name && call.phoneNote && !matchedCalls.has(call));
  const takeByPhoneKey = createMatcher(remainingCalls, getPhoneKey);
  for (const [imported, storedCall] of matches) {
    if (!storedCall) matches.set(imported, takeByPhoneKey(getPhoneKey(imported.call)));
  }
  return matches;
}

/** Returns the calls and visits that `records` lack. A stored call keeps its fields. */
export async function planCalls(
  records: Records,
  importedCalls: readonly ImportedCall[],
  { titles, generateId, now }: CallPlanContext,
  options: TaskOptions,
): Promise<PlannedCalls> {
  const planned: PlannedCalls = { calls: [], visits: [], studiedCalls: [] };
  if (importedCalls.length === 0) return planned;
  const timestamp = now.toISOString();
  const matches = matchStoredCalls(records, importedCalls);

  function addCall({ call, visits }: ImportedCall): string {
    const id = generateId();
    const publicationId = call.study?.publicationId && titles.resolveId(call.study.publicationId);
    planned.calls.push({
      ...call,
      id,
      study: call.study && { ...call.study, publicationId },
      lastVisit: getLastVisitDate(visits),
      createdAt: timestamp,
      updatedAt: timestamp,
      deleted: false,
    });
    return id;
  }

  await forEachInSlices(importedCalls, options, (importedCall) => {
    const storedCall = matches.get(importedCall);
    const callId = storedCall?.id ?? addCall(importedCall);
    // Visits match by date alone, so that one whose notes were edited is not added again.
    const takeStoredVisit = createMatcher(storedCall ? listGroup(records, "visits", callId) : [], ({ date }) => date);
    for (const { isCountedStudy, ...visit } of importedCall.visits) {
      if (takeStoredVisit(visit.date)) continue;
      const id = generateId();
      const placements = titles.resolvePlacements(visit.placements);
      planned.visits.push({ ...visit, id, callId, placements, isImported: true });
      if (isCountedStudy) planned.studiedCalls.push({ date: visit.date, callId, visitId: id });
    }
  });
  return planned;
}
