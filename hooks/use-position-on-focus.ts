import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { LocationFailure, LocationResult } from "@/services/location";
import type { Position } from "@/types/adapters/location";

import { useForegroundEffect } from "./use-foreground-effect";
import { useDevicePosition } from "./use-position";

export interface FocusedPosition {
  position: Position | undefined;
  /** Why the latest attempt gave no position. */
  failure: LocationFailure | undefined;
  /** Tries again, with the permission prompt if it is needed. */
  requestPosition: () => void;
  /** As `requestPosition`, for a caller that acts on the result. */
  locateUser: () => Promise<LocationResult>;
}

/** Refreshes the position, without a prompt, whenever the screen gains focus or returns to the foreground. */
export function usePositionOnFocus(): FocusedPosition {
  const { position, refreshPosition } = useDevicePosition();
  const navigation = useNavigation();
  const [failure, setFailure] = useState<LocationFailure>();

  const updatePosition = (canPrompt: boolean): Promise<LocationResult> =>
    refreshPosition({ canPrompt }).then((result) => {
      setFailure(result.ok ? undefined : result);
      return result;
    });
  const updateIfFocused = (): void => {
    if (navigation.isFocused()) void updatePosition(false);
  };
  useFocusEffect(updateIfFocused);
  useForegroundEffect(updateIfFocused);

  const requestPosition = (): void => void updatePosition(true);
  return { position, failure, requestPosition, locateUser: () => updatePosition(true) };
}
