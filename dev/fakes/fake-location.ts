import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";
import type { Location, Position } from "@/types/adapters/location";

import { createEventSource } from "./event-source";
import { createFakePermission, type FakePermission } from "./fake-permission";

export interface FakeLocation extends Location {
  readonly permission: FakePermission;
  areServicesEnabled: boolean;
  lastKnownPosition: Position | null;
  /** While the position is null, requests hang. Setting one resolves them. */
  setPosition: (position: Position | null) => void;
}

export function createFakeLocation(): FakeLocation {
  const permission = createFakePermission();
  const positionUpdates = createEventSource<Position>();
  let currentPosition: Position | null = { ...SAMPLE_TOWN_CENTER, accuracyMeters: 8 };

  const location: FakeLocation = {
    permission,
    areServicesEnabled: true,
    lastKnownPosition: null,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    hasServicesEnabled: async () => location.areServicesEnabled,
    getCurrentPosition: async () => {
      if (permission.status !== "granted")
        throw new Error(`location permission must be granted, got ${permission.status}`);
      return currentPosition ?? new Promise((resolve) => positionUpdates.subscribe(resolve));
    },
    getLastKnownPosition: async () => location.lastKnownPosition,
    setPosition: (position) => {
      currentPosition = position;
      if (position) positionUpdates.emit(position);
    },
  };
  return location;
}
