import { signInOverHttp } from "@/server/__tests__/support/api-client";

import { test } from "../support/api-server";
import { captureScreen } from "../support/screenshot";

const EMAIL = "ruth@example.org";

test("account deletion page", async ({ app, page, devServer }) => {
  async function submitField(name: string, value: string) {
    await page.locator(`#${name}`).fill(value);
    await Promise.all([page.waitForEvent("load"), page.keyboard.press("Enter")]);
  }

  await signInOverHttp({ url: devServer.url, smtp: devServer }, EMAIL);
  await page.goto(`${devServer.url}/delete-account`);
  await captureScreen(app, "web-delete-account");
  await submitField("email", EMAIL);
  await captureScreen(app, "web-delete-account-code");
  await submitField("code", "not a code");
  await captureScreen(app, "web-delete-account-wrong-code");
  await submitField("code", devServer.getSignInCode(EMAIL));
  await captureScreen(app, "web-delete-account-done");
});
