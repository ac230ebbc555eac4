import {
  centerCamera,
  createViewport,
  fitCamera,
  getCameraBounds,
  getVisibleCenter,
  isSameCamera,
  MAX_ZOOM,
  STREET_ZOOM,
  toLongitudeSpan,
  toZoom,
  zoomCamera,
} from "@/utils/map/map-camera";

const SIZE = { width: 390, height: 800 };
const VIEWPORT = createViewport(SIZE, { top: 100, bottom: 300 });
const BERLIN = { lat: 52.52, lng: 13.4 };
const NEAR_BERLIN = { lat: expect.closeTo(BERLIN.lat, 8), lng: expect.closeTo(BERLIN.lng, 8) };

test("fits positions into the part of the map that is not covered", () => {
  const camera = fitCamera([BERLIN, { lat: 52.6, lng: 13.4 }], VIEWPORT);
  const visibleCamera = { ...camera, center: getVisibleCenter(camera, VIEWPORT) };
  const { south, north } = getCameraBounds(visibleCamera, { width: 390, height: 400 });
  expect([south, north]).toEqual([expect.closeTo(52.503, 3), expect.closeTo(52.617, 3)]);
});

test("fits one position at street zoom", () => {
  expect(fitCamera([BERLIN], createViewport(SIZE))).toEqual({ center: NEAR_BERLIN, zoom: STREET_ZOOM });
});

test("fits one position at the given maximum zoom", () => {
  expect(fitCamera([BERLIN], VIEWPORT, MAX_ZOOM).zoom).toBe(MAX_ZOOM);
});

test("fits positions across the antimeridian", () => {
  const positions = [179.9, -179.7].map((lng) => ({ lat: -16.8, lng }));
  expect(fitCamera(positions, VIEWPORT).center.lng).toBeCloseTo(-179.9);
});

test("gives a finite camera for a pole", () => {
  expect(fitCamera([{ lat: 90, lng: 0 }], VIEWPORT).center.lat).toBeCloseTo(85.05);
});

test("keeps the visible centre while zooming", () => {
  const camera = zoomCamera(centerCamera(BERLIN, 10, VIEWPORT), 1, VIEWPORT);
  expect(getVisibleCenter(camera, VIEWPORT)).toEqual(NEAR_BERLIN);
});

test("limits the zoom", () => {
  expect(zoomCamera({ center: BERLIN, zoom: MAX_ZOOM - 0.5 }, 1, VIEWPORT).zoom).toBe(MAX_ZOOM);
});

test.each([
  [10, true],
  [17, false],
])("compares centres 7 m apart at zoom %i as equal: %s", (zoom, expected) => {
  expect(isSameCamera({ center: BERLIN, zoom }, { center: { ...BERLIN, lng: 13.4001 }, zoom })).toBe(expected);
});

test("compares cameras that differ only in zoom as unequal", () => {
  expect(isSameCamera({ center: BERLIN, zoom: 10 }, { center: BERLIN, zoom: 10.1 })).toBe(false);
});

test("compares centres at 180° east and 180° west as equal", () => {
  expect(isSameCamera({ center: { lat: 0, lng: 180 }, zoom: 10 }, { center: { lat: 0, lng: -180 }, zoom: 10 })).toBe(
    true,
  );
});

test("gives no camera for no positions", () => {
  expect(fitCamera([], VIEWPORT)).toBeUndefined();
});

test.each([
  [256, { west: 45, east: 135 }],
  [1024, { west: -180, east: 180 }],
])("a view of 90° east at zoom 2 that is %i points wide spans %j", (width, expectedBounds) => {
  expect(getCameraBounds({ center: { lat: 0, lng: 90 }, zoom: 2 }, { width, height: 256 })).toMatchObject(
    expectedBounds,
  );
});

test("converts between a zoom and a span of longitude", () => {
  expect(toLongitudeSpan(3, 512)).toBe(90);
  expect(toZoom(90, 512)).toBe(3);
});
