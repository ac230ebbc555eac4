import { anchorAreaName, createFeature, type Feature } from "../features";
import { getAreaKind, getLabelText, getLandmarkKind, getLineKind, getPlaceKind } from "./osm-tags";
import { getShapeCenter, type Shape } from "./shape";

/** Returns what the map draws for `shape`. */
export function createShapeFeatures(shape: Shape): Feature[] {
  const { geometryType, tags, paths, elementId } = shape;
  const name = getLabelText(tags);
  const lineKind = geometryType === "line" && getLineKind(tags);
  const areaKind = geometryType === "area" && getAreaKind(tags);
  const pointKind = (geometryType === "point" && getPlaceKind(tags)) || getLandmarkKind(tags);
  const houseNumber = getLabelText({ name: tags["addr:housenumber"] });

  const features: Feature[] = [];
  if (lineKind) features.push(createFeature(lineKind, paths, name, elementId));
  if (areaKind)
    features.push(
      anchorAreaName(createFeature(areaKind, paths, areaKind === "building" ? undefined : name, elementId)),
    );
  if (pointKind) features.push(createFeature(pointKind, [[getShapeCenter(shape)]], name, elementId));
  if (houseNumber) features.push(createFeature("houseNumber", [[getShapeCenter(shape)]], houseNumber, elementId));
  return features;
}
