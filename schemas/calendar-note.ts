import { z } from "zod";

import { MAX_NOTE_LENGTH } from "./limits";
import { idSchema, localDateSchema, localTimeSchema } from "./primitives";

export const calendarNoteSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  time: localTimeSchema.optional(),
  text: z.string().min(1).max(MAX_NOTE_LENGTH),
  remind: z.boolean(),
  /** The id of the notification last scheduled for this note on this phone. */
  notificationId: z.string().optional(),
});
export type CalendarNote = z.infer<typeof calendarNoteSchema>;
