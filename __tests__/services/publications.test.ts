import { createCallFixture, createPublicationFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext, TODAY } from "@/__tests__/support/test-context";
import { createTranslateFunction } from "@/config/i18n";
import { deletePublication, saveCustomPublication, setPublicationHidden } from "@/services/publications";
import { deleteVisit } from "@/services/visits";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getPublicationTitle } from "@/utils/publications/publication-text";
import { listRecords } from "@/utils/records/collections";

const publication = createPublicationFixture();

const createLibraryContext = (fixture = {}) =>
  createTestContext({ records: createRecordsFixture({ publications: [publication], ...fixture }) });
const listStoredPublications = (context) => listRecords(context.recordStore.getState().publications);

test.each(["sample  study guide", "ENJOY LIFE FOREVER!"])("rejects the duplicate title %j", async (title) => {
  const result = await saveCustomPublication(await createLibraryContext(), { ...publication, id: "custom-2", title });
  expect(result).toMatchObject({ reason: "duplicateTitle" });
});

test.each(["la atalaya", "The Watchtower", "Otra revista"])(
  "rejects the duplicate title %j in Spanish",
  async (title) => {
    const t = createTranslateFunction("es");
    const getDisplayedTitle = (candidate) => getPublicationTitle({ t }, candidate);
    const magazine = { ...publication, kind: "magazine", title };
    const result = await saveCustomPublication(await createTestContext(), magazine, getDisplayedTitle);
    expect(result).toMatchObject({ reason: "duplicateTitle" });
  },
);

test("accepts the same title under another kind", async () => {
  expect(
    await saveCustomPublication(await createLibraryContext(), { ...publication, id: "custom-2", kind: "video" }),
  ).toMatchObject({ ok: true });
});

test("renames a publication to another spelling of its own title", async () => {
  const context = await createLibraryContext();
  await saveCustomPublication(context, { ...publication, title: "Sample study guide" });
  expect(listStoredPublications(context)).toEqual([{ ...publication, title: "Sample study guide" }]);
});

test("deletes an unused publication", async () => {
  const context = await createLibraryContext();
  await deletePublication(context, publication);
  expect(listStoredPublications(context)).toEqual([]);
});

test.each([
  ["a day", publication, { days: { [TODAY]: { placements: { [publication.id]: 1 } } } }],
  [
    "a visit",
    { ...publication, kind: "video" },
    { calls: [createCallFixture()], visits: [{ placements: { [publication.id]: 1 } }] },
  ],
])("hides a publication that %s uses", async (_source, usedPublication, fixture) => {
  const context = await createLibraryContext({ ...fixture, publications: [usedPublication] });
  await deletePublication(context, usedPublication);
  expect(listStoredPublications(context)).toEqual([{ ...usedPublication, hidden: true }]);
});

test("stores a built-in publication only while it is hidden", async () => {
  const context = await createTestContext();
  const builtIn = getPublicationCatalog({}).get("book-bible");
  await setPublicationHidden(context, builtIn, true);
  expect(listStoredPublications(context)).toEqual([{ ...builtIn, hidden: true }]);
  await setPublicationHidden(context, builtIn, false);
  expect(listStoredPublications(context)).toEqual([]);
});

test("does not restore a deleted visit whose publication was deleted since", async () => {
  const call = createCallFixture();
  const context = await createLibraryContext({ calls: [call], visits: [{ placements: { [publication.id]: 1 } }] });
  const { undo } = await deleteVisit(context, { id: "visit-1", callId: call.id });
  await deletePublication(context, publication);
  expect(await undo()).toEqual({ ok: false, reason: "notFound" });
});
