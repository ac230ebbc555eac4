import { createBackupContext, listServerBackups, RECORDS } from "@/__tests__/support/backup-context";
import { createBackupServer } from "@/__tests__/support/backup-server";
import { deleteSecret } from "@/services/backup/secrets";
import { deleteBackups } from "@/services/backup/session";
import { backUpToServer } from "@/services/backup/upload";
import { updateDeviceState } from "@/services/settings";

describe("deleteBackups without a stored token", () => {
  let context;

  beforeEach(async () => {
    context = await createBackupContext(await createBackupServer(), { records: RECORDS });
    await backUpToServer(context);
    await deleteSecret(context, "token");
  });

  test("deletes after a sign-in to the confirmed account", async () => {
    expect(await deleteBackups(context)).toEqual({ ok: true, outcome: "deleted" });
  });

  test("deletes nothing after a sign-in to another account", async () => {
    await updateDeviceState(context, { backupEmail: "naomi@example.com" });
    await deleteBackups(context);
    expect(await listServerBackups(context)).toHaveLength(1);
  });
});
