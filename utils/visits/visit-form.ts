import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_VISIT_NOTES_LENGTH } from "@/schemas/limits";
import { localDateSchema, placementsSchema, type LocalDate } from "@/schemas/primitives";
import type { CallRecord } from "@/schemas/records";
import { VISIT_OUTCOMES, type Visit } from "@/schemas/visit";
import { createTextFieldSchema } from "@/utils/common/form-fields";

import { isCountedAsReturnVisit, type VisitInput } from "./visit-contribution";

export type VisitFormValues = Required<Omit<VisitInput, "dayPart" | "lesson" | "appointment" | "nextLesson">>;

/** Returns the values of `visit`, or the defaults of a new visit today. A next visit that is due is not carried over. */
export function toVisitFormValues({ call }: CallRecord, visit: Visit | undefined, today: LocalDate): VisitFormValues {
  const date = visit?.date ?? today;
  return {
    date,
    outcome: visit?.outcome ?? "returnVisit",
    notes: visit?.notes ?? "",
    placements: visit?.placements ?? {},
    countAsReturnVisit: visit ? isCountedAsReturnVisit(visit) : true,
    nextVisit: call.nextVisit !== undefined && (visit || call.nextVisit > date) ? call.nextVisit : null,
  };
}

/** An empty next date clears the call's own only when the user removed it from the form. */
export function toVisitInput(values: VisitFormValues, initialValues: VisitFormValues): VisitInput {
  return values.nextVisit === null && initialValues.nextVisit === null ? { ...values, nextVisit: undefined } : values;
}

export function createVisitFormSchema(t: TFunction): z.ZodType<VisitFormValues, VisitFormValues> {
  return z.object({
    date: localDateSchema,
    outcome: z.enum(VISIT_OUTCOMES),
    notes: createTextFieldSchema(t, MAX_VISIT_NOTES_LENGTH),
    placements: placementsSchema,
    countAsReturnVisit: z.boolean(),
    nextVisit: localDateSchema.nullable(),
  });
}
