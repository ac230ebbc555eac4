import { z } from "zod";

import { timestampSchema } from "./primitives";

export const timerStateSchema = z.discriminatedUnion("running", [
  z.object({ running: z.literal(false), accumulatedMs: z.literal(0) }),
  z.object({
    running: z.literal(true),
    startedAt: timestampSchema,
    /** Time added by hand while running. It is booked to the date of `startedAt`. */
    accumulatedMs: z.int().min(0),
  }),
]);
export type TimerState = z.infer<typeof timerStateSchema>;
export type RunningTimer = Extract<TimerState, { running: true }>;

export const STOPPED_TIMER: TimerState = { running: false, accumulatedMs: 0 };
