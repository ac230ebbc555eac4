import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { UNDO_TIMEOUT_MS } from "@/constants/time";
import { useOverlayStores } from "@/hooks/use-overlays";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

function CountdownBar({ shownAtMs }: { shownAtMs: number }): ReactElement {
  const styles = useStyles();
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    const remainingMs = Math.max(0, shownAtMs + UNDO_TIMEOUT_MS - performance.now());
    remainingFraction.set(remainingMs / UNDO_TIMEOUT_MS);
    remainingFraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  }, [remainingFraction, shownAtMs]);

  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  return <Animated.View style={[styles.countdown, barStyle]} />;
}

/** Shows the active snackbar at the bottom of its parent while the enclosing screen is focused. */
export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslator();
  const { snackbar, takeUndo, showSnackbar } = useStore(useOverlayStores().snackbarStore);
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) return null;

  async function runUndo(): Promise<void> {
    const result = await takeUndo()?.();
    if (result?.ok === false) showSnackbar({ message: t("common.undoFailed") });
  }

  return (
    <View testID="snackbar" style={styles.snackbar}>
      <AppText color="snackbarText" style={styles.message}>
        {snackbar.message}
      </AppText>
      {snackbar.undo && (
        <>
          <Touchable label={t("common.undo")} onPress={() => void runUndo()} testID="undo-button" style={styles.action}>
            <AppText weight="bold" color="snackbarAction">
              {t("common.undo")}
            </AppText>
          </Touchable>
          <CountdownBar key={snackbar.id} shownAtMs={snackbar.shownAtMs} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  snackbar: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderRadius: RADII.control,
    backgroundColor: colors.snackbarBackground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 13 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
  countdown: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: "left",
    backgroundColor: colors.snackbarAction,
  },
}));
