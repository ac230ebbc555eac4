import { z } from "zod";

import {
  countSchema,
  dayMinutesSchema,
  idSchema,
  localDateSchema,
  placementsSchema,
  timestampSchema,
} from "./primitives";

export const dayFiguresSchema = z.object({
  minutes: dayMinutesSchema,
  creditMinutes: dayMinutesSchema,
  /** Never contains a publication of kind `video`: those are counted in `videos`. */
  placements: placementsSchema,
  videos: countSchema,
  returnVisits: countSchema,
  studies: countSchema,
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

/** Signed differences to apply to a day's figures. An omitted figure is unchanged. */
export type DayDelta = Partial<DayFigures>;

export const dayEntrySchema = dayFiguresSchema.extend({
  id: idSchema,
  date: localDateSchema,
  updatedAt: timestampSchema,
});
export type DayEntry = z.infer<typeof dayEntrySchema>;
