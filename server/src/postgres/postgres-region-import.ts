import { sql } from "kysely";

import type { Database } from "./tables";
import type { IndexedStreet, RegionIndex } from "../places/place-repository";

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const STREET_BATCH_SIZE = 1000;

export async function deleteRegion(transaction: Database, regionId: string): Promise<void> {
  const streetIds = transaction.selectFrom("streets").select("id").where("regionId", "=", regionId);
  await transaction.deleteFrom("addresses").where("streetId", "in", streetIds).execute();
  await transaction.deleteFrom("streets").where("regionId", "=", regionId).execute();
  await transaction.deleteFrom("vocabulary").where("regionId", "=", regionId).execute();
}

async function insertStreets(
  transaction: Database,
  regionId: string,
  streets: IndexedStreet[],
  firstId: number,
): Promise<void> {
  const streetRows = streets.map(({ street, tokens }, index) => ({
    ...street,
    id: firstId + index,
    regionId,
    tokens: sql<string>`array_to_tsvector(${tokens}::text[])`,
  }));
  await transaction.insertInto("streets").values(streetRows).execute();

  const streetIds = streets.flatMap(({ addresses }, index) => addresses.map(() => firstId + index));
  const addresses = streets.flatMap((street) => street.addresses);
  await sql`
    insert into addresses (street_id, house_number, base_number, postcode, lat, lng)
    select * from unnest(
      ${streetIds}::integer[],
      ${addresses.map(({ houseNumber }) => houseNumber)}::text[],
      ${addresses.map(({ baseNumber }) => baseNumber)}::text[],
      ${addresses.map(({ postcode }) => postcode)}::text[],
      ${addresses.map(({ lat }) => lat)}::double precision[],
      ${addresses.map(({ lng }) => lng)}::double precision[]
    )
  `.execute(transaction);
}

/** Blocks other imports, which would allocate the same ids. Searches continue on the old rows. */
export async function lockImports(transaction: Database): Promise<void> {
  await sql`lock table streets in exclusive mode`.execute(transaction);
}

/** Adds to the rows that `region.regionId` already has. */
export async function insertRegion(
  transaction: Database,
  { regionId, streets, vocabulary }: RegionIndex,
): Promise<void> {
  const lastStreet = await transaction
    .selectFrom("streets")
    .select("id")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  const firstId = (lastStreet?.id ?? 0) + 1;
  for (let offset = 0; offset < streets.length; offset += STREET_BATCH_SIZE) {
    await insertStreets(transaction, regionId, streets.slice(offset, offset + STREET_BATCH_SIZE), firstId + offset);
  }
  await sql`
    insert into vocabulary (word, region_id) select unnest(${vocabulary}::text[]), ${regionId} on conflict do nothing
  `.execute(transaction);
}

export function replaceRegion(database: Database, region: RegionIndex): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockImports(transaction);
    await deleteRegion(transaction, region.regionId);
    await insertRegion(transaction, region);
    await sql`analyze streets, addresses, vocabulary`.execute(transaction);
  });
}
