import { readFileSync } from "node:fs";
import path from "node:path";

import encryptedBackup from "@/__tests__/fixtures/v1/backup-file.json";
import snapshot from "@/__tests__/fixtures/v1/snapshot.json";
import { openDatabase } from "@/server/src/postgres/database";
import { createPostgresRepositories } from "@/server/src/postgres/postgres-repositories";

import { createBackupFixture, createBearerHeaders } from "./support/api-client";
import { createTestApi, runConcurrently } from "./support/contract";
import { createTemporaryDatabase, queryRows } from "./support/temporary-database";

const DATABASE_DUMP = readFileSync(path.join(__dirname, "fixtures/v1-database.sql"), "utf8");
// What server 1.0 issued and received while it wrote that database.
const HEADERS = createBearerHeaders("fp1ct2D2qY9nGuOSkEpVP_3acXA-IqknRRiBEZ2ln4k");
const OUTSTANDING_CODE = "83335414";
const NOVEMBER_BACKUP = {
  meta: { ...encryptedBackup.meta, id: "7c1d0e52-3f6b-4a59-9d0c-2b8e5a41f7d3", createdAt: "2026-11-21T09:41:00.000Z" },
  body: snapshot,
};
const PLACE = { label: "7 Orchard Lane, Wrenfield", lat: 40.869972, lng: -119.070339, isExact: true };

let temporaryDatabase;
let database;
let api;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  await queryRows(temporaryDatabase.url, DATABASE_DUMP);
  database = await openDatabase(temporaryDatabase.url);
  api = await createTestApi(createPostgresRepositories(database));
});

afterEach(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

describe("a database of server 1.0", () => {
  test("returns its encrypted and its plain backup to its token", async () => {
    expect(await api.getJson("/backups/latest", HEADERS)).toEqual(encryptedBackup);
    expect(await api.getJson(`/backups/${NOVEMBER_BACKUP.meta.id}`, HEADERS)).toEqual(NOVEMBER_BACKUP);
  });

  test("signs in to the same account with its outstanding code", async () => {
    const { token } = (await api.submitCode(OUTSTANDING_CODE)).json();
    expect(await api.getJson("/backups", createBearerHeaders(token))).toEqual({
      backups: [encryptedBackup.meta, NOVEMBER_BACKUP.meta],
    });
  });

  test("keeps its last backup of a month after ten new ones", async () => {
    const { sizeBytes } = NOVEMBER_BACKUP.meta;
    await runConcurrently(10, () => api.uploadBackup(HEADERS, createBackupFixture({}, { sizeBytes })));
    expect((await api.getJson("/backups", HEADERS)).backups.slice(10)).toEqual([NOVEMBER_BACKUP.meta]);
  });

  test("suggests its addresses", async () => {
    expect(await api.getJson("/places/suggest?q=7+orch")).toMatchObject({ places: [PLACE] });
  });

  test("finds its address at a position", async () => {
    expect(await api.getJson(`/places/reverse?lat=${PLACE.lat}&lng=${PLACE.lng}`)).toMatchObject({ place: PLACE });
  });
});
