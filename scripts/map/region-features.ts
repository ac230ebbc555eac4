import { createFeature, type Feature } from "./features";
import { type Box, getBoxCenter, getBoxCorners, intersectsBox, projectBounds } from "./geometry";
import { getAreaKind, getLabelText, getLandmarkKind, getLineKind, getPlaceKind } from "./osm-tags";
import { type Extract, getShapeCenter, type Shape } from "./read-extract";
import { assembleAreaRings, assembleSeaRings } from "./rings";

function createShapeFeatures(shape: Shape, regionBox: Box): Feature[] {
  const { type, tags, paths } = shape;
  const name = getLabelText(tags);
  const lineKind = type === "way" && getLineKind(tags);
  const areaKind = type !== "node" && getAreaKind(tags);
  const pointKind = (type === "node" && getPlaceKind(tags)) || getLandmarkKind(tags);
  const houseNumber = tags["addr:housenumber"];

  const features: Feature[] = [];
  if (lineKind) features.push(createFeature(lineKind, paths, name));
  if (areaKind) features.push(createFeature(areaKind, assembleAreaRings(paths, regionBox), name));
  if (pointKind) features.push(createFeature(pointKind, [[getShapeCenter(shape)]], name));
  if (houseNumber) features.push(createFeature("houseNumber", [[getShapeCenter(shape)]], houseNumber));
  return features;
}

export function createRegionFeatures({ bounds, shapes }: Extract, regionName: string): Feature[] {
  const regionBox = projectBounds(bounds);
  const coastlines = shapes
    .filter(({ type, tags }) => type === "way" && tags.natural === "coastline")
    .flatMap(({ paths }) => paths);
  const features = [
    createFeature("land", [getBoxCorners(regionBox)]),
    createFeature("sea", assembleSeaRings(coastlines, regionBox)),
    ...shapes.flatMap((shape) => createShapeFeatures(shape, regionBox)),
  ].filter(({ box }) => intersectsBox(regionBox, box));

  // At low zooms a city's name marks the region. Without a city, the region's own name does.
  if (features.some(({ kind }) => kind === "city")) return features;
  return [...features, createFeature("region", [[getBoxCenter(regionBox)]], getLabelText({ name: regionName }))];
}
