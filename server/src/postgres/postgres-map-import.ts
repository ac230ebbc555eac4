import { chunk as splitIntoBatches } from "es-toolkit/array/chunk";
import { sql } from "kysely";

import type { Bounds } from "@/schemas/tile-pack";

import { deleteRegion, insertRegion, lockImports } from "./postgres-region-import";
import type { Database } from "./tables";
import type { Chunk } from "../map/feature-chunks";
import type { ExtractBatch, NamedArea } from "../map/import/convert-extract";
import { buildRegionIndex } from "../places/region-index";

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const CHUNK_BATCH_SIZE = 1000;

export interface ImportSummary {
  areaCount: number;
  addressCount: number;
  replacedCount: number;
}

/** The `region_id` of the import's streets. A colon cannot occur in the id of an address file. */
function formatRegionId(importId: number): string {
  return `import:${importId}`;
}

async function deleteImports(transaction: Database, imports: { id: number }[]): Promise<void> {
  for (const { id } of imports) {
    await transaction.deleteFrom("mapChunks").where("importId", "=", id).execute();
    await transaction.deleteFrom("mapAreas").where("importId", "=", id).execute();
    await transaction.deleteFrom("mapImports").where("id", "=", id).execute();
    await deleteRegion(transaction, formatRegionId(id));
  }
}

/**
 * Deletes the earlier imports of the same extract, and returns their number. They have the same bounds, or the same
 * name and overlapping bounds: "georgia-latest.osm.pbf" is both a state and a country.
 */
async function replaceEarlierImports(transaction: Database, id: number, name: string, bounds: Bounds): Promise<number> {
  const box = sql<string>`box(point(${bounds.west}, ${bounds.south}), point(${bounds.east}, ${bounds.north}))`;
  const earlierImports = await transaction
    .selectFrom("mapImports")
    .select("id")
    .where(sql<boolean>`bounds ~= ${box} or (name = ${name} and bounds && ${box})`)
    .execute();
  await deleteImports(transaction, earlierImports);
  await transaction.updateTable("mapImports").set({ bounds: box }).where("id", "=", id).execute();
  return earlierImports.length;
}

async function insertChunks(transaction: Database, importId: number, chunks: Chunk[]): Promise<void> {
  const rows = chunks.map(({ cell: { z, x, y }, content }) => ({ importId, z, x, y, content }));
  for (const batch of splitIntoBatches(rows, CHUNK_BATCH_SIZE))
    await transaction.insertInto("mapChunks").values(batch).execute();
}

async function insertAreas(
  transaction: Database,
  importId: number,
  extractName: string,
  areas: NamedArea[],
): Promise<void> {
  const rows = areas.map(({ x, y, name }) => ({ x, y, importId, name: name || extractName }));
  await transaction.insertInto("mapAreas").values(rows).execute();
}

/** Stores an extract in one transaction. Until it commits, the server answers from the earlier data. */
export function importExtract(
  database: Database,
  name: string,
  batches: AsyncIterable<ExtractBatch>,
): Promise<ImportSummary> {
  return database.transaction().execute(async (transaction) => {
    await lockImports(transaction);
    const { id } = await transaction
      .insertInto("mapImports")
      .values({ name })
      .returning("id")
      .executeTakeFirstOrThrow();
    const summary = { areaCount: 0, addressCount: 0, replacedCount: 0 };

    for await (const batch of batches) {
      if (batch.type === "chunks") {
        await insertChunks(transaction, id, batch.chunks);
      } else if (batch.type === "bounds") {
        summary.replacedCount = await replaceEarlierImports(transaction, id, name, batch.bounds);
      } else {
        const header = { regionId: formatRegionId(id), isNumberFirst: batch.isNumberFirst };
        await insertAreas(transaction, id, name, batch.areas);
        await insertRegion(transaction, buildRegionIndex({ header, rows: batch.addressRows }));
        summary.areaCount += batch.areas.length;
        summary.addressCount += batch.addressRows.filter(({ houseNumber }) => houseNumber).length;
      }
    }

    await sql`analyze streets, addresses, vocabulary, map_areas, map_chunks`.execute(transaction);
    await transaction.deleteFrom("mapCache").execute();
    return summary;
  });
}

/** Deletes the imports called `name`. Throws an error that lists the imports when there is none. */
export function removeExtract(database: Database, name: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockImports(transaction);
    const imports = await transaction.selectFrom("mapImports").select(["id", "name"]).orderBy("name").execute();
    const namedImports = imports.filter((row) => row.name === name);
    if (namedImports.length === 0) {
      throw new Error(
        `no import is called "${name}"; the imports are ${JSON.stringify(imports.map((row) => row.name))}`,
      );
    }
    await deleteImports(transaction, namedImports);
    await transaction.deleteFrom("mapCache").execute();
  });
}
