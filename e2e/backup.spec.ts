import { createBackupFixture, postJson, signInOverHttp } from "@/server/__tests__/support/api-client";

import { test } from "./support/api-server";
import { expect } from "./support/app-page";
import {
  choosePassword,
  EMAIL,
  enterCode,
  enterPassword,
  makeFirstBackup,
  reinstallApp,
  restoreFromFile,
  signIn,
} from "./support/backup-steps";

const OFFLINE_MESSAGE = "Backup needs a connection";

/** Returns the stored months, call buckets and territories by name, without the notification ids, which belong to one install. */
async function readRecordShards(app) {
  const entries = await app.page.evaluate(() => [...window.doorleaf.storage.values]);
  const omitNotificationId = (key, value) => (key === "notificationId" ? undefined : value);
  return Object.fromEntries(
    entries.flatMap(([key, json]) => {
      const name = /(month|calls|territory)\/.+/.exec(key)?.[0];
      return name ? [[name, JSON.parse(json, omitNotificationId)]] : [];
    }),
  );
}

function getWriteCount(app) {
  return app.page.evaluate(() => window.doorleaf.storage.writeCount);
}

function listReminderTexts(app) {
  return app.page.evaluate(async () => (await window.doorleaf.notifications.listPending()).map(({ body }) => body));
}

test(
  "a backup returns all calls, days and notes after a reinstall",
  { tag: "@acceptance" },
  async ({ app, productionServer }) => {
    await makeFirstBackup(app, productionServer);
    const expectedShards = await readRecordShards(app);

    await reinstallApp(app, productionServer);
    expect(await readRecordShards(app)).toEqual({});
    await app.tapElements("restore-button");
    await signIn(app, productionServer);
    await app.tapElements("restore-confirm");
    await expect(app.getText("Backup restored")).toBeVisible();

    expect(await readRecordShards(app)).toEqual(expectedShards);
    await expect.poll(() => listReminderTexts(app)).toContain("Meet the group at the Kingdom Hall");
    await app.tapElements("tab-calendar");
    await expect(app.getText("Bring the large-print Bible")).toBeVisible();
    await app.tapElements("tab-calls");
    await expect(app.getElement("call-row").filter({ hasText: "Nadia Haddad" })).toBeVisible();
  },
);

test(
  "an offline backup shows its message and changes no data",
  { tag: "@acceptance" },
  async ({ app, context, productionServer }) => {
    await makeFirstBackup(app, productionServer);
    const initialWriteCount = await getWriteCount(app);

    await app.page.unrouteAll();
    await context.setOffline(true);
    await app.tapElements("backup-now-button");

    await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
    expect(await getWriteCount(app)).toBe(initialWriteCount);
  },
);

test("an offline backup while signed out shows its message before any prompt", async ({ app, context, devServer }) => {
  await app.openApp({ seed: "sample", api: devServer.url });
  await app.tapElements("tab-settings");

  await context.setOffline(true);
  await app.tapElements("backup-now-button");

  await expect(app.page.getByRole("dialog")).toContainText(OFFLINE_MESSAGE);
});

for (const { name, backup, expectedMessage } of [
  { name: "the body {}", backup: createBackupFixture({}), expectedMessage: "This isn't a Doorleaf backup" },
  {
    name: "schemaVersion 99",
    backup: createBackupFixture({ schemaVersion: 99 }, { schemaVersion: 99 }),
    expectedMessage: "Update Doorleaf first",
  },
]) {
  test(`a backup with ${name} is rejected with its cause and changes no data`, async ({ app, productionServer }) => {
    await postJson(`${productionServer.url}/backups`, backup, await signInOverHttp(productionServer, EMAIL));
    await app.openApp({ seed: "sample", api: productionServer.url });
    const expectedShards = await readRecordShards(app);

    await app.tapElements("tab-settings", "restore-button");
    await signIn(app, productionServer);

    await expect(app.getText(expectedMessage)).toBeVisible();
    expect(await readRecordShards(app)).toEqual(expectedShards);
  });
}

test("ten years of records return from a password-protected backup", async ({ app, productionServer }) => {
  await makeFirstBackup(app, productionServer, { seed: "large", hasPassword: true });
  const expectedShards = await readRecordShards(app);

  await reinstallApp(app, productionServer);
  await app.tapElements("restore-button");
  await signIn(app, productionServer);
  await enterPassword(app);
  await app.tapElements("restore-confirm");

  await expect(app.getText("Backup restored")).toBeVisible();
  expect(await readRecordShards(app)).toEqual(expectedShards);
});

test("a week-old change is backed up from Calendar, and later ones automatically", async ({
  app,
  productionServer,
}) => {
  const openAppOn = (date) => app.openApp({ seed: "sample", api: productionServer.url, now: `${date}T09:41:00-08:00` });
  await openAppOn("2027-01-14");
  await expect(app.getElement("backup-prompt")).toBeHidden();

  await openAppOn("2027-01-21");
  await app.tapElements("backup-prompt", "backup-intro-continue");
  await signIn(app, productionServer);
  await app.tapElements(
    "backup-password-decline",
    "automatic-backup-offer",
    "edit-day-button",
    "editor-preset-60",
    "save-button",
  );
  await expect(app.getElement("day-editor-screen")).toBeHidden();
  const expectedShards = await readRecordShards(app);

  await openAppOn("2027-01-22");
  await app.tapElements("tab-settings");
  await expect(app.getElement("backup-card")).toContainText("Backed up today");

  await reinstallApp(app, productionServer);
  await app.tapElements("restore-button");
  await signIn(app, productionServer);
  await app.tapElements("restore-confirm");
  await expect(app.getText("Backup restored")).toBeVisible();
  expect(await readRecordShards(app)).toEqual(expectedShards);
});

test("a 401 asks for a code, and then the backup continues", async ({ app, productionServer }) => {
  await makeFirstBackup(app, productionServer);
  await app.page.evaluate(() => window.doorleaf.secureStorage.setItem("doorleaf.session-token", "expired"));

  await app.tapElements("backup-now-button");
  await enterCode(app, productionServer);

  await expect(app.getText("Already backed up")).toBeVisible();
});

test("a saved file restores a new install without a request", async ({ app, devServer }) => {
  await app.openApp({ seed: "sample", api: devServer.url });
  await app.tapElements("tab-settings", "backup-link", "backup-file-save-row");
  await choosePassword(app);
  const sharedContent = await app.page.waitForFunction(() => {
    const { files, sharing } = window.doorleaf;
    return sharing.sharedFiles[0] && new TextDecoder().decode(files.contentsByUri.get(sharing.sharedFiles[0].uri));
  });
  const content = await sharedContent.jsonValue();
  const expectedShards = await readRecordShards(app);

  await reinstallApp(app, devServer);
  await app.tapElements("backup-link");
  await restoreFromFile(app, content);
  await enterPassword(app);
  await app.tapElements("restore-confirm");

  await expect(app.getText("Backup restored")).toBeVisible();
  expect(await readRecordShards(app)).toEqual(expectedShards);
  expect(await app.page.evaluate(() => window.doorleaf.network.requests)).toEqual([]);
});
