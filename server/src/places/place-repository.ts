import type { Coordinates } from "@/schemas/call";
import type { Bounds } from "@/schemas/tile-pack";

/** One street in one locality, or the part of it that one import holds. Its coordinates are a point on it. */
export interface Street extends Coordinates {
  id: number;
  name: string;
  locality: string | null;
  /** Null unless the whole street has one postcode. */
  postcode: string | null;
  isNumberFirst: boolean;
}

export interface Address extends Coordinates {
  streetId: number;
  /** Empty for a point on the street itself. */
  houseNumber: string;
  /** The first digits of `houseNumber`: "12" for "12B". */
  baseNumber: string;
  postcode: string | null;
}

export interface IndexedStreet {
  street: Omit<Street, "id">;
  /** What a `SearchTerm` is compared with. No token contains a quote or a backslash. */
  tokens: string[];
  addresses: Omit<Address, "streetId">[];
}

export interface RegionIndex {
  regionId: string;
  streets: IndexedStreet[];
  /** The distinct words that a typo can be corrected to. */
  vocabulary: string[];
}

/** Matches a street that has one of `tokens`, or a token that starts with one of `prefixes`. Never empty. */
export interface SearchTerm {
  tokens: string[];
  prefixes: string[];
}

/** Storage and index look-ups only. Parsing, typo correction and ranking are above this interface. */
export interface PlaceRepository {
  /** Atomically replaces everything stored under `region.regionId`. */
  replaceRegion: (region: RegionIndex) => Promise<void>;
  /** Returns the streets that match every term, nearest to `position` first, or else shortest name first. */
  findStreets: (terms: SearchTerm[], limit: number, position?: Coordinates) => Promise<Street[]>;
  findStreet: (streetId: number) => Promise<Street | undefined>;
  /** Without `baseNumber`, returns all addresses of the streets. */
  findAddresses: (streetIds: number[], baseNumber?: string) => Promise<Address[]>;
  findAddressesInBounds: (bounds: Bounds) => Promise<Address[]>;
  /** Returns the address that is nearest in degrees, at any distance. */
  findNearestAddress: (position: Coordinates) => Promise<Address | undefined>;
  /** Returns those of `prefixes` that a word of the vocabulary starts with. */
  filterKnownPrefixes: (prefixes: string[]) => Promise<string[]>;
}
