import { readFileSync } from "node:fs";

import { postJson } from "@/server/__tests__/support/api-client";

import { test } from "../support/api-server";
import { expect } from "../support/app-page";
import {
  choosePassword,
  enterCode,
  enterPassword,
  makeFirstBackup,
  reinstallApp,
  requestCode,
  restoreFromFile,
  signIn,
  waitForBackup,
} from "../support/backup-steps";
import { captureScreen } from "../support/screenshot";

const readFixture = (name) => JSON.parse(readFileSync(`__tests__/fixtures/v1/${name}.json`, "utf8"));

async function captureState(app, testId, screenName) {
  await expect(app.getElement(testId).first()).toBeVisible();
  await captureScreen(app, screenName);
}

async function captureFieldError(app, screenName) {
  await expect(app.page.getByRole("alert").first()).toBeVisible();
  await captureScreen(app, screenName);
}

function rejectPosts(app, path, status, error) {
  return app.page.route(`**${path}`, (route) =>
    route.request().method() === "POST" ? route.fulfill({ status, json: { error } }) : route.fallback(),
  );
}

test("first backup", async ({ app, devServer }) => {
  await app.openApp({ seed: "sample", api: devServer.url, now: "2027-01-19T20:12:00-08:00" });
  await app.page.evaluate(() => (window.doorleaf.backupApi.serverName = "backup.doorleaf.example"));
  await app.tapElements("tab-settings", "backup-link");
  await captureScreen(app, "backup-signed-out");
  await app.tapElements("backup-now-button");
  await captureState(app, "backup-intro-continue", "backup-intro");
  await app.tapElements("backup-intro-continue", "backup-email-submit");
  await captureFieldError(app, "backup-email-invalid");
  await requestCode(app);
  await captureScreen(app, "backup-code");
  await app.fillField("backup-code-input", "1234 5678");
  await captureFieldError(app, "backup-code-wrong");
  await enterCode(app, devServer);
  await captureState(app, "backup-password-input", "backup-password-offer");
  await choosePassword(app);
  await waitForBackup(app);

  await app.openApp({ api: devServer.url });
  await app.tapElements("tab-settings");
  await captureScreen(app, "settings-backed-up");
  await app.tapElements("backup-link", "backup-now-button");
  await waitForBackup(app);
  await captureScreen(app, "backup-signed-in");
  await app.tapElements("earlier-backups-row");
  await captureState(app, "backup-list-row", "backup-list");
  await app.tapElements("sheet-close", "backup-sign-out-others-row");
  await captureState(app, "confirm-accept", "backup-sign-out-others");
  await app.tapElements("confirm-cancel", "backup-delete-row");
  await captureState(app, "confirm-accept", "backup-delete");
});

test("restore on a new install", async ({ app, devServer }) => {
  await makeFirstBackup(app, devServer, { hasPassword: true });
  await reinstallApp(app, devServer);
  await app.tapElements("backup-now-button", "backup-intro-continue");
  await signIn(app, devServer);
  await captureState(app, "backup-conflict-restore", "backup-empty-phone");
  await app.tapElements("backup-conflict-restore");
  await enterPassword(app, "another password");
  await captureFieldError(app, "restore-password-wrong");
  await enterPassword(app);
  await captureState(app, "restore-confirm", "restore-confirmation");
  await app.page.evaluate(() => (window.doorleaf.notifications.permission.promptResponse = "blocked"));
  await app.tapElements("restore-confirm");
  await captureState(app, "restore-reminders-off", "restore-reminders-off");
  await app.tapElements("sheet-close");
  await captureState(app, "undo-button", "restore-undo");
});

test("backup rows on Calendar", async ({ app, devServer }) => {
  const openAppOn = (date) => app.openApp({ seed: "sample", api: devServer.url, now: `${date}T09:41:00-08:00` });
  await openAppOn("2027-01-12");
  await openAppOn("2027-01-19");
  await captureState(app, "backup-prompt", "backup-prompt");
  await app.tapElements("backup-prompt", "backup-intro-continue");
  await signIn(app, devServer);
  await app.tapElements("backup-password-decline");
  await captureState(app, "automatic-backup-offer", "backup-automatic-offer");
  await app.tapElements("automatic-backup-offer", "edit-day-button", "editor-preset-60", "save-button");
  await expect(app.getElement("day-editor-screen")).toBeHidden();

  await devServer.setMode("refuse");
  await openAppOn("2027-01-21");
  await captureState(app, "backup-prompt", "backup-automatic-failure");
  await app.tapElements("tab-settings", "backup-link");
  await captureScreen(app, "backup-session-rejected");
});

