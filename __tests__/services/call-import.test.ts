import { readFileSync } from "node:fs";

import { CALL_FILE_TEXT, createCallFileText } from "@/__tests__/support/call-files";
import { createPublicationFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { importCallFileContent, readCallFileContent } from "@/__tests__/support/import-call-file";
import { rejectWritesAfter } from "@/__tests__/support/storage-faults";
import { createTestContext, restartContext } from "@/__tests__/support/test-context";
import { MAX_CALL_FILE_BYTES } from "@/schemas/share-packet";
import { listRecords } from "@/utils/records/collections";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe("a valid file", () => {
  test("imports a version 1 call file", async () => {
    const { call, visits } = await importCallFileContent(context, CALL_FILE_TEXT);
    expect(call).toMatchObject({
      name: "Zoë Marchetti",
      address: "12 Chestnut Walk",
      lat: 39.37412,
      lng: -76.72251,
      phoneNote: "555-0177, evenings",
      priority: "high",
      magazineRoute: true,
      nextVisit: "2027-01-23",
      lastVisit: "2027-01-16",
      deleted: false,
    });
    expect(visits).toMatchObject([
      { date: "2026-12-19", outcome: "firstCall", placements: { "tract-prayers": 2, "video-why-study": 1 } },
      { date: "2027-01-09", outcome: "notAtHome" },
      { date: "2027-01-16", outcome: "study", notes: "Started lesson 1. Her daughter joined in." },
    ]);
  });

  test("imports the example in docs/call-file.md", async () => {
    const [, example] = /```json\n(.*?)```/s.exec(readFileSync("docs/call-file.md", "utf8"));
    expect(await importCallFileContent(context, example)).toMatchObject({
      call: { name: "Rafael Ibáñez" },
      visits: [{ placements: { "tract-kingdom": 1 } }],
    });
  });

  test("reuses none of the sender's ids", async () => {
    const { call, visits } = await importCallFileContent(context, CALL_FILE_TEXT);
    const ids = [call, ...visits, ...listRecords(context.recordStore.getState().publications)].map(({ id }) => id);
    expect(ids.filter((id) => CALL_FILE_TEXT.includes(id))).toEqual([]);
  });

  test("marks every visit as imported", async () => {
    const { visits } = await importCallFileContent(context, CALL_FILE_TEXT);
    expect(visits.map(({ isImported }) => isImported)).toEqual([true, true, true]);
  });

  test("changes none of the recipient's days or months", async () => {
    context = await createTestContext({ records: createRecordsFixture({ days: { "2027-01-16": { minutes: 60 } } }) });
    const { days, callLinks, studiedCalls } = context.recordStore.getState();
    expect(await importCallFileContent(context, CALL_FILE_TEXT)).toMatchObject({ ok: true });
    expect(context.recordStore.getState()).toEqual(expect.objectContaining({ days, callLinks, studiedCalls }));
  });

  test("drops a contribution, which deleting the visit would subtract from the recipient's day", async () => {
    const text = createCallFileText(({ visits }) => {
      visits[0].contribution = { placements: {}, videos: 0, returnVisits: 1, studies: 0 };
    });
    expect((await importCallFileContent(context, text)).visits[0]).not.toHaveProperty("contribution");
  });

  test("ignores lat without lng", async () => {
    const text = createCallFileText(({ call }) => (call.lng = null));
    expect((await importCallFileContent(context, text)).call).not.toHaveProperty("lat");
  });

  test("treats a visit without an outcome as a return visit", async () => {
    const text = createCallFileText(({ visits }) => delete visits[0].outcome);
    expect((await importCallFileContent(context, text)).visits[0].outcome).toBe("returnVisit");
  });

  test.each([0, 1, 2, 3, 4])("stores all or nothing when the process ends after %i writes", async (writeCount) => {
    context = await createTestContext({ platform: "ios" });
    const { storage } = context.adapters;
    rejectWritesAfter(storage, writeCount);
    await importCallFileContent(context, CALL_FILE_TEXT);
    storage.shouldFailWrite = () => false;
    const { calls, publications } = (await restartContext(context)).recordStore.getState();
    expect(listRecords(calls)).toHaveLength(listRecords(publications).length);
  });
});

describe("publications", () => {
  const listStoredTitles = () => listRecords(context.recordStore.getState().publications).map(({ title }) => title);

  test("adds an unknown title to the library", async () => {
    const { visits } = await importCallFileContent(context, CALL_FILE_TEXT);
    const [id] = Object.keys(visits[2].placements);
    expect(listRecords(context.recordStore.getState().publications)).toEqual([
      { id, kind: "book", title: "Bible in Italian", builtIn: false, hidden: false, isReceived: true },
    ]);
  });

  test("matches a built-in id whatever its title is", async () => {
    const text = createCallFileText(({ publications }) => (publications[0].title = "An earlier title"));
    expect((await importCallFileContent(context, text)).visits[0].placements).toHaveProperty("tract-prayers", 2);
  });

  test("matches a custom title that differs in case and spacing", async () => {
    const publications = [createPublicationFixture({ title: "BIBLE  in italian" })];
    context = await createTestContext({ records: createRecordsFixture({ publications }) });
    expect((await importCallFileContent(context, CALL_FILE_TEXT)).visits[2].placements).toEqual({ "custom-1": 1 });
  });

  test("does not match a custom publication by its id", async () => {
    const publications = [createPublicationFixture({ id: JSON.parse(CALL_FILE_TEXT).publications[2].id })];
    context = await createTestContext({ records: createRecordsFixture({ publications }) });
    await importCallFileContent(context, CALL_FILE_TEXT);
    expect(listStoredTitles()).toEqual(["Sample Study Guide", "Bible in Italian"]);
  });

  test("adds a built-in title of a later release as a custom one", async () => {
    await importCallFileContent(
      context,
      createCallFileText(({ publications }) => (publications[2].builtIn = true)),
    );
    expect(listRecords(context.recordStore.getState().publications)).toMatchObject([{ builtIn: false }]);
  });

  test("skips a publication that no visit references", async () => {
    const text = createCallFileText(({ visits }) => visits.pop());
    expect(await importCallFileContent(context, text)).toMatchObject({ ok: true });
    expect(listStoredTitles()).toEqual([]);
  });

  test("drops a placement whose count is 0", async () => {
    const text = createCallFileText(({ visits }) => {
      visits[0].placements = { "tract-prayers": 0 };
    });
    expect((await importCallFileContent(context, text)).visits[0].placements).toEqual({});
  });

  test("adds the counts of two publications with one title", async () => {
    const text = createCallFileText(({ visits, publications }) => {
      publications.push({ ...publications[0], id: "copy", builtIn: false });
      visits[0].placements.copy = 3;
    });
    expect((await importCallFileContent(context, text)).visits[0].placements).toHaveProperty("tract-prayers", 5);
  });
});

describe("a file saved by another program", () => {
  const reverseKeys = (_key, value) =>
    typeof value === "object" && !Array.isArray(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test.each([
    ["a byte order mark", `\uFEFF${CALL_FILE_TEXT}`],
    ["CRLF line endings", CALL_FILE_TEXT.replaceAll("\n", "\r\n")],
    ["tabs and blank lines", `\n${JSON.stringify(JSON.parse(CALL_FILE_TEXT), null, "\t")}\n\n`],
    ["escaped characters", CALL_FILE_TEXT.replace("ë", "\\u00eb").replace("/", "\\/")],
    ["another key order", JSON.stringify(JSON.parse(CALL_FILE_TEXT), reverseKeys)],
    ["unknown keys", createCallFileText((packet) => (packet.extra = packet.call.extra = packet.visits[0].extra = 1))],
  ])("reads the same call with %s", async (_description, text) => {
    expect(await readCallFileContent(context, text)).toEqual(await readCallFileContent(context, CALL_FILE_TEXT));
  });

  test("reads null like a missing optional field", async () => {
    const createText = (value) =>
      createCallFileText(({ call, visits }) => {
        call.lat = call.lng = call.phoneNote = call.nextVisit = call.lastVisit = visits[0].outcome = value;
      });
    const { sharedCall } = await readCallFileContent(context, createText(undefined));
    expect(await readCallFileContent(context, createText(null))).toEqual({ ok: true, sharedCall });
  });
});

describe("validation", () => {
  const DEEP_ARRAY = "[".repeat(200_000) + "]".repeat(200_000);

  test.each([
    ["no content", ""],
    ["truncated JSON", CALL_FILE_TEXT.slice(0, -10)],
    ["unrelated JSON", '{ "name": "doorleaf" }'],
    ["null", "null"],
    ["Latin-1 bytes", Buffer.from(CALL_FILE_TEXT, "latin1")],
  ])("reports a file with %s as malformed", async (_description, content) => {
    expect(await readCallFileContent(context, content)).toEqual({ ok: false, reason: "malformed" });
  });

  test.each([
    ["text as lat", "call", createCallFileText(({ call }) => (call.lat = "north"))],
    [
      "no name, address or coordinates",
      "call",
      createCallFileText(({ call }) => Object.assign(call, { name: " ", address: "", lat: null })),
    ],
    ["a name of 121 characters", "call", createCallFileText(({ call }) => (call.name = "a".repeat(121)))],
    ["30 February", "visits", createCallFileText(({ visits }) => (visits[0].date = "2026-02-30"))],
    ["a negative count", "visits", CALL_FILE_TEXT.replace('"tract-prayers": 2', '"tract-prayers": -1')],
    ["an unlisted publication", "publications", createCallFileText(({ publications }) => publications.pop())],
    [
      "a repeated publication id",
      "publications",
      createCallFileText(({ publications }) => publications.push(publications[0])),
    ],
    [
      "__proto__ as a publication id",
      "publications",
      createCallFileText(({ publications }) => (publications[0].id = "__proto__")),
    ],
    ["__proto__ as a placement key", "visits", CALL_FILE_TEXT.replace("tract-prayers", "__proto__")],
    ["constructor as an id", "visits", CALL_FILE_TEXT.replaceAll("tract-prayers", "constructor")],
    ["deep nesting", "call", CALL_FILE_TEXT.replace('"high"', DEEP_ARRAY)],
  ])("reports %s as an invalid field in %s", async (_description, section, content) => {
    expect(await readCallFileContent(context, content)).toEqual({ ok: false, reason: "invalidField", section });
  });

  test.each([
    ["call-share/2", "newerFormat"],
    ["call-share/10", "newerFormat"],
    ["call-share/0", "malformed"],
    ["backup/2", "malformed"],
  ])("reports the format %s as %s", async (format, reason) => {
    expect(await readCallFileContent(context, JSON.stringify({ format }))).toEqual({ ok: false, reason });
  });

  test("reports a failed read as unreadable", async () => {
    jest.spyOn(context.adapters.files, "readBytes").mockRejectedValue(new Error("permission revoked"));
    expect(await readCallFileContent(context, CALL_FILE_TEXT)).toEqual({ ok: false, reason: "unreadable" });
  });

  const padToSize = (sizeBytes) => CALL_FILE_TEXT + " ".repeat(sizeBytes - Buffer.byteLength(CALL_FILE_TEXT));

  test("does not read a file one byte over the limit", async () => {
    const readBytes = jest.spyOn(context.adapters.files, "readBytes");
    const result = await readCallFileContent(context, padToSize(MAX_CALL_FILE_BYTES + 1));
    expect(result).toEqual({ ok: false, reason: "tooLarge" });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test("accepts a file at the limit", async () => {
    expect((await readCallFileContent(context, padToSize(MAX_CALL_FILE_BYTES))).ok).toBe(true);
  });
});
