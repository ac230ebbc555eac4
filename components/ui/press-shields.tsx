import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useOverlayStores } from "@/hooks/use-overlays";
import { useIsSubmitting } from "@/hooks/use-press";
import { REPEATED_TAP_DISTANCE, REPEATED_TAP_TIMEOUT_MS, type Tap } from "@/stores/press-store";

// These invisible views extend `usePress` to the views that have no `Touchable`: text inputs, the tab bar and the map.

/** Covers the spot of the last tap for a moment. */
export function TapShield(): ReactElement | null {
  const lastTap = useStore(useOverlayStores().pressStore, (state) => state.lastTap);
  const [expiredTap, setExpiredTap] = useState<Tap | null>(null);
  const position = lastTap === expiredTap ? undefined : lastTap?.position;

  useEffect(() => {
    if (!position) return undefined;
    const timeout = setTimeout(() => setExpiredTap(lastTap), REPEATED_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [lastTap, position]);

  if (!position) return null;
  return (
    <View aria-hidden pointerEvents="box-none" style={styles.viewport}>
      <View collapsable={false} testID="tap-shield" style={[styles.spot, { left: position.x, top: position.y }]} />
    </View>
  );
}

/** Covers its parent while the enclosing screen is submitting. */
export function SubmissionShield(): ReactElement | null {
  return useIsSubmitting() ? <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({
  viewport: { position: "absolute", inset: 0, overflow: "hidden" },
  spot: {
    position: "absolute",
    width: 2 * REPEATED_TAP_DISTANCE,
    height: 2 * REPEATED_TAP_DISTANCE,
    margin: -REPEATED_TAP_DISTANCE,
  },
});
