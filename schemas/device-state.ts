import { z } from "zod";

import { backupStateSchema } from "./backup-state";
import { createArraySchema } from "./fail-fast";
import { startedRouteSchema } from "./started-route";

const gestureNameSchema = z.enum(["doubleTap", "swipe"]);
export type GestureName = z.infer<typeof gestureNameSchema>;

/** State that belongs to one install. It is never part of a backup. */
export const deviceStateSchema = z.object({
  isExactAlarmExplained: z.boolean().default(false),
  /** The notifications last scheduled for derived events, such as appointments. A note stores its own. */
  notificationIds: createArraySchema(z.string()).optional(),
  /** True after the user continued without an unreadable shard, until the next backup or restore. */
  hasQuarantinedData: z.boolean().default(false),
  isWelcomeDismissed: z.boolean().default(false),
  shownGestureHints: createArraySchema(gestureNameSchema).default([]),
  isStreetOfferDismissed: z.boolean().default(false),
  startedRoute: startedRouteSchema.optional(),
  ...backupStateSchema.shape,
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
