import { createCanvas, Path2D } from "@napi-rs/canvas";

import { traceSeaRings } from "@/server/src/map/import/coastline";
import { joinPaths } from "@/server/src/map/join-paths";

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
  ["an eastward coastline", ["-1,2 5,2"], ["....", "....", "####", "####"]],
  ["a westward coastline", ["5,2 -1,2"], ["####", "####", "....", "...."]],
  ["a coastline that stops short of the edges", ["2,3.8 2,0.2"], ["..##", "..##", "..##", "..##"]],
  ["a strait", ["-1,1 5,1", "5,3 -1,3"], ["....", "####", "####", "...."]],
  ["a coastline that leaves and re-enters", ["5,1 -1,1 -1,3 5,3"], ["####", "....", "....", "####"]],
  ["an island", ["1,1 1,3 3,3 3,1 1,1"], ["####", "#..#", "#..#", "####"]],
  ["an island that an edge crosses", ["2,1 2,3 6,3 6,1 2,1"], ["####", "##..", "##..", "####"]],
  [
    "an island that starts inside and is crossed twice",
    ["2,1 -1,1 -1,3 5,3 5,1 2,1"],
    ["####", "....", "....", "####"],
  ],
  ["an island off a coast", ["-1,1 5,1", "1,2 1,3 2,3 2,2 1,2"], ["....", "####", "#.##", "####"]],
])("traceSeaRings fills the sea for %s", (_description, coastlines, expectedRows) => {
  expect(rasterizeRings(traceSeaRings(parsePaths(...coastlines), BOX))).toEqual(expectedRows);
});

test.each([
  ["no coastline", []],
  ["an island outside the box", ["6,1 6,3 8,3 8,1 6,1"]],
  ["an island around the box", ["-1,-1 -1,5 5,5 5,-1 -1,-1"]],
])("traceSeaRings finds no sea for %s", (_description, coastlines) => {
  expect(traceSeaRings(parsePaths(...coastlines), BOX)).toBeUndefined();
});
