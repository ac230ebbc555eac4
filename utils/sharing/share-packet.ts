import type { CallRecord } from "@/schemas/records";
import { SHARE_FORMAT, type SharePacket } from "@/schemas/share-packet";
import type { Study } from "@/schemas/study";
import type { Visit } from "@/schemas/visit";
import { updateAppointment } from "@/utils/appointments/schedule-changes";
import { isStudying } from "@/utils/appointments/studies";
import { filterPlacements } from "@/utils/publications/placements";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";

export function hasNotes({ call, visits }: CallRecord): boolean {
  return call.appointment?.topic !== undefined || [call, ...visits].some(({ notes }) => notes !== "");
}

/** Returns the ids of the publications that `visits` and `study` reference. */
export function collectPublicationIds(visits: readonly Pick<Visit, "placements">[], study?: Study): Set<string> {
  return new Set([...visits.map(({ placements }) => Object.keys(placements)), study?.publicationId ?? []].flat());
}

/**
 * Returns the packet of a call. It omits what concerns only the sender: what the visits added to days, the reminder,
 * a paused study, and which records are hidden or archived. The topic counts as a note.
 */
export function createSharePacket(
  { call: { id: _callId, isArchived: _isArchived, ...call }, visits }: CallRecord,
  catalog: PublicationCatalog,
  { includesNotes }: { includesNotes: boolean },
): SharePacket {
  const sharedVisits = visits.map(({ id, callId, date, outcome, dayPart, lesson, notes, placements }) => ({
    id,
    callId,
    date,
    outcome,
    dayPart,
    lesson,
    notes: includesNotes ? notes : "",
    placements: filterPlacements(placements, catalog),
  }));
  const study = isStudying(call) ? call.study : undefined;
  const schedule = updateAppointment(call, { remind: undefined, ...(!includesNotes && { topic: undefined }) });
  const publicationIds = collectPublicationIds(sharedVisits, study);
  return {
    format: SHARE_FORMAT,
    call: { ...call, ...schedule, study, notes: includesNotes ? call.notes : "" },
    visits: sharedVisits,
    publications: [...catalog.values()]
      .filter(({ id }) => publicationIds.has(id))
      .map(({ id, kind, title, builtIn }) => ({ id, kind, title, builtIn, hidden: false })),
  };
}
