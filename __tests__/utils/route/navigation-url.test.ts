import { createCallFixture } from "@/__tests__/support/fixtures";
import { buildNavigationUrl } from "@/utils/route/navigation-url";

const createStops = (stopCount) =>
  Array.from({ length: stopCount }, (_, index) => createCallFixture({ lat: index + 1, lng: -0.5 }));

test.each([
  [
    "google",
    3,
    "walking",
    "https://www.google.com/maps/dir/?api=1&destination=3.000000,-0.500000&waypoints=1.000000,-0.500000%7C2.000000,-0.500000&travelmode=walking",
  ],
  ["google", 1, "driving", "https://www.google.com/maps/dir/?api=1&destination=1.000000,-0.500000&travelmode=driving"],
  [
    "apple",
    3,
    "driving",
    "https://maps.apple.com/directions?waypoint=1.000000,-0.500000&waypoint=2.000000,-0.500000&destination=3.000000,-0.500000&mode=driving",
  ],
  ["apple", 1, "walking", "https://maps.apple.com/directions?destination=1.000000,-0.500000&mode=walking"],
  ["appleSingleStop", 1, "walking", "https://maps.apple.com/?daddr=1.000000,-0.500000&dirflg=w"],
  ["appleSingleStop", 1, "driving", "https://maps.apple.com/?daddr=1.000000,-0.500000&dirflg=d"],
])("builds the %s URL for %i stops, %s", (app, stopCount, travelMode, expectedUrl) => {
  expect(buildNavigationUrl(app, createStops(stopCount), travelMode)).toBe(expectedUrl);
});

test("writes a coordinate near zero without an exponent", () => {
  expect(buildNavigationUrl("google", [{ lat: 51.5, lng: 1e-7 }], "driving")).toContain(
    "destination=51.500000,0.000000&",
  );
});

test.each([
  ["google", "driving", 0],
  ["google", "driving", 5],
  ["google", "walking", 5],
  ["apple", "driving", 11],
  ["apple", "walking", 2],
  ["appleSingleStop", "driving", 2],
])("rejects a %s URL for %s with %i stops", (app, travelMode, stopCount) => {
  expect(() => buildNavigationUrl(app, createStops(stopCount), travelMode)).toThrow(RangeError);
});

test.each([
  ["without a pin", { address: "3 Mill Road | rear & side" }, "3 Mill Road rear & side"],
  ["with an approximate pin", { address: "3 Mill Road", lat: 1, lng: 2, isPinApproximate: true }, "3 Mill Road"],
  ["with an exact pin", { address: "3 Mill Road", lat: 1, lng: 2 }, "1.000000,2.000000"],
  ["with only an approximate pin", { address: "", lat: 1, lng: 2, isPinApproximate: true }, "1.000000,2.000000"],
])("chooses the destination of a call %s", (_title, call, expectedDestination) => {
  expect(new URL(buildNavigationUrl("google", [call], "walking")).searchParams.get("destination")).toBe(
    expectedDestination,
  );
});
