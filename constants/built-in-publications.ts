import englishPublications from "@/locales/en/publications.json";
import { PUBLICATION_KINDS, type Publication, type PublicationKind } from "@/schemas/publication";

/** The reserved item of each kind, which holds counts that name no title. */
export const OTHER_PUBLICATION_IDS: Record<PublicationKind, string> = {
  book: "other-book",
  brochure: "other-brochure",
  magazine: "other-magazine",
  tract: "other-tract",
  video: "other-video",
};

/** English titles by id. Stored records and call files contain both, so an id is never changed or removed. */
const TITLES_BY_KIND: Record<PublicationKind, Record<string, string>> = englishPublications.builtIn;

export const BUILT_IN_PUBLICATIONS: readonly Publication[] = PUBLICATION_KINDS.flatMap((kind) => {
  const titles = { ...TITLES_BY_KIND[kind], [OTHER_PUBLICATION_IDS[kind]]: "Other" };
  return Object.entries(titles).map(([id, title]) => ({ id, kind, title, builtIn: true, hidden: false }));
});
