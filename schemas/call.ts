import { z } from "zod";

import { scheduleSchema } from "./appointment";
import { MAX_ADDRESS_LENGTH, MAX_CALL_NOTES_LENGTH, MAX_NAME_LENGTH, MAX_PHONE_NOTE_LENGTH } from "./limits";
import { idSchema, localDateSchema, timestampSchema } from "./primitives";
import { studySchema } from "./study";

export const PRIORITIES = ["high", "medium", "low"] as const;
export type Priority = (typeof PRIORITIES)[number];

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A call's position. An approximate pin is on the street, from an imprecise position, or from before an address change. */
export const pinSchema = coordinatesSchema.extend({ isApproximate: z.boolean() });
export type Pin = z.infer<typeof pinSchema>;

export const callSchema = z.object({
  id: idSchema,
  name: z.string().max(MAX_NAME_LENGTH),
  address: z.string().max(MAX_ADDRESS_LENGTH),
  ...coordinatesSchema.partial().shape,
  isPinApproximate: z.boolean().optional(),
  phoneNote: z.string().max(MAX_PHONE_NOTE_LENGTH).optional(),
  priority: z.enum(PRIORITIES),
  magazineRoute: z.boolean(),
  notes: z.string().max(MAX_CALL_NOTES_LENGTH),
  ...scheduleSchema.shape,
  study: studySchema.optional(),
  /** An archived call keeps its history, and only a search lists it. */
  isArchived: z.boolean().optional(),
  lastVisit: localDateSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** True between deletion and the purge that follows the undo timeout. */
  deleted: z.boolean(),
});
export type Call = z.infer<typeof callSchema>;

export const callLinkSchema = z.object({
  date: localDateSchema,
  callId: idSchema,
  /** True when made with "Link call". A manual link outlives the visits of its date. */
  isManual: z.boolean(),
});
export type CallLink = z.infer<typeof callLinkSchema>;
