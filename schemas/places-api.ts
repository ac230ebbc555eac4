import { z } from "zod";

import { coordinatesSchema } from "./call";
import { MAX_ADDRESS_LENGTH } from "./limits";

/** A shorter query gets no suggestions. */
export const MIN_QUERY_LETTER_COUNT = 3;

export const placeSchema = coordinatesSchema.extend({
  /** The whole address, such as "7 Orchard Lane, Wrenfield 89000". */
  label: z.string().min(1).max(MAX_ADDRESS_LENGTH),
  /** False when the coordinates are those of the street, because the house number is missing or unknown. */
  isExact: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

export const suggestQuerySchema = z.object({ q: z.string().max(MAX_ADDRESS_LENGTH) });

const numericTextSchema = z.string().trim().min(1).transform(Number);
export const reverseQuerySchema = z.object({ lat: numericTextSchema, lng: numericTextSchema }).pipe(coordinatesSchema);

/** The response of `GET /places/suggest?q=`: at most 8 places, best first. */
export const suggestResponseSchema = z.object({ places: z.array(placeSchema) });

/** The response of `GET /places/reverse?lat=&lng=`: null when no address is within 100 m. */
export const reverseResponseSchema = z.object({ place: placeSchema.nullable() });
