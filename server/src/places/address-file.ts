import { readFile } from "node:fs/promises";

import type { z } from "zod";

import {
  addressFileHeaderSchema,
  addressRowSchema,
  type AddressFileHeader,
  type AddressRow,
} from "@/schemas/address-file";

export interface AddressFile {
  header: AddressFileHeader;
  rows: AddressRow[];
}

interface Line {
  text: string;
  lineNumber: number;
}

/** PostgreSQL cannot store a NUL character. */
export const storableRowSchema = addressRowSchema.refine(
  ({ street, houseNumber, locality, postcode }) => ![street, houseNumber, locality, postcode].join("").includes("\0"),
  "text must not contain U+0000",
);

function parseJson({ text, lineNumber }: Line): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`line ${lineNumber} is not JSON: ${(error as Error).message}`, { cause: error });
  }
}

function parseLine<Output>(schema: z.ZodType<Output>, line: Line): Output {
  const result = schema.safeParse(parseJson(line));
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => [...path, message].join(": "));
  throw new Error(`line ${line.lineNumber} is invalid: ${causes.join("; ")}`);
}

/** Validates the whole file, which is UTF-8. Throws an error that names the first invalid line. */
export function parseAddressFile(bytes: Uint8Array): AddressFile {
  const [headerLine, ...rowLines] = new TextDecoder("utf-8", { fatal: true })
    .decode(bytes)
    .split(/\r\n?|\n/)
    .map((text, index) => ({ text, lineNumber: index + 1 }))
    .filter(({ text }) => text.trim() !== "");
  if (!headerLine) throw new Error("the file is empty: expected a header on line 1");
  return {
    header: parseLine(addressFileHeaderSchema, headerLine),
    rows: rowLines.map((line) => parseLine(storableRowSchema, line)),
  };
}

export async function readAddressFile(filePath: string): Promise<AddressFile> {
  return parseAddressFile(await readFile(filePath));
}
