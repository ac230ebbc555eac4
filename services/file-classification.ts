import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import { parseJson } from "@/utils/common/parse-json";
import { isSpreadsheet, isWitnessWorkText } from "@/utils/transfer/file-signature";

import { isBackupFile } from "./backup/backup-file";
import { readCallFile, type CallFileResult } from "./call-import";
import { decodeUtf8, readFileBytes } from "./json-file";
import type { ServiceContext } from "./service-context";

/**
 * The flow that a file belongs to. `records` is a spreadsheet or another app's backup, readable or not.
 * A file of no known kind is a call file with a failure.
 */
export type ClassifiedFile =
  { kind: "call"; result: CallFileResult } | { kind: "backup"; content: unknown } | { kind: "records" };

/** Reads the file at `uri` and chooses its flow by content alone. It stores nothing. */
export async function classifyFile(context: ServiceContext, uri: string): Promise<ClassifiedFile> {
  const result = await readCallFile(context, uri);
  const callFile: ClassifiedFile = { kind: "call", result };
  if (result.ok || (result.reason !== "malformed" && result.reason !== "tooLarge")) return callFile;

  const file = await readFileBytes(context.adapters, uri, MAX_SNAPSHOT_BYTES);
  if (!file.ok) return callFile;
  if (isSpreadsheet(file.bytes)) return { kind: "records" };
  const text = decodeUtf8(file.bytes) ?? "";
  if (isWitnessWorkText(text)) return { kind: "records" };
  const content = parseJson(text);
  return isBackupFile(content) ? { kind: "backup", content } : callFile;
}

/** Returns whether `file` is a backup or a call file of this app, valid or not. */
export function isDoorleafFile(file: ClassifiedFile): boolean {
  if (file.kind !== "call") return file.kind === "backup";
  return file.result.ok || file.result.reason === "newerFormat" || file.result.reason === "invalidField";
}
