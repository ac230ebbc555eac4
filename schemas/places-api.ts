import { z } from "zod";

import { coordinatesSchema } from "./call";
import { MAX_ADDRESS_LENGTH } from "./limits";

/** A shorter query gets no suggestions. */
export const MIN_QUERY_LETTER_COUNT = 3;
/** The position of a search is rounded to this many decimals of a degree, which is about 10 km. */
export const SEARCH_POSITION_DECIMALS = 1;
export const MAX_HOUSE_COUNT = 2000;

export const placeSchema = coordinatesSchema.extend({
  /** The whole address with any typed unit, such as "7 Orchard Lane Apt 5, Wrenfield 89000". */
  label: z.string().min(1).max(MAX_ADDRESS_LENGTH),
  /** False when the coordinates are those of the street, because the house number is missing or unknown. */
  isExact: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

/** One street of one locality. Its coordinates are a point on it. */
export const streetPlaceSchema = coordinatesSchema.extend({
  name: z.string().min(1),
  locality: z.string().nullable(),
  /** True for "7 Orchard Lane", false for "Hauptstraße 7". */
  isNumberFirst: z.boolean(),
});
export type StreetPlace = z.infer<typeof streetPlaceSchema>;

export const houseSchema = coordinatesSchema.extend({
  /** As mapped, such as "7", "11A" or "43-BS". */
  houseNumber: z.string().min(1),
  postcode: z.string().nullable(),
});
export type House = z.infer<typeof houseSchema>;

const textSchema = z.string().max(MAX_ADDRESS_LENGTH);
const numericTextSchema = z.string().trim().min(1).transform(Number);
const baseNumberSchema = numericTextSchema.pipe(z.int().min(0));

export const positionQuerySchema = z.object({ lat: numericTextSchema, lng: numericTextSchema }).pipe(coordinatesSchema);
/** `lat` and `lng` are both present or both absent. */
export const optionalPositionQuerySchema = z.union([
  positionQuerySchema,
  z.object({ lat: z.never().optional(), lng: z.never().optional() }).transform(() => undefined),
]);
export const searchQuerySchema = z.object({ q: textSchema });
export const housesQuerySchema = z.object({
  street: textSchema.min(1),
  locality: textSchema.optional(),
  /** The inclusive range of the house numbers' first digits. */
  from: baseNumberSchema.optional(),
  to: baseNumberSchema.optional(),
});

/**
 * Tells "no data here" from "no match". It is false when the result is empty and the server has no address near the
 * position, or none at all. A 1.0 server omits it.
 */
const hasDataSchema = z.boolean().default(true);

/** The response of `GET /places/suggest?q=[&lat=&lng=]`: at most 8 places, best and nearest first. */
export const suggestResponseSchema = z.object({ places: z.array(placeSchema), hasData: hasDataSchema });
export type SuggestResponse = z.infer<typeof suggestResponseSchema>;

/** The response of `GET /places/reverse?lat=&lng=`. `place` and `street` are null when no address is within 100 m. */
export const reverseResponseSchema = z.object({
  place: placeSchema.nullable(),
  street: streetPlaceSchema.nullable().default(null),
  hasData: hasDataSchema,
});
export type ReverseResponse = z.infer<typeof reverseResponseSchema>;

/** The response of `GET /places/streets?q=[&lat=&lng=]`: at most 8 streets, best and nearest first. */
export const streetsResponseSchema = z.object({ streets: z.array(streetPlaceSchema), hasData: hasDataSchema });
export type StreetsResponse = z.infer<typeof streetsResponseSchema>;

/** The response of `GET /places/houses?street=[&locality=][&lat=&lng=][&from=][&to=]`. */
export const housesResponseSchema = z.object({
  /** The street of that name, in the locality, that is nearest to the position. Null when there is none. */
  street: streetPlaceSchema.nullable(),
  /** One item per house number, in natural order: 9, 11, 11A. Empty when the street has no mapped numbers. */
  houses: z.array(houseSchema).max(MAX_HOUSE_COUNT),
  /** True when the range has more than `MAX_HOUSE_COUNT` houses. */
  isTruncated: z.boolean(),
  hasData: hasDataSchema,
});
export type HousesResponse = z.infer<typeof housesResponseSchema>;
