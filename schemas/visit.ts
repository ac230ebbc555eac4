import { z } from "zod";

import { scheduleSchema } from "./appointment";
import { dayFiguresSchema } from "./day-entry";
import { MAX_VISIT_NOTES_LENGTH } from "./limits";
import { idSchema, localDateSchema, placementsSchema } from "./primitives";
import { lessonSchema } from "./study";

export const VISIT_OUTCOMES = ["returnVisit", "study", "firstCall", "notAtHome"] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

export const DAY_PARTS = ["morning", "afternoon", "evening"] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const callPlanSchema = scheduleSchema.extend({ lesson: lessonSchema.optional() });
/** The fields of a call that a visit can change: its schedule and its study's lesson. */
export type CallPlan = z.infer<typeof callPlanSchema>;

const visitContributionSchema = dayFiguresSchema.omit({ minutes: true, creditMinutes: true });
export type VisitContribution = z.infer<typeof visitContributionSchema>;

export const visitSchema = z.object({
  id: idSchema,
  callId: idSchema,
  date: localDateSchema,
  outcome: z.enum(VISIT_OUTCOMES),
  notes: z.string().max(MAX_VISIT_NOTES_LENGTH),
  /** When nobody was at home. Only for the outcome `notAtHome`. */
  dayPart: z.enum(DAY_PARTS).optional(),
  /** The lesson that was studied. Only for the outcome `study`. */
  lesson: lessonSchema.optional(),
  /** Everything left or shown at the visit, videos included. */
  placements: placementsSchema,
  /** The date of the day entry that `contribution` was added to. */
  dayEntryDate: localDateSchema.optional(),
  /** The amounts added to that day entry. Editing or deleting the visit subtracts exactly these. */
  contribution: visitContributionSchema.optional(),
  /** What corrections of the day by hand took from `contribution`. Each visit that they concerned has it, even if 0. */
  deduction: visitContributionSchema.optional(),
  /** How the visit changed its call. Deleting the visit reverses this. */
  planChange: z.object({ before: callPlanSchema, after: callPlanSchema }).optional(),
  /** True for a visit from a call file, a spreadsheet or another app. It has no contribution. */
  isImported: z.boolean().optional(),
});
export type Visit = z.infer<typeof visitSchema>;

/** A study visit, stored with its month so that deleting the call changes no report. */
export const studiedCallSchema = z.object({ date: localDateSchema, callId: idSchema, visitId: idSchema });
export type StudiedCall = z.infer<typeof studiedCallSchema>;
