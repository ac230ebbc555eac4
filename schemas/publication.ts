import { z } from "zod";

import { MAX_PUBLICATION_TITLE_LENGTH } from "./limits";
import { idSchema } from "./primitives";

/** The kinds that count as placements. */
export const PLACEMENT_KINDS = ["book", "brochure", "magazine", "tract"] as const;
export type PlacementKind = (typeof PLACEMENT_KINDS)[number];

export const PUBLICATION_KINDS = [...PLACEMENT_KINDS, "video"] as const;
export type PublicationKind = (typeof PUBLICATION_KINDS)[number];

export const publicationSchema = z.object({
  id: idSchema,
  kind: z.enum(PUBLICATION_KINDS),
  title: z.string().min(1).max(MAX_PUBLICATION_TITLE_LENGTH),
  builtIn: z.boolean(),
  hidden: z.boolean(),
  /** True for a custom publication that an imported call added. */
  isReceived: z.boolean().optional(),
});
export type Publication = z.infer<typeof publicationSchema>;
