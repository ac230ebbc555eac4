import { z } from "zod";

import { calendarNoteSchema } from "./calendar-note";
import { callLinkSchema, callSchema } from "./call";
import { dayEntrySchema } from "./day-entry";
import { monthlyReportSchema } from "./monthly-report";
import { publicationSchema } from "./publication";
import { SCHEMA_VERSION } from "./records";
import { settingsSchema } from "./settings";
import { studiedCallSchema, visitSchema } from "./visit";

/** The field that every version of the snapshot has. */
export const snapshotVersionSchema = z.object({ schemaVersion: z.int().min(1) });

/** The content of a backup. Unlike `Records`, it does not depend on how the records are sharded. */
export const snapshotSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  days: z.array(dayEntrySchema),
  notes: z.array(calendarNoteSchema.omit({ notificationId: true })),
  calls: z.array(callSchema.extend({ deleted: z.literal(false) })),
  visits: z.array(visitSchema),
  publications: z.array(publicationSchema),
  callLinks: z.array(callLinkSchema),
  studiedCalls: z.array(studiedCallSchema),
  monthlyReports: z.array(monthlyReportSchema),
  settings: settingsSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotSection = Exclude<keyof Snapshot, "schemaVersion">;

const recordCountSchema = z.int().min(0);

export const recordCountsSchema = z.object({
  calls: recordCountSchema,
  visits: recordCountSchema,
  days: recordCountSchema,
  notes: recordCountSchema,
});
export type RecordCounts = z.infer<typeof recordCountsSchema>;
