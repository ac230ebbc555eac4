import type { AccelerationSample } from "@/types/adapters/device";

const PEAK_THRESHOLD_G = 1.8;
const REQUIRED_PEAK_COUNT = 3;
const WINDOW_MS = 1000;
/** Threshold crossings closer than this are the vibration of one impact. */
const MIN_PEAK_INTERVAL_MS = 80;

/** Returns a sample listener that calls `onShake` after three distinct peaks over 1.8 g within one second. */
export function createShakeDetector(onShake: () => void): (sample: AccelerationSample) => void {
  let peakTimestamps: number[] = [];
  let wasAboveThreshold = false;
  let lastRisingEdgeMs = -Infinity;

  return ({ x, y, z, timestampMs }) => {
    const isAboveThreshold = Math.hypot(x, y, z) > PEAK_THRESHOLD_G;
    const isRisingEdge = isAboveThreshold && !wasAboveThreshold;
    wasAboveThreshold = isAboveThreshold;
    if (!isRisingEdge) return;

    const isVibration = timestampMs - lastRisingEdgeMs < MIN_PEAK_INTERVAL_MS;
    lastRisingEdgeMs = timestampMs;
    if (isVibration) return;

    peakTimestamps = [...peakTimestamps.filter((peakMs) => timestampMs - peakMs < WINDOW_MS), timestampMs];
    if (peakTimestamps.length >= REQUIRED_PEAK_COUNT) {
      peakTimestamps = [];
      onShake();
    }
  };
}