test("a much smaller backup", async ({ app, devServer }) => {
  await makeFirstBackup(app, devServer);
  const token = await app.page.evaluate(() => window.doorleaf.secureStorage.getItem("doorleaf.session-token"));
  const meta = { ...readFixture("backup-file").meta, createdAt: "2027-01-21T17:50:00.000Z" };
  await postJson(
    `${devServer.url}/backups`,
    { meta, body: readFixture("snapshot") },
    { authorization: `Bearer ${token}` },
  );
  await app.tapElements("backup-now-button");
  await captureState(app, "backup-conflict-back-up", "backup-conflict");
  await app.tapElements("sheet-close", "restore-button");
  await captureState(app, "restore-fuller", "restore-fuller");
});

test("backup server states", async ({ app, devServer }) => {
  await app.openApp({ api: devServer.url });
  await app.tapElements("tab-settings", "restore-button");
  await signIn(app, devServer);
  await captureState(app, "backup-failure-noBackup", "restore-no-backup");

  await devServer.setMode("delay");
  await app.tapElements("sheet-close", "restore-button");
  await captureState(app, "backup-cancel", "backup-progress");
  await devServer.setMode("fail");
  await app.tapElements("backup-cancel", "backup-now-button");
  await captureState(app, "backup-failure-offline", "backup-offline");
  await devServer.setMode("refuse");
  await app.tapElements("backup-retry", "backup-intro-continue");
  await captureState(app, "backup-code-input", "backup-session-expired");

  // The fourth resend is the address's sixth code in an hour.
  for (let resendIndex = 0; resendIndex < 4; resendIndex++) {
    await app.page.clock.fastForward("00:30");
    await app.tapElements("backup-code-resend");
  }
  await captureState(app, "backup-request-failure", "backup-code-limit");
});

test("rejected codes and uploads", async ({ app, devServer }) => {
  await app.openApp({ seed: "sample", api: devServer.url });
  await app.tapElements("tab-settings", "backup-now-button", "backup-intro-continue");
  await requestCode(app);
  await rejectPosts(app, "/auth/sessions", 400, "expiredCode");
  await app.fillField("backup-code-input", "12345678");
  await captureFieldError(app, "backup-code-expired");
  await rejectPosts(app, "/auth/sessions", 429, "tooManyAttempts");
  await app.fillField("backup-code-input", "87654321");
  await captureFieldError(app, "backup-code-too-many-attempts");

  await app.page.unrouteAll();
  await rejectPosts(app, "/backups", 413, "tooLarge");
  await enterCode(app, devServer);
  await app.tapElements("backup-password-decline");
  await captureState(app, "backup-failure-tooLarge", "backup-too-large");
  await app.tapElements("sheet-close", "backup-link", "backup-sign-out-row");
  await captureState(app, "confirm-accept", "backup-sign-out");
});

test("backup file states", async ({ app, devServer }) => {
  const { meta } = readFixture("backup-file");
  const snapshot = readFixture("snapshot");
  await app.openApp({ seed: "sample", api: devServer.url, unreadableKey: "doorleaf/generation/1/month/2026-11" });
  await app.tapElements("damage-continue", "tab-settings", "backup-link", "backup-file-save-row");
  await captureState(app, "confirm-accept", "backup-incomplete");
  await app.tapElements("confirm-accept");
  await app.fillField("backup-password-input", "olive");
  await app.tapElements("backup-password-submit");
  await captureFieldError(app, "backup-file-password-invalid");

  await app.tapElements("sheet-close");
  await restoreFromFile(app, JSON.stringify({ meta, body: snapshot }));
  await captureState(app, "restore-confirm", "restore-replace");
  await app.tapElements("sheet-close");
  await restoreFromFile(app, JSON.stringify({ meta, body: { ...snapshot, calls: [] } }));
  await captureState(app, "backup-failure-corrupt", "restore-damaged");
  await app.tapElements("sheet-close");
  await restoreFromFile(app, JSON.stringify({ meta, body: { schemaVersion: 99 } }));
  await captureState(app, "backup-failure-newerVersion", "restore-newer-version");
});
