import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/schemas/limits";
import {
  MAX_PHONE_NUMBER_LENGTH,
  REPORT_CHANNELS,
  reportSettingsSchema,
  type ReportChannel,
} from "@/schemas/report-settings";
import type { Settings } from "@/schemas/settings";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { toSingleLine } from "@/utils/common/single-line";

/** One number of at least three digits, with the usual separators. */
const PHONE_NUMBER_PATTERN = /^\+?(?:[ ()./\u2010-\u2015-]*\d){3,}$/;
/** A number copied from the iOS contacts is wrapped in invisible direction marks. */
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E]/g;

type DestinationFormValues = Pick<
  Settings,
  "publisherName" | "reportRecipient" | "reportRecipientName" | "reportRecipientPhone"
> & {
  reportChannel: ReportChannel;
};

/** Returns a schema that parses a typed or pasted name as one line. */
export function createNameSchema(t: TFunction): z.ZodType<string, string> {
  return z.string().transform(toSingleLine).pipe(createTextFieldSchema(t, MAX_NAME_LENGTH));
}

function isValidEmail(text: string): boolean {
  return reportSettingsSchema.shape.reportRecipient.safeParse(text).success;
}

function isValidPhoneNumber(text: string): boolean {
  return text === "" || (text.length <= MAX_PHONE_NUMBER_LENGTH && PHONE_NUMBER_PATTERN.test(text));
}

/**
 * Returns a schema that parses the form as settings. Only the chosen channel's address is checked and stored.
 * An empty address is valid: the other app then asks for the recipient.
 */
export function createDestinationFormSchema(
  t: TFunction,
  isNameRequired: boolean,
): z.ZodType<Partial<Settings>, DestinationFormValues> {
  return z
    .object({
      reportChannel: z.enum(REPORT_CHANNELS),
      publisherName: createNameSchema(t),
      reportRecipientName: createNameSchema(t),
      reportRecipient: z.string().trim(),
      reportRecipientPhone: z.string().transform((text) => toSingleLine(text.replace(DIRECTION_MARK_PATTERN, ""))),
    })
    .refine(({ publisherName }) => !isNameRequired || publisherName !== "", {
      path: ["publisherName"],
      error: t("submission.ownNameRequired"),
    })
    .refine(({ reportChannel, reportRecipient }) => reportChannel !== "mail" || isValidEmail(reportRecipient), {
      path: ["reportRecipient"],
      error: t("goals.recipient.invalid"),
    })
    .refine(
      ({ reportChannel, reportRecipientPhone }) => reportChannel !== "text" || isValidPhoneNumber(reportRecipientPhone),
      {
        path: ["reportRecipientPhone"],
        error: t("submission.destination.invalidPhone"),
      },
    )
    .transform(({ reportRecipient, reportRecipientPhone, ...settings }) => ({
      ...settings,
      ...(settings.reportChannel === "mail" && { reportRecipient }),
      ...(settings.reportChannel === "text" && { reportRecipientPhone }),
    }));
}
