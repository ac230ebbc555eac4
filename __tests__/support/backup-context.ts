import { addChangeTracking } from "@/services/backup/change-tracking";
import { backUpToServer } from "@/services/backup/manual-backup";
import { saveNote } from "@/services/notes";
import { CancellationError } from "@/utils/common/task-progress";

import { createBackupServer, EMAIL, PASSWORD } from "./backup-server";
import { createCallFixture, createNoteFixture, createRecordsFixture } from "./fixtures";
import { createTestContext, restartContext, TODAY } from "./test-context";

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
  const { backupApi, clock } = context.adapters;
  const { email: accountEmail = EMAIL } = contextOptions;
  const redeemCode = async (email) => ({
    email,
    token: (await backupApi.createSession(email, server.getSignInCode(email))).token,
  });
  const prompts = {
    startStage: jest.fn(() => ({})),
    endStage: jest.fn(),
    explainBackup: jest.fn(),
    signIn: jest.fn(() => backupApi.requestCode(accountEmail, "en").then(() => redeemCode(accountEmail))),
    renewSession: jest.fn(redeemCode),
    confirmIncompleteBackup: jest.fn(),
    resolveConflict: jest.fn().mockResolvedValue("backUp"),
    offerPassword: jest.fn().mockResolvedValue(null),
    choosePassword: jest.fn().mockResolvedValue(PASSWORD),
    askPassword: jest.fn().mockResolvedValue(PASSWORD),
    chooseBackup: jest.fn(async (backups) => backups.at(-1)),
    confirmRestore: jest.fn().mockResolvedValue("restore"),
    enableReminders: jest.fn(),
    confirmAccountDeletion: jest.fn(),
  };
  return { ...context, recordStore: addChangeTracking(context.recordStore, clock), prompts, language: "en" };
}

/** Returns the context that a relaunch gives, with the same prompts. */
export async function restartBackupContext(context) {
  const { recordStore } = await restartContext(context);
  return { ...context, recordStore: addChangeTracking(recordStore, context.adapters.clock) };
}

export function getDeviceState({ recordStore }) {
  return recordStore.getState().device;
}

/** Adds a note, so that the records differ from every earlier backup. */
export function changeRecords(context, text = "A change") {
  return saveNote(context, createNoteFixture({ id: context.adapters.generateId(), text }));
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
