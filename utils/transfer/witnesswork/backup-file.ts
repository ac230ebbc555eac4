import { z } from "zod";

import {
  LOCKED_FORMAT,
  lockedBackupSchema,
  plainBackupSchema,
  PORTABLE_FORMAT,
  portableExportSchema,
  STORE_NAMES,
  type LockedBackup,
  type PlainBackup,
} from "@/schemas/witnesswork";
import type { Failure, Success } from "@/types/result";

const SUPPORTED_VERSION = 1;

const envelopeSchema = z.looseObject({
  format: z.string().optional(),
  lock: z.string().optional(),
  v: z.number().optional(),
  version: z.number().optional(),
});

export type WitnessWorkFile = { kind: "witnessWork"; backup: PlainBackup } | { kind: "locked"; backup: LockedBackup };
export type WitnessWorkResult =
  Success<{ source: WitnessWorkFile }> | Failure<"unknownFormat" | "corrupt" | "newerFormat" | "accountLocked">;

/** Recognizes `value`, the parsed JSON of a file, as a plain, portable or locked WitnessWork backup. */
export function parseWitnessWorkFile(value: unknown): WitnessWorkResult {
  const envelope = envelopeSchema.safeParse(value).data;
  const { format, lock, v, version } = envelope ?? {};
  const isPlain = envelope !== undefined && STORE_NAMES.some((name) => name in envelope);
  if (!isPlain && format !== LOCKED_FORMAT && format !== PORTABLE_FORMAT) return { ok: false, reason: "unknownFormat" };
  if ((v ?? version ?? SUPPORTED_VERSION) > SUPPORTED_VERSION) return { ok: false, reason: "newerFormat" };

  if (format === PORTABLE_FORMAT) {
    const result = parseWitnessWorkFile(portableExportSchema.safeParse(value).data?.local.backupStores);
    return !result.ok && result.reason === "unknownFormat" ? { ok: false, reason: "corrupt" } : result;
  }
  if (format === LOCKED_FORMAT) {
    if (lock === "account") return { ok: false, reason: "accountLocked" };
    const backup = lockedBackupSchema.safeParse(value).data;
    return backup ? { ok: true, source: { kind: "locked", backup } } : { ok: false, reason: "corrupt" };
  }
  const backup = plainBackupSchema.safeParse(value).data;
  return backup ? { ok: true, source: { kind: "witnessWork", backup } } : { ok: false, reason: "corrupt" };
}
