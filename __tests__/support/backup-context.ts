import { backUpToServer } from "@/services/backup/upload";
import { CancellationError } from "@/utils/common/task-progress";

import { createBackupServer, EMAIL, PASSWORD } from "./backup-server";
import { createCallFixture, createNoteFixture, createRecordsFixture } from "./fixtures";
import { createTestContext, TODAY } from "./test-context";

export const RECORDS = createRecordsFixture({
  days: { "2026-12-05": { minutes: 150 }, [TODAY]: { minutes: 60 } },
  notes: [createNoteFixture()],
  calls: [createCallFixture()],
  visits: [{ outcome: "study" }],
});

export const dismissPrompt = () => Promise.reject(new CancellationError());

/** Returns a context connected to `server`, whose mock prompts sign in, decline a password and confirm. */
export async function createBackupContext(server, contextOptions = {}) {
  const context = await createTestContext({ httpClient: server?.createHttpClient(), ...contextOptions });
  const { backupApi } = context.adapters;
  const redeemCode = async (email) => ({
    email,
    token: (await backupApi.createSession(email, server.codes.at(-1))).token,
  });
  const prompts = {
    startStage: jest.fn(() => ({})),
    endStage: jest.fn(),
    explainBackup: jest.fn(),
    signIn: jest.fn(() => backupApi.requestCode(EMAIL, "en").then(() => redeemCode(EMAIL))),
    renewSession: jest.fn(redeemCode),
    confirmIncompleteBackup: jest.fn(),
    resolveConflict: jest.fn().mockResolvedValue("backUp"),
    offerPassword: jest.fn().mockResolvedValue(null),
    choosePassword: jest.fn().mockResolvedValue(PASSWORD),
    askPassword: jest.fn().mockResolvedValue(PASSWORD),
    chooseBackup: jest.fn(async (backups) => backups.at(-1)),
    confirmRestore: jest.fn(),
  };
  return { ...context, prompts, language: "en" };
}

/** Returns a new server, and a signed-in context that has backed up `RECORDS` to it. */
export async function createBackedUpContext() {
  const server = await createBackupServer();
  const context = await createBackupContext(server, { records: RECORDS });
  await backUpToServer(context);
  return { server, context };
}

export function omitDeviceState({ device, ...records }) {
  return records;
}

export function getUserRecords({ recordStore }) {
  return omitDeviceState(recordStore.getState());
}

export function readToken({ adapters }) {
  return adapters.secureStorage.getItem("doorleaf.session-token");
}

export async function listServerBackups(context) {
  return (await context.adapters.backupApi.listBackups(await readToken(context))).backups;
}

export async function downloadLatestBackup(context) {
  return context.adapters.backupApi.downloadBackup(await readToken(context), "latest");
}
