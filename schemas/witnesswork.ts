// The parts of WitnessWork's backup files that are imported. docs/import-export.md describes them.
import { z } from "zod";

import { monthKeySchema } from "./monthly-report";

const KIBIBYTES_PER_MEBIBYTE = 1024;

const textSchema = z
  .string()
  .nullish()
  .transform((text) => text?.normalize("NFC").trim() ?? "");
const flagSchema = z.boolean().nullish();
const instantSchema = z.iso.datetime({ offset: true });
/** Its elements are validated one at a time, so that an invalid one is reported and the others are imported. */
const listSchema = z.array(z.unknown()).default([]);

export const timeEntrySchema = z.object({
  date: instantSchema,
  hours: z.number(),
  minutes: z.number(),
  note: textSchema,
  credit: flagSchema,
  ldc: flagSchema,
  tag: textSchema,
  categoryId: textSchema,
  rollover: flagSchema,
});

export const contactSchema = z.object({
  id: z.string(),
  name: textSchema,
  phone: textSchema,
  email: textSchema,
  address: z
    .object({
      line1: textSchema,
      line2: textSchema,
      city: textSchema,
      state: textSchema,
      zip: textSchema,
      country: textSchema,
    })
    .nullish(),
  coordinate: z
    .object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
    .optional()
    .catch(undefined),
  isFavorite: flagSchema,
  customFields: z.record(z.string(), textSchema).nullish(),
});
export type Contact = z.infer<typeof contactSchema>;

export const conversationSchema = z.object({
  contact: z.object({ id: z.string() }),
  date: instantSchema,
  note: textSchema,
  isBibleStudy: flagSchema,
  notAtHome: flagSchema,
  followUp: z.object({ date: instantSchema, topic: textSchema, notifyMe: flagSchema, dismissed: flagSchema }).nullish(),
  customFields: z.record(z.string(), textSchema).nullish(),
  /** On a shared contact, whether the visit counts for this user. Older files have only `receivedAt`. */
  ownCredit: flagSchema,
  receivedAt: z.number().nullish(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const roleSchema = z.enum([
  "publisher",
  "regularAuxiliary",
  "regularPioneer",
  "specialPioneer",
  "circuitOverseer",
  "custom",
]);
export type WitnessWorkRole = z.infer<typeof roleSchema>;

export const preferencesSchema = z.object({
  role: roleSchema.optional(),
  /** The name of `role` in version 1.37. */
  publisher: roleSchema.optional(),
  roleHistory: z.object({ initial: roleSchema, changes: z.record(monthKeySchema, roleSchema) }).nullish(),
  publisherHours: z.record(z.string(), z.number()).default({}),
  monthlyGoalOverrides: z.record(monthKeySchema, z.number()).default({}),
  overrideCreditLimit: flagSchema,
  customCreditLimitHours: z.number().nullish(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const fieldDefinitionsSchema = z.array(z.object({ id: z.string(), label: z.string() })).catch([]);

export const STORE_NAMES = ["serviceReportStore", "contactStore", "conversationStore"] as const;

export const plainBackupSchema = z.object({
  serviceReportStore: z
    .object({
      /** By year and then by month. The entries' own dates are used instead of these keys. */
      serviceReports: z.union([z.record(z.string(), z.record(z.string(), listSchema)), listSchema]).default({}),
      dayPlans: listSchema,
      recurringPlans: listSchema,
    })
    .prefault({}),
  categoryStore: z
    .object({ categories: z.array(z.object({ id: z.string(), name: z.string(), isCredit: flagSchema })).default([]) })
    .prefault({}),
  contactStore: z
    .object({ contacts: listSchema, customFieldDefs: fieldDefinitionsSchema })
    .prefault({ customFieldDefs: [] }),
  conversationStore: z
    .object({ conversations: listSchema, conversationFieldDefs: fieldDefinitionsSchema, explicitFollowUps: flagSchema })
    .prefault({ conversationFieldDefs: [] }),
  preferencesStore: z.unknown().optional(),
  profileStore: z.object({ name: textSchema }).optional().catch(undefined),
  territoryStore: z
    .object({ territoryRecords: z.array(z.object({ kind: z.string() })) })
    .optional()
    .catch(undefined),
  mileageStore: z.object({ trips: listSchema }).optional().catch(undefined),
});
export type PlainBackup = z.infer<typeof plainBackupSchema>;

export const PORTABLE_FORMAT = "witnesswork-portable-export";
export const portableExportSchema = z.object({ local: z.object({ backupStores: z.unknown() }) });

export const LOCKED_FORMAT = "witnesswork-encrypted-backup";
/** The limits of `kdf` are WitnessWork's own. They bound the memory and time that a file can demand. */
export const lockedBackupSchema = z.object({
  lock: z.literal("password"),
  kdf: z.object({
    alg: z.literal("argon2id"),
    m: z
      .int()
      .min(32)
      .max(64 * KIBIBYTES_PER_MEBIBYTE),
    t: z.int().min(1).max(8),
    p: z.int().min(1).max(4),
    salt: z.string().regex(/^[\w-]{11,}$/),
  }),
  data: z.string(),
});
export type LockedBackup = z.infer<typeof lockedBackupSchema>;
