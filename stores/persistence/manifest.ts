import { z } from "zod";

import { SCHEMA_VERSION } from "@/schemas/records";
import type { KeyValueStorage } from "@/types/adapters/storage";
import { parseJson } from "@/utils/common/parse-json";

import { getKeyGeneration, MANIFEST_KEY } from "./storage-keys";

/** The generation of an install that has not stored any record yet. */
export const NO_GENERATION = 0;

const manifestSchema = z.object({ schemaVersion: z.int().min(1), generation: z.int().min(0) });

/** Thrown when storage was written by a release with a higher `SCHEMA_VERSION`. */
export class NewerSchemaError extends Error {}

/** Returns the generation with the most keys. Any other is the remainder of an interrupted rewrite or cleanup. */
function inferGeneration(keys: readonly string[]): number {
  const generations = keys.flatMap((key) => getKeyGeneration(key) ?? []);
  const countKeys = (generation: number): number => generations.filter((other) => other === generation).length;
  return [...new Set(generations)].sort((left, right) => countKeys(right) - countKeys(left))[0] ?? NO_GENERATION;
}

/** Returns the current generation. When the manifest is missing, unreadable or malformed, it follows from `keys`. */
export async function readCurrentGeneration(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<{ generation: number; isInferred: boolean }> {
  const json = await storage.getItem(MANIFEST_KEY).catch(() => null);
  const value = parseJson(json ?? "");
  const schemaVersion =
    manifestSchema.pick({ schemaVersion: true }).safeParse(value).data?.schemaVersion ?? SCHEMA_VERSION;
  if (schemaVersion > SCHEMA_VERSION)
    throw new NewerSchemaError(`schemaVersion must be at most ${SCHEMA_VERSION}, got ${schemaVersion}`);
  const manifest = manifestSchema.safeParse(value).data;
  return { generation: manifest?.generation ?? inferGeneration(keys), isInferred: !manifest };
}

export function writeManifest(storage: KeyValueStorage, generation: number): Promise<void> {
  return storage.setItem(MANIFEST_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, generation }));
}
