import {
  changeRecords,
  createBackupContext,
  dismissPrompt,
  downloadLatestBackup,
  getDeviceState,
  getUserRecords,
  listServerBackups,
  RECORDS,
} from "@/__tests__/support/backup-context";
import { createBackupServer, EMAIL, respondWithCaptivePortal } from "@/__tests__/support/backup-server";
import { createCallFixture, createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { NOW, restartContext } from "@/__tests__/support/test-context";
import { MAX_SNAPSHOT_BYTES } from "@/schemas/backup-api";
import { backUpToServer } from "@/services/backup/manual-backup";
import { restoreLatestBackup } from "@/services/backup/restore";
import { deleteCall } from "@/services/calls";
import { saveNote } from "@/services/notes";
import { updateDeviceState } from "@/services/settings";
import { CancellationError } from "@/utils/common/task-progress";
import { putNote } from "@/utils/notes/notes";

const OFFLINE = { ok: false, reason: "offline" };

let server;
let context;

beforeEach(async () => {
  server = await createBackupServer();
  context = await createBackupContext(server, { records: RECORDS });
});

async function backUpWithLostResponse() {
  server.interceptOnce("POST /backups", (forwardRequest) =>
    forwardRequest().then(() => Promise.reject(new Error("ECONNRESET"))),
  );
  expect(await backUpToServer(context)).toEqual(OFFLINE);
}

test("stores the time and counts of a completed backup", async () => {
  await backUpToServer(context);
  expect(getDeviceState(context).lastBackup).toMatchObject({
    createdAt: new Date(NOW).toISOString(),
    counts: { calls: 1, visits: 1, days: 2, notes: 1 },
  });
});

test("explains only the first backup, also to a user who signed in through Restore", async () => {
  await restoreLatestBackup(context);
  await backUpToServer(context);
  await backUpToServer(context);
  expect(context.prompts.explainBackup).toHaveBeenCalledTimes(1);
});

test("measures sizeBytes in UTF-8", async () => {
  await saveNote(context, createNoteFixture({ text: "語".repeat(100) }));
  await backUpToServer(context);
  const { meta, body } = await downloadLatestBackup(context);
  expect(meta.sizeBytes).toBe(Buffer.byteLength(JSON.stringify(body)));
});

test("rejects a snapshot over the limit before uploading", async () => {
  const { getState } = context.recordStore;
  const note = createNoteFixture({ text: "x".repeat(MAX_SNAPSHOT_BYTES) });
  jest.spyOn(context.recordStore, "getState").mockImplementation(() => putNote(getState(), note));
  expect(await backUpToServer(context)).toEqual({ ok: false, reason: "tooLarge" });
  expect(context.adapters.network.requests).not.toContain("POST /backups");
});

describe("without a connection", () => {
  test("fails before any sign-in prompt or write", async () => {
    const { network, storage } = context.adapters;
    const initialWriteCount = storage.writeCount;
    network.isOffline = true;
    expect(await backUpToServer(context)).toEqual(OFFLINE);
    expect(context.prompts.signIn).not.toHaveBeenCalled();
    expect(storage.writeCount).toBe(initialWriteCount);
  });

  test.each(["GET /backups", "POST /backups"])(
    "keeps the last backup when a captive portal answers %s",
    async (route) => {
      await backUpToServer(context);
      await changeRecords(context);
      const { lastBackup } = getDeviceState(context);
      server.interceptOnce(route, respondWithCaptivePortal);
      expect(await backUpToServer(context)).toEqual(OFFLINE);
      expect(getDeviceState(context).lastBackup).toBe(lastBackup);
    },
  );
});

describe("after a lost response", () => {
  test("stores one backup when retried after a restart", async () => {
    await backUpWithLostResponse();
    await backUpToServer({ ...context, ...(await restartContext(context)) });
    expect(await listServerBackups(context)).toHaveLength(1);
  });

  test("stores the changes made before the retry", async () => {
    await backUpWithLostResponse();
    await saveNote(context, createNoteFixture({ text: "Study with Nadja" }));
    await backUpToServer(context);
    expect((await downloadLatestBackup(context)).body.notes[0].text).toBe("Study with Nadja");
  });

  test("becomes the latest backup although another phone backed up in between", async () => {
    await backUpWithLostResponse();
    const otherContext = await createBackupContext(server);
    await changeRecords(otherContext);
    await backUpToServer(otherContext);
    await backUpToServer(context);
    expect((await downloadLatestBackup(context)).meta.installId).toBe(getDeviceState(context).installId);
  });
});

describe("after a 401", () => {
  test("asks for a code and continues the upload", async () => {
    server.interceptOnce("POST /backups", async () => ({ status: 401, headers: {}, data: "" }));
    await backUpToServer(context);
    expect(context.prompts.renewSession).toHaveBeenCalledWith(EMAIL);
    expect(await listServerBackups(context)).toHaveLength(1);
  });

  test("fails when the new token is rejected too", async () => {
    await server.setMode("refuse");
    expect(await backUpToServer(context)).toEqual({ ok: false, reason: "unauthorized" });
  });
});

describe("the conflict check against the latest backup", () => {
  test("asks nothing for a repeat from the same install", async () => {
    await backUpToServer(context);
    await backUpToServer(context);
    expect(context.prompts.resolveConflict).not.toHaveBeenCalled();
  });

  test("restores instead of uploading when a new install chooses Restore", async () => {
    await backUpToServer(context);
    const newContext = await createBackupContext(server);
    newContext.prompts.resolveConflict.mockResolvedValue("restore");
    await backUpToServer(newContext);
    expect(getUserRecords(newContext)).toEqual(getUserRecords(context));
    expect(await listServerBackups(context)).toHaveLength(1);
  });

  test("asks nothing once the new install has restored that backup", async () => {
    await backUpToServer(context);
    const newContext = await createBackupContext(server);
    await restoreLatestBackup(newContext);
    await backUpToServer(newContext);
    expect(newContext.prompts.resolveConflict).not.toHaveBeenCalled();
  });

  test("asks again after that restore was undone", async () => {
    await backUpToServer(context);
    const newContext = await createBackupContext(server, { records: RECORDS });
    await (await restoreLatestBackup(newContext)).undo();
    await backUpToServer(newContext);
    expect(newContext.prompts.resolveConflict).toHaveBeenCalledWith(expect.objectContaining({ cause: "otherInstall" }));
  });

  test("asks when the latest backup is over twice the size", async () => {
    const call = createCallFixture({ notes: "x".repeat(5000) });
    context = await createBackupContext(server, {
      records: createRecordsFixture({ calls: [call], notes: [createNoteFixture()] }),
    });
    await backUpToServer(context);
    await deleteCall(context, call.id);
    await backUpToServer(context);
    expect(context.prompts.resolveConflict).toHaveBeenCalledWith(expect.objectContaining({ cause: "muchLarger" }));
  });
});

describe("with quarantined data", () => {
  beforeEach(() => updateDeviceState(context, { hasQuarantinedData: true }));

  test("uploads nothing when the warning is dismissed", async () => {
    context.prompts.confirmIncompleteBackup = dismissPrompt;
    await expect(backUpToServer(context)).rejects.toThrow(CancellationError);
    expect(await listServerBackups(context)).toEqual([]);
  });

  test("warns only until a backup has completed", async () => {
    await backUpWithLostResponse();
    await backUpToServer(context);
    await backUpToServer(context);
    expect(context.prompts.confirmIncompleteBackup).toHaveBeenCalledTimes(2);
  });
});
