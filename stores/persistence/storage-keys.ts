/** Holds the schema version and the current generation. Switching it is the commit point of a full rewrite. */
export const MANIFEST_KEY = "doorleaf/manifest";

const GENERATION_KEY_PREFIX = "doorleaf/generation/";

/** The name of the journal within a generation. Every other name is a shard. */
export const JOURNAL_NAME = "journal";

export function getStorageKey(generation: number, name: string): string {
  return `${GENERATION_KEY_PREFIX}${generation}/${name}`;
}

/** Returns the names of the `keys` that belong to `generation`. */
export function listGenerationNames(keys: readonly string[], generation: number): string[] {
  const prefix = getStorageKey(generation, "");
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Returns the `keys` of every generation other than `currentGeneration`. */
export function listStaleKeys(keys: readonly string[], currentGeneration: number): string[] {
  const currentPrefix = getStorageKey(currentGeneration, "");
  return keys.filter((key) => key.startsWith(GENERATION_KEY_PREFIX) && !key.startsWith(currentPrefix));
}
