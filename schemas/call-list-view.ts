import { z } from "zod";

import { PRIORITIES } from "./call";
import { createArraySchema } from "./fail-fast";

export const CALL_SORT_ORDERS = ["nextVisit", "lastVisit", "name", "priority", "distance"] as const;
export type CallSortOrder = (typeof CALL_SORT_ORDERS)[number];

export const callFilterSchema = z.object({
  /** Combined with OR. Empty matches every priority. */
  priorities: createArraySchema(z.enum(PRIORITIES)).default([]),
  magazineRoute: z.enum(["any", "on", "off"]).default("any"),
  hasCoordinates: z.boolean().default(false),
  isStudying: z.boolean().default(false),
});
export type CallFilter = z.infer<typeof callFilterSchema>;
