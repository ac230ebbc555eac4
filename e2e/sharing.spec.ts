import { CALL_FILE_TEXT } from "@/__tests__/support/call-files";

import { AppPage, expect, test } from "./support/app-page";
import { openFileWithApp } from "./support/call-files";

test(
  "a call shared from one device is imported on another with its visits",
  { tag: "@acceptance" },
  async ({ app: sender, browser }) => {
    await sender.openApp({ seed: "sample" });
    await sender.tapElements("tab-calls");
    await sender.fillField("call-search-input", "Nadia");
    await expect(sender.getElement("call-row")).toHaveCount(1);
    await sender.swipeElement("call-row", -240);
    await sender.tapElements("call-action-share", "share-nearby");
    await expect(sender.getElement("share-call-sheet")).toHaveCount(0);
    const fileText = await sender.page.evaluate(async () => {
      const { files, sharing } = window.doorleaf;
      return new TextDecoder().decode(await files.readBytes(sharing.sharedFiles[0].uri));
    });

    const recipientContext = await browser.newContext();
    const recipient = new AppPage(await recipientContext.newPage());
    await recipient.openApp();
    await openFileWithApp(recipient, fileText);
    await recipient.tapElements("receive-import");
    await expect(recipient.getText("Call imported")).toBeVisible();

    await recipient.restartApp();
    await recipient.tapElements("tab-calls");
    await expect(recipient.getElement("call-row")).toHaveText([/Nadia Haddad/]);
    await recipient.tapElements("call-row");
    await expect(recipient.getElement("visit-row")).toHaveText([
      /Bible study.*Lesson 11.*Imported/,
      /Not at home/,
      /Return visit.*Enjoy Life Forever!/,
      /First call.*Is Anyone Listening to Our Prayers\?/,
    ]);
    await recipientContext.close();
  },
);

test("imports a call file chosen in the document picker", async ({ app }) => {
  await app.openApp();
  await app.tapElements("tab-settings");
  await app.tapElements("import-records-link");
  await app.chooseFile("import-file-button", "call-file.json", CALL_FILE_TEXT);
  await app.tapElements("receive-import");
  await expect(app.getElement("call-detail-screen")).toContainText("Zoë Marchetti");
});

test("rejects a truncated call file", async ({ app }) => {
  await app.openApp();
  await openFileWithApp(app, CALL_FILE_TEXT.slice(0, 500));
  await expect(app.getText("This file isn't a valid call")).toBeVisible();
});
