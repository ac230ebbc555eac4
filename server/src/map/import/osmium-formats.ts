// Converts the two text formats that osmium writes: GeoJSON for complete geometries, and OPL for everything else.
import type { Feature as GeoJsonFeature, LineString, MultiPolygon, Point as GeoJsonPoint, Position } from "geojson";

import { type Path, type Point, projectCoordinates } from "../geometry";
import { getAreaKind, type Tags } from "./osm-tags";
import type { Shape } from "./shape";

/** The first letters of "node", "way" and "relation". */
const ELEMENT_TYPES = "nwr";
/** How OPL writes the location of a node that the extract lacks. */
const MISSING_LOCATION_PATTERN = /n-?\d+xy(?:,|$)/;

type ExportedFeature = GeoJsonFeature<GeoJsonPoint | LineString | MultiPolygon, Tags & { "@type": string }>;

function createElementId(type: string, id: string | undefined): number {
  return Math.abs(Number(id)) * ELEMENT_TYPES.length + ELEMENT_TYPES.indexOf(type.charAt(0));
}

function projectPosition([lng = 0, lat = 0]: Position): Point {
  return projectCoordinates({ lat, lng });
}

export function parseExportedShape(line: string): Shape {
  const { geometry, properties: tags } = JSON.parse(line) as ExportedFeature;
  const elementId = createElementId(tags["@type"], tags["@id"]);
  switch (geometry.type) {
    case "Point":
      return { geometryType: "point", tags, elementId, paths: [[projectPosition(geometry.coordinates)]] };
    case "LineString":
      return { geometryType: "line", tags, elementId, paths: [geometry.coordinates.map(projectPosition)] };
    case "MultiPolygon":
      return {
        geometryType: "area",
        tags,
        elementId,
        paths: geometry.coordinates.flat().map((ring) => ring.map(projectPosition)),
      };
  }
}

/** Returns the comma-separated items of the field whose name is `letter`. */
function readOplList(line: string, letter: "T" | "N" | "M"): string[] {
  const field = line.split(" ").find((text) => text.startsWith(letter)) ?? "";
  return field.slice(1).split(",").filter(Boolean);
}

function readOplTags(line: string): Tags {
  const unescapeText = (text: string): string =>
    text.replace(/%([\da-f]+)%/g, (_escape, digits: string) => String.fromCodePoint(parseInt(digits, 16)));
  return Object.fromEntries(readOplList(line, "T").map((tag) => tag.split("=").map(unescapeText))) as Tags;
}

export function parseOplRelation(line: string): { elementId: number; tags: Tags; memberIds: number[] } {
  const parseElementId = (text: string): number => createElementId(text, /\d+/.exec(text)?.[0]);
  return {
    elementId: parseElementId(line),
    tags: readOplTags(line),
    memberIds: readOplList(line, "M").map(parseElementId),
  };
}

/** Returns what an extract has of a way that leaves it, or undefined when `line` is not such a way. */
export function parseCroppedWay(line: string): Shape | undefined {
  if (!line.startsWith("w") || !MISSING_LOCATION_PATTERN.test(line)) return undefined;
  const nodes = readOplList(line, "N");
  const runs: Path[] = [[]];
  for (const node of nodes) {
    const [, lng, lat] = node.split(/[xy]/);
    if (lng) runs.at(-1)?.push(projectPosition([Number(lng), Number(lat)]));
    else runs.push([]);
  }

  const tags = readOplTags(line);
  const isArea = nodes[0] === nodes.at(-1) && getAreaKind(tags) !== undefined;
  // An area is closed by a straight line where it leaves the extract.
  const paths = (isArea ? [runs.flat()] : runs).filter((path) => path.length > 1);
  return paths.length > 0 ? { geometryType: isArea ? "area" : "line", tags, paths } : undefined;
}
