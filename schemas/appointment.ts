import { z } from "zod";

import { createArraySchema } from "./fail-fast";
import { MAX_TOPIC_LENGTH } from "./limits";
import { localDateSchema, localTimeSchema } from "./primitives";

/** The intervals of a repeat and of the next-visit presets. Whole weeks keep the weekday. */
export const INTERVAL_WEEK_COUNTS = [1, 2, 4] as const;
export type IntervalWeeks = (typeof INTERVAL_WEEK_COUNTS)[number];

const slotSchema = z.object({ date: localDateSchema, time: localTimeSchema.optional() });
/** A local date with an optional wall-clock time. */
export type Slot = z.infer<typeof slotSchema>;

/** The details of a call's `nextVisit`. With `intervalWeeks`, later occurrences are derived from them. */
export const appointmentSchema = z.object({
  time: localTimeSchema.optional(),
  /** Applies to the next visit only. */
  topic: z.string().max(MAX_TOPIC_LENGTH).optional(),
  /** Has no effect on an occurrence without a time. */
  remind: z.boolean().optional(),
  intervalWeeks: z.literal(INTERVAL_WEEK_COUNTS).optional(),
  /** The slot of the next visit in its series, when that visit alone was moved. */
  movedFrom: slotSchema.optional(),
  /** Later occurrences that were moved or, without `movedTo`, skipped. */
  exceptions: createArraySchema(z.object({ seriesDate: localDateSchema, movedTo: slotSchema.optional() })).optional(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** The fields of a call that say when it is visited next. `appointment` has no effect without `nextVisit`. */
export const scheduleSchema = z.object({
  nextVisit: localDateSchema.optional(),
  appointment: appointmentSchema.optional(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
