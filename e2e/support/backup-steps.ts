import type { ApiServer } from "./api-server";
import { expect, type AppPage } from "./app-page";

export const EMAIL = "ruth@example.com";
const PASSWORD = "olive tree by the gate";

export async function requestCode(app: AppPage) {
  await app.fillField("backup-email-input", EMAIL);
  await app.tapElements("backup-email-submit");
  await expect(app.getElement("backup-code-input")).toBeVisible();
}

export async function enterCode(app: AppPage, server: ApiServer) {
  await expect(app.getElement("backup-code-input")).toBeVisible();
  await app.fillField("backup-code-input", server.getSignInCode(EMAIL));
}

export async function signIn(app: AppPage, server: ApiServer) {
  await requestCode(app);
  await enterCode(app, server);
}

export async function choosePassword(app: AppPage) {
  await app.fillField("backup-password-input", PASSWORD);
  await app.fillField("backup-password-repetition", PASSWORD);
  await app.tapElements("backup-password-submit");
}

export async function enterPassword(app: AppPage, password = PASSWORD) {
  await app.fillField("backup-unlock-input", password);
  await app.tapElements("backup-unlock-submit");
}

export async function waitForBackup(app: AppPage) {
  await expect(app.getElement("backup-now-button")).toBeEnabled({ timeout: 60_000 });
  await expect(app.getElement("snackbar")).toBeVisible();
}

/** Opens the app on `seed`, signs in and backs up. */
export async function makeFirstBackup(app: AppPage, server: ApiServer, { seed = "sample", hasPassword = false } = {}) {
  await app.openApp({ seed, api: server.url });
  await app.tapElements("tab-settings", "backup-now-button", "backup-intro-continue");
  await signIn(app, server);
  await (hasPassword ? choosePassword(app) : app.tapElements("backup-password-decline"));
  await waitForBackup(app);
}

/** Deletes the app's storage, keeps its keychain items as iOS does, and opens Settings. */
export async function reinstallApp(app: AppPage, server: ApiServer) {
  await app.page.evaluate(async () => {
    const { storage } = window.doorleaf;
    await storage.multiRemove(await storage.getAllKeys());
  });
  await app.openApp({ seed: "empty", api: server.url });
  await app.tapElements("tab-settings");
}

export async function restoreFromFile(app: AppPage, content: string) {
  await app.chooseFile("backup-file-restore-row", "backup.json", content);
}
