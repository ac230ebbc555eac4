import { createTestContext } from "@/__tests__/support/test-context";
import { convertContent, readContent } from "@/__tests__/support/transfer";
import { DAYS_CSV } from "@/__tests__/support/transfer-files";
import { MAX_IMPORT_BYTES } from "@/services/transfer/import-source";

const listMinutes = ({ figures }) => figures.map(({ period, figures: { minutes } }) => [period, minutes]);

test.each([
  ["semicolons", DAYS_CSV.replace(/,(?! )/g, ";")],
  ["tabs", DAYS_CSV.replace(/,(?! )/g, "\t")],
  ["a space after each comma", DAYS_CSV.replace(/,(?! )/g, ", ")],
  ["a byte order mark", `\ufeff${DAYS_CSV}`],
  ["CRLF", DAYS_CSV.replaceAll("\n", "\r\n")],
  ["a title above the header", `My hours, 2026\n\n${DAYS_CSV}`],
  ["Excel's separator line", `sep=,\n${DAYS_CSV}`],
  ["empty rows", DAYS_CSV.replaceAll("\n", "\n,,,\n")],
  ["headers in capitals", DAYS_CSV.replace(/.*/, (header) => header.toUpperCase())],
  ["decomposed accents", DAYS_CSV.normalize("NFD")],
])("a file with %s gives the result of the clean file", async (_description, text) => {
  expect(await convertContent(text)).toEqual(await convertContent(DAYS_CSV));
});

test.each(["Fecha;Horas", "Date;Heures", "Data;Ore", "Data;Horas", "Datum;Stunden"])(
  "recognizes the header %s",
  async (header) => {
    expect(listMinutes(await convertContent(`${header}\n2026-03-14;1,5`))).toEqual([["2026-03-14", 90]]);
  },
);

test.each(["1:30", "1,5", "1.5", "1h30", "01:30:00", "1 hr 30 mins", "1,5 Std.", "1.5E+00", "90 min"])(
  "reads the hours %s as 1:30",
  async (hours) => {
    expect(listMinutes(await convertContent(`Date;Hours\n2026-03-14;${hours}`))).toEqual([["2026-03-14", 90]]);
  },
);

test.each([
  "14/03/2026",
  "3/14/26",
  "14.03.2026",
  "2026/03/14",
  "14-Mar-26",
  "Saturday, March 14, 2026",
  "14 de março de 2026",
  "14. März 2026",
  "14. Mrz 26",
  "2026-03-14 09:30",
  "46095",
])("reads the date %s", async (date) => {
  expect(listMinutes(await convertContent(`Date;Hours\n${date};1`))).toEqual([["2026-03-14", 60]]);
});

describe("the date 03/04/2026", () => {
  const TEXT = "Date,Hours\n03/04/2026,1";

  test("needs an answer when no other row settles the order", async () => {
    expect(await convertContent(TEXT)).toEqual({ ok: false, reason: "ambiguousDate", ambiguousCell: "03/04/2026" });
  });

  test("follows the answer", async () => {
    expect(listMinutes(await convertContent(TEXT, { dateOrder: "monthFirst" }))).toEqual([["2026-03-04", 60]]);
  });

  test("follows the order of another row", async () => {
    expect(listMinutes(await convertContent(`${TEXT}\n25/04/2026,1`))[0]).toEqual(["2026-04-03", 60]);
  });
});

test("sums two rows of one date", async () => {
  const batch = await convertContent("Date,Hours\n2026-03-14,1\n2026-03-14,0:45");
  expect(listMinutes(batch)).toEqual([["2026-03-14", 105]]);
});

test.each(["Total,1", "Total March 2026,1", ",1,Gesamt"])("counts the row %s as a total", async (row) => {
  const batch = await convertContent(`Date,Hours,Notes\n2026-03-14,1\n${row}`);
  expect(batch).toMatchObject({ figures: [{ period: "2026-03-14" }], problems: [], omissions: { totalRows: 1 } });
});

