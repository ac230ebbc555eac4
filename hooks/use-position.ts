import { useState } from "react";

import { locateDevice, type LocationResult } from "@/services/location";
import type { Position } from "@/types/adapters/location";

import { createRequiredContext } from "./create-required-context";
import { useAdapters } from "./use-adapters";

interface DevicePosition {
  /** The latest position that any screen obtained. It is never stored. */
  position: Position | undefined;
  refreshPosition: (options: { canPrompt: boolean }) => Promise<LocationResult>;
}

export const [DevicePositionContext, useDevicePosition] =
  createRequiredContext<DevicePosition>("DevicePositionContext");

/** Returns the value for `DevicePositionContext`. */
export function useDevicePositionState(): DevicePosition {
  const { location } = useAdapters();
  const [position, setPosition] = useState<Position>();
  const refreshPosition: DevicePosition["refreshPosition"] = async (options) => {
    const result = await locateDevice(location, options);
    setPosition(result.ok ? result.position : undefined);
    return result;
  };
  return { position, refreshPosition };
}
