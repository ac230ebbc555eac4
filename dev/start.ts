import concurrently from "concurrently";

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

const { result } = concurrently(
  [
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
