import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";

import { isBackupFile } from "./backup/backup-file";
import { readCallFile, type CallFileResult } from "./call-import";
import { readJsonFile } from "./json-file";
import type { ServiceContext } from "./service-context";

/** The flow that a file belongs to. A file of no known kind is a call file with a failure. */
export type ClassifiedFile = { kind: "call"; result: CallFileResult } | { kind: "backup"; content: unknown };

/** Reads the file at `uri` and chooses its flow by content alone. It stores nothing. */
export async function classifyFile(context: ServiceContext, uri: string): Promise<ClassifiedFile> {
  const result = await readCallFile(context, uri);
  if (!result.ok && (result.reason === "malformed" || result.reason === "tooLarge")) {
    const file = await readJsonFile(context.adapters, uri, MAX_SNAPSHOT_BYTES);
    if (file.ok && isBackupFile(file.value)) return { kind: "backup", content: file.value };
  }
  return { kind: "call", result };
}
