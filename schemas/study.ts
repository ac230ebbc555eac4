import { z } from "zod";

import { scheduleSchema } from "./appointment";
import { MAX_COUNT } from "./limits";
import { idSchema } from "./primitives";

export const lessonSchema = z.int().min(1).max(MAX_COUNT);

/** Makes a call a Bible study. */
export const studySchema = z.object({
  publicationId: idSchema.optional(),
  /** The lesson of the next study. */
  lesson: lessonSchema.optional(),
  /** Present while the study is paused. Pausing moves the call's schedule here, so nothing is due or reminded. */
  pausedSchedule: scheduleSchema.optional(),
});
export type Study = z.infer<typeof studySchema>;
