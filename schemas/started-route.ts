import { z } from "zod";

import { createArraySchema } from "./fail-fast";
import { idSchema, localDateSchema } from "./primitives";

export const ROUTE_SCOPES = ["all", "due", "chosen"] as const;
export type RouteScope = (typeof ROUTE_SCOPES)[number];

/** A route keeps its order once it is started. An id whose call is gone is ignored. */
export const startedRouteSchema = z.object({
  scope: z.enum(ROUTE_SCOPES),
  callIds: createArraySchema(idSchema),
  finishedIds: createArraySchema(idSchema),
  /** The date on which the last stops were handed to the navigation app. The route ends with that day. */
  lastLegDate: localDateSchema.optional(),
});
export type StartedRoute = z.infer<typeof startedRouteSchema>;
