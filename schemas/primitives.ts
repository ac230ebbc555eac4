import { z } from "zod";

import { createRecordSchema } from "./fail-fast";
import { MAX_COUNT, MAX_MINUTES_PER_DAY } from "./limits";

/** A local calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type LocalDate = string;
/** A calendar month as `YYYY-MM`. */
export type MonthKey = string;
/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso.datetime();

/** Ids are used as object keys, so the property names of `Object.prototype` are invalid. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,79}$/)
  .refine((id) => !(id in Object.prototype));

export const countSchema = z.int().min(0).max(MAX_COUNT);
export const dayMinutesSchema = z.int().min(0).max(MAX_MINUTES_PER_DAY);

/** Count by publication id. */
export const placementsSchema = createRecordSchema(idSchema, countSchema);
export type Placements = z.infer<typeof placementsSchema>;
