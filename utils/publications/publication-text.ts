import { OTHER_PUBLICATION_IDS } from "@/constants/built-in-publications";
import type { Placements } from "@/schemas/primitives";
import { PUBLICATION_KINDS, type Publication, type PublicationKind } from "@/schemas/publication";
import type { Visit } from "@/schemas/visit";
import type { ListSection } from "@/utils/common/list-sections";
import { filterBySearchQuery, normalizeSearchText } from "@/utils/common/search-text";
import type { Translator } from "@/utils/common/translator";

import type { PublicationCatalog } from "./publication-catalog";

export function isOtherPublication({ id, kind }: Publication): boolean {
  return id === OTHER_PUBLICATION_IDS[kind];
}

/** Returns the displayed title: a built-in publication's in the app's language, a custom one's as stored. */
export function getPublicationTitle({ t }: Translator, publication: Publication): string {
  const { id, kind, title, builtIn } = publication;
  if (isOtherPublication(publication)) return t(`publications.other.${kind}`);
  return builtIn ? t(`publications.builtIn.${kind}.${id}`, { defaultValue: title }) : title;
}

export function getKindHeading({ t }: Translator, kind: PublicationKind): string {
  return kind === "video" ? t("figures.name.videos") : t(`figures.name.${kind}`);
}

interface PlacementDescription {
  publication: Publication;
  count: number;
  /** The title, followed by the count when it is above 1. */
  text: string;
}

export function describePlacements(
  translator: Translator,
  placements: Placements,
  catalog: PublicationCatalog,
): PlacementDescription[] {
  return Object.entries(placements).flatMap(([id, count]) => {
    const publication = catalog.get(id);
    if (!publication || count === 0) return [];
    const title = getPublicationTitle(translator, publication);
    return [{ publication, count, text: count > 1 ? `${title} ×\u00A0${count}` : title }];
  });
}

/** Says that a person has received `publication` at one of `visits`. A magazine has new issues, so it gets a date. */
export function describeOwnership(
  { t, formatDate }: Translator,
  publication: Publication,
  visits: readonly Pick<Visit, "date" | "placements">[],
): string | undefined {
  const dates = visits.filter(({ placements }) => publication.id in placements).map(({ date }) => date);
  const lastDate = dates.sort().at(-1);
  if (lastDate === undefined || isOtherPublication(publication)) return undefined;
  if (publication.kind === "magazine")
    return t("publications.lastLeft", { date: formatDate(lastDate, "shortDateYear") });
  return publication.kind === "video" ? t("publications.alreadyShown") : t("publications.alreadyHas");
}

/** Matches the displayed title and the stored one, which is English for a built-in publication. */
export function searchPublications(
  translator: Translator,
  publications: readonly Publication[],
  query: string,
): readonly Publication[] {
  return filterBySearchQuery(publications, query, (publication) =>
    normalizeSearchText(`${getPublicationTitle(translator, publication)} ${publication.title}`),
  );
}

/** Returns one section for each kind, with the user's own titles before the built-in ones. */
export function groupPublications(
  translator: Translator,
  publications: readonly Publication[],
): ListSection<Publication>[] {
  return PUBLICATION_KINDS.map((kind) => ({
    key: kind,
    title: getKindHeading(translator, kind),
    items: publications
      .filter((publication) => publication.kind === kind)
      .sort((left, right) => Number(left.builtIn) - Number(right.builtIn)),
  }));
}
