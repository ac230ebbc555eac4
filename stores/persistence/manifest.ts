import { z } from "zod";

import { SCHEMA_VERSION } from "@/schemas/records";
import type { KeyValueStorage } from "@/types/adapters/storage";
import { parseJson } from "@/utils/common/parse-json";

import { getKeyGeneration, getStorageKey, getVersionName, MANIFEST_KEY, parseVersionName } from "./storage-keys";

/** The generation of an install that has not stored any record yet. */
export const NO_GENERATION = 0;

const manifestSchema = z.object({ schemaVersion: z.int().min(1), generation: z.int().min(0) });
export type Manifest = z.infer<typeof manifestSchema>;

/** Written with each generation. Its name gives the generation's version when the manifest is lost. */
export const VERSION_MARKER = [getVersionName(SCHEMA_VERSION), "{}"] as const;

/** Chooses the generation with the most keys. Any other is the remainder of an interrupted rewrite or cleanup. */
function inferManifest(keys: readonly string[]): Manifest {
  const generations = keys.flatMap((key) => getKeyGeneration(key) ?? []);
  const countKeys = (generation: number): number => generations.filter((other) => other === generation).length;
  const [generation] = [...new Set(generations)].sort((left, right) => countKeys(right) - countKeys(left));
  if (generation === undefined) return { schemaVersion: SCHEMA_VERSION, generation: NO_GENERATION };

  const keyPrefix = getStorageKey(generation, "");
  const names = keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  // Version 1 has no marker.
  return { schemaVersion: Math.max(1, ...names.flatMap((name) => parseVersionName(name) ?? [])), generation };
}

/** When the manifest is missing, unreadable or malformed, it follows from `keys`. */
export async function readManifest(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<{ manifest: Manifest; isInferred: boolean }> {
  const value = parseJson((await storage.getItem(MANIFEST_KEY).catch(() => null)) ?? "");
  const manifest = manifestSchema.safeParse(value).data;
  if (manifest) return { manifest, isInferred: false };
  // A newer release may keep only `schemaVersion`.
  const version = manifestSchema.pick({ schemaVersion: true }).safeParse(value).data;
  return { manifest: { ...inferManifest(keys), ...version }, isInferred: true };
}

export function writeManifest(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}
