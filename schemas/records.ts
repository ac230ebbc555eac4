import type { z } from "zod";

import type { Call } from "./call";
import type { CollectionName, RecordTypes } from "./collections";
import { deviceStateSchema } from "./device-state";
import { settingsSchema } from "./settings";
import { timerStateSchema } from "./timer-state";
import type { Visit } from "./visit";

/** The version of the storage and snapshot formats. */
export const SCHEMA_VERSION = 2;

/** The values that exist once. Each is a shard of its own, and parsing it fills in the defaults of new fields. */
export const SINGLETON_SCHEMAS = { timer: timerStateSchema, settings: settingsSchema, device: deviceStateSchema };
export type SingletonName = keyof typeof SINGLETON_SCHEMAS;
export const SINGLETON_NAMES = Object.keys(SINGLETON_SCHEMAS) as SingletonName[];

/** Records by shard name, in insertion order. A shard without records has no key. */
export type Collection<Item> = Readonly<Record<string, readonly Item[]>>;
export type Collections = { readonly [Name in CollectionName]: Collection<RecordTypes[Name]> };

/** Every collection as one array, which does not depend on how it is sharded. */
export type RecordLists = { [Name in CollectionName]: RecordTypes[Name][] };

/**
 * Everything the app stores, as an immutable tree. An update copies only the path that it changes,
 * so reference equality identifies the shards to write and the components to render.
 */
export type Records = Collections & { readonly [Name in SingletonName]: z.infer<(typeof SINGLETON_SCHEMAS)[Name]> };

/** A call with its visits, in insertion order. */
export interface CallRecord {
  readonly call: Call;
  readonly visits: readonly Visit[];
}
