import type { CallRecord } from "@/schemas/records";
import { SHARE_FORMAT, type SharePacket } from "@/schemas/share-packet";
import type { Visit } from "@/schemas/visit";
import { filterPlacements } from "@/utils/publications/placements";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";

export function hasNotes({ call, visits }: CallRecord): boolean {
  return [call, ...visits].some(({ notes }) => notes !== "");
}

/** Returns the ids of the publications that `visits` reference. */
export function collectPublicationIds(visits: readonly Pick<Visit, "placements">[]): Set<string> {
  return new Set(visits.flatMap(({ placements }) => Object.keys(placements)));
}

/** Returns the packet of a call. It omits what the visits added to the sender's days, and which titles are hidden. */
export function createSharePacket(
  { call: { id: _callId, ...call }, visits }: CallRecord,
  catalog: PublicationCatalog,
  { includesNotes }: { includesNotes: boolean },
): SharePacket {
  const sharedVisits = visits.map(({ id, callId, date, outcome, notes, placements }) => ({
    id,
    callId,
    date,
    outcome,
    notes: includesNotes ? notes : "",
    placements: filterPlacements(placements, catalog),
  }));
  const publicationIds = collectPublicationIds(sharedVisits);
  return {
    format: SHARE_FORMAT,
    call: { ...call, notes: includesNotes ? call.notes : "" },
    visits: sharedVisits,
    publications: [...catalog.values()]
      .filter(({ id }) => publicationIds.has(id))
      .map(({ id, kind, title, builtIn }) => ({ id, kind, title, builtIn, hidden: false })),
  };
}
