import { readFileSync } from "node:fs";

import { CALL_FILE_TEXT } from "@/__tests__/support/call-files";
import { createTestContext } from "@/__tests__/support/test-context";
import { createWitnessWorkBackup, DAYS_CSV } from "@/__tests__/support/transfer-files";
import { MAX_CALL_FILE_BYTES } from "@/schemas/share-packet";
import { classifyFile } from "@/services/file-classification";

const BACKUP_FILE_TEXT = readFileSync("__tests__/fixtures/v1/backup-file.json", "utf8");

test.each([
  ["a call file", CALL_FILE_TEXT, { kind: "call", result: { ok: true } }],
  ["a backup", BACKUP_FILE_TEXT, { kind: "backup" }],
  [
    "a backup above the size limit of a call file",
    BACKUP_FILE_TEXT.padEnd(MAX_CALL_FILE_BYTES + 1),
    { kind: "backup" },
  ],
  ["a spreadsheet", DAYS_CSV, { kind: "records" }],
  ["a spreadsheet in another encoding", Buffer.from(DAYS_CSV, "latin1"), { kind: "records" }],
  ["a WitnessWork backup", JSON.stringify(createWitnessWorkBackup()), { kind: "records" }],
  ["other text", "Shopping list", { kind: "call", result: { reason: "malformed" } }],
])("classifies %s by its content", async (_description, content, expectedFile) => {
  const context = await createTestContext();
  const { uri } = context.adapters.files.addFile("attachment.bin", content);
  expect(await classifyFile(context, uri)).toMatchObject(expectedFile);
});
