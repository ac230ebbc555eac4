import { decode } from "fast-png";

import { decodeChunks } from "@/server/src/map/feature-chunks";
import { anchorAreaName, createFeature } from "@/server/src/map/features";
import { getBoxCorners, getPixelsPerUnit } from "@/server/src/map/geometry";
import { createChunkBuffer } from "@/server/src/map/import/chunk-buffer";
import { layOutLabels } from "@/server/src/map/render/label-layout";
import { renderBlock } from "@/server/src/map/render/render-worker";
import { getTileBox } from "@/server/src/map/tile-grid";

const WEST_SQUARE = { z: 13, x: 4211, y: 2702 };
const EAST_SQUARE = { ...WEST_SQUARE, x: 4212 };
const [SEAM_X, NORTH_Y] = getTileBox(EAST_SQUARE);

/** Converts pixels of zoom 13, measured from the northern end of the seam between the squares. */
const getPoint = (east, south) => [SEAM_X + east / getPixelsPerUnit(13), NORTH_Y + south / getPixelsPerUnit(13)];
const createArea = (kind, west, east, name) =>
  anchorAreaName(
    createFeature(kind, [getBoxCorners([...getPoint(west, 100), ...getPoint(east, 100 + east - west)])], name),
  );

function createChunks(features) {
  const buffer = createChunkBuffer();
  for (const feature of features) buffer.addFeature(feature);
  return buffer.takeChunks();
}

const selectContents = (chunks, { z, x }) =>
  chunks.filter(({ cell }) => cell.z === z && cell.x === x).map(({ content }) => content);
const decodeAll = (contents) => decodeChunks(contents, () => true);
const listZooms = (feature) => [...new Set(createChunks([feature]).map(({ cell }) => cell.z))];

test.each([
  ["a motorway", createFeature("motorway", [[getPoint(100, 100), getPoint(400, 400)]]), [6, 8, 10, 12, 13]],
  ["a street", createFeature("street", [[getPoint(100, 100), getPoint(400, 400)]]), [12, 13]],
  ["a pond", createArea("water", 100, 116), [12, 13]],
  ["a building", createArea("building", 100, 200), [13]],
])("%s is stored at the zooms that show it", (_description, feature, expectedZooms) => {
  expect(listZooms(feature)).toEqual(expectedZooms);
});

test("an element that two extracts share is decoded once", () => {
  const street = createFeature("street", [[getPoint(100, 100), getPoint(200, 100)]], "Elm", 7);
  expect(decodeAll(selectContents([...createChunks([street]), ...createChunks([street])], EAST_SQUARE))).toHaveLength(
    1,
  );
});

test("a park in two squares is named in one", () => {
  const chunks = createChunks([createArea("park", -150, 200, "Park")]);
  const countLabels = (square) =>
    layOutLabels(decodeAll(selectContents(chunks, square)), getTileBox(square), 13).length;
  expect([WEST_SQUARE, EAST_SQUARE].map(countLabels)).toEqual([0, 1]);
});

test("two squares that are rendered apart have the same pixels along their seam", async () => {
  const chunks = createChunks([
    createArea("land", -400, 400),
    createArea("water", -80, 80),
    createFeature("motorway", [[getPoint(-300, 300), getPoint(300, 300)]], "A long name for a motorway"),
    createFeature("town", [[getPoint(2, 400)]], "Seamford"),
  ]);
  async function renderColumn(rootTile, column) {
    const block = { rootTile, box: getTileBox(rootTile), minZoom: 13, maxZoom: 13 };
    const [{ png }] = await renderBlock({ block, chunks: selectContents(chunks, rootTile) });
    return decode(png).data.filter((_value, index) => index % 512 === column);
  }
  expect(await renderColumn(EAST_SQUARE, 0)).toEqual(await renderColumn(WEST_SQUARE, 511));
});
