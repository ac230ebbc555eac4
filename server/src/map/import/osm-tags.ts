import type { FeatureKind } from "../features";

export type Tags = Partial<Record<string, string>>;

/** The first rule that matches decides the kind. */
type TagRule = [kind: FeatureKind, key: string, values: string[]];

const ROAD_RULES: TagRule[] = [
  ["motorway", "highway", ["motorway", "trunk"]],
  ["primary", "highway", ["primary"]],
  ["secondary", "highway", ["secondary", "motorway_link", "trunk_link", "primary_link"]],
  ["tertiary", "highway", ["tertiary", "secondary_link", "tertiary_link"]],
  ["street", "highway", ["residential", "unclassified", "living_street", "road"]],
  ["service", "highway", ["service", "pedestrian", "busway"]],
  ["path", "highway", ["footway", "path", "cycleway", "bridleway", "steps", "track"]],
];

const LINE_RULES: TagRule[] = [
  ...ROAD_RULES,
  ["river", "waterway", ["river", "canal"]],
  ["stream", "waterway", ["stream"]],
  ["railway", "railway", ["rail", "light_rail", "subway", "narrow_gauge"]],
  ["runway", "aeroway", ["runway"]],
];

const AREA_RULES: TagRule[] = [
  ["water", "natural", ["water"]],
  ["water", "waterway", ["riverbank", "dock"]],
  ["water", "landuse", ["reservoir", "basin"]],
  ["wood", "natural", ["wood", "scrub"]],
  ["wood", "landuse", ["forest", "orchard"]],
  ["park", "leisure", ["park", "garden", "golf_course", "pitch", "playground", "common", "recreation_ground"]],
  ["park", "landuse", ["grass", "meadow", "cemetery", "recreation_ground", "village_green", "allotments"]],
  ["campus", "amenity", ["school", "college", "university", "hospital"]],
  ["campus", "natural", ["beach"]],
  ["pier", "man_made", ["pier"]],
  ["plaza", "highway", ["pedestrian"]],
];

const PLACE_RULES: TagRule[] = [
  ["city", "place", ["city"]],
  ["town", "place", ["town"]],
  ["village", "place", ["village"]],
  ["suburb", "place", ["suburb", "borough"]],
  ["neighborhood", "place", ["neighbourhood", "quarter", "hamlet"]],
];

const LANDMARK_RULES: TagRule[] = [
  ["landmark", "railway", ["station", "halt"]],
  ["landmark", "amenity", ["school", "college", "university", "hospital", "library", "townhall"]],
  ["landmark", "amenity", ["place_of_worship", "community_centre", "marketplace", "post_office"]],
  ["landmark", "shop", ["supermarket", "mall"]],
];

function formatTagFilters(rules: TagRule[]): string[] {
  return rules.map(([, key, values]) => `${key}=${values.join()}`);
}

/** The configuration of `osmium export`: which closed ways are lines or areas, and every key that is read. */
export const EXPORT_CONFIG = {
  attributes: { type: true, id: true },
  linear_tags: [...formatTagFilters(LINE_RULES), "natural=coastline", "addr:interpolation"],
  area_tags: [...formatTagFilters([...AREA_RULES, ...LANDMARK_RULES]), "building", "addr:housenumber"],
  include_tags: [
    ...[...LINE_RULES, ...AREA_RULES, ...PLACE_RULES, ...LANDMARK_RULES].map(([, key]) => key),
    ...["name", "name:en", "area", "building", "tunnel", "footway", "service"],
    ...["housenumber", "street", "place", "city", "postcode", "interpolation"].map((field) => `addr:${field}`),
  ],
};

const SETTLEMENT_TYPES = ["city", "town", "village", "hamlet"];

/** The scripts that the label font covers. */
const DRAWABLE_TEXT = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\p{Script=Inherited}]+$/u;

function matchRules(rules: TagRule[], tags: Tags): FeatureKind | undefined {
  return rules.find(([, key, values]) => values.includes(tags[key] ?? ""))?.[0];
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== "no";
}

export function getRoadKind(tags: Tags): FeatureKind | undefined {
  return matchRules(ROAD_RULES, tags);
}

export function getLineKind(tags: Tags): FeatureKind | undefined {
  const isUnderground = isTagSet(tags.tunnel) && !tags.highway;
  const isPartOfStreet = tags.footway === "sidewalk" || tags.footway === "crossing";
  const isSiding = isTagSet(tags.railway) && isTagSet(tags.service);
  return tags.area === "yes" || isUnderground || isPartOfStreet || isSiding ? undefined : matchRules(LINE_RULES, tags);
}

export function getAreaKind(tags: Tags): FeatureKind | undefined {
  if (isTagSet(tags.building)) return "building";
  const kind = matchRules(AREA_RULES, tags);
  const isLineByDefault = kind === "pier" || kind === "plaza";
  return isLineByDefault && tags.area !== "yes" && tags["@type"] !== "relation" ? undefined : kind;
}

export function getPlaceKind(tags: Tags): FeatureKind | undefined {
  return matchRules(PLACE_RULES, tags);
}

export function isSettlement(tags: Tags): boolean {
  return tags.name !== undefined && SETTLEMENT_TYPES.includes(tags.place ?? "");
}

export function getLandmarkKind(tags: Tags): FeatureKind | undefined {
  return matchRules(LANDMARK_RULES, tags);
}

/** Returns the local name, or the English one when the label font lacks the local name's script. */
export function getLabelText(tags: Tags): string | undefined {
  return [tags.name, tags["name:en"]].find((name) => name && DRAWABLE_TEXT.test(name))?.normalize();
}
