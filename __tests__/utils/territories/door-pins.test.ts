import { MAX_ZOOM } from "@/utils/map/map-camera";
import { selectVisiblePins } from "@/utils/territories/door-pins";

const SIZE = { width: 390, height: 500 };
const doors = [0, 0.00001, 0.001, 1].map((lng, index) => ({ id: `door-${index}`, lat: 0, lng }));
const listVisibleIds = (currentDoorId) =>
  selectVisiblePins(doors, currentDoorId, { center: { lat: 0, lng: 0 }, zoom: 17 }, SIZE).map(({ id }) => id);

test("omits a door that is out of view or would overlap another", () => {
  expect(listVisibleIds(undefined)).toEqual(["door-0", "door-2"]);
});

test("shows the current door instead of the one that it overlaps", () => {
  expect(listVisibleIds("door-1")).toEqual(["door-1", "door-2"]);
});

test("shows a do-not-call rather than the untried door that overlaps it", () => {
  const center = { lat: 40, lng: -119 };
  const overlappingDoors = [
    { id: "1", status: "untried", ...center },
    { id: "3", status: "doNotCall", ...center },
  ];
  const pins = selectVisiblePins(overlappingDoors, undefined, { center, zoom: 17 }, SIZE);
  expect(pins.map(({ id }) => id)).toEqual(["3"]);
});

test("shows doors that overlap when the map cannot zoom in further", () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: MAX_ZOOM };
  expect(selectVisiblePins(doors.slice(0, 2), undefined, camera, SIZE)).toHaveLength(2);
});
