import { calculateBox, getBoxCenter, type Path, type Point } from "../geometry";
import type { Tags } from "./osm-tags";

/** A node, way or multipolygon with its coordinates resolved. */
export interface Shape {
  geometryType: "point" | "line" | "area";
  tags: Tags;
  /** One path of one point, the parts of a line, or the rings of an area. */
  paths: Path[];
  /** Unique among all element types. Undefined for a way that the extract has only a part of. */
  elementId?: number;
}

export function getShapeCenter({ paths }: Shape): Point {
  return getBoxCenter(calculateBox(paths));
}
