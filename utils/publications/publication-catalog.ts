import { BUILT_IN_PUBLICATIONS } from "@/constants/built-in-publications";
import type { Publication } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { normalizeSearchText } from "@/utils/common/search-text";
import { listRecords } from "@/utils/records/collections";

/** Built-in and custom publications by id, hidden ones included. */
export type PublicationCatalog = ReadonlyMap<string, Publication>;

/** Returns the built-in publications overlaid with `publications`. */
export function createPublicationCatalog(publications: readonly Publication[]): PublicationCatalog {
  return new Map([...BUILT_IN_PUBLICATIONS, ...publications].map((publication) => [publication.id, publication]));
}

export const getPublicationCatalog = memoizeByReference((storedPublications: Records["publications"]) =>
  createPublicationCatalog(listRecords(storedPublications)),
);

/** Returns a key that is equal for the same kind and title, ignoring case, accents and spacing. */
export function getTitleKey({ kind, title }: Pick<Publication, "kind" | "title">): string {
  return `${kind}:${normalizeSearchText(title).trim().replace(/\s+/g, " ")}`;
}

/** Returns the title of a publication in the app's language. */
export type GetDisplayedTitle = (publication: Publication) => string;

/** Indexes `publications` by the `getTitleKey` of their displayed and, with precedence, their stored title. */
export function indexByTitleKey(
  publications: readonly Publication[],
  getDisplayedTitle: GetDisplayedTitle = ({ title }) => title,
): Map<string, Publication> {
  const createEntry = (publication: Publication, title: string): [string, Publication] => [
    getTitleKey({ kind: publication.kind, title }),
    publication,
  ];
  return new Map([
    ...publications.map((publication) => createEntry(publication, getDisplayedTitle(publication))),
    ...publications.map((publication) => createEntry(publication, publication.title)),
  ]);
}
