import concurrently from "concurrently";

import { DEV_API_PORT } from "./api-url";

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: "tsx dev/server/main.ts",
      // A phone reaches the API over the LAN.
      env: { HOST: process.env.HOST ?? "0.0.0.0", PORT: DEV_API_PORT },
    },
    {
      name: "preview",
      command: `npm run --silent expo -- start dev/preview --web --port ${PREVIEW_PORT}`,
      env: { BROWSER: "none", EXPO_UNSTABLE_HEADLESS: "1" },
    },
    // Expo prints the QR code only when it has the terminal.
    {
      name: "phone",
      command: `npm run --silent expo -- start dev/phone --dev-client --scheme exp+doorleaf --port ${PHONE_PORT}`,
      raw: true,
    },
  ],
  { killOthersOn: ["failure", "success"] },
);

result.catch(() => {
  process.exitCode = 1;
});
