import { z } from "zod";

import { DAYS_PER_WEEK } from "@/constants/time";

import { createArraySchema, createRecordSchema } from "./fail-fast";
import { dayMinutesSchema, localDateSchema } from "./primitives";

/** Consecutive dates without a plan. Both ends are included. */
const awayRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, { error: "startDate must not be after endDate" });
export type AwayRange = z.infer<typeof awayRangeSchema>;

/** The settings from which each day's planned field time is derived. */
export const planSettingsSchema = z.object({
  /** The usual minutes of each weekday, Sunday first. */
  weekPlanMinutes: createArraySchema(dayMinutesSchema)
    .refine(({ length }) => length === DAYS_PER_WEEK)
    .default(Array<number>(DAYS_PER_WEEK).fill(0)),
  awayRanges: createArraySchema(awayRangeSchema).default([]),
  /** The minutes of the dates that differ from the usual week. An override also applies inside an away range. */
  planOverrides: createRecordSchema(localDateSchema, dayMinutesSchema).default({}),
});
export type Plan = z.infer<typeof planSettingsSchema>;
