import type { Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { findCallLink, putCallLink, removeCallLink } from "@/utils/records/call-links";
import { getCallRecord } from "@/utils/records/call-records";
import { putRecord, removeRecord } from "@/utils/records/collections";

import { isCountedAsReturnVisit } from "./visit-contribution";

/** Adds the call link and the studied call that the month of `visit` keeps for it. */
export function addVisitReferences(records: Records, visit: Visit): Records {
  const { id: visitId, callId, date } = visit;
  const needsLink = isCountedAsReturnVisit(visit) && !findCallLink(records, visit);
  const linkedRecords = needsLink ? putCallLink(records, { date, callId, isManual: false }) : records;
  if (!visit.contribution?.studies) return linkedRecords;
  return putRecord(linkedRecords, "studiedCalls", { date, callId, visitId });
}

/** Reverses `addVisitReferences`. The link stays when it was made by hand or another visit on that date needs it. */
export function removeVisitReferences(records: Records, visit: Visit): Records {
  const isLinkShared = getCallRecord(records, visit.callId)?.visits.some(
    (other) => other.id !== visit.id && other.date === visit.date && isCountedAsReturnVisit(other),
  );
  const isLinkRemovable = findCallLink(records, visit)?.isManual === false && !isLinkShared;
  const unlinkedRecords = isLinkRemovable ? removeCallLink(records, visit) : records;
  if (!visit.contribution?.studies) return unlinkedRecords;
  return removeRecord(unlinkedRecords, "studiedCalls", { date: visit.date, callId: visit.callId, visitId: visit.id });
}
