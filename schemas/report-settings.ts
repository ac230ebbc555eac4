import { z } from "zod";

import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from "./limits";
import { monthKeySchema } from "./monthly-report";

export const ROLES = ["publisher", "auxiliaryPioneer", "regularPioneer", "specialPioneer", "personalGoal"] as const;
export type Role = (typeof ROLES)[number];

export const MAX_GOAL_HOURS = 300;
export const DEFAULT_CREDIT_CAP_HOURS = 55;

/** A role that applies from `month` until the next change. A `goalHours` of 0 means no goal. */
const roleChangeSchema = z.object({
  month: monthKeySchema,
  role: z.enum(ROLES),
  goalHours: z.int().min(0).max(MAX_GOAL_HOURS),
});
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const reportSettingsSchema = z.object({
  publisherName: z.string().max(MAX_NAME_LENGTH).default(""),
  reportRecipient: z.union([z.literal(""), z.email().max(MAX_EMAIL_LENGTH)]).default(""),
  /** The total up to which credit fills a month's goal. Null turns the cap off. */
  creditCapHours: z.int().min(1).max(MAX_GOAL_HOURS).nullable().default(DEFAULT_CREDIT_CAP_HOURS),
  roleChanges: z
    .array(roleChangeSchema)
    .refine((changes) => changes.every(({ month }, index) => (changes[index - 1]?.month ?? "") < month), {
      error: "roleChanges must be in strictly ascending month order",
    })
    .default([]),
});
