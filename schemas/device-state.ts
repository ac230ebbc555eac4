import { z } from "zod";

/** State that belongs to one install. It is never part of a backup. */
export const deviceStateSchema = z.object({
  isExactAlarmExplained: z.boolean().default(false),
  /** True after the user continued without an unreadable shard, until the next backup or restore. */
  hasQuarantinedData: z.boolean().default(false),
  isWelcomeDismissed: z.boolean().default(false),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
