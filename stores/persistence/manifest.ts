import { z } from "zod";

import { SCHEMA_VERSION } from "@/schemas/records";
import type { KeyValueStorage } from "@/types/adapters/storage";

import { MANIFEST_KEY } from "./storage-keys";

const manifestSchema = z.object({ schemaVersion: z.int().min(1), generation: z.int().min(0) });
export type Manifest = z.infer<typeof manifestSchema>;

/** Thrown when storage was written by a release with a higher `SCHEMA_VERSION`. */
export class NewerSchemaError extends Error {}

/** Returns null for a new install. Throws when the manifest is malformed or newer than this release. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const json = await storage.getItem(MANIFEST_KEY);
  if (json === null) return null;
  const manifest = manifestSchema.parse(JSON.parse(json));
  if (manifest.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion must be at most ${SCHEMA_VERSION}, got ${manifest.schemaVersion}`);
  }
  return manifest;
}

export function writeManifest(storage: KeyValueStorage, generation: number): Promise<void> {
  const manifest: Manifest = { schemaVersion: SCHEMA_VERSION, generation };
  return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}
