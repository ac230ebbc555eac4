import { convertContent } from "@/__tests__/support/transfer";
import { CALLS_CSV } from "@/__tests__/support/transfer-files";
import { LANGUAGES } from "@/schemas/settings";
import { SHEET_FIELDS, SHEET_KINDS, guessFields } from "@/utils/transfer/spreadsheet/columns";
import { getFieldName } from "@/utils/transfer/spreadsheet/terms";

const convertFirstCall = async (text, changes) => (await convertContent(text, changes)).calls[0].call;

test("reads a call with its last visit", async () => {
  expect((await convertContent(CALLS_CSV)).calls[0]).toMatchObject({
    call: { name: "José García", address: "3 Mill Road, Wrenfield", phoneNote: "0171 555 0100", priority: "high" },
    visits: [{ date: "2026-12-14" }],
  });
});

test.each(LANGUAGES.flatMap((language) => SHEET_KINDS.map((kind) => [language, kind])))(
  "each %s header of %s names its own field",
  (language, kind) => {
    const headers = SHEET_FIELDS[kind].map((field) => getFieldName(field, language));
    expect(guessFields(headers, kind)).toEqual(SHEET_FIELDS[kind]);
  },
);

test.each(["First Name,Last Name", "Given Name,Family Name"])("reads Google Contacts with %s", async (nameHeaders) => {
  const text = `${nameHeaders},Phone 1 - Value,Address 1 - Formatted,Address 1 - Street,Address 1 - City
Ana,Ruiz,555 0100 ::: 555 0101,"3 Mill Road\nWrenfield",3 Mill Road,Wrenfield`;
  expect(await convertFirstCall(text)).toMatchObject({
    name: "Ana Ruiz",
    phoneNote: "555 0100, 555 0101",
    address: "3 Mill Road, Wrenfield",
  });
});

test.each(["Nombre;Apellidos\nAna;Ruiz", "Nom;Prénom\nRuiz;Ana", "Name;Vorname\nRuiz;Ana"])(
  "puts the first name first in %j",
  async (text) => {
    expect((await convertFirstCall(text)).name).toBe("Ana Ruiz");
  },
);

test("keeps a first name that is part of the last name", async () => {
  expect((await convertFirstCall("Name;Vorname\nJansen;Jan")).name).toBe("Jan Jansen");
});

test("tells a person called Soma from a total", async () => {
  const { calls } = await convertContent("Name,Address\nSoma,3 Mill Road\nTotal,1");
  expect(calls.map(({ call }) => call.name)).toEqual(["Soma"]);
});

test("joins the parts of an address", async () => {
  const text = "Name;Straße;Hausnummer;PLZ;Ort\nAna;Hauptstraße;7;10115;Berlin";
  expect((await convertFirstCall(text)).address).toBe("Hauptstraße 7, 10115 Berlin");
});

test("makes one call of the rows of one person", async () => {
  const { calls } = await convertContent("Name,Address,Date\nAna,3 Mill Rd,2026-03-14\nANA,3 Mill Rd.,2026-03-21");
  expect(calls.map(({ visits }) => visits.length)).toEqual([2]);
});

test("keeps namesakes with different notes apart in a sheet without visits", async () => {
  expect((await convertContent("Name,Notes\nMaria,Red door\nMaria,By the park")).calls).toHaveLength(2);
});

test("puts the postal code after the town when its column is", async () => {
  const text = "Name,Address,City,ZIP\nAna,3 Mill Road,Maplewood,55109";
  expect((await convertFirstCall(text)).address).toBe("3 Mill Road, Maplewood 55109");
});

test("keeps an unreadable detail in the notes", async () => {
  expect((await convertFirstCall("Name,Next visit\nAna,after lunch")).notes).toBe("Next visit: after lunch");
});

test("makes no visit of a future date", async () => {
  const { calls } = await convertContent("Name,Date\nAna,2099-01-05");
  expect(calls).toMatchObject([{ call: { notes: "Date: 2099-01-05" }, visits: [] }]);
});

test("reports a name that is too long", async () => {
  const { problems } = await convertContent(`Name,Phone\n${"a".repeat(121)},1`);
  expect(problems).toMatchObject([{ cause: "tooLong", source: 2, column: "Name", maxLength: 120 }]);
});

test("needs the columns of a table without headers", async () => {
  expect(await convertContent("Ana\t3 Mill Road")).toEqual({ ok: false, reason: "missingColumns" });
});

test("reads the first row of a table without headers", async () => {
  const layout = { kind: "calls", headerIndex: -1, fields: ["name", "address"] };
  expect(await convertFirstCall("Ana\t3 Mill Road", { layout })).toMatchObject({ name: "Ana", address: "3 Mill Road" });
});