test("keeps a month's row undated", async () => {
  expect(listMinutes(await convertContent("Month,Hours\nMarch 2026,52"))).toEqual([["2026-03", 3120]]);
});

test.each(["Mar-26", "Mrz 26", "mar/26", "2026-03-01"])("reads %s in a column of months as a month", async (cell) => {
  expect(listMinutes(await convertContent(`Month,Hours\n${cell},12`))).toEqual([["2026-03", 720]]);
});

test("counts a month's row that repeats the sum of its days as a total", async () => {
  const batch = await convertContent("Date,Hours\n2026-03-14,1\n2026-03-15,2\nMarch 2026,3");
  expect(batch).toMatchObject({
    figures: [{ period: "2026-03-14" }, { period: "2026-03-15" }],
    omissions: { totalRows: 1 },
  });
});

test("keeps the comment of a month's total", async () => {
  const { answers } = await convertContent("Date,Hours,Notes\n2026-03-14,1\nMarch 2026,1,Ill");
  expect(answers).toMatchObject([{ comments: "Ill" }]);
});

test("keeps exported undated hours that equal the sum of the days", async () => {
  const batch = await convertContent("Date,Hours\n2026-03-14,1\n2026-03 (whole month),1");
  expect(listMinutes(batch)).toContainEqual(["2026-03", 60]);
});

test("reads a pasted cell that starts with a quotation", async () => {
  const { notes } = await convertContent('Date\tHours\tNotes\n2026-03-14\t1\t"Awake!" left');
  expect(notes).toMatchObject([{ text: '"Awake!" left' }]);
});

test("keeps the comments of two rows of one month", async () => {
  const { answers } = await convertContent("Month,Hours,Notes\n2026-03,1,Ill\n2026-03,2,Away");
  expect(answers).toMatchObject([{ comments: "Ill\nAway" }]);
});

test("keeps a quoted line break", async () => {
  expect((await convertContent('Date,Hours,Notes\n2026-03-14,1,"Cart\r\nRain"')).notes[0].text).toBe("Cart\nRain");
});

test("splits a note that is too long", async () => {
  const { notes } = await convertContent(`Date,Hours,Notes\n2026-03-14,1,${"a".repeat(600)}`);
  expect(notes.map(({ text }) => text.length)).toEqual([500, 100]);
});

test.each([
  ["2026-02-30,1", { cause: "invalidDate", column: "Date", value: "2026-02-30" }],
  ["2026-03-15,about 2", { cause: "invalidDuration", column: "Hours", value: "about 2" }],
  [",2", { cause: "missingValue", column: "Date" }],
  ["2026-03-15,25", { cause: "dayLimit" }],
  ["2026-03-15,1,5", { cause: "extraCells" }],
])("reports the row %s and imports the others", async (row, problem) => {
  const batch = await convertContent(`Date,Hours\n2026-03-14,1\n\n${row}`);
  expect(batch).toMatchObject({ figures: [{ period: "2026-03-14" }], problems: [{ ...problem, source: 4 }] });
});

test("reads every row of a file that is parsed in several chunks", async () => {
  const rows = Array.from({ length: 4000 }, () => `2026-03-14,,"${'a, ""b""\n'.repeat(10)}"`);
  expect((await convertContent(["Date,Hours,Notes", ...rows].join("\n"))).notes).toHaveLength(4000);
});

test.each([
  ["notUtf8", Buffer.from(DAYS_CSV, "latin1")],
  ["workbook", Buffer.from("PK\x03\x04[Content_Types].xml")],
  ["unclosedQuote", DAYS_CSV.slice(0, -10)],
  ["empty", "\n"],
  ["unknownFormat", '{ "name": "shopping" }'],
])("rejects a file with the reason %s", async (reason, content) => {
  expect(await convertContent(content)).toMatchObject({ ok: false, reason });
});

test("rejects a file above the size limit unread", async () => {
  const context = await createTestContext();
  context.adapters.files.getSizeBytes = async () => MAX_IMPORT_BYTES + 1;
  expect(await readContent(context, DAYS_CSV)).toEqual({ ok: false, reason: "tooLarge" });
});
