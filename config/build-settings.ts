import { z } from "zod";

/** What the app reads at run time from `expoConfig.extra`. */
export interface EmbeddedSettings {
  apiUrl: string;
  hasMapsKey: boolean;
}

const developmentSchema = z.object({
  API_URL: z.url().default("http://localhost:3000"),
  GOOGLE_MAPS_ANDROID_API_KEY: z.string().optional(),
});

const releaseSchema = z.object({
  API_URL: z.url({ protocol: /^https$/, error: "must be the https: address of the Doorleaf server" }),
  GOOGLE_MAPS_ANDROID_API_KEY: z.string("is required").min(1, "is required"),
});

/** Validates the build's environment variables. Every build is a release unless `APP_VARIANT` is `development`. */
export function parseBuildSettings(environment: Record<string, string | undefined>): z.infer<typeof developmentSchema> {
  const isDevelopment = environment.APP_VARIANT === "development";
  const result = (isDevelopment ? developmentSchema : releaseSchema).safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join("; ");
  throw new Error(
    `Invalid build settings: ${problems}.${isDevelopment ? "" : " For a development build, set APP_VARIANT=development."}`,
  );
}
