// Positions the text of one label. Coordinates are pixels from the map's north-west corner at the label's zoom.
import { type Font, measureTextWidth } from "./fonts";
import { type Box, calculateAngle, createCenteredBox, type MeasuredPath, type Point } from "../geometry";

const LINE_HEIGHT_RATIO = 1.15;
const MAX_LINE_LENGTH = 18;
const MAX_GLYPH_TURN_RADIANS = 0.25;
const MAX_LABEL_TURN_RADIANS = 1;
/** A label that turns less than this is drawn as one run, which is many times faster than a run per glyph. */
const MAX_STRAIGHT_TURN_RADIANS = 0.04;

export interface TextRun {
  text: string;
  center: Point;
  angle: number;
}

export interface LabelShape {
  runs: TextRun[];
  /** The collision boxes. */
  boxes: Box[];
}

function wrapText(text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(" ")) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + word.length < MAX_LINE_LENGTH) lines[lines.length - 1] = `${lastLine} ${word}`;
    else lines.push(word);
  }
  return lines;
}

/** Returns horizontal lines of text, centred on the point. */
export function shapePointLabel(text: string, font: Font, [x, y]: Point): LabelShape {
  const lines = wrapText(text);
  const runs = lines.map((line, index): TextRun => {
    const lineOffset = (index - (lines.length - 1) / 2) * font.size * LINE_HEIGHT_RATIO;
    return { text: line, center: [Math.round(x), Math.round(y + lineOffset)], angle: 0 };
  });
  return { runs, boxes: runs.map((run) => createCenteredBox(run.center, measureTextWidth(run.text, font), font.size)) };
}

interface MeasuredText {
  text: string;
  width: number;
  height: number;
  /** `offset` is the distance from the centre of the text to the centre of the glyph. */
  glyphs: { text: string; offset: number }[];
}

export function measureGlyphs(text: string, font: Font): MeasuredText {
  const width = measureTextWidth(text, font);
  const glyphs = [...text.matchAll(/\S\p{Mark}*/gu)].map(({ 0: glyph, index }) => {
    // Measuring the whole prefix preserves kerning.
    const prefixWidth = measureTextWidth(text.slice(0, index + glyph.length), font);
    return { text: glyph, offset: prefixWidth - measureTextWidth(glyph, font) / 2 - width / 2 };
  });
  return { text, width, height: font.size, glyphs };
}

function calculateTurn(run: TextRun, otherRun = run): number {
  return Math.acos(Math.cos(run.angle - otherRun.angle));
}

/** Returns glyphs that follow `path` from left to right, or undefined where it is too short or bends too sharply. */
export function shapeLineLabel(
  { text, width, height, glyphs }: MeasuredText,
  path: MeasuredPath,
  centerDistance: number,
): LabelShape | undefined {
  const startDistance = centerDistance - width / 2;
  const endDistance = centerDistance + width / 2;
  if (startDistance < 0 || endDistance > path.length) return undefined;

  const direction = path.getPointAt(startDistance)[0] < path.getPointAt(endDistance)[0] ? 1 : -1;
  const getPointAtOffset = (offset: number): Point => path.getPointAt(centerDistance + direction * offset);
  const runs = glyphs.map(({ text: glyph, offset }) => ({
    text: glyph,
    center: getPointAtOffset(offset),
    angle: calculateAngle(getPointAtOffset(offset - height / 2), getPointAtOffset(offset + height / 2)),
  }));
  const isLegible = runs.every(
    (run, index) =>
      calculateTurn(run, runs[index - 1]) <= MAX_GLYPH_TURN_RADIANS &&
      calculateTurn(run, runs[0]) <= MAX_LABEL_TURN_RADIANS,
  );
  if (!isLegible) return undefined;

  const angle = calculateAngle(getPointAtOffset(-width / 2), getPointAtOffset(width / 2));
  const straightRun = { text, center: getPointAtOffset(0), angle };
  const isStraight = runs.every((run) => calculateTurn(run, straightRun) <= MAX_STRAIGHT_TURN_RADIANS);
  const boxes = runs.map(({ center }) => createCenteredBox(center, height, height));
  return { runs: isStraight ? [straightRun] : runs, boxes };
}
