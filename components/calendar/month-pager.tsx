import { useLayoutEffect, useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { MonthKey } from "@/schemas/primitives";

const TURN_OUT_DURATION_MS = 100;
const TURN_IN_DURATION_MS = 220;
const MAX_ROTATION_DEGREES = 55;
/** The fraction of the width that a swipe, projected by its velocity, must cover to change the month. */
const SWIPE_THRESHOLD = 0.2;
const VELOCITY_PROJECTION_SECONDS = 0.1;

export interface MonthPagerProps {
  month: MonthKey;
  onSwipe: (monthCount: 1 | -1) => void;
}

/** Makes `children` follow a horizontal drag, and turn in like a page whenever `month` changes. */
export function MonthPager({ month, onSwipe, children }: PropsWithChildren<MonthPagerProps>): ReactElement {
  const { width } = useWindowDimensions();
  /** -1 is fully turned to the left, 0 is flat and 1 is fully turned to the right. */
  const turnFraction = useSharedValue(0);

  const previousMonth = useRef(month);
  useLayoutEffect(() => {
    if (month === previousMonth.current) return;
    const startFraction = month > previousMonth.current ? 0.7 : -0.7;
    previousMonth.current = month;
    turnFraction.set(
      withSequence(
        withTiming(startFraction, { duration: 0 }),
        withTiming(0, { duration: TURN_IN_DURATION_MS, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [month, turnFraction]);

  const swipeGesture = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => turnFraction.set(translationX / width))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedFraction = (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / width;
      const isSwipe = isCompleted && Math.abs(projectedFraction) > SWIPE_THRESHOLD;
      turnFraction.set(withTiming(isSwipe ? Math.sign(projectedFraction) : 0, { duration: TURN_OUT_DURATION_MS }));
      if (isSwipe) scheduleOnRN(onSwipe, projectedFraction < 0 ? 1 : -1);
    });

  const pageStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(turnFraction.get()),
    transform: [
      { perspective: 900 },
      { translateX: turnFraction.get() * width },
      { rotateY: `${turnFraction.get() * MAX_ROTATION_DEGREES}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} testID="month-grid" style={styles.viewport}>
        <Animated.View style={pageStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
});
