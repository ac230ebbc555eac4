import { BUILT_IN_PUBLICATIONS } from "@/constants/built-in-publications";
import type { Publication } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { normalizeSearchText } from "@/utils/common/search-text";

/** Built-in and custom publications by id, hidden ones included. */
export type PublicationCatalog = ReadonlyMap<string, Publication>;

/** Returns the built-in publications overlaid with `storedPublications`. */
export const getPublicationCatalog = memoizeByReference(
  (storedPublications: Records["publications"]): PublicationCatalog =>
    new Map([...BUILT_IN_PUBLICATIONS, ...storedPublications].map((publication) => [publication.id, publication])),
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
