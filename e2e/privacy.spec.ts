import { CALL_FILE_TEXT } from "@/__tests__/support/call-files";

import { test } from "./support/api-server";
import { expect } from "./support/app-page";
import { signIn, waitForBackup } from "./support/backup-steps";
import { openFileWithApp } from "./support/call-files";

const SETTINGS_LINKS = [
  "backup-link",
  "name-and-goal-link",
  "library-link",
  "reminders-link",
  "map-regions-link",
  "privacy-link",
  "about-link",
];

async function visitEveryScreen(app) {
  await app.tapElements("timer-start", "timer-stop", "edit-day-button", "editor-preset-60", "add-draft-note-button");
  await app.fillField("note-text-input", "Visit Ana");
  await app.tapElements("note-add-time", "note-remind", "note-save", "save-button");

  await app.tapElements("tab-calls", "new-call-button", "address-lookup-decline");
  await app.fillField("call-address-input", "7 Orchard Lane");
  await app.page.clock.runFor(1000);
  await app.tapElements(
    "save-button",
    "pin-question-yes",
    "call-row",
    "add-visit-button",
    "save-button",
    "share-call-button",
    "share-nearby",
    "back-button",
  );
  await openFileWithApp(app, CALL_FILE_TEXT);
  await app.tapElements("receive-import");
  await expect(app.getElement("call-detail-screen")).toBeVisible();

  await app.tapElements("back-button", "tab-map");
  await expect(app.getElement("tile-map")).toBeVisible();
  await app.tapElements("route-button", "start-route-button", "back-button");
  await app.tapElements("tab-reports", "report-unit-day", "report-unit-year", "report-send", "tab-settings");
  for (const linkId of SETTINGS_LINKS) await app.tapElements(linkId, "back-button");
}

test("with address look-up off, the only requests are those of the backup that the user asks for", async ({
  app,
  baseURL,
  devServer,
}) => {
  const requests = [];
  app.page.on("request", (request) => {
    const { origin, pathname, protocol } = new URL(request.url());
    const isAppFile =
      origin === baseURL && request.method() === "GET" && /^\/($|_expo\/|assets\/|favicon|index)/.test(pathname);
    if (protocol.startsWith("http") && !isAppFile)
      requests.push(`${request.method()} ${request.url().replace(devServer.url, "")}`);
  });
  await app.openApp({ api: devServer.url });

  await visitEveryScreen(app);
  await app.openApp({ api: devServer.url, now: "2027-02-20T09:41:00-08:00" });
  await app.page.evaluate(() => window.doorleaf.lifecycle.enterForeground());
  await app.tapElements("tab-settings");
  expect(requests).toEqual([]);

  await app.tapElements("backup-now-button", "backup-intro-continue");
  await signIn(app, devServer);
  await app.tapElements("backup-password-decline");
  await waitForBackup(app);
  await expect
    .poll(() => new Set(requests))
    .toEqual(new Set(["GET /health", "POST /auth/codes", "POST /auth/sessions", "GET /backups", "POST /backups"]));
});
