import { sql, type RawBuilder } from "kysely";

import type { Coordinates } from "@/schemas/call";
import { RADIANS_PER_DEGREE } from "@/utils/common/distance";

import { replaceRegion } from "./postgres-region-import";
import type { Database } from "./tables";
import type { PlaceRepository, SearchTerm } from "../places/place-repository";

const STREET_COLUMNS = ["id", "name", "locality", "postcode", "isNumberFirst", "lat", "lng"] as const;

function formatTsQuery(terms: SearchTerm[]): string {
  return terms
    .map(({ tokens, prefixes }) => [
      ...tokens.map((token) => `'${token}'`),
      ...prefixes.map((prefix) => `'${prefix}':*`),
    ])
    .map((alternatives) => `(${alternatives.join(" | ")})`)
    .join(" & ");
}

/** Grows with the distance from `position`, on a plane that is true to scale there. */
function createDistanceExpression({ lat, lng }: Coordinates): RawBuilder<number> {
  return sql`point((lng - ${lng}) * ${Math.cos(lat * RADIANS_PER_DEGREE)}, lat) <-> point(0, ${lat})`;
}

export function createPostgresPlaceRepository(database: Database): PlaceRepository {
  return {
    replaceRegion: (region) => replaceRegion(database, region),

    findStreets: (terms, limit, position) =>
      database
        .selectFrom("streets")
        .select(STREET_COLUMNS)
        .where(sql<boolean>`tokens @@ ${formatTsQuery(terms)}::tsquery`)
        .orderBy(position ? createDistanceExpression(position) : sql`length(name)`)
        .orderBy("id")
        .limit(limit)
        .execute(),

    findStreet: (streetId) =>
      database.selectFrom("streets").select(STREET_COLUMNS).where("id", "=", streetId).executeTakeFirst(),

    findAddresses: (streetIds, baseNumber) =>
      database
        .selectFrom("addresses")
        .selectAll()
        .where(sql<boolean>`street_id = any(${streetIds})`)
        .$if(baseNumber !== undefined, (query) => query.where("baseNumber", "=", baseNumber ?? ""))
        .execute(),

    findAddressesInBounds: ({ west, south, east, north }) =>
      database
        .selectFrom("addresses")
        .selectAll()
        .where(sql<boolean>`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`)
        .execute(),

    findNearestAddress: ({ lat, lng }) =>
      database
        .selectFrom("addresses")
        .selectAll()
        .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
        .limit(1)
        .executeTakeFirst(),

    async filterKnownPrefixes(prefixes) {
      // One index probe per prefix: if any word starts with it, the first word at or after it does.
      const { rows } = await sql<{ prefix: string }>`
        select prefix from unnest(${prefixes}::text[]) as prefix
        where starts_with((select min(word) from vocabulary where word >= prefix), prefix)
      `.execute(database);
      return rows.map(({ prefix }) => prefix);
    },
  };
}
