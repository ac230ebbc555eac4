// Lays out the labels of a block of tiles together, so that a label that spans several of them is the same in each.
// No label leaves the block, so none is cut where the next block is missing or was rendered from other data.
import { groupBy } from "es-toolkit/array/groupBy";
import { clamp } from "es-toolkit/math/clamp";
import { clipPolyline } from "lineclip";

import { createCollisionIndex } from "./collision-index";
import { type Font, measureTextWidth } from "./fonts";
import type { Feature } from "../features";
import {
  type Box,
  calculateDistance,
  calculateSignedArea,
  containsBox,
  containsPoint,
  findLargestRing,
  getBoxCenter,
  getPixelsPerUnit,
  listIntervalCenters,
  measurePath,
  padBox,
  type Path,
  type Point,
  scaleBox,
  uniteBoxes,
} from "../geometry";
import { type LabelShape, measureGlyphs, shapeLineLabel, shapePointLabel, type TextRun } from "./label-shapes";
import { joinPaths } from "../join-paths";
import { isVisibleAtZoom, LABEL_STYLES, type LabelStyle } from "./style";
import { getCoveredBox } from "../tile-grid";

const LINE_LABEL_SPACING_PIXELS = 720;
const MIN_REPEAT_DISTANCE_PIXELS = 360;
/** Tried in order, when a line label does not fit at the centre of its interval. */
const LINE_LABEL_SHIFTS_PIXELS = [0, -40, 40, -90, 90, -150, 150, -220, 220];
/** The minimum ratio of the square root of an area to the width of its label. */
const MIN_AREA_TO_LABEL_RATIO = 0.7;
/** Keeps a label's halo and descenders inside its block. */
const BLOCK_INSET_PIXELS = 6;

export interface Label {
  style: LabelStyle;
  runs: TextRun[];
  /** In pixels. */
  box: Box;
}

/** The geometry that carries one name, in pixels. */
interface LabelSource {
  text: string;
  paths: Path[];
  anchor?: Point;
}

/** In pixels. */
interface Block {
  /** Contains the points that are labelled. */
  anchorBox: Box;
  /** Contains the labels. */
  labelBox: Box;
}

/** Yields the shapes that a source's label can take, best first. */
type GenerateShapes = (source: LabelSource, style: LabelStyle, block: Block) => Iterable<LabelShape>;

/** Returns the label of the point, moved inwards if it would cross the block's edge. */
function fitPointLabel(text: string, font: Font, [x, y]: Point, { anchorBox, labelBox }: Block): LabelShape[] {
  if (!containsPoint(anchorBox, [x, y])) return [];
  const shape = shapePointLabel(text, font, [x, y]);
  const box = calculateShapeBox(shape);
  if (containsBox(labelBox, box)) return [shape];
  // The extra pixel allows for the rounding of the label's position.
  const [minX, minY, maxX, maxY] = padBox(labelBox, -1);
  const offsetX = clamp(0, minX - box[0], maxX - box[2]);
  const offsetY = clamp(0, minY - box[1], maxY - box[3]);
  return [shapePointLabel(text, font, [x + offsetX, y + offsetY])];
}

const SHAPE_GENERATORS: Record<LabelStyle["placement"], GenerateShapes> = {
  point: ({ text, paths }, { font }, block) => paths.flat().flatMap((point) => fitPointLabel(text, font, point, block)),

  *area({ text, paths, anchor }, { font }, block) {
    if (!anchor) return;
    const [minX, , maxX] = calculateShapeBox(shapePointLabel(text, font, [0, 0]));
    const outerRing = findLargestRing(paths);
    if (Math.sqrt(Math.abs(calculateSignedArea(outerRing))) < (maxX - minX) * MIN_AREA_TO_LABEL_RATIO) return;
    yield* fitPointLabel(text, font, anchor, block);
  },

  *line({ text, paths }, { font }, { anchorBox }) {
    const textWidth = measureTextWidth(text, font);
    const visiblePaths = joinPaths(paths).flatMap((path) => clipPolyline(path, anchorBox));
    const longPaths = visiblePaths.map(measurePath).filter(({ length }) => length >= textWidth);
    // Most streets are shorter than their name, and measuring its glyphs is slow.
    if (longPaths.length === 0) return;
    const measuredText = measureGlyphs(text, font);
    for (const path of longPaths) {
      for (const distance of listIntervalCenters(path.length, LINE_LABEL_SPACING_PIXELS)) {
        yield* LINE_LABEL_SHIFTS_PIXELS.flatMap((shift) => shapeLineLabel(measuredText, path, distance + shift) ?? []);
      }
    }
  },
};

function calculateShapeBox({ boxes }: LabelShape): Box {
  return boxes.reduce(uniteBoxes);
}

function calculateBoxArea([minX, minY, maxX, maxY]: Box): number {
  return (maxX - minX) * (maxY - minY);
}

/** Yields the largest features first. The ways of one street form one source. */
function* generateSources(features: Feature[], style: LabelStyle, scale: number): Generator<LabelSource> {
  const scalePoint = ([x, y]: Point): Point => [x * scale, y * scale];
  const styledFeatures = features
    .filter(({ kind, name }) => name && style.kinds.includes(kind))
    .sort((first, second) => calculateBoxArea(second.box) - calculateBoxArea(first.box));
  const groups =
    style.placement === "line"
      ? Object.values(groupBy(styledFeatures, ({ name }) => `name:${name}`))
      : styledFeatures.map((feature) => [feature]);
  for (const group of groups) {
    const { name = "", anchor } = group[0] ?? {};
    const paths = group.flatMap((feature) => feature.paths);
    yield { text: name, paths: paths.map((path) => path.map(scalePoint)), anchor: anchor && scalePoint(anchor) };
  }
}

/** Returns labels that do not overlap, belong to points in `regionBox`, and lie wholly on the tiles that cover it. */
export function layOutLabels(features: Feature[], regionBox: Box, zoom: number): Label[] {
  const scale = getPixelsPerUnit(zoom);
  const block = {
    anchorBox: scaleBox(regionBox, scale),
    labelBox: padBox(scaleBox(getCoveredBox(regionBox, zoom), scale), -BLOCK_INSET_PIXELS),
  };
  const { hasCollision, insertBox } = createCollisionIndex();
  const centersByText = new Map<string, Point[]>();
  const labels: Label[] = [];

  function addLabelIfUnobstructed(text: string, shape: LabelShape, style: LabelStyle): void {
    const box = calculateShapeBox(shape);
    const center = getBoxCenter(box);
    const previousCenters = centersByText.get(text) ?? [];
    if (!containsBox(block.labelBox, box)) return;
    if (previousCenters.some((previous) => calculateDistance(previous, center) < MIN_REPEAT_DISTANCE_PIXELS)) return;
    if (shape.boxes.some((runBox) => hasCollision(padBox(runBox, style.margin)))) return;

    shape.boxes.forEach(insertBox);
    labels.push({ style, runs: shape.runs, box });
    // Neighbouring streets have the same house numbers, so those may repeat at any distance.
    if (!style.kinds.includes("houseNumber")) centersByText.set(text, [...previousCenters, center]);
  }

  for (const style of LABEL_STYLES.filter((labelStyle) => isVisibleAtZoom(labelStyle, zoom))) {
    for (const source of generateSources(features, style, scale)) {
      for (const shape of SHAPE_GENERATORS[style.placement](source, style, block))
        addLabelIfUnobstructed(source.text, shape, style);
    }
  }
  return labels;
}
