import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

interface ProgressBarProps {
  /** Accessibility label. */
  label: string;
  /** The completed part, clamped to `[0, 1]`. */
  fraction: number;
  /** A further completed part, drawn after `fraction` in a lighter colour. */
  secondaryFraction?: number;
  testID?: string;
}

function toPercent(fraction: number): number {
  return clamp(fraction, 0, 1) * 100;
}

export function ProgressBar({ label, fraction, secondaryFraction = 0, testID }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const totalPercent = toPercent(fraction + secondaryFraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(totalPercent)}
      testID={testID}
      style={styles.track}
    >
      <View style={[styles.fill, styles.secondaryFill, { width: `${totalPercent}%` }]} />
      <View style={[styles.fill, { width: `${toPercent(fraction)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, overflow: "hidden", borderRadius: RADII.full, backgroundColor: colors.border },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, backgroundColor: colors.accent },
  secondaryFill: { backgroundColor: colors.accentTint3 },
}));
