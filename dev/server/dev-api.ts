import { z } from "zod";

/** The body of `GET` and `PUT /dev/mode`. */
export const serverModeBodySchema = z.object({
  mode: z.enum([
    "normal",
    "fail", // Every API route answers 500.
    "delay", // Every API route answers after the app's timeout.
    "refuse", // Every request with a session token gets 401.
  ]),
});
export type ServerMode = z.infer<typeof serverModeBodySchema>["mode"];
