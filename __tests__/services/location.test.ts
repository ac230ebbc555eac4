import { createFakeLocation } from "@/dev/fakes/fake-location";
import { locateDevice } from "@/services/location";

beforeEach(() => jest.useFakeTimers());

test("does not prompt unless asked to", async () => {
  const location = createFakeLocation();
  expect(await locateDevice(location, { canPrompt: false })).toEqual({ ok: false, reason: "denied" });
  expect(location.permission.promptCount).toBe(0);
});

test.each(["denied", "blocked"])("reports a prompt answered as %s", async (reason) => {
  const location = createFakeLocation();
  location.permission.promptResponse = reason;
  expect(await locateDevice(location, { canPrompt: true })).toEqual({ ok: false, reason });
});

test("reports that location services are off", async () => {
  const location = createFakeLocation();
  location.areServicesEnabled = false;
  expect(await locateDevice(location, { canPrompt: true })).toEqual({ ok: false, reason: "servicesOff" });
});

test.each([
  [null, { ok: false, reason: "timeout" }],
  [
    { lat: 1, lng: 2, accuracyMeters: 20 },
    { ok: true, position: { lat: 1, lng: 2, accuracyMeters: 20 } },
  ],
])("uses the last known position %j after 10 s without a fix", async (lastKnownPosition, expectedResult) => {
  const location = createFakeLocation();
  location.setPosition(null);
  location.lastKnownPosition = lastKnownPosition;
  const result = locateDevice(location, { canPrompt: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual(expectedResult);
});
