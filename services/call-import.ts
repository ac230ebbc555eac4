import { z } from "zod";

import {
  MAX_CALL_FILE_BYTES,
  packetVersionSchema,
  SHARE_FORMAT_VERSION,
  sharedCallSchema,
  type SharedCall,
} from "@/schemas/share-packet";
import type { Failure, Success, WriteFailure } from "@/types/result";
import { putSharedCall } from "@/utils/call-import";

import { readJsonFile } from "./json-file";
import type { ServiceContext } from "./service-context";

export type CallFileFailure =
  Failure<"unreadable" | "tooLarge" | "malformed" | "newerFormat"> | Failure<"invalidField", { field: string }>;
export type CallFileResult = Success<{ sharedCall: SharedCall }> | CallFileFailure;

/** Reaches `visits[0].placements`. A deeper segment is a key from the file, of any length. */
const MAX_FIELD_PATH_DEPTH = 3;

/** Reads and validates the call file at `uri` by its content alone. It stores nothing. */
export async function readCallFile({ adapters }: ServiceContext, uri: string): Promise<CallFileResult> {
  const file = await readJsonFile(adapters.files, uri, MAX_CALL_FILE_BYTES);
  if (!file.ok) return file;

  const version = packetVersionSchema.safeParse(file.value);
  if (!version.success) return { ok: false, reason: "malformed" };
  if (version.data > SHARE_FORMAT_VERSION) return { ok: false, reason: "newerFormat" };

  const parsed = sharedCallSchema.safeParse(file.value);
  if (parsed.success) return { ok: true, sharedCall: parsed.data };
  const fieldPath = parsed.error.issues[0]?.path.slice(0, MAX_FIELD_PATH_DEPTH) ?? [];
  return { ok: false, reason: "invalidField", field: z.core.toDotPath(fieldPath) };
}

/** Stores the call, its visits and the publications that the library lacks in one commit. */
export function importCall(
  { adapters, recordStore }: ServiceContext,
  sharedCall: SharedCall,
): Promise<Success<{ callId: string }> | WriteFailure> {
  return recordStore.commitChange((records) => ({
    ok: true,
    ...putSharedCall(records, sharedCall, adapters.generateId, adapters.clock.getNow()),
  }));
}
