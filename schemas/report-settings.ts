import { z } from "zod";

import { createArraySchema } from "./fail-fast";
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from "./limits";
import { monthKeySchema } from "./monthly-report";
import { planSettingsSchema } from "./plan";

export const ROLES = ["publisher", "auxiliaryPioneer", "regularPioneer", "specialPioneer", "personalGoal"] as const;
export type Role = (typeof ROLES)[number];

export const REPORT_CHANNELS = ["text", "mail", "share"] as const;
export type ReportChannel = (typeof REPORT_CHANNELS)[number];

export const MAX_PHONE_NUMBER_LENGTH = 40;
export const MAX_GOAL_HOURS = 300;
export const DEFAULT_CREDIT_CAP_HOURS = 55;

/** A role that applies from `month` until the next change. A `goalHours` of 0 means no goal. */
const roleChangeSchema = z.object({
  month: monthKeySchema,
  role: z.enum(ROLES),
  goalHours: z.int().min(0).max(MAX_GOAL_HOURS),
});
export type RoleChange = z.infer<typeof roleChangeSchema>;

const creditCapHoursSchema = z.int().min(1).max(MAX_GOAL_HOURS);

export const reportSettingsSchema = z.object({
  ...planSettingsSchema.shape,
  publisherName: z.string().max(MAX_NAME_LENGTH).default(""),
  /** Absent until the user has chosen how to submit the report. */
  reportChannel: z.enum(REPORT_CHANNELS).optional(),
  /** The recipient's e-mail address. */
  reportRecipient: z.union([z.literal(""), z.email().max(MAX_EMAIL_LENGTH)]).default(""),
  reportRecipientName: z.string().max(MAX_NAME_LENGTH).default(""),
  reportRecipientPhone: z.string().max(MAX_PHONE_NUMBER_LENGTH).default(""),
  isReportReminderEnabled: z.boolean().default(false),
  /** No earlier month is offered for sending. When absent, the earliest stored month applies. */
  firstUseMonth: monthKeySchema.optional(),
  /** The total up to which credit fills a month's goal. The default rises to a higher goal. Null turns it off. */
  creditCapHours: creditCapHoursSchema.nullable().default(DEFAULT_CREDIT_CAP_HOURS),
  /** The value that `creditCapHours` returns to when it is turned on again. */
  previousCreditCapHours: creditCapHoursSchema.default(DEFAULT_CREDIT_CAP_HOURS),
  roleChanges: createArraySchema(roleChangeSchema)
    .refine((changes) => changes.every(({ month }, index) => (changes[index - 1]?.month ?? "") < month), {
      error: "roleChanges must be in strictly ascending month order",
    })
    .default([]),
});
