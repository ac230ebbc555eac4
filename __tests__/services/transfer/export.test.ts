import { pick, sortBy } from "es-toolkit";
import fc from "fast-check";

import { createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTerritoryFixture } from "@/__tests__/support/territory-fixtures";
import { createTestContext, NOW } from "@/__tests__/support/test-context";
import { exportCsv, importContent, importIntoEmptyStore, previewContent } from "@/__tests__/support/transfer";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { createSampleRecords } from "@/dev/sample-data/sample-records";
import { PRIORITIES } from "@/schemas/call";
import { LANGUAGES } from "@/schemas/settings";
import { VISIT_OUTCOMES } from "@/schemas/visit";
import { shiftDate } from "@/utils/common/local-date";
import { listRetainedCallRecords } from "@/utils/records/call-records";
import { listRecords } from "@/utils/records/collections";
import { buildSubmissionReport } from "@/utils/reports/submission-report";
import { summarizeImport } from "@/utils/transfer/import-summary";
import { SHEET_KINDS } from "@/utils/transfer/spreadsheet/columns";

const DECIMAL_COMMA_TRANSLATOR = { ...ENGLISH_TRANSLATOR, formatNumber: new Intl.NumberFormat("de").format };
const SAMPLE_RECORDS = createSampleRecords(new Date(NOW));

const exportCall = (fields, format) =>
  exportCsv(createRecordsFixture({ calls: [createCallFixture(fields)] }), "calls", format);

test.each(["=1+1", "+44 20 555", "-dog", "@home", "0171555", "1-2"])("writes %s as text", async (phoneNote) => {
  expect(await exportCall({ phoneNote })).toContain(`,'${phoneNote},`);
});

test("starts with a byte order mark", async () => {
  expect(await exportCall({})).toMatch(/^\ufeffName,Address/);
});

test("uses semicolons where the decimal separator is a comma", async () => {
  expect(await exportCall({ lat: 1.5, lng: -2.5 }, { translator: DECIMAL_COMMA_TRANSLATOR })).toContain(";1,5;-2,5;");
});

test("doors return with their attempts and marks", async () => {
  const attempts = [
    { date: "2027-01-09", time: "10:15", outcome: "notAtHome" },
    { date: "2027-01-16", time: "18:00", outcome: "spoke" },
  ];
  const doorFields = { "007": { attempts, note: "Dog", lat: 1, lng: 2 }, "1-2": { doNotCallDate: "2026-05-01" } };
  const records = createTerritoryFixture({ labels: Object.keys(doorFields), doorFields });
  const { doors } = await importIntoEmptyStore(await exportCsv(records, "doors"));
  expect(Object.fromEntries(doors.map((door) => [door.label, door]))).toMatchObject(doorFields);
});

test.each(SHEET_KINDS)("the exported %s add nothing on the same phone", async (kind) => {
  const context = await createTestContext({ records: SAMPLE_RECORDS });
  const { plan } = await previewContent(context, await exportCsv(SAMPLE_RECORDS, kind));
  expect(summarizeImport(plan, "add")).toMatchObject({ hasAdditions: false, problems: [] });
});

test("each month's report returns with the same figures", async () => {
  const { records } = await importIntoEmptyStore(await exportCsv(SAMPLE_RECORDS, "days"));
  const listFigures = (source) =>
    ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01"].map(
      (month) => buildSubmissionReport({ ...source, settings: SAMPLE_RECORDS.settings }, month).figures,
    );
  expect(listFigures(records)).toEqual(listFigures(SAMPLE_RECORDS));
});

describe("random records", () => {
  const WORDS = ["José", "=A1", "+1", "-", "@", "'", '"', ",", ";", "007", "Total", "Name", "村", "👨‍🎨", "1e5"];
  const line = fc.array(fc.constantFrom(...WORDS, " "), { maxLength: 4 }).map((words) => words.join(""));
  const singleLine = line.map((text) => text.replace(/ +/g, " ").trim());
  const text = fc.array(line, { maxLength: 3 }).map((lines) => lines.join("\n").trim());
  const date = fc.integer({ min: -400, max: 0 }).map((dayCount) => shiftDate("2027-01-21", dayCount));
  const count = fc.nat(5);
  const placements = fc.dictionary(fc.constantFrom("other-book", "tract-prayers"), fc.integer({ min: 1, max: 9 }));
  const figures = fc.record({
    minutes: fc.nat(1440),
    creditMinutes: fc.nat(1440),
    placements,
    videos: count,
    returnVisits: count,
    studies: count,
  });
  const visit = fc.record({ date, outcome: fc.constantFrom(...VISIT_OUTCOMES), notes: text, placements });
  const call = fc.record({
    name: singleLine.filter(Boolean),
    address: singleLine,
    phoneNote: singleLine.map((phoneNote) => phoneNote || undefined),
    notes: text,
    priority: fc.constantFrom(...PRIORITIES),
    magazineRoute: fc.boolean(),
    lat: fc.integer({ min: -9e6, max: 9e6 }).map((value) => value / 1e5),
    lng: fc.constantFrom(-119.06857, 0, 1e-7),
    visits: fc.array(visit, { maxLength: 3 }),
  });
  const format = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    translator: fc.constantFrom(ENGLISH_TRANSLATOR, DECIMAL_COMMA_TRANSLATOR),
  });

  function describeRecords(records) {
    const calls = listRetainedCallRecords(records).map(({ call: { id, createdAt, updatedAt, ...fields }, visits }) => ({
      ...fields,
      visits: sortBy(visits, ["date"]).map((item) => pick(item, ["date", "outcome", "notes", "placements"])),
    }));
    return { days: sortBy(listRecords(records.days), ["date"]), calls: sortBy(calls, ["lat"]) };
  }

  test("return from an export as the same days and calls", async () => {
    const recordsArbitrary = fc
      .tuple(fc.dictionary(date, figures), fc.uniqueArray(call, { selector: ({ lat }) => lat }))
      .map(([days, calls]) =>
        createRecordsFixture({
          days,
          calls: calls.map(({ visits, ...fields }, index) => createCallFixture({ ...fields, id: `call-${index}` })),
          visits: calls.flatMap(({ visits }, index) => visits.map((item) => ({ ...item, callId: `call-${index}` }))),
        }),
      );
    const property = fc.asyncProperty(recordsArbitrary, format, async (records, csvFormat) => {
      const context = await createTestContext();
      await importContent(context, await exportCsv(records, "calls", csvFormat));
      await importContent(context, await exportCsv(records, "days", csvFormat));
      expect(describeRecords(context.recordStore.getState())).toEqual(describeRecords(records));
    });
    await fc.assert(property, { seed: 23, numRuns: 100 });
  }, 30_000);
});
