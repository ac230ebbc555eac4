import type { Place, StreetPlace } from "@/schemas/places-api";

import type { StreetLocation } from "./street-form";

/** A street or building from the address data. */
export interface StreetChoice {
  name: string;
  location: StreetLocation;
}

export function convertStreetPlace({ name, locality, lat, lng, isNumberFirst }: StreetPlace): StreetChoice {
  return { name, location: { lat, lng, isNumberFirst, locality: locality ?? undefined } };
}

/** The label's first part is the building's address, and the rest its locality. */
export function convertPlace({ label, lat, lng }: Place): StreetChoice {
  const [name = label, ...localityParts] = label.split(", ");
  return {
    name,
    location: { lat, lng, isNumberFirst: /^\d/.test(name), locality: localityParts.join(", ") || undefined },
  };
}
