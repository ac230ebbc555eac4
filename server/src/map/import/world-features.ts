import { readFileSync } from "node:fs";

import type { Geometry, Position } from "geojson";
import { clipPolygon } from "lineclip";
import { feature as decodeFeatures, mesh as decodeMesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import { anchorAreaName, createFeature, type Feature, type FeatureKind } from "../features";
import { calculateBox, findLargestRing, getPoint, type Path, projectCoordinates } from "../geometry";
import { COUNTRIES_FILES, LAKES_AND_STATES_FILE } from "../runtime-files";

const OCEAN_LABELS = [
  { name: "Pacific Ocean", lat: 20, lng: -140 },
  { name: "Atlantic Ocean", lat: 28, lng: -42 },
  { name: "Indian Ocean", lat: -22, lng: 80 },
  { name: "Southern Ocean", lat: -60, lng: 20 },
  { name: "Arctic Ocean", lat: 80, lng: -145 },
];

type NaturalEarthTopology<Layer extends string> = Topology<Record<Layer, GeometryCollection<{ name?: string }>>>;

function readTopology<Layer extends string>(moduleName: string): NaturalEarthTopology<Layer> {
  return JSON.parse(readFileSync(require.resolve(moduleName), "utf8")) as NaturalEarthTopology<Layer>;
}

/** A path that crosses the antimeridian continues past the map's edge instead of jumping to the opposite edge. */
function projectPositions(positions: Position[]): Path {
  const path: Path = [];
  for (const [lng = 0, lat = 0] of positions) {
    const [x, y] = projectCoordinates({ lat, lng });
    const previousX = path.at(-1)?.[0] ?? x;
    path.push([x + Math.round(previousX - x), y]);
  }
  return path;
}

/** Antarctica's coast circles the globe, so its ring closes along the south edge of the map. */
function closePolarRing(ring: Path): Path {
  const [startX] = getPoint(ring, 0);
  const [endX] = getPoint(ring, -1);
  return Math.round(endX - startX) === 0 ? ring : [...ring, [endX, 1], [startX, 1]];
}

/** Returns `ring`, and a copy on the opposite side of the map when it extends past the east or west edge. */
function wrapRing(ring: Path): Path[] {
  const [minX, , maxX] = calculateBox([ring]);
  if (minX >= 0 && maxX <= 1) return [ring];
  return [ring, ring.map(([x, y]) => [minX < 0 ? x + 1 : x - 1, y])];
}

function projectPolygons(geometry: Geometry | null): Path[][] {
  if (geometry?.type !== "Polygon" && geometry?.type !== "MultiPolygon") return [];
  const polygons = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map(projectPositions).map(closePolarRing).flatMap(wrapRing));
}

function createAreas<Layer extends string>(
  kind: FeatureKind,
  topology: NaturalEarthTopology<Layer>,
  layer: Layer,
): Feature[] {
  const { features } = decodeFeatures(topology, topology.objects[layer]);
  return features.flatMap(({ geometry }) => projectPolygons(geometry)).map((rings) => createFeature(kind, rings));
}

function createBorders<Layer extends string>(
  kind: FeatureKind,
  topology: NaturalEarthTopology<Layer>,
  layer: Layer,
): Feature[] {
  const { coordinates } = decodeMesh(topology, topology.objects[layer], (first, second) => first !== second);
  return coordinates.map((positions) => createFeature(kind, [projectPositions(positions)]));
}

/** Returns Natural Earth's land, lakes and borders. */
export function loadWorldFeatures(resolution: keyof typeof COUNTRIES_FILES): Feature[] {
  const countries = readTopology<"land" | "countries">(COUNTRIES_FILES[resolution]);
  const lakesAndStates = readTopology<"lakes" | "subunits">(LAKES_AND_STATES_FILE);
  return [
    ...createAreas("worldLand", countries, "land"),
    ...createAreas("worldLake", lakesAndStates, "lakes"),
    ...createBorders("stateBorder", lakesAndStates, "subunits"),
    ...createBorders("countryBorder", countries, "countries"),
  ];
}

export function loadCountries(): Feature[] {
  const topology = readTopology<"countries">(COUNTRIES_FILES.coarse);
  return decodeFeatures(topology, topology.objects.countries).features.map(({ geometry, properties }) =>
    createFeature("country", projectPolygons(geometry).flat(), properties.name),
  );
}

/** Returns the features that carry the names of the oceans and countries. */
export function loadWorldNames(): Feature[] {
  const oceans = OCEAN_LABELS.map((ocean) => createFeature("ocean", [[projectCoordinates(ocean)]], ocean.name));
  const mainlands = loadCountries().map(({ kind, paths, name }) => {
    const visibleRings = paths.map((ring) => clipPolygon(ring, [0, 0, 1, 1]));
    return anchorAreaName(createFeature(kind, [findLargestRing(visibleRings)], name));
  });
  return [...oceans, ...mainlands];
}
