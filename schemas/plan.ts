import { z } from "zod";

import { DAYS_PER_WEEK } from "@/constants/time";

import { dayMinutesSchema, localDateSchema } from "./primitives";

/** Consecutive dates without a plan. Both ends are included. */
const awayRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, { error: "startDate must not be after endDate" });
export type AwayRange = z.infer<typeof awayRangeSchema>;

/** The settings from which each day's planned field time is derived. */
export const planSettingsSchema = z.object({
  /** The usual minutes of each weekday, Sunday first. */
  weekPlanMinutes: z.array(dayMinutesSchema).length(DAYS_PER_WEEK).default(Array<number>(DAYS_PER_WEEK).fill(0)),
  awayRanges: z.array(awayRangeSchema).default([]),
  /** The minutes of the dates that differ from the usual week. An override also applies inside an away range. */
  planOverrides: z.record(localDateSchema, dayMinutesSchema).default({}),
});
export type Plan = z.infer<typeof planSettingsSchema>;
