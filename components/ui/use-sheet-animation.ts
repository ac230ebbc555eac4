import { useEffect } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useOverlayStores, useSheetEntry } from "@/hooks/use-overlays";

const SLIDE_DURATION_MS = 240;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 900;

interface SheetAnimation {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides the enclosing sheet in, follows a drag, and unmounts the sheet after it has slid out. */
export function useSheetAnimation(onDragDismiss: () => void): SheetAnimation {
  const { sheetStore } = useOverlayStores();
  const { id, isClosing } = useSheetEntry();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const openFraction = useSharedValue(isMotionReduced ? 1 : 0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const easing = isClosing ? Easing.in(Easing.quad) : Easing.out(Easing.cubic);
    openFraction.set(withTiming(isClosing ? 0 : 1, { duration: SLIDE_DURATION_MS, easing }));
    if (!isClosing) return undefined;
    const timeout = setTimeout(() => sheetStore.getState().removeSheet(id), isMotionReduced ? 0 : SLIDE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [id, isClosing, isMotionReduced, openFraction, sheetStore]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDragDismiss);
      dragOffset.set(withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.in(Easing.quad) }));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));
  return { scrimStyle, panelStyle, dragGesture };
}
