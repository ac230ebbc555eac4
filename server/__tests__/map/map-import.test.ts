import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import { Pool } from "pg";

import { suggestPlaces } from "@/server/src/places/suggest-places";
import { openDatabase } from "@/server/src/postgres/database";
import { BACKUPS_MIGRATION } from "@/server/src/postgres/migrations/001-backups";
import { PLACES_MIGRATION } from "@/server/src/postgres/migrations/002-places";
import { importExtract, removeExtract } from "@/server/src/postgres/postgres-map-import";
import {
  createPostgresMapCacheRepository,
  createPostgresMapDataRepository,
} from "@/server/src/postgres/postgres-map-repositories";
import { createPostgresPlaceRepository } from "@/server/src/postgres/postgres-place-repository";

import { createAddressRow } from "../support/address-fixtures";
import { createTemporaryDatabase } from "../support/temporary-database";

const CELL = { z: 13, x: 1, y: 2 };
const BOUNDS = { west: 4, south: 51, east: 6, north: 53 };

let temporaryDatabase;
let database;
let mapData;

/** Creates the schema of version 1.0, with one address. */
async function createVersion1Database(url) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: new Pool({ connectionString: url }) }) });
  const getMigrations = async () => ({ "001-backups": BACKUPS_MIGRATION, "002-places": PLACES_MIGRATION });
  await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  await sql`
    insert into streets values (1, 'old', 'Mill Road', 'Hays', null, true, 10, 10, array_to_tsvector('{mill,road,@hays,#7}'));
    insert into addresses values (1, '7', '7', null, 10, 10);
  `.execute(db);
  await db.destroy();
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  await createVersion1Database(temporaryDatabase.url);
  database = await openDatabase(temporaryDatabase.url);
  mapData = createPostgresMapDataRepository(database);
});

beforeEach(async () => {
  for (const { name } of await database.selectFrom("mapImports").select("name").distinct().execute())
    await removeExtract(database, name);
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

/** Yields an extract whose one chunk and one street are both `text`. `onEnd` runs before the import commits. */
async function* generateBatches(text, { bounds = BOUNDS, onEnd } = {}) {
  yield { type: "chunks", chunks: [{ cell: CELL, content: Buffer.from(text) }] };
  yield { type: "bounds", bounds, hasCity: false };
  const addressRows = [createAddressRow("1", `${text} Lane`)];
  yield { type: "partition", areas: [{ x: 1, y: 2, name: "" }], addressRows, isNumberFirst: true };
  await onEnd?.();
}

const importText = (name, text, options) => importExtract(database, name, generateBatches(text, options));
const listChunks = async () => (await mapData.findChunks(CELL)).map(String);
const listLabels = async (text) =>
  (await suggestPlaces(createPostgresPlaceRepository(database), text)).map(({ label }) => label);

test("keeps the addresses of a version 1.0 database", async () => {
  await importText("Town", "Old");
  expect(await listLabels("7 mill road")).toEqual(["7 Mill Road, Hays"]);
});

test("names a square without a locality after its extract", async () => {
  await importText("Town", "Old");
  expect(await mapData.findArea(CELL)).toEqual({ name: "Town" });
});

describe("after an import", () => {
  beforeEach(() => importText("Town", "Old"));

  test.each([
    ["replaces it under the same name", "Town", { ...BOUNDS, east: 7 }, ["New"]],
    ["replaces it with the same bounds", "Renamed", BOUNDS, ["New"]],
    ["keeps it under the same name elsewhere", "Town", { ...BOUNDS, west: 40, east: 42 }, ["New", "Old"]],
    ["keeps it as an overlapping neighbour", "Neighbour", { ...BOUNDS, east: 7 }, ["New", "Old"]],
  ])("another %s", async (_description, name, bounds, expectedChunks) => {
    await importText(name, "New", { bounds });
    expect(await listChunks()).toEqual(expectedChunks);
  });

  test("the earlier data is served until its replacement is complete", async () => {
    let dataDuringImport;
    const onEnd = async () => (dataDuringImport = [await listChunks(), await listLabels("1 lane")]);
    await importText("Town", "New", { onEnd });
    expect(dataDuringImport).toEqual([["Old"], ["1 Old Lane, Wrenfield 89000"]]);
  });

  test("a replacement that fails changes nothing", async () => {
    await expect(importText("Town", "New", { onEnd: () => Promise.reject(new Error("failed")) })).rejects.toThrow();
    expect(await listChunks()).toEqual(["Old"]);
  });

  test("a replacement changes the data version", async () => {
    const version = await mapData.getDataVersion();
    await importText("Town", "New");
    expect(await mapData.getDataVersion()).not.toBe(version);
  });

  test("removing it deletes its squares and addresses", async () => {
    await removeExtract(database, "Town");
    expect([await mapData.findArea(CELL), await listLabels("1 lane")]).toEqual([undefined, []]);
  });

  test("removing an unknown name lists the imports", async () => {
    await expect(removeExtract(database, "Twon")).rejects.toThrow('the imports are ["Town"]');
  });
});

test("the cache deletes its oldest entries when it is full", async () => {
  const cache = createPostgresMapCacheRepository(database, 25);
  const keys = ["first", "second", "third"];
  for (const key of keys) await cache.storeEntry(key, { content: Buffer.alloc(10), contentHash: key });
  const entries = await Promise.all(keys.map(cache.findEntry));
  expect(entries.map((entry) => entry?.contentHash)).toEqual([undefined, "second", "third"]);
});
