import { MS_PER_SECOND } from "@/constants/time";
import type { AccelerationSample, Accelerometer } from "@/types/adapters/device";

import { createEventSource } from "./event-source";

const SAMPLE_INTERVAL_MS = 20;

interface Oscillation {
  /** `x` is horizontal; `z` is along gravity. */
  axis: "x" | "z";
  amplitudeG: number;
  frequencyHz: number;
  durationMs: number;
  startMs?: number;
}

/** Returns the samples of a sinusoidal motion, gravity included. */
export function simulateOscillation({
  axis,
  amplitudeG,
  frequencyHz,
  durationMs,
  startMs = 0,
}: Oscillation): AccelerationSample[] {
  return Array.from({ length: durationMs / SAMPLE_INTERVAL_MS }, (_, index) => {
    const elapsedMs = index * SAMPLE_INTERVAL_MS;
    const sample = { x: 0, y: 0, z: 1, timestampMs: startMs + elapsedMs };
    sample[axis] += amplitudeG * Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / MS_PER_SECOND);
    return sample;
  });
}

export interface FakeAccelerometer extends Accelerometer {
  simulateShake: () => void;
}

export function createFakeAccelerometer(): FakeAccelerometer {
  const samples = createEventSource<AccelerationSample>();
  let startMs = 0;
  return {
    subscribeToSamples: samples.subscribe,
    simulateShake: () => {
      startMs += 10 * MS_PER_SECOND;
      simulateOscillation({ axis: "x", amplitudeG: 2.5, frequencyHz: 4, durationMs: 500, startMs }).forEach(
        samples.emit,
      );
    },
  };
}
