import type { AreaKind, LineKind, PointKind, RoadKind } from "./features";

export type Tags = Partial<Record<string, string>>;

/** The first rule that matches decides the kind. */
type TagRule<Kind> = [kind: Kind, key: string, values: string[]];

const ROAD_RULES: TagRule<RoadKind>[] = [
  ["motorway", "highway", ["motorway", "trunk"]],
  ["primary", "highway", ["primary"]],
  ["secondary", "highway", ["secondary", "motorway_link", "trunk_link", "primary_link"]],
  ["tertiary", "highway", ["tertiary", "secondary_link", "tertiary_link"]],
  ["street", "highway", ["residential", "unclassified", "living_street", "road"]],
  ["service", "highway", ["service", "pedestrian", "busway"]],
  ["path", "highway", ["footway", "path", "cycleway", "bridleway", "steps", "track"]],
];

const LINE_RULES: TagRule<LineKind>[] = [
  ...ROAD_RULES,
  ["river", "waterway", ["river", "canal"]],
  ["stream", "waterway", ["stream"]],
  ["railway", "railway", ["rail", "light_rail", "subway", "narrow_gauge"]],
  ["runway", "aeroway", ["runway"]],
];

const AREA_RULES: TagRule<AreaKind>[] = [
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

const PLACE_RULES: TagRule<PointKind>[] = [
  ["city", "place", ["city"]],
  ["town", "place", ["town"]],
  ["village", "place", ["village"]],
  ["suburb", "place", ["suburb", "borough"]],
  ["neighborhood", "place", ["neighbourhood", "quarter", "hamlet"]],
];

const LANDMARK_RULES: TagRule<PointKind>[] = [
  ["landmark", "railway", ["station", "halt"]],
  ["landmark", "amenity", ["school", "college", "university", "hospital", "library", "townhall"]],
  ["landmark", "amenity", ["place_of_worship", "community_centre", "marketplace", "post_office"]],
  ["landmark", "shop", ["supermarket", "mall"]],
];

/** Every key that the build reads. The parser drops the others, which saves memory. */
export const TAG_KEYS = [
  ...[...LINE_RULES, ...AREA_RULES, ...PLACE_RULES, ...LANDMARK_RULES].map(([, key]) => key),
  ...["type", "name", "name:en", "area", "building", "tunnel", "footway", "service"],
  ...["housenumber", "street", "place", "city", "postcode", "interpolation"].map((field) => `addr:${field}`),
];

/** The scripts that the label font covers. */
const DRAWABLE_TEXT = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\p{Script=Inherited}]+$/u;

function matchRules<Kind>(rules: TagRule<Kind>[], tags: Tags): Kind | undefined {
  return rules.find(([, key, values]) => values.includes(tags[key] ?? ""))?.[0];
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== "no";
}

export function getRoadKind(tags: Tags): RoadKind | undefined {
  return matchRules(ROAD_RULES, tags);
}

export function getLineKind(tags: Tags): LineKind | undefined {
  const isUnderground = isTagSet(tags.tunnel) && !tags.highway;
  const isPartOfStreet = tags.footway === "sidewalk" || tags.footway === "crossing";
  const isSiding = isTagSet(tags.railway) && isTagSet(tags.service);
  return tags.area === "yes" || isUnderground || isPartOfStreet || isSiding ? undefined : matchRules(LINE_RULES, tags);
}

export function getAreaKind(tags: Tags): AreaKind | undefined {
  if (isTagSet(tags.building)) return "building";
  const kind = matchRules(AREA_RULES, tags);
  const isLineByDefault = kind === "pier" || kind === "plaza";
  return isLineByDefault && tags.area !== "yes" && tags.type !== "multipolygon" ? undefined : kind;
}

export function getPlaceKind(tags: Tags): PointKind | undefined {
  return matchRules(PLACE_RULES, tags);
}

export function getLandmarkKind(tags: Tags): PointKind | undefined {
  return matchRules(LANDMARK_RULES, tags);
}

/** Returns the local name, or the English one when the label font lacks the local name's script. */
export function getLabelText(tags: Tags): string | undefined {
  return [tags.name, tags["name:en"]].find((name) => name && DRAWABLE_TEXT.test(name))?.normalize();
}
