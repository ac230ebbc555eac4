import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from "expo-location";

import type { Location, Position } from "@/types/adapters/location";

import { toPermissionStatus } from "./permission-status";

function toPosition({ coords }: LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? Infinity };
}

export const nativeLocation: Location = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionStatus),
  hasServicesEnabled: hasServicesEnabledAsync,
  // By default, Android would ask to turn on Google's location accuracy service at every request.
  getCurrentPosition: () =>
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }).then(toPosition),
  getLastKnownPosition: async (maxAgeMs) => {
    const location = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location && toPosition(location);
  },
};
