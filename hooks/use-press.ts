import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useId } from "react";
import type { GestureResponderEvent } from "react-native";
import { useStore } from "zustand";

import type { PressScope, Tap } from "@/stores/press-store";

import { SheetEntryContext, useOverlayStores } from "./use-overlays";

/**
 * The action of a control. One that returns a promise is a submission: its sheet or screen takes no press until the
 * promise settles. Return nothing from a task that leaves the screen usable, such as a download.
 */
export type PressAction = () => unknown;

export interface PressOptions {
  /** Takes each tap of a quick series, as a stepper does. */
  isRepeatable?: boolean;
  /** Takes a press during a submission, so that the user can leave a slow request. */
  isDismissal?: boolean;
}

function usePressScope(): PressScope {
  const sheetEntry = useContext(SheetEntryContext);
  const route = useContext(NavigationRouteContext);
  return sheetEntry?.id ?? route?.key ?? "root";
}

function toTap({ nativeEvent, timeStamp }: GestureResponderEvent, controlId: string): Tap {
  const { pageX, pageY, timestamp } = nativeEvent;
  return { controlId, timeMs: timestamp ?? timeStamp, position: pageX || pageY ? { x: pageX, y: pageY } : undefined };
}

/**
 * The rule that gives one write for one intention. It returns a function that runs `action`, unless
 * - the enclosing sheet or screen is submitting, or is on its way out, or
 * - `event` is the second tap of a double tap, whichever control it lands on.
 *
 * `Touchable` and a text input's return key apply it. Call it directly only for another trigger, such as a shake.
 */
export function usePress({ isRepeatable = false, isDismissal = false }: PressOptions = {}): (
  action: PressAction,
  event?: GestureResponderEvent,
) => void {
  const { pressStore } = useOverlayStores();
  const sheetEntry = useContext(SheetEntryContext);
  const navigation = useContext(NavigationContext);
  const scope = usePressScope();
  const controlId = useId();

  return (action, event) => {
    const { submittingScopes, acceptTap, trackSubmission } = pressStore.getState();
    // Both stay mounted during their exit animation.
    if (sheetEntry?.isClosing || navigation?.isFocused() === false) return;
    if (submittingScopes.includes(scope) && !isDismissal) return;
    if (event && !acceptTap(toTap(event, controlId), isRepeatable)) return;
    const result = action();
    if (result instanceof Promise) void trackSubmission(scope, result);
  };
}

export function useIsSubmitting(): boolean {
  const scope = usePressScope();
  return useStore(useOverlayStores().pressStore, (state) => state.submittingScopes.includes(scope));
}
