import { simulateOscillation } from "@/dev/fakes/fake-accelerometer";
import { createShakeDetector } from "@/utils/day-editor/shake-detector";

function countShakes(samples) {
  const onShake = jest.fn();
  samples.forEach(createShakeDetector(onShake));
  return onShake.mock.calls.length;
}

function simulateBump(startMs) {
  return [4, 0.5, 2.6, 0.8, 1.9, 1].map((z, index) => ({ x: 0, y: 0, z, timestampMs: startMs + index * 20 }));
}

test.each(["x", "z"])("detects shaking along the %s axis", (axis) => {
  expect(countShakes(simulateOscillation({ axis, amplitudeG: 2.2, frequencyHz: 4, durationMs: 600 }))).toBe(1);
});

test.each([0.4, 1])("ignores a minute of walking with steps of %d g", (amplitudeG) => {
  expect(countShakes(simulateOscillation({ axis: "z", amplitudeG, frequencyHz: 2, durationMs: 60_000 }))).toBe(0);
});

test("ignores one bump with its vibration", () => {
  expect(countShakes(simulateBump(0))).toBe(0);
});

test("ignores three bumps spread over more than a second", () => {
  expect(countShakes([0, 700, 1400].flatMap(simulateBump))).toBe(0);
});

test("detects three bumps within one second, a minute after sampling started", () => {
  expect(countShakes([60_000, 60_300, 60_600].flatMap(simulateBump))).toBe(1);
});
