import { readFileSync } from "node:fs";

import { parseAddressFile } from "@/server/src/places/address-file";

import { ADDRESS_FILE_HEADER, createAddressRow, formatAddressFile } from "./support/address-fixtures";

const ROWS = [createAddressRow("7", "Orchard Lane"), createAddressRow(undefined, "Rue de l’Église")];
const TEXT = formatAddressFile(ROWS);

const parseText = (text) => parseAddressFile(Buffer.from(text));
const appendRow = (overrides) => formatAddressFile([...ROWS, createAddressRow("1", "Mill Road", overrides)]);

test.each([
  ["LF line endings", TEXT],
  ["CRLF line endings", TEXT.replaceAll("\n", "\r\n")],
  ["a byte order mark", `\ufeff${TEXT}`],
  ["blank lines", `\n${TEXT.replaceAll("\n", "\n \t\n")}`],
  ["no final newline", TEXT.trimEnd()],
])("reads a file with %s", (_description, text) => {
  expect(parseText(text)).toEqual({ header: ADDRESS_FILE_HEADER, rows: ROWS });
});

test.each([
  ["an empty file", "\n", "the file is empty"],
  ["a missing header", JSON.stringify(ROWS[0]), "line 1 is invalid: format"],
  ["a truncated line", TEXT.slice(0, -5), "line 3 is not JSON"],
  ["a latitude out of range", appendRow({ lat: 91 }), "line 4 is invalid: lat"],
  ["a NUL character", appendRow({ locality: "a\0b" }), "line 4 is invalid: text must not contain U+0000"],
  ["an error after blank lines", `\n\n${appendRow({ street: "" })}`, "line 6 is invalid: street"],
])("names the cause of %s", (_description, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test("rejects a file that is not UTF-8", () => {
  expect(() => parseAddressFile(Buffer.from(TEXT, "latin1"))).toThrow("utf-8");
});

test("reads an address file that version 1.0 built", () => {
  const { rows } = parseAddressFile(readFileSync("server/__tests__/fixtures/v1-addresses.jsonl"));
  expect(rows).toMatchObject([{ street: "Mill Road", houseNumber: "3" }, { street: "Mill Road" }]);
});
