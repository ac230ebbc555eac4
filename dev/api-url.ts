export const DEV_API_PORT = 3000;

/** Returns the address of the development API on the computer that serves the app from `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${DEV_API_PORT}`;
}
