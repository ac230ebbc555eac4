import { z } from "zod";

import { coordinatesSchema } from "./call";
import { idSchema } from "./primitives";

/** The first line of an address file, which is JSON Lines. */
export const addressFileHeaderSchema = z.object({
  format: z.literal("doorleaf-addresses/1"),
  regionId: idSchema,
  attribution: z.string(),
  /** True for "7 Orchard Lane", false for "Hauptstraße 7". */
  isNumberFirst: z.boolean(),
});
export type AddressFileHeader = z.infer<typeof addressFileHeaderSchema>;

/** Every later line. A row without `houseNumber` is a point on a street. */
export const addressRowSchema = coordinatesSchema.extend({
  street: z.string().min(1).max(150),
  houseNumber: z.string().min(1).max(20).optional(),
  locality: z.string().min(1).max(100).optional(),
  postcode: z.string().min(1).max(20).optional(),
});
export type AddressRow = z.infer<typeof addressRowSchema>;
