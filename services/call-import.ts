import { MAX_CALL_FILE_BYTES, newerPacketSchema, sharedCallSchema, type SharedCall } from "@/schemas/share-packet";
import type { Failure, Success, WriteFailure } from "@/types/result";
import { putSharedCall } from "@/utils/call-import";

import { readJsonFile } from "./json-file";
import type { ServiceContext } from "./service-context";

export type CallFileFailure = Failure<"unreadable" | "tooLarge" | "malformed" | "newerFormat">;
export type CallFileResult = Success<{ sharedCall: SharedCall }> | CallFileFailure;

/** Reads and validates the call file at `uri` by its content alone. It stores nothing. */
export async function readCallFile({ adapters }: ServiceContext, uri: string): Promise<CallFileResult> {
  const file = await readJsonFile(adapters.files, uri, MAX_CALL_FILE_BYTES);
  if (!file.ok) return file;
  const parsed = sharedCallSchema.safeParse(file.value);
  if (parsed.success) return { ok: true, sharedCall: parsed.data };
  return { ok: false, reason: newerPacketSchema.safeParse(file.value).success ? "newerFormat" : "malformed" };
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
