import { createCanvas, Path2D } from "@napi-rs/canvas";

import { assembleAreaRings, assembleSeaRings, joinPaths } from "@/scripts/map/rings";

const GRID_SIZE = 4;
const BOX = [0, 0, 1, 1];

/** Parses "x,y" vertices on a grid over `BOX`, whose origin is the north-west corner. */
const parsePaths = (...paths) =>
  paths.map((vertices) => vertices.split(" ").map((vertex) => vertex.split(",").map((value) => value / GRID_SIZE)));

/** Returns one string per grid row, with "#" for each cell whose centre is inside `rings`. */
function rasterizeRings(rings) {
  const context = createCanvas(1, 1).getContext("2d");
  const path = new Path2D(rings.map((ring) => `M${ring.join("L")}Z`).join(""));
  const cellCenters = Array.from({ length: GRID_SIZE }, (_, index) => (index + 0.5) / GRID_SIZE);
  return cellCenters.map((y) =>
    cellCenters.map((x) => (context.isPointInPath(path, x, y, "evenodd") ? "#" : ".")).join(""),
  );
}

test("joinPaths joins unordered and reversed paths in the direction of the first", () => {
  expect(joinPaths(parsePaths("1,0 2,0", "3,0 2,0", "0,0 1,0"))).toEqual(parsePaths("0,0 1,0 2,0 3,0"));
});

test.each([
  ["no coastline", [], ["....", "....", "....", "...."]],
  ["an eastward coastline", ["-1,2 5,2"], ["....", "....", "####", "####"]],
  ["a westward coastline", ["5,2 -1,2"], ["####", "####", "....", "...."]],
  ["a coastline that stops short of the edges", ["2,3.8 2,0.2"], ["..##", "..##", "..##", "..##"]],
  ["a strait", ["-1,1 5,1", "5,3 -1,3"], ["....", "####", "####", "...."]],
  ["a coastline that leaves and re-enters", ["5,1 -1,1 -1,3 5,3"], ["####", "....", "....", "####"]],
  ["an island", ["1,1 1,3 3,3 3,1 1,1"], ["####", "#..#", "#..#", "####"]],
  ["an island off a coast", ["-1,1 5,1", "1,2 1,3 2,3 2,2 1,2"], ["....", "####", "#.##", "####"]],
  ["an island outside the box", ["6,1 6,3 8,3 8,1 6,1"], ["....", "....", "....", "...."]],
])("assembleSeaRings fills the sea for %s", (_description, coastlines, expectedRows) => {
  expect(rasterizeRings(assembleSeaRings(parsePaths(...coastlines), BOX))).toEqual(expectedRows);
});

test.each([
  ["fills between two cropped river banks", ["0,1 4,1", "0,2 4,2"], ["....", "####", "....", "...."]],
  ["fills a lake that is cropped at a corner", ["2,0 2,2 0,2"], ["##..", "##..", "....", "...."]],
  ["omits an outline that ends far from the edges", ["1,1 3,1 3,3 1,3"], ["....", "....", "....", "...."]],
])("assembleAreaRings %s", (_description, ways, expectedRows) => {
  expect(rasterizeRings(assembleAreaRings(parsePaths(...ways), BOX))).toEqual(expectedRows);
});
