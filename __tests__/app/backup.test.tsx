import { act, screen, within } from "@testing-library/react-native";

import backupFile from "@/__tests__/fixtures/v1/backup-file.json";
import snapshot from "@/__tests__/fixtures/v1/snapshot.json";
import { omitDeviceState, RECORDS } from "@/__tests__/support/backup-context";
import { createBackupServer, EMAIL } from "@/__tests__/support/backup-server";
import { setPickedFile } from "@/__tests__/support/device-files";
import { advanceTimers, fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { markSent } from "@/__tests__/support/report-fixtures";
import { NOW } from "@/__tests__/support/test-context";

let server;

beforeEach(async () => {
  // Fastify schedules its own work with these.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  server = await createBackupServer();
});

async function waitForServer() {
  while (server.pendingResponses.size > 0) {
    await act(() => Promise.all(server.pendingResponses));
    await advanceTimers();
  }
  await advanceTimers();
}

async function pressAndWaitForServer(...testIds) {
  for (const testId of testIds) {
    await pressElements(testId);
    await waitForServer();
  }
}

async function openBackupScreen(device = {}) {
  const records = { ...RECORDS, device: { ...RECORDS.device, ...device } };
  const app = await renderApp({ records, httpClient: server.createHttpClient() });
  await pressElements("tab-settings", "backup-link");
  return app;
}

async function openCodeSheet() {
  const app = await openBackupScreen();
  await pressAndWaitForServer("backup-now-button", "backup-intro-continue");
  await fillField("backup-email-input", " Ruth@Example.com ");
  await pressAndWaitForServer("backup-email-submit");
  return app;
}

async function enterCode(text = server.codes.at(-1)) {
  await fillField("backup-code-input", text);
  await waitForServer();
}

async function makeFirstBackup() {
  const app = await openCodeSheet();
  await enterCode();
  await pressAndWaitForServer("backup-password-decline");
  return app;
}

async function openRestoreConfirmation() {
  const app = await openBackupScreen();
  setPickedFile(app.adapters, "backup.json", JSON.stringify({ meta: backupFile.meta, body: snapshot }));
  await pressElements("backup-file-restore-row");
  return app;
}

describe("the first backup", () => {
  test("names the server before anything is sent", async () => {
    const { adapters } = await openBackupScreen();
    await pressAndWaitForServer("backup-now-button");
    expect(screen.getByText(/^To backup\.doorleaf\.example/)).toBeOnTheScreen();
    expect(adapters.network.requests).toEqual(["GET /health"]);
  });

  test("shows its time, counts and address", async () => {
    await makeFirstBackup();
    expect(screen.getByTestId("backup-card")).toHaveTextContent(/Backed up today.*Jan 21, 9:41\sAM · 1 call, 2 days/);
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test("rejects two different passwords", async () => {
    await openCodeSheet();
    await enterCode();
    await fillField("backup-password-input", "olive tree");
    await fillField("backup-password-repetition", "olive trees");
    await pressElements("backup-password-submit");
    expect(screen.getByText("The two passwords aren't the same.")).toBeOnTheScreen();
  });
});

describe("the code sheet", () => {
  test("accepts a pasted sentence", async () => {
    await openCodeSheet();
    await enterCode(`${server.codes[0]} is your Doorleaf code`);
    expect(screen.getByText("Add a password?")).toBeOnTheScreen();
  });

  test("returns to the code that was already sent when reopened", async () => {
    await openCodeSheet();
    await pressAndWaitForServer("sheet-close", "backup-now-button");
    await enterCode(server.codes[0]);
    expect(screen.getByText("Add a password?")).toBeOnTheScreen();
  });

  test("reports a wrong code", async () => {
    await openCodeSheet();
    await enterCode("00000000");
    expect(screen.getByText(/^That code isn't right/)).toBeOnTheScreen();
  });

  test("reports too many attempts", async () => {
    await openCodeSheet();
    for (const digit of "123456") await enterCode(digit.repeat(8));
    expect(screen.getByText(/^Too many wrong tries/)).toBeOnTheScreen();
  });

  test("offers a new code at once for an expired one", async () => {
    await openCodeSheet();
    server.clock.advanceMinutes(11);
    await enterCode();
    expect(screen.getByText(/^That code has expired/)).toBeOnTheScreen();
    expect(screen.getByTestId("backup-code-resend")).toBeEnabled();
  });

  test("offers Sign in again only after an expired code is replaced", async () => {
    await openCodeSheet();
    server.clock.advanceMinutes(11);
    await enterCode();
    expect(screen.queryByTestId("backup-code-submit")).toBeNull();
    await pressAndWaitForServer("backup-code-resend");
    expect(screen.getByTestId("backup-code-submit")).toBeEnabled();
  });

  test("sends a new code only after 30 s", async () => {
    await openCodeSheet();
    expect(screen.queryByTestId("backup-code-resend")).toBeNull();
    await advanceTimers(30_000);
    await pressAndWaitForServer("backup-code-resend");
    expect(server.codes).toHaveLength(2);
  });

  test.each([
    [90, "Try again in 2 minutes."],
    [86_000, "Try again in 24 hours."],
  ])("describes a Retry-After of %i s as %j", async (delaySeconds, expectedText) => {
    await openCodeSheet();
    const rejection = { status: 429, headers: { "retry-after": delaySeconds }, data: { error: "tooManyRequests" } };
    server.interceptOnce("POST /auth/sessions", async () => rejection);
    await enterCode();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("keeps the code when the connection is lost", async () => {
    const { adapters } = await openCodeSheet();
    adapters.network.isOffline = true;
    await enterCode();
    expect(screen.getByText("Backup needs a connection")).toBeOnTheScreen();
    expect(screen.getByTestId("backup-code-input")).toHaveDisplayValue(server.codes[0]);
  });
});

test("Cancel ends an upload and says so", async () => {
  await openCodeSheet();
  await enterCode();
  server.interceptOnce(
    "POST /backups",
    (_forwardRequest, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  await pressAndWaitForServer("backup-password-decline", "backup-cancel");
  expect(screen.getByText("Cancelled. Nothing was changed.")).toBeOnTheScreen();
});

test("a 5xx keeps the offline title and does not blame the connection", async () => {
  await openBackupScreen();
  await server.setMode("fail");
  await pressAndWaitForServer("backup-now-button");
  expect(screen.getByTestId("backup-failure-offline")).toHaveTextContent(
    /Backup needs a connection.*server has a problem/,
  );
});

test("a deletion that was sent offers no Cancel", async () => {
  await makeFirstBackup();
  server.interceptOnce("DELETE /account", () => new Promise(() => {}));
  await pressAndWaitForServer("backup-delete-row", "confirm-accept");
  expect(screen.getByText("Deleting your account…")).toBeOnTheScreen();
  expect(screen.queryByTestId("backup-cancel")).toBeNull();
});

test("deleting the account signs out and clears the last backup", async () => {
  await makeFirstBackup();
  await pressAndWaitForServer("backup-delete-row", "confirm-accept");
  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  expect(screen.getByText("Not signed in")).toBeOnTheScreen();
});

test("Reports offers a backup after a report was sent", async () => {
  await renderApp({ records: markSent(RECORDS, "2026-12", NOW) });
  await pressElements("tab-reports");
  expect(within(screen.getByTestId("reports-screen")).getByRole("button", { name: /^Back up now/ })).toBeOnTheScreen();
});

test("a keychain failure is shown", async () => {
  const { adapters } = await openCodeSheet();
  jest.spyOn(adapters.secureStorage, "setItem").mockRejectedValue(new Error("keychain is unavailable"));
  await enterCode();
  expect(screen.getByText("That didn't work")).toBeOnTheScreen();
});

test("a backup with quarantined data warns that it is incomplete", async () => {
  await openBackupScreen({ hasQuarantinedData: true });
  await pressElements("backup-file-save-row");
  expect(screen.getByText("This backup will be incomplete")).toBeOnTheScreen();
});

describe("a restore", () => {
  test("is confirmed with the date, device and counts", async () => {
    await openRestoreConfirmation();
    expect(screen.getByText(/^Jan 2\d, 2027/)).toBeOnTheScreen();
    expect(screen.getByText(/^iPhone 15/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Calls: 1 on this phone, 2 in the backup")).toBeOnTheScreen();
  });

  test("asks for the permission and schedules the restored reminders", async () => {
    const { notifications } = (await openRestoreConfirmation()).adapters;
    await pressAndWaitForServer("restore-confirm");
    expect(await notifications.listPending()).toMatchObject([{ body: "Study with Nadia" }]);
  });

  test("says that the reminders are off when the permission is denied", async () => {
    const { notifications } = (await openRestoreConfirmation()).adapters;
    notifications.permission.promptResponse = "blocked";
    await pressAndWaitForServer("restore-confirm");
    expect(screen.getByText("Your reminders are off")).toBeOnTheScreen();
  });

  test("closes the editor of a restored call on Undo", async () => {
    await openRestoreConfirmation();
    await pressElements("restore-confirm", "back-button", "tab-calls", "call-row", "edit-call-button", "undo-button");
    expect(screen.queryByTestId("call-editor-screen")).toBeNull();
  });

  test("is reversed by Undo", async () => {
    const { loadStoredRecords } = await openRestoreConfirmation();
    await pressAndWaitForServer("restore-confirm", "undo-button");
    expect(omitDeviceState(await loadStoredRecords())).toEqual(omitDeviceState(RECORDS));
  });

  test("completes after Retry when its write failed", async () => {
    const { storage } = (await openRestoreConfirmation()).adapters;
    storage.shouldFailWrite = () => true;
    await pressAndWaitForServer("restore-confirm");
    storage.shouldFailWrite = () => false;
    await pressAndWaitForServer("confirm-accept");
    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
  });
});
