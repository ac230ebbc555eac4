import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { importRecords, previewImport } from "@/services/transfer/import-records";
import { readImportSource } from "@/services/transfer/import-source";
import { listCollections } from "@/utils/records/collections";
import { createCsv } from "@/utils/transfer/export/create-csv";

import { createTestContext } from "./test-context";

export function readContent(context, content) {
  return readImportSource(context, context.adapters.files.addFile("file.bin", content).uri);
}

/** Returns the preview of a file with `content`, or the failure to read it. */
export async function previewContent(context, content, sourceChanges = {}) {
  const file = await readContent(context, content);
  return file.ok ? previewImport(context, { ...file.source, ...sourceChanges }) : file;
}

export async function importContent(context, content, choice = "keep") {
  const preview = await previewContent(context, content);
  if (!preview.ok) throw new Error(`preview failed with reason ${preview.reason}`);
  return importRecords(context, preview.plan, choice);
}

/** Returns the batch that `content` converts to. */
export async function convertContent(content, sourceChanges = {}) {
  const preview = await previewContent(await createTestContext(), content, sourceChanges);
  return preview.plan?.batch ?? preview;
}

/** Imports `content` on an empty phone, and returns its records with their collections as arrays. */
export async function importIntoEmptyStore(content) {
  const context = await createTestContext();
  await importContent(context, content);
  const records = context.recordStore.getState();
  return { records, ...listCollections(records) };
}

export function exportCsv(records, kind, format = {}) {
  return createCsv(records, kind, { translator: ENGLISH_TRANSLATOR, language: "en", ...format });
}
