import { Accelerometer as ExpoAccelerometer } from "expo-sensors";

import { MS_PER_SECOND } from "@/constants/time";
import type { Accelerometer } from "@/types/adapters/device";

const SAMPLE_INTERVAL_MS = 20;

export const nativeAccelerometer: Accelerometer = {
  subscribeToSamples: (listener) => {
    ExpoAccelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = ExpoAccelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * MS_PER_SECOND }),
    );
    return () => subscription.remove();
  },
};
