import type { TFunction } from "i18next";
import { z } from "zod";

import type { Schedule } from "@/schemas/appointment";
import { pinSchema, PRIORITIES, type Call, type Pin, type Priority } from "@/schemas/call";
import { MAX_ADDRESS_LENGTH, MAX_CALL_NOTES_LENGTH, MAX_NAME_LENGTH, MAX_PHONE_NOTE_LENGTH } from "@/schemas/limits";
import { placementsSchema, type Placements } from "@/schemas/primitives";
import { pickSchedule } from "@/utils/appointments/schedule-changes";
import { scheduleFieldSchema } from "@/utils/appointments/schedule-form";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { getCallPin } from "@/utils/map/pins";

export interface CallFormValues {
  name: string;
  address: string;
  pin: Pin | null;
  phoneNote: string;
  priority: Priority;
  magazineRoute: boolean;
  notes: string;
  schedule: Schedule;
  /** For a new call: whether to record a first call dated today, with `placements`. */
  hasFirstCall: boolean;
  placements: Placements;
}

/** Returns the values of `call`, or the defaults of a new call. */
export function toCallFormValues(call: Call | undefined): CallFormValues {
  return {
    name: call?.name ?? "",
    address: call?.address ?? "",
    pin: call ? getCallPin(call) : null,
    phoneNote: call?.phoneNote ?? "",
    priority: call?.priority ?? "medium",
    magazineRoute: call?.magazineRoute ?? false,
    notes: call?.notes ?? "",
    schedule: pickSchedule(call ?? {}),
    hasFirstCall: call === undefined,
    placements: {},
  };
}

export function createCallFormSchema(t: TFunction): z.ZodType<CallFormValues, CallFormValues> {
  return z
    .object({
      name: createTextFieldSchema(t, MAX_NAME_LENGTH),
      address: createTextFieldSchema(t, MAX_ADDRESS_LENGTH),
      pin: pinSchema.nullable(),
      phoneNote: createTextFieldSchema(t, MAX_PHONE_NOTE_LENGTH),
      priority: z.enum(PRIORITIES),
      magazineRoute: z.boolean(),
      notes: createTextFieldSchema(t, MAX_CALL_NOTES_LENGTH),
      schedule: scheduleFieldSchema,
      hasFirstCall: z.boolean(),
      placements: placementsSchema,
    })
    .refine(({ name, address, pin }) => name !== "" || address !== "" || pin !== null, {
      path: ["name"],
      error: t("callEditor.identityRequired"),
    });
}
