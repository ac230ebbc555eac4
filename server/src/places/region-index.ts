import type { AddressFileHeader, AddressRow } from "@/schemas/address-file";
import type { Coordinates } from "@/schemas/call";

import { getBaseNumber, listSearchWords, normalizeName, toAreaToken, toNumberToken } from "./address-tokens";
import { findNearest } from "./nearest";
import type { Address, IndexedStreet, RegionIndex } from "./place-repository";

type StreetRows = [AddressRow, ...AddressRow[]];

function groupRowsByStreet(rows: readonly AddressRow[]): StreetRows[] {
  const groups = new Map<string, StreetRows>();
  for (const row of rows) {
    const key = `${normalizeName(row.street)}\n${normalizeName(row.locality)}`;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

/** Returns the row nearest the centroid. The centroid itself can be far from a curved street. */
function findCentralRow(rows: StreetRows): Coordinates {
  const centroid = {
    lat: rows.reduce((sum, { lat }) => sum + lat, 0) / rows.length,
    lng: rows.reduce((sum, { lng }) => sum + lng, 0) / rows.length,
  };
  return findNearest(rows, centroid) ?? rows[0];
}

function convertRowToAddress({ houseNumber = "", postcode, lat, lng }: AddressRow): Omit<Address, "streetId"> {
  return { houseNumber, baseNumber: getBaseNumber(houseNumber), postcode: postcode ?? null, lat, lng };
}

function indexStreet(rows: StreetRows, isNumberFirst: boolean): IndexedStreet & { words: string[] } {
  const { street: name, locality = null } = rows[0];
  const { lat, lng } = findCentralRow(rows);
  const postcodes = [...new Set(rows.flatMap(({ postcode }) => postcode ?? []))];
  const [postcode = null] = postcodes.length === 1 ? postcodes : [];
  const addresses = rows.map(convertRowToAddress);

  const nameWords = listSearchWords(name);
  const areaWords = [locality ?? "", ...postcodes].flatMap(listSearchWords);
  const numberTokens = addresses.map(({ baseNumber }) => toNumberToken(baseNumber));
  return {
    street: { name, locality, postcode, isNumberFirst, lat, lng },
    addresses,
    tokens: [...new Set([...nameWords, ...areaWords.map(toAreaToken), ...numberTokens])],
    words: [...nameWords, ...areaWords],
  };
}

/** Groups addresses by street. Text search then scans streets, which are far fewer than addresses. */
export function buildRegionIndex({
  header,
  rows,
}: {
  header: Pick<AddressFileHeader, "regionId" | "isNumberFirst">;
  rows: readonly AddressRow[];
}): RegionIndex {
  const streets = groupRowsByStreet(rows).map((streetRows) => indexStreet(streetRows, header.isNumberFirst));
  return { regionId: header.regionId, streets, vocabulary: [...new Set(streets.flatMap(({ words }) => words))] };
}
