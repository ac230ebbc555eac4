import { createPublicationFixture } from "@/__tests__/support/fixtures";
import { createTranslateFunction } from "@/config/i18n";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import {
  describeOwnership,
  describePlacements,
  getPublicationTitle,
  groupPublications,
  searchPublications,
} from "@/utils/publications/publication-text";
import { createCollection } from "@/utils/records/collections";

const catalog = getPublicationCatalog(createCollection("publications", [createPublicationFixture()]));
const publications = [...catalog.values()];

test("shows the stored title of a built-in publication that has no translation", () => {
  const publication = createPublicationFixture({ id: "book-of-later-release", builtIn: true });
  expect(getPublicationTitle(ENGLISH_TRANSLATOR, publication)).toBe("Sample Study Guide");
});

test("describes neither a count of 0 nor an unknown publication", () => {
  expect(describePlacements(ENGLISH_TRANSLATOR, { "custom-1": 0, missing: 1 }, catalog)).toEqual([]);
});

test("searches the displayed titles", () => {
  expect(searchPublications(ENGLISH_TRANSLATOR, publications, "other tract")).toMatchObject([{ id: "other-tract" }]);
});

test.each(["familia", "family"])("%j finds both family titles in Spanish", (query) => {
  const translator = { t: createTranslateFunction("es") };
  expect(searchPublications(translator, publications, query)).toMatchObject([
    { id: "brochure-family" },
    { id: "tract-family" },
  ]);
});

test("has one section for each kind", () => {
  expect(groupPublications(ENGLISH_TRANSLATOR, []).map(({ title }) => title)).toEqual([
    "Books",
    "Brochures",
    "Magazines",
    "Tracts",
    "Videos",
  ]);
});

test("lists the user's own titles of a kind before its built-in ones", () => {
  const [books] = groupPublications(
    ENGLISH_TRANSLATOR,
    ["book-bible", "other-tract", "custom-1"].map((id) => catalog.get(id)),
  );
  expect(books.items.map(({ id }) => id)).toEqual(["custom-1", "book-bible"]);
});

test.each([
  ["book-bible", "Already has this"],
  ["magazine-watchtower", "Last left on Dec 12, 2026"],
  ["other-book", undefined],
])("describes %s, left at two visits, as %j", (id, expectedText) => {
  const visits = ["2026-12-12", "2026-03-01"].map((date) => ({ date, placements: { [id]: 1 } }));
  expect(describeOwnership(ENGLISH_TRANSLATOR, catalog.get(id), visits)).toBe(expectedText);
});
