import type { Place } from "@/schemas/places-api";

import type { Address, Street } from "./place-repository";

function joinParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns "7 Orchard Lane, Wrenfield 89000" or "Hauptstraße 7, 10115 Berlin". */
function formatLabel(
  { name, locality, isNumberFirst }: Street,
  houseNumber: string | undefined,
  postcode: string | null,
): string {
  const streetParts = isNumberFirst ? [houseNumber, name] : [name, houseNumber];
  const areaParts = isNumberFirst ? [locality, postcode] : [postcode, locality];
  return joinParts([joinParts(streetParts, " "), joinParts(areaParts, " ")], ", ");
}

export function createAddressPlace(street: Street, { houseNumber, postcode, lat, lng }: Address): Place {
  return { label: formatLabel(street, houseNumber, postcode), lat, lng, isExact: houseNumber !== "" };
}

/** The label keeps `typedNumber`, which the data lacks, so that selecting the place does not erase it. */
export function createStreetPlace(street: Street, typedNumber?: string): Place {
  return { label: formatLabel(street, typedNumber, street.postcode), lat: street.lat, lng: street.lng, isExact: false };
}
