import { z } from "zod";

import { createArraySchema, createRecordSchema } from "./fail-fast";
import { countSchema, idSchema, localDateSchema, timestampSchema } from "./primitives";

export const MAX_REPORT_COMMENTS_LENGTH = 500;
export const MAX_CREDIT_LABEL_LENGTH = 80;

export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const commentsSchema = z.string().max(MAX_REPORT_COMMENTS_LENGTH);
const sumSchema = z.int().min(0);
const creditLabelSchema = z.string().min(1).max(MAX_CREDIT_LABEL_LENGTH);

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

/** The figures of a day entry, without its daily limits. `placements` holds only the built-in "Other" titles. */
const undatedFiguresSchema = totalsSchema.extend({ placements: createRecordSchema(idSchema, sumSchema) });

const labelledCreditSchema = z.object({ label: creditLabelSchema, minutes: sumSchema });
export type LabelledCredit = z.infer<typeof labelledCreditSchema>;

/** What the congregation receives for one month. Only a pioneer's figures have hours and credit. */
const submissionFiguresSchema = z.object({
  hasParticipated: z.boolean(),
  bibleStudies: sumSchema,
  hours: sumSchema.optional(),
  creditMinutes: sumSchema.optional(),
  /** The parts of `creditMinutes` that have a label. Absent when there is none. */
  labelledCredits: createArraySchema(labelledCreditSchema).optional(),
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
  /** Figures that belong to no particular day. The month's totals are its day entries plus these. */
  undatedFigures: undatedFiguresSchema.optional(),
  /** The label of each date's credit. It is ignored while its day has no credit, so an undo restores both. */
  creditLabels: createRecordSchema(localDateSchema, creditLabelSchema).optional(),
  /** True after the user closed the month's card on Calendar, until the report is marked as sent. */
  isDismissed: z.boolean().optional(),
  /** True for a month brought in from another app. It is never offered for sending. */
  isImported: z.boolean().optional(),
  /** Identifies the imported figures, so that a second import skips them even after an edit. */
  importFingerprints: createArraySchema(z.string()).optional(),
  /** When the report was marked as sent, and its figures at that time. Only version 1.0 wrote `totals`. */
  submission: z
    .object({ sentAt: timestampSchema, figures: submissionFiguresSchema, totals: totalsSchema.optional() })
    .optional(),
});
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;
