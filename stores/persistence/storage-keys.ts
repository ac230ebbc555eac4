/** Holds the schema version and the current generation. Switching it is the commit point of a full rewrite. */
export const MANIFEST_KEY = "doorleaf/manifest";

/** The name of the journal within a generation. Every other name is a shard, a part of one or the version marker. */
export const JOURNAL_NAME = "journal";

const PART_SEPARATOR = "/part/";
const GENERATION_KEY_PATTERN = /^doorleaf\/generation\/(\d+)\//;

export function getStorageKey(generation: number, name: string): string {
  return `doorleaf/generation/${generation}/${name}`;
}

/** Returns the key that keeps a copy of the corrupt value of `key`. */
export function getQuarantineKey(key: string): string {
  return `doorleaf/quarantine/${key}`;
}

/** Returns the key whose presence protects `key`, which cannot be read and so cannot be copied, from removal. */
export function getRetentionKey(key: string): string {
  return `doorleaf/retained/${key}`;
}

/** Returns undefined for a key that belongs to no generation. */
export function getKeyGeneration(key: string): number | undefined {
  const match = GENERATION_KEY_PATTERN.exec(key);
  return match ? Number(match[1]) : undefined;
}

/** Returns the `keys` of every generation other than `currentGeneration`, except the retained ones. */
export function listStaleKeys(keys: readonly string[], currentGeneration: number): string[] {
  const keySet = new Set(keys);
  return keys.filter(
    (key) => (getKeyGeneration(key) ?? currentGeneration) !== currentGeneration && !keySet.has(getRetentionKey(key)),
  );
}

export function getVersionName(schemaVersion: number): string {
  return `version/${schemaVersion}`;
}

/** Returns undefined for a name that is no version marker. */
export function parseVersionName(name: string): number | undefined {
  const match = /^version\/(\d+)$/.exec(name);
  return match ? Number(match[1]) : undefined;
}

/** A shard too large for one value continues in parts 1, 2 and so on. */
export function getPartName(shardName: string, partIndex: number): string {
  return partIndex === 0 ? shardName : `${shardName}${PART_SEPARATOR}${partIndex}`;
}

export function parsePartName(name: string): { shardName: string; partIndex: number } {
  const [shardName = name, partIndex = 0] = name.split(PART_SEPARATOR);
  return { shardName, partIndex: Number(partIndex) };
}

export function listSplitShardNames(names: readonly string[]): Set<string> {
  const parts = names.map(parsePartName).filter(({ partIndex }) => partIndex > 0);
  return new Set(parts.map(({ shardName }) => shardName));
}
