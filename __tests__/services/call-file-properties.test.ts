import * as fc from "fast-check";

import { CALL_FILE_TEXT, createCallFileText } from "@/__tests__/support/call-files";
import { CALL_ID, createCallFixture, createPublicationFixture } from "@/__tests__/support/fixtures";
import { importCallFileContent } from "@/__tests__/support/import-call-file";
import { createTestContext } from "@/__tests__/support/test-context";
import { BUILT_IN_PUBLICATIONS } from "@/constants/built-in-publications";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { callSchema, PRIORITIES } from "@/schemas/call";
import { PUBLICATION_KINDS, publicationSchema } from "@/schemas/publication";
import { VISIT_OUTCOMES, visitSchema } from "@/schemas/visit";
import { shareCallFile } from "@/services/call-sharing";
import { getPublicationCatalog, getTitleKey } from "@/utils/publications/publication-catalog";
import { createCollection, listRecords } from "@/utils/records/collections";
import { createSharePacket } from "@/utils/sharing/share-packet";

const SEED = 20270121;

describe("round trip", () => {
  const textUnitArbitrary = fc.oneof(
    fc.constantFrom("Inés", "e\u0301", "👨‍👩‍👧", "نادية", "\u200Fשרה", "王", '"', "\\", "\r\n", "\u0000", "\uD83D"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  );
  const textArbitrary = fc.string({ unit: textUnitArbitrary, maxLength: 10 });
  const toOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const dateArbitrary = fc
    .date({ min: new Date("1990-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
    .map((instant) => instant.toISOString().slice(0, 10));
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  const createDegreesArbitrary = (max) => fc.double({ min: -max, max, noNaN: true }).map((degrees) => degrees + 0);

  const callDetailsArbitrary = fc
    .tuple(
      fc.record({
        name: textArbitrary,
        address: textArbitrary,
        phoneNote: toOptional(textArbitrary),
        priority: fc.constantFrom(...PRIORITIES),
        magazineRoute: fc.boolean(),
        notes: textArbitrary,
        nextVisit: toOptional(dateArbitrary),
      }),
      toOptional(fc.record({ lat: createDegreesArbitrary(90), lng: createDegreesArbitrary(180) })),
    )
    .filter(([{ name, address }, coordinates]) => (name + address).trim() !== "" || coordinates !== undefined)
    .map(([details, coordinates]) => ({ ...details, ...coordinates }));

  const customPublicationsArbitrary = fc
    .uniqueArray(fc.record({ kind: fc.constantFrom(...PUBLICATION_KINDS), title: textArbitrary.filter(Boolean) }), {
      selector: getTitleKey,
      minLength: 2,
      maxLength: 2,
    })
    .map((items) => items.map((item, index) => createPublicationFixture({ ...item, id: `custom-${index}` })));
  const publicationIdArbitrary = fc.oneof(
    fc.constantFrom("custom-0", "custom-1"),
    fc.constantFrom(...BUILT_IN_PUBLICATIONS.map(({ id }) => id)),
  );
  const visitArbitrary = fc.record({
    id: fc.uuid(),
    callId: fc.constant(CALL_ID),
    date: dateArbitrary,
    outcome: fc.constantFrom(...VISIT_OUTCOMES),
    notes: textArbitrary,
    placements: fc.dictionary(publicationIdArbitrary, fc.integer({ min: 1, max: 999 }), { maxKeys: 4 }),
  });

  /** Returns `visits` without ids, which differ between devices. */
  function toComparableVisits(visits, publications) {
    const catalog = getPublicationCatalog(createCollection("publications", publications));
    return visits.map(({ date, outcome, notes, placements }) => ({
      date,
      outcome,
      notes,
      placements: Object.entries(placements).map(([id, count]) => [catalog.get(id).kind, catalog.get(id).title, count]),
    }));
  }

  test("any valid call arrives unchanged", () =>
    fc.assert(
      fc.asyncProperty(
        callDetailsArbitrary,
        fc.array(visitArbitrary),
        customPublicationsArbitrary,
        async (details, visits, publications) => {
          const sender = await createTestContext();
          const recipient = await createTestContext();
          const callRecord = { call: createCallFixture(details), visits };
          const packet = createSharePacket(
            callRecord,
            getPublicationCatalog(createCollection("publications", publications)),
            { includesNotes: true },
          );
          await shareCallFile(sender, ENGLISH_TRANSLATOR, packet, "json");
          const { files, sharing } = sender.adapters;

          const imported = await importCallFileContent(recipient, await files.readBytes(sharing.sharedFiles[0].uri));

          for (const [field, expectedValue] of Object.entries(details))
            expect(imported.call[field]).toBe(expectedValue);
          expect(
            toComparableVisits(imported.visits, listRecords(recipient.recordStore.getState().publications)),
          ).toEqual(toComparableVisits(visits, publications));
        },
      ),
      { seed: SEED, numRuns: 150 },
    ));
});

describe("mutation", () => {
  function listPaths(value) {
    if (typeof value !== "object") return [];
    return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
  }

  const replacementArbitrary = fc.oneof(
    fc.constantFrom(undefined, null, "", "north", "2026-02-30", "__proto__", "a".repeat(6000), -1, 1.5, 1e308, [], {}),
    fc.jsonValue(),
  );
  const replacedValueFileArbitrary = fc
    .tuple(fc.constantFrom(...listPaths(JSON.parse(CALL_FILE_TEXT))), replacementArbitrary)
    .map(([path, value]) =>
      createCallFileText((packet) => {
        const parent = path.slice(0, -1).reduce((node, key) => node[key], packet);
        parent[path.at(-1)] = value;
      }),
    );
  const bytes = new TextEncoder().encode(CALL_FILE_TEXT);
  const byteIndexArbitrary = fc.nat(bytes.length - 1);
  const replacedByteFileArbitrary = fc
    .tuple(byteIndexArbitrary, fc.nat(255))
    .map(([index, byte]) => bytes.with(index, byte));
  const truncatedFileArbitrary = byteIndexArbitrary.map((length) => bytes.slice(0, length));
  const mutatedFileArbitrary = fc.oneof(
    { arbitrary: replacedValueFileArbitrary, weight: 4 },
    replacedByteFileArbitrary,
    truncatedFileArbitrary,
  );

  test("a mutated file is rejected without a write, or imports as valid records", () =>
    fc.assert(
      fc.asyncProperty(mutatedFileArbitrary, async (content) => {
        const context = await createTestContext();
        const { storage } = context.adapters;
        const initialWriteCount = storage.writeCount;

        const result = await importCallFileContent(context, content);

        if (!result.ok) return storage.writeCount === initialWriteCount;
        return [
          callSchema.safeParse(result.call),
          visitSchema.array().safeParse(result.visits),
          publicationSchema.array().safeParse(listRecords(context.recordStore.getState().publications)),
        ].every(({ success }) => success);
      }),
      { seed: SEED, numRuns: 1000 },
    ));
});
