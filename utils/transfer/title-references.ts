import { OTHER_PUBLICATION_IDS } from "@/constants/built-in-publications";
import type { Placements } from "@/schemas/primitives";
import type { Publication, PublicationKind } from "@/schemas/publication";
import {
  getTitleKey,
  indexByTitleKey,
  type GetDisplayedTitle,
  type PublicationCatalog,
} from "@/utils/publications/publication-catalog";

/** Names a publication independently of any library. An empty `title` is the kind's "Other". */
export function toTitleReference(kind: PublicationKind, title = ""): string {
  return `${kind}:${title}`;
}

export function parseTitleReference(reference: string): Pick<Publication, "kind" | "title"> {
  const colonIndex = reference.indexOf(":");
  return { kind: reference.slice(0, colonIndex) as PublicationKind, title: reference.slice(colonIndex + 1) };
}

export function countReferencesOfKind(placements: Placements, kind: PublicationKind): number {
  const prefix = toTitleReference(kind);
  return Object.entries(placements).reduce((sum, [key, count]) => (key.startsWith(prefix) ? sum + count : sum), 0);
}

export interface TitleResolver {
  resolveId: (reference: string) => string;
  resolvePlacements: (placements: Placements) => Placements;
  /** Custom publications for the references that `catalog` lacks. It grows with each such reference. */
  newPublications: Publication[];
}

export function createTitleResolver(
  catalog: PublicationCatalog,
  generateId: () => string,
  getDisplayedTitle?: GetDisplayedTitle,
): TitleResolver {
  const publicationsByTitleKey = indexByTitleKey([...catalog.values()], getDisplayedTitle);
  const idsByReference = new Map<string, string>();
  const newPublications: Publication[] = [];

  function findOrCreateId(reference: string): string {
    const { kind, title } = parseTitleReference(reference);
    if (title === "") return OTHER_PUBLICATION_IDS[kind];
    const titleKey = getTitleKey({ kind, title });
    const knownPublication = publicationsByTitleKey.get(titleKey);
    if (knownPublication) return knownPublication.id;
    const publication = { id: generateId(), kind, title, builtIn: false, hidden: false };
    publicationsByTitleKey.set(titleKey, publication);
    newPublications.push(publication);
    return publication.id;
  }

  function resolveId(reference: string): string {
    const id = idsByReference.get(reference) ?? findOrCreateId(reference);
    idsByReference.set(reference, id);
    return id;
  }

  function resolvePlacements(placements: Placements): Placements {
    const countsById: Placements = {};
    for (const [reference, count] of Object.entries(placements)) {
      const id = resolveId(reference);
      countsById[id] = (countsById[id] ?? 0) + count;
    }
    return countsById;
  }

  return { resolveId, resolvePlacements, newPublications };
}
