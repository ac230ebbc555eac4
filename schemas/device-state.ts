import { z } from "zod";

import { backupStateSchema } from "./backup-state";
import { startedRouteSchema } from "./started-route";

/** State that belongs to one install. It is never part of a backup. */
export const deviceStateSchema = z.object({
  isExactAlarmExplained: z.boolean().default(false),
  /** True after the user continued without an unreadable shard, until the next backup or restore. */
  hasQuarantinedData: z.boolean().default(false),
  isWelcomeDismissed: z.boolean().default(false),
  isStreetOfferDismissed: z.boolean().default(false),
  startedRoute: startedRouteSchema.optional(),
  ...backupStateSchema.shape,
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
