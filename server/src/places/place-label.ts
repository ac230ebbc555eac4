import { MAX_ADDRESS_LENGTH } from "@/schemas/limits";
import type { Place, StreetPlace } from "@/schemas/places-api";

import type { Address, Street } from "./place-repository";
import type { Unit } from "./query-variants";

function joinParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function addUnit(streetLine: string, unit: Unit | undefined): string {
  if (!unit) return streetLine;
  return unit.isLeading ? `${unit.text}, ${streetLine}` : `${streetLine} ${unit.text}`;
}

/** Returns "7 Orchard Lane Apt 5, Wrenfield 89000" or "Hauptstraße 7, 10115 Berlin". */
function formatLabel(
  { name, locality, isNumberFirst }: Street,
  { houseNumber, postcode }: Pick<Address, "houseNumber" | "postcode">,
  unit: Unit | undefined,
): string {
  const streetParts = isNumberFirst ? [houseNumber, name] : [name, houseNumber];
  const areaParts = isNumberFirst ? [locality, postcode] : [postcode, locality];
  const label = joinParts([addUnit(joinParts(streetParts, " "), unit), joinParts(areaParts, " ")], ", ");
  return label.slice(0, MAX_ADDRESS_LENGTH);
}

export function createAddressPlace(street: Street, address: Address, unit?: Unit): Place {
  const { houseNumber, lat, lng } = address;
  return { label: formatLabel(street, address, unit), lat, lng, isExact: houseNumber !== "" };
}

/** The label keeps `typedNumber`, which the data lacks, so that selecting the place does not erase it. */
export function createApproximatePlace(street: Street, typedNumber = "", unit?: Unit): Place {
  const { postcode, lat, lng } = street;
  return { label: formatLabel(street, { houseNumber: typedNumber, postcode }, unit), lat, lng, isExact: false };
}

export function convertToStreetPlace({ name, locality, isNumberFirst, lat, lng }: Street): StreetPlace {
  return { name, locality, isNumberFirst, lat, lng };
}
