import type { CalendarNote } from "./calendar-note";
import type { Call, CallLink } from "./call";
import type { DayEntry } from "./day-entry";
import type { DeviceState } from "./device-state";
import type { MonthlyReport } from "./monthly-report";
import type { LocalDate, MonthKey } from "./primitives";
import type { Publication } from "./publication";
import type { Settings } from "./settings";
import type { TimerState } from "./timer-state";
import type { StudiedCall, Visit } from "./visit";

/** The version of the storage and snapshot formats. */
export const SCHEMA_VERSION = 1;

/** Every record dated in one month. Stored under one key. */
export interface MonthRecords {
  readonly dayEntries: Readonly<Record<LocalDate, DayEntry>>;
  readonly notes: readonly CalendarNote[];
  readonly callLinks: readonly CallLink[];
  readonly studiedCalls: readonly StudiedCall[];
  readonly report?: MonthlyReport;
}

/** A call with its visits, in insertion order. */
export interface CallRecord {
  readonly call: Call;
  readonly visits: readonly Visit[];
}

/** The calls whose ids hash to one index, by call id. Stored under one key. */
export type CallBucket = Readonly<Record<string, CallRecord>>;

/**
 * Everything the app stores, as an immutable tree. An update copies only the path that it changes,
 * so reference equality identifies the shards to write and the components to render.
 */
export interface Records {
  /** Months grouped by `YYYY`, so that an update copies one entry per year instead of one per month. */
  readonly years: Readonly<Record<string, Readonly<Record<MonthKey, MonthRecords>>>>;
  readonly callBuckets: readonly CallBucket[];
  /** Custom publications, and hidden copies of built-in ones. */
  readonly publications: readonly Publication[];
  readonly timer: TimerState;
  readonly settings: Settings;
  readonly device: DeviceState;
}

/** The records from which reports and goal progress are derived. */
export type ReportRecords = Pick<Records, "years" | "settings">;
