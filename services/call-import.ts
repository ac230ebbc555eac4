import {
  MAX_CALL_FILE_BYTES,
  packetVersionSchema,
  SHARE_FORMAT_VERSION,
  sharedCallSchema,
  type SharedCall,
} from "@/schemas/share-packet";
import type { Failure, Success, WriteFailure } from "@/types/result";
import type { GetDisplayedTitle } from "@/utils/publications/publication-catalog";
import { putSharedCall } from "@/utils/sharing/call-import";

import { readJsonFile } from "./json-file";
import type { ServiceContext } from "./service-context";

type CallFileSection = Exclude<keyof SharedCall, "format">;

export type CallFileFailure =
  | Failure<"unreadable" | "tooLarge" | "malformed" | "newerFormat">
  | Failure<"invalidField", { section: CallFileSection }>;
export type CallFileResult = Success<{ sharedCall: SharedCall }> | CallFileFailure;

/** Reads and validates the call file at `uri` by its content alone. It stores nothing. */
export async function readCallFile({ adapters }: ServiceContext, uri: string): Promise<CallFileResult> {
  const file = await readJsonFile(adapters, uri, MAX_CALL_FILE_BYTES);
  if (!file.ok) return file;

  const version = packetVersionSchema.safeParse(file.value);
  if (!version.success) return { ok: false, reason: "malformed" };
  if (version.data > SHARE_FORMAT_VERSION) return { ok: false, reason: "newerFormat" };

  const parsed = sharedCallSchema.safeParse(file.value);
  if (parsed.success) return { ok: true, sharedCall: parsed.data };
  return { ok: false, reason: "invalidField", section: parsed.error.issues[0]?.path[0] as CallFileSection };
}

/** Stores the call, its visits and the publications that the library lacks in one commit. */
export function importCall(
  { adapters, recordStore }: ServiceContext,
  sharedCall: SharedCall,
  getDisplayedTitle?: GetDisplayedTitle,
): Promise<Success<{ callId: string }> | WriteFailure> {
  return recordStore.commitChange((records) => ({
    ok: true,
    ...putSharedCall(records, sharedCall, {
      generateId: adapters.generateId,
      now: adapters.clock.getNow(),
      getDisplayedTitle,
    }),
  }));
}
