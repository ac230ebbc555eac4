import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import type { LocationFailure } from "@/services/location";
import type { Position } from "@/types/adapters/location";

import { useForegroundEffect } from "./use-foreground-effect";
import { useDevicePosition } from "./use-position";

interface FocusedPosition {
  position: Position | undefined;
  /** Why the latest attempt gave no position. */
  failure: LocationFailure | undefined;
  /** Tries again, with the permission prompt if it is needed. */
  requestPosition: () => void;
}

/** Refreshes the position, without a prompt, whenever the screen gains focus or returns to the foreground. */
export function usePositionOnFocus(): FocusedPosition {
  const { position, refreshPosition } = useDevicePosition();
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<LocationFailure>();

  const updatePosition = useCallback(
    (canPrompt: boolean) => {
      if (isFocused) void refreshPosition({ canPrompt }).then((result) => setFailure(result.ok ? undefined : result));
    },
    [isFocused, refreshPosition],
  );
  useEffect(() => updatePosition(false), [updatePosition]);
  useForegroundEffect(() => updatePosition(false));

  return { position, failure, requestPosition: () => updatePosition(true) };
}
