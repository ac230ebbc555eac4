import { sum } from "es-toolkit/math/sum";

import { OTHER_PUBLICATION_IDS } from "@/constants/built-in-publications";
import type { Placements } from "@/schemas/primitives";
import type { PlacementKind, Publication, PublicationKind } from "@/schemas/publication";

import type { PublicationCatalog } from "./publication-catalog";

export function sumPlacements(placements: Placements): number {
  return sum(Object.values(placements));
}

export function hasUnknownPublication(placements: Placements, catalog: PublicationCatalog): boolean {
  return Object.keys(placements).some((id) => !catalog.has(id));
}

/** Returns the counts above 0 whose publication is in `catalog` and satisfies `isIncluded`. */
export function filterPlacements(
  placements: Placements,
  catalog: PublicationCatalog,
  isIncluded: (publication: Publication) => boolean = () => true,
): Placements {
  return Object.fromEntries(
    Object.entries(placements).filter(([id, count]) => {
      const publication = catalog.get(id);
      return count > 0 && publication !== undefined && isIncluded(publication);
    }),
  );
}

/** Returns `placements` with `count` items of `publicationId`. A count of 0 removes the id. */
export function setPlacementCount(placements: Placements, publicationId: string, count: number): Placements {
  const updated = { ...placements, [publicationId]: count };
  if (count === 0) delete updated[publicationId];
  return updated;
}

export function filterPlacementsByKind(
  placements: Placements,
  kind: PublicationKind,
  catalog: PublicationCatalog,
): Placements {
  return filterPlacements(placements, catalog, (publication) => publication.kind === kind);
}

export function countPlacementsOfKind(
  placements: Placements,
  kind: PublicationKind,
  catalog: PublicationCatalog,
): number {
  return sumPlacements(filterPlacementsByKind(placements, kind, catalog));
}

/** Applies `combine` to the two counts of each publication id, and omits the ids whose result is 0. */
export function combinePlacements(
  left: Placements,
  right: Placements,
  combine: (leftCount: number, rightCount: number) => number,
): Placements {
  const combined: Placements = {};
  for (const id of Object.keys({ ...left, ...right })) {
    const count = combine(left[id] ?? 0, right[id] ?? 0);
    if (count !== 0) combined[id] = count;
  }
  return combined;
}

/**
 * Returns `placements` with `targetCount` items of `kind`. The kind's "Other" item changes first;
 * a further decrease comes from the named titles, last added first.
 */
export function setPlacementKindCount(
  placements: Placements,
  kind: PlacementKind,
  targetCount: number,
  catalog: PublicationCatalog,
): Placements {
  const otherId = OTHER_PUBLICATION_IDS[kind];
  const { [otherId]: _otherCount, ...namedPlacements } = filterPlacementsByKind(placements, kind, catalog);
  const updated = { ...placements };
  let remainingCount = targetCount;
  for (const [id, count] of Object.entries(namedPlacements)) {
    const keptCount = Math.min(count, remainingCount);
    updated[id] = keptCount;
    remainingCount -= keptCount;
  }
  updated[otherId] = remainingCount;
  return filterPlacements(updated, catalog);
}
