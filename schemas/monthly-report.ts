import { z } from "zod";

import { countSchema, timestampSchema } from "./primitives";

export const MAX_REPORT_COMMENTS_LENGTH = 500;

export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const commentsSchema = z.string().max(MAX_REPORT_COMMENTS_LENGTH);
const sumSchema = z.int().min(0);

/** The summed figures of a day, month or service year. */
const totalsSchema = z.object({
  minutes: sumSchema,
  creditMinutes: sumSchema,
  placements: sumSchema,
  videos: sumSchema,
  returnVisits: sumSchema,
  studies: sumSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

/** What the congregation receives for one month. Only a pioneer's figures have `hours` and `creditMinutes`. */
const submissionFiguresSchema = z.object({
  hasParticipated: z.boolean(),
  bibleStudies: sumSchema,
  hours: sumSchema.optional(),
  creditMinutes: sumSchema.optional(),
  comments: commentsSchema,
});
export type SubmissionFigures = z.infer<typeof submissionFiguresSchema>;

/** The part of a month's report that cannot be derived from its day entries. */
export const monthlyReportSchema = z.object({
  month: monthKeySchema,
  /** Overrides the derived value. */
  hasParticipated: z.boolean().optional(),
  /** Overrides the derived value. */
  bibleStudies: countSchema.optional(),
  comments: commentsSchema,
  /** When the user marked the report as sent, and its figures and totals at that time. */
  submission: z.object({ sentAt: timestampSchema, figures: submissionFiguresSchema, totals: totalsSchema }).optional(),
});
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;
