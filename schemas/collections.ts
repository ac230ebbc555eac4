import type { z } from "zod";

import { BUILT_IN_PUBLICATIONS } from "@/constants/built-in-publications";

import { calendarNoteSchema, type CalendarNote } from "./calendar-note";
import { callLinkSchema, callSchema, type Call, type CallLink } from "./call";
import { dayEntrySchema, type DayEntry } from "./day-entry";
import { monthlyReportSchema, type MonthlyReport } from "./monthly-report";
import type { LocalDate } from "./primitives";
import { publicationSchema, type Publication } from "./publication";
import { getBucketShardName, getMonthShardName } from "./shard-names";
import { doorSchema, streetSchema, territorySchema, type Door, type Street, type Territory } from "./territory";
import { studiedCallSchema, visitSchema, type StudiedCall, type Visit } from "./visit";

/** The type of the records in each collection. The names are keys in the storage and snapshot formats. */
export interface RecordTypes {
  days: DayEntry;
  notes: CalendarNote;
  calls: Call;
  visits: Visit;
  publications: Publication;
  callLinks: CallLink;
  studiedCalls: StudiedCall;
  monthlyReports: MonthlyReport;
  territories: Territory;
  streets: Street;
  doors: Door;
}
export type CollectionName = keyof RecordTypes;

export interface CollectionDefinition<Item> {
  schema: z.ZodType<Item>;
  /** The first `SCHEMA_VERSION` that has this collection. It is empty in an older snapshot. */
  sinceVersion: number;
  /** Unique within the collection. */
  getKey: (item: Item) => string;
  /** The value by which records are looked up, such as their month or their parent's id. */
  getGroup: (item: Item) => string;
  /** The shard that stores `group`. Collections may share a shard. */
  getShardName: (group: string) => string;
  /** The keys that a record needs in other collections. Without them it is removed, unless they have placeholders. */
  references?: Partial<Record<CollectionName, (item: Item) => string[]>>;
  /** Keys that may be referenced although no record is stored. */
  builtInKeys?: readonly string[];
  /** Replaces a lost record that others reference. */
  createPlaceholder?: (key: string, index: number) => Item;
  /** Returns the form of a record in a backup, or undefined to omit it. */
  convertForBackup?: (item: Item) => Item | undefined;
  /** The field values that Undo of a restore does not treat as edits of an added record. */
  defaults?: Partial<Item>;
}

const getId = ({ id }: { id: string }): string => id;
const getCallShardName = (callId: string): string => getBucketShardName("calls", callId);
const getTerritoryShardName = (territoryId: string): string => `territory/${territoryId}`;

const GROUPED_BY_MONTH = {
  getGroup: ({ date }: { date: LocalDate }) => date.slice(0, "YYYY-MM".length),
  getShardName: getMonthShardName,
};

/** Storage, backups, validation, Undo of a restore and reference repair all derive from this table. */
export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]> } = {
  days: {
    ...GROUPED_BY_MONTH,
    schema: dayEntrySchema,
    sinceVersion: 1,
    getKey: ({ date }) => date,
    references: { publications: ({ placements }) => Object.keys(placements) },
  },
  notes: {
    ...GROUPED_BY_MONTH,
    schema: calendarNoteSchema,
    sinceVersion: 1,
    getKey: getId,
    convertForBackup: ({ notificationId, ...note }) => note,
  },
  calls: {
    schema: callSchema,
    sinceVersion: 1,
    getKey: getId,
    getGroup: getId,
    getShardName: getCallShardName,
    references: { publications: ({ study }) => (study?.publicationId ? [study.publicationId] : []) },
    convertForBackup: (call) => (call.deleted ? undefined : call),
  },
  visits: {
    schema: visitSchema,
    sinceVersion: 1,
    getKey: getId,
    getGroup: ({ callId }) => callId,
    getShardName: getCallShardName,
    references: {
      calls: ({ callId }) => [callId],
      publications: ({ placements, contribution }) => Object.keys({ ...placements, ...contribution?.placements }),
    },
  },
  // Custom publications, and hidden copies of built-in ones.
  publications: {
    schema: publicationSchema,
    sinceVersion: 1,
    getKey: getId,
    getGroup: getId,
    getShardName: () => "publications",
    builtInKeys: BUILT_IN_PUBLICATIONS.map(getId),
    // A hidden, numbered title that the user can rename, so that no total changes.
    createPlaceholder: (id, index) => ({ id, kind: "brochure", title: `#${index + 1}`, builtIn: false, hidden: true }),
  },
  callLinks: {
    ...GROUPED_BY_MONTH,
    schema: callLinkSchema,
    sinceVersion: 1,
    getKey: ({ date, callId }) => date + callId,
    references: { calls: ({ callId }) => [callId] },
  },
  // A studied call outlives its call and its visit, so it declares no references.
  studiedCalls: { ...GROUPED_BY_MONTH, schema: studiedCallSchema, sinceVersion: 1, getKey: ({ visitId }) => visitId },
  monthlyReports: {
    schema: monthlyReportSchema,
    sinceVersion: 1,
    getKey: ({ month }) => month,
    getGroup: ({ month }) => month,
    getShardName: getMonthShardName,
    references: { publications: ({ undatedFigures }) => Object.keys(undatedFigures?.placements ?? {}) },
    defaults: { comments: "" },
  },
  territories: {
    schema: territorySchema,
    sinceVersion: 2,
    getKey: getId,
    getGroup: getId,
    getShardName: getTerritoryShardName,
  },
  streets: {
    schema: streetSchema,
    sinceVersion: 2,
    getKey: getId,
    getGroup: ({ territoryId }) => territoryId,
    getShardName: getTerritoryShardName,
    references: { territories: ({ territoryId }) => [territoryId] },
  },
  // A door outlives its call, so `callId` is no reference.
  doors: {
    schema: doorSchema,
    sinceVersion: 2,
    getKey: getId,
    getGroup: ({ territoryId }) => territoryId,
    getShardName: getTerritoryShardName,
    references: { territories: ({ territoryId }) => [territoryId], streets: ({ streetId }) => [streetId] },
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Returns an object with the result of `getValue` for each collection. `Result` states the type of each. */
export function mapCollections<Result extends Record<CollectionName, unknown>>(
  getValue: <Name extends CollectionName>(name: Name) => unknown,
): Result {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Result;
}
