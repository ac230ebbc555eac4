// Lays out all labels of one zoom together, so that a label that spans several tiles is the same in each.
import polylabel from "polylabel";

import { groupBy } from "@/utils/common/group-by";

import { createCollisionIndex } from "./collision-index";
import type { Feature } from "./features";
import {
  type Box,
  calculateBox,
  calculateDistance,
  calculateSignedArea,
  containsBox,
  containsPoint,
  findLargestRing,
  getBoxCenter,
  getBoxCorners,
  getPixelsPerUnit,
  listIntervalCenters,
  measurePath,
  padBox,
  type Path,
  type Point,
  scaleBox,
} from "./geometry";
import { type LabelShape, measureGlyphs, shapeLineLabel, shapePointLabel, type TextRun } from "./label-shapes";
import { joinPaths } from "./rings";
import { isVisibleAtZoom, LABEL_STYLES, type LabelStyle } from "./style";
import { getCoveredBox } from "./tile-grid";

const LINE_LABEL_SPACING_PIXELS = 720;
const MIN_REPEAT_DISTANCE_PIXELS = 360;
/** Tried in order, when a line label does not fit at the centre of its interval. */
const LINE_LABEL_SHIFTS_PIXELS = [0, -40, 40, -90, 90, -150, 150, -220, 220];
/** The minimum ratio of the square root of an area to the width of its label. */
const MIN_AREA_TO_LABEL_RATIO = 0.7;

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
}

/** Yields the shapes that a source's label can take, best first. */
type GenerateShapes = (source: LabelSource, style: LabelStyle) => Iterable<LabelShape>;

const SHAPE_GENERATORS: Record<LabelStyle["placement"], GenerateShapes> = {
  point: ({ text, paths }, { font }) => paths.flat().map((point) => shapePointLabel(text, font, point)),

  *area({ text, paths }, { font }) {
    const [minX, , maxX] = calculateShapeBox(shapePointLabel(text, font, [0, 0]));
    const outerRing = findLargestRing(paths);
    if (Math.sqrt(Math.abs(calculateSignedArea(outerRing))) < (maxX - minX) * MIN_AREA_TO_LABEL_RATIO) return;
    const [x, y] = polylabel([outerRing, ...paths.filter((ring) => ring !== outerRing)]);
    yield shapePointLabel(text, font, [x, y]);
  },

  *line({ text, paths }, { font }) {
    const measuredText = measureGlyphs(text, font);
    for (const path of joinPaths(paths).map(measurePath)) {
      for (const distance of listIntervalCenters(path.length, LINE_LABEL_SPACING_PIXELS)) {
        yield* LINE_LABEL_SHIFTS_PIXELS.flatMap((shift) => shapeLineLabel(measuredText, path, distance + shift) ?? []);
      }
    }
  },
};

function calculateShapeBox({ boxes }: LabelShape): Box {
  return calculateBox(boxes.flatMap(getBoxCorners));
}

function calculateBoxArea([minX, minY, maxX, maxY]: Box): number {
  return (maxX - minX) * (maxY - minY);
}

/** Yields the largest features first. The ways of one street form one source. */
function* generateSources(features: Feature[], style: LabelStyle, scale: number): Generator<LabelSource> {
  const styledFeatures = features
    .filter(({ kind }) => style.kinds.includes(kind))
    .sort((first, second) => calculateBoxArea(second.box) - calculateBoxArea(first.box));
  const groups = groupBy(styledFeatures, (feature) => (style.placement === "line" ? feature.name : feature));
  for (const group of groups.values()) {
    const text = group[0].name;
    if (!text) continue;
    const paths = group.flatMap((feature) => feature.paths);
    yield { text, paths: paths.map((path) => path.map(([x, y]) => [x * scale, y * scale])) };
  }
}

/** Returns labels that do not overlap, are centred in `regionBox`, and lie wholly on the tiles that cover it. */
export function layOutLabels(features: Feature[], regionBox: Box, zoom: number): Label[] {
  const scale = getPixelsPerUnit(zoom);
  const regionPixels = scaleBox(regionBox, scale);
  const coveredPixels = scaleBox(getCoveredBox(regionBox, zoom), scale);
  const { hasCollision, insertBox } = createCollisionIndex();
  const centersByText = new Map<string, Point[]>();
  const labels: Label[] = [];

  function addLabelIfUnobstructed(text: string, shape: LabelShape, style: LabelStyle): void {
    const box = calculateShapeBox(shape);
    const center = getBoxCenter(box);
    const previousCenters = centersByText.get(text) ?? [];
    if (!containsPoint(regionPixels, center) || !containsBox(coveredPixels, box)) return;
    if (previousCenters.some((previous) => calculateDistance(previous, center) < MIN_REPEAT_DISTANCE_PIXELS)) return;
    if (shape.boxes.some((runBox) => hasCollision(padBox(runBox, style.margin)))) return;

    shape.boxes.forEach(insertBox);
    labels.push({ style, runs: shape.runs, box });
    // Neighbouring streets have the same house numbers, so those may repeat at any distance.
    if (!style.kinds.includes("houseNumber")) centersByText.set(text, [...previousCenters, center]);
  }

  for (const style of LABEL_STYLES.filter((labelStyle) => isVisibleAtZoom(labelStyle, zoom))) {
    for (const source of generateSources(features, style, scale)) {
      for (const shape of SHAPE_GENERATORS[style.placement](source, style))
        addLabelIfUnobstructed(source.text, shape, style);
    }
  }
  return labels;
}
