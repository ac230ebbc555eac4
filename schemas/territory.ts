import { z } from "zod";

import { coordinatesSchema } from "./call";
import { createArraySchema } from "./fail-fast";
import { idSchema, localDateSchema, localTimeSchema } from "./primitives";

export const MAX_TERRITORY_NAME_LENGTH = 60;
export const MAX_STREET_NAME_LENGTH = 120;
export const MAX_DOOR_LABEL_LENGTH = 30;
export const MAX_DOOR_NOTE_LENGTH = 120;
export const MAX_DOORS_PER_STREET = 2000;
export const MAX_DOORS_PER_TERRITORY = 5000;

export const territorySchema = z.object({
  id: idSchema,
  /** A name or a number. */
  name: z.string().min(1).max(MAX_TERRITORY_NAME_LENGTH),
  returnBy: localDateSchema.optional(),
  lastFinishedDate: localDateSchema.optional(),
});
export type Territory = z.infer<typeof territorySchema>;

export const STREET_KINDS = ["street", "building"] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

/** A street of houses, or a building of flats. The `name` and coordinates of a building are those of its address. */
export const streetSchema = z.object({
  id: idSchema,
  territoryId: idSchema,
  kind: z.enum(STREET_KINDS),
  name: z.string().min(1).max(MAX_STREET_NAME_LENGTH),
  locality: z.string().max(MAX_STREET_NAME_LENGTH).optional(),
  ...coordinatesSchema.partial().shape,
  /** True for "7 Orchard Lane", false for "Hauptstraße 7". */
  isNumberFirst: z.boolean(),
  /** The door that was recorded last, and the direction in which the user was walking. */
  walk: z.object({ lastDoorId: idSchema, isDescending: z.boolean() }).optional(),
});
export type Street = z.infer<typeof streetSchema>;

export const ATTEMPT_OUTCOMES = ["notAtHome", "spoke", "tryLater"] as const;
export type AttemptOutcome = (typeof ATTEMPT_OUTCOMES)[number];

const attemptSchema = z.object({ date: localDateSchema, time: localTimeSchema, outcome: z.enum(ATTEMPT_OUTCOMES) });
export type Attempt = z.infer<typeof attemptSchema>;

/** A door holds no name. */
export const doorSchema = z.object({
  id: idSchema,
  territoryId: idSchema,
  streetId: idSchema,
  /** A house number, a flat or a description: "11A", "green gate". */
  label: z.string().min(1).max(MAX_DOOR_LABEL_LENGTH),
  ...coordinatesSchema.partial().shape,
  /** Oldest first. */
  attempts: createArraySchema(attemptSchema),
  note: z.string().max(MAX_DOOR_NOTE_LENGTH).optional(),
  doNotCallDate: localDateSchema.optional(),
  /** The call that was made from this door. It has no effect while that call is deleted. */
  callId: idSchema.optional(),
});
export type Door = z.infer<typeof doorSchema>;
export type DoorKey = Pick<Door, "id" | "territoryId">;
