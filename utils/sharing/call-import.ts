import type { Call } from "@/schemas/call";
import { MAX_COUNT } from "@/schemas/limits";
import type { Placements } from "@/schemas/primitives";
import type { Publication } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import type { SharedCall } from "@/schemas/share-packet";
import type { Visit } from "@/schemas/visit";
import { clearExcludingFilter } from "@/utils/calls/call-filter";
import {
  getPublicationCatalog,
  getTitleKey,
  indexByTitleKey,
  type GetDisplayedTitle,
  type PublicationCatalog,
} from "@/utils/publications/publication-catalog";
import { putCallRecord } from "@/utils/records/call-records";
import { addRecords } from "@/utils/records/collections";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import { collectPublicationIds } from "./share-packet";

interface ImportOptions {
  generateId: () => string;
  now: Date;
  getDisplayedTitle?: GetDisplayedTitle;
}

interface PublicationMatches {
  localIdsBySharedId: Map<string, string>;
  /** Custom publications for the shared ones that have no match. */
  newPublications: Publication[];
}

/** Matches each referenced publication to `catalog` by built-in id, else by kind and title. */
function matchPublications(
  { call, visits, publications }: SharedCall,
  catalog: PublicationCatalog,
  { generateId, getDisplayedTitle }: ImportOptions,
): PublicationMatches {
  const referencedIds = collectPublicationIds(visits, call.study);
  const publicationsByTitleKey = indexByTitleKey([...catalog.values()], getDisplayedTitle);
  const matches: PublicationMatches = { localIdsBySharedId: new Map(), newPublications: [] };

  for (const { id, kind, title } of publications) {
    if (!referencedIds.has(id)) continue;
    const titleKey = getTitleKey({ kind, title });
    let localId = catalog.get(id)?.builtIn ? id : publicationsByTitleKey.get(titleKey)?.id;
    if (localId === undefined) {
      localId = generateId();
      const newPublication = { id: localId, kind, title, builtIn: false, hidden: false, isReceived: true };
      publicationsByTitleKey.set(titleKey, newPublication);
      matches.newPublications.push(newPublication);
    }
    matches.localIdsBySharedId.set(id, localId);
  }
  return matches;
}

/** Shared publications that match the same local one have their counts added, up to `MAX_COUNT`. */
function toLocalPlacements(placements: Placements, localIdsBySharedId: ReadonlyMap<string, string>): Placements {
  const localPlacements: Placements = {};
  for (const [sharedId, count] of Object.entries(placements)) {
    const localId = localIdsBySharedId.get(sharedId);
    if (localId === undefined || count === 0) continue;
    localPlacements[localId] = Math.min(MAX_COUNT, (localPlacements[localId] ?? 0) + count);
  }
  return localPlacements;
}

/** Adds `sharedCall` under new ids, with its visits marked as imported. No day or month changes, and no filter hides it. */
export function putSharedCall(
  records: Records,
  sharedCall: SharedCall,
  options: ImportOptions,
): { records: Records; callId: string } {
  const { generateId, now } = options;
  const catalog = getPublicationCatalog(records.publications);
  const { localIdsBySharedId, newPublications } = matchPublications(sharedCall, catalog, options);
  const { study } = sharedCall.call;
  const call: Call = {
    ...sharedCall.call,
    study: study && { ...study, publicationId: localIdsBySharedId.get(study.publicationId ?? "") },
    id: generateId(),
    lastVisit: getLastVisitDate(sharedCall.visits),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  };
  const visits = sharedCall.visits.map((visit): Visit => ({
    ...visit,
    id: generateId(),
    callId: call.id,
    placements: toLocalPlacements(visit.placements, localIdsBySharedId),
    isImported: true,
  }));
  return {
    records: putCallRecord(addRecords(clearExcludingFilter(records, call), "publications", newPublications), {
      call,
      visits,
    }),
    callId: call.id,
  };
}
