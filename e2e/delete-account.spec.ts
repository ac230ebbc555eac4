import { createBackupFixture, postJson, signInOverHttp } from "@/server/__tests__/support/api-client";
import { queryRows } from "@/server/__tests__/support/temporary-database";

import { test } from "./support/api-server";
import { expect } from "./support/app-page";

const EMAIL = "ruth@example.org";

test("the web page deletes an account and its backups with the e-mailed code", async ({ page, productionServer }) => {
  const { url, database, getSignInCode } = productionServer;
  await postJson(`${url}/backups`, createBackupFixture(), await signInOverHttp(productionServer, EMAIL));

  await page.goto(`${url}/delete-account`);
  await page.getByLabel("E-mail address").fill(EMAIL);
  await page.getByRole("button", { name: "Send code" }).tap();
  await expect(page.getByRole("heading")).toHaveText("Check your inbox");
  await page.getByLabel("8-digit code").fill(getSignInCode(EMAIL));
  await page.getByRole("button", { name: "Delete account and backups" }).tap();

  await expect(page.getByRole("heading")).toHaveText("Your account is deleted");
  expect(await queryRows(database.url, "select id from accounts union select id from backups")).toEqual([]);
});
