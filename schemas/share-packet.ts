import { z } from "zod";

import { appointmentSchema } from "./appointment";
import { callSchema, type Call, type Coordinates } from "./call";
import { createArraySchema } from "./fail-fast";
import { BYTES_PER_MEGABYTE } from "./limits";
import { publicationSchema, type Publication } from "./publication";
import { studySchema } from "./study";
import { visitSchema, type Visit } from "./visit";

export const SHARE_FORMAT_VERSION = 1;
export const SHARE_FORMAT = `call-share/${SHARE_FORMAT_VERSION}` as const;

export const MAX_CALL_FILE_MEGABYTES = 1;
export const MAX_CALL_FILE_BYTES = MAX_CALL_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

/** What the app writes to a call file. */
export interface SharePacket {
  format: typeof SHARE_FORMAT;
  call: Omit<Call, "id">;
  visits: Pick<Visit, "id" | "callId" | "date" | "outcome" | "notes" | "placements" | "dayPart" | "lesson">[];
  publications: Publication[];
}

/** Returns a schema that treats null like a missing value. */
function acceptNull<Schema extends z.ZodType>(schema: Schema): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const sharedDetailsSchema = callSchema
  .pick({ name: true, address: true, priority: true, magazineRoute: true, notes: true })
  .extend({
    lat: acceptNull(callSchema.shape.lat),
    lng: acceptNull(callSchema.shape.lng),
    isPinApproximate: acceptNull(callSchema.shape.isPinApproximate),
    phoneNote: acceptNull(callSchema.shape.phoneNote),
    nextVisit: acceptNull(callSchema.shape.nextVisit),
    // A received appointment sets no reminder.
    appointment: acceptNull(appointmentSchema.omit({ remind: true })),
    study: acceptNull(studySchema.pick({ publicationId: true, lesson: true })),
  })
  .transform(({ lat, lng, ...details }): typeof details & Partial<Coordinates> =>
    lat === undefined || lng === undefined ? details : { ...details, lat, lng },
  )
  .refine(
    ({ name, address, lat }) => (name + address).trim() !== "" || lat !== undefined,
    "one of name, address and coordinates is required",
  );

const sharedVisitSchema = visitSchema
  .pick({ date: true, notes: true, placements: true, dayPart: true, lesson: true })
  .extend({
    outcome: visitSchema.shape.outcome.nullish().transform((outcome) => outcome ?? "returnVisit"),
  });

/** The part of a `SharePacket` that an import uses. Parsing removes every other key. */
export const sharedCallSchema = z
  .object({
    format: z.literal(SHARE_FORMAT),
    call: sharedDetailsSchema,
    visits: createArraySchema(sharedVisitSchema),
    publications: createArraySchema(publicationSchema),
  })
  .refine(
    ({ visits, publications }) => {
      const publicationIds = new Set(publications.map(({ id }) => id));
      return (
        publicationIds.size === publications.length &&
        visits.every(({ placements }) => Object.keys(placements).every((id) => publicationIds.has(id)))
      );
    },
    { path: ["publications"], error: "publications must list each id in placements exactly once" },
  );
export type SharedCall = z.infer<typeof sharedCallSchema>;

/** Parses a packet of any version to its version number, whatever its other keys are. */
export const packetVersionSchema = z
  .object({ format: z.string().regex(/^call-share\/[1-9]\d*$/) })
  .transform(({ format }) => Number(format.split("/")[1]));
