import { useEffect, useEffectEvent } from "react";

import { createShakeDetector } from "@/utils/day-editor/shake-detector";

import { useAdapters } from "./use-adapters";

/** Calls `onShake` when the phone is shaken. The accelerometer runs only while `isEnabled`. */
export function useShake(isEnabled: boolean, onShake: () => void): void {
  const { accelerometer } = useAdapters();
  const handleShake = useEffectEvent(onShake);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return accelerometer.subscribeToSamples(createShakeDetector(() => handleShake()));
  }, [accelerometer, isEnabled]);
}
