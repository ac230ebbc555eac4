import { createViewport } from "@/utils/map/map-camera";
import {
  filterUncovered,
  getAreaAt,
  getAreaWidthMeters,
  listMissingViewAreas,
  traceOutline,
} from "@/utils/map-regions/street-coverage";

const UTRECHT = { lat: 52.0907, lng: 5.1214 };
const UTRECHT_AREA = { x: 4212, y: 2702 };
const VIEWPORT = createViewport({ width: 390, height: 500 });
const NO_COVERAGE = { regions: [], areas: [] };
const DOWNLOADED = { regions: [], areas: [{ area: UTRECHT_AREA }] };
const REGION = { maxZoom: 17, bounds: { west: 5, south: 52, east: 6, north: 53 } };

test("finds the square of a position", () => {
  expect(getAreaAt(UTRECHT)).toEqual(UTRECHT_AREA);
});

test("measures a square at 52° as 3 km wide", () => {
  expect(getAreaWidthMeters(UTRECHT_AREA) / 1000).toBeCloseTo(3, 1);
});

test.each([
  ["nothing", NO_COVERAGE, 1],
  ["the world map", { regions: [{ ...REGION, maxZoom: 5 }], areas: [] }, 1],
  ["a region", { regions: [REGION], areas: [] }, 0],
  ["its square", DOWNLOADED, 0],
])("counts the uncovered positions on a phone that has %s", (_title, coverage, expectedCount) => {
  expect(filterUncovered(coverage, [UTRECHT])).toHaveLength(expectedCount);
});

describe("the missing squares of a view", () => {
  const listAreas = (zoom, coverage = NO_COVERAGE, center = UTRECHT) =>
    listMissingViewAreas(coverage, { center, zoom }, VIEWPORT);

  test("start with the central one", () => {
    expect(listAreas(13)[0]).toEqual(UTRECHT_AREA);
  });

  test("omit a downloaded one", () => {
    const nearEastEdge = { ...UTRECHT, lng: 5.141 };
    expect(listAreas(17, DOWNLOADED, nearEastEdge)).toEqual([{ ...UTRECHT_AREA, x: 4213 }]);
  });

  test("are none for a wide view of a downloaded one", () => {
    expect(listAreas(13, DOWNLOADED)).toEqual([]);
  });

  test("are only the central one for a whole city", () => {
    expect(listAreas(11)).toEqual([UTRECHT_AREA]);
  });

  test("are none for a whole country", () => {
    expect(listAreas(7)).toEqual([]);
  });

  test("are the user's own for a wide view that shows her", () => {
    const camera = { center: { lat: 52, lng: 5 }, zoom: 8 };
    expect(listMissingViewAreas(NO_COVERAGE, camera, VIEWPORT, UTRECHT)).toEqual([UTRECHT_AREA]);
  });

  test("continue across the antimeridian", () => {
    expect(listAreas(17, NO_COVERAGE, { lat: -16.8, lng: 179.9999 }).map(({ x }) => x)).toEqual([8191, 0]);
  });
});

test("traces two adjacent squares without their common edge", () => {
  expect(traceOutline([UTRECHT_AREA, { ...UTRECHT_AREA, x: 4213 }])).toHaveLength(7);
});
