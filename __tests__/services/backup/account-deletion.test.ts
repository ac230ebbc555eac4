import {
  createBackedUpContext,
  getUserRecords,
  listServerBackups,
  omitDeviceState,
  RECORDS,
} from "@/__tests__/support/backup-context";
import { respondWithCaptivePortal } from "@/__tests__/support/backup-server";
import { restoreLatestBackup } from "@/services/backup/restore";
import { deleteSecret } from "@/services/backup/secrets";
import { deleteBackups } from "@/services/backup/session";
import { updateDeviceState } from "@/services/settings";

let server;
let context;

beforeEach(async () => {
  ({ server, context } = await createBackedUpContext());
});

test("deletes the server's backups and keeps the records", async () => {
  await deleteBackups(context);
  expect(await restoreLatestBackup(context)).toEqual({ ok: false, reason: "noBackup" });
  expect(getUserRecords(context)).toEqual(omitDeviceState(RECORDS));
});

test("fails as offline when a captive portal answers the deletion", async () => {
  server.interceptOnce("DELETE /account", respondWithCaptivePortal);
  expect(await deleteBackups(context)).toEqual({ ok: false, reason: "offline" });
});

describe("without a stored token", () => {
  beforeEach(() => deleteSecret(context, "token"));

  test("deletes after a sign-in to the confirmed account", async () => {
    expect(await deleteBackups(context)).toEqual({ ok: true, outcome: "deleted" });
  });

  test("deletes nothing after a sign-in to another account", async () => {
    await updateDeviceState(context, { backupEmail: "naomi@example.com" });
    await deleteBackups(context);
    expect(await listServerBackups(context)).toHaveLength(1);
  });
});
