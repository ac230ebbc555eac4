import type { TFunction } from "i18next";
import { z } from "zod";

import type { Schedule } from "@/schemas/appointment";
import { MAX_VISIT_NOTES_LENGTH } from "@/schemas/limits";
import { countSchema, localDateSchema, placementsSchema, type LocalDate } from "@/schemas/primitives";
import type { CallRecord } from "@/schemas/records";
import { DAY_PARTS, VISIT_OUTCOMES, type DayPart, type Visit } from "@/schemas/visit";
import { pickSchedule } from "@/utils/appointments/schedule-changes";
import { scheduleFieldSchema } from "@/utils/appointments/schedule-form";
import { getDayPart } from "@/utils/common/day-part";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { toLocalDate, toLocalTime } from "@/utils/common/local-date";

import { getUsualOutcome, proposeSchedule } from "./next-visit";
import { putVisitWithPlan } from "./plan-changes";
import { isCountedAsReturnVisit, type VisitInput } from "./visit-contribution";
import { isNewestVisit } from "./visit-dates";

export interface VisitFormValues extends Pick<
  VisitInput,
  "date" | "outcome" | "notes" | "placements" | "countAsReturnVisit"
> {
  dayPart: DayPart | null;
  /** 0 for no lesson. */
  lesson: number;
  /** Null until the user edits it. Until then it follows the date and the outcome. */
  schedule: Schedule | null;
}

/** The call that a form belongs to, and the visit that it edits, if any. */
export interface VisitFormSubject {
  callRecord: CallRecord;
  visit: Visit | undefined;
}

/** Returns the values of the stored visit, or the defaults of a new one: now, with the call's usual outcome. */
export function toVisitFormValues({ callRecord, visit }: VisitFormSubject, now: Date): VisitFormValues {
  const currentLesson = callRecord.call.study?.lesson;
  return {
    date: visit?.date ?? toLocalDate(now),
    outcome: visit?.outcome ?? getUsualOutcome(callRecord),
    notes: visit?.notes ?? "",
    placements: visit?.placements ?? {},
    countAsReturnVisit: visit ? isCountedAsReturnVisit(visit) : true,
    dayPart: visit ? (visit.dayPart ?? null) : getDayPart(toLocalTime(now)),
    lesson: (visit?.outcome === "study" ? visit.lesson : currentLesson) ?? 0,
    schedule: null,
  };
}

export function canSetSchedule({ callRecord, visit }: VisitFormSubject, { date, outcome }: VisitFormValues): boolean {
  return isNewestVisit(callRecord, visit?.id, { date, outcome, isImported: visit?.isImported });
}

/** A new visit without an edited schedule gets the proposed one. A changed lesson becomes the study's current one. */
export function toVisitInput(subject: VisitFormSubject, values: VisitFormValues, today: LocalDate): VisitInput {
  const { callRecord, visit } = subject;
  const { schedule: editedSchedule, ...fields } = values;
  const lesson = values.lesson || undefined;
  const input = {
    ...fields,
    dayPart: values.dayPart ?? undefined,
    lesson,
    nextLesson: lesson === visit?.lesson ? undefined : lesson,
  };
  const schedule = editedSchedule ?? (visit ? undefined : proposeSchedule(callRecord, values, today));
  if (!schedule || !canSetSchedule(subject, values)) return input;
  return { ...input, nextVisit: schedule.nextVisit ?? null, appointment: schedule.appointment };
}

/** Returns the schedule that the call has once `values` are saved. */
export function previewSchedule(subject: VisitFormSubject, values: VisitFormValues, today: LocalDate): Schedule {
  const { callRecord, visit } = subject;
  const input = toVisitInput(subject, values, today);
  const draft: Visit = { id: "", callId: callRecord.call.id, ...visit, ...input };
  return pickSchedule(putVisitWithPlan(callRecord, draft, input).call);
}

export function createVisitFormSchema(t: TFunction): z.ZodType<VisitFormValues, VisitFormValues> {
  return z.object({
    date: localDateSchema,
    outcome: z.enum(VISIT_OUTCOMES),
    notes: createTextFieldSchema(t, MAX_VISIT_NOTES_LENGTH),
    placements: placementsSchema,
    countAsReturnVisit: z.boolean(),
    dayPart: z.enum(DAY_PARTS).nullable(),
    lesson: countSchema,
    schedule: scheduleFieldSchema.nullable(),
  });
}
