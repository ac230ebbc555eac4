import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { RADII, type ColorName } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

const TRACK_HEIGHT = 8;

interface ProgressBarProps {
  /** Accessibility label. */
  label: string;
  /** The completed part, clamped to `[0, 1]`. */
  fraction: number;
  /** A further completed part, drawn after `fraction` in a lighter colour. */
  secondaryFraction?: number;
  secondaryColor?: ColorName;
  /** A part that is not completed yet, drawn hatched after the others. */
  plannedFraction?: number;
  testID?: string;
}

function toPercent(fraction: number): number {
  return clamp(fraction, 0, 1) * 100;
}

export function ProgressBar({
  label,
  fraction,
  secondaryFraction = 0,
  secondaryColor = "accentTint3",
  plannedFraction = 0,
  testID,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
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
      {plannedFraction > 0 && (
        <View
          style={[
            styles.fill,
            styles.plannedFill,
            { width: `${toPercent(fraction + secondaryFraction + plannedFraction)}%` },
          ]}
        >
          <Svg width="100%" height={TRACK_HEIGHT}>
            <Line
              x1={0}
              y1={TRACK_HEIGHT / 2}
              x2="110%"
              y2={TRACK_HEIGHT / 2}
              stroke={colors.accent}
              strokeWidth={TRACK_HEIGHT}
              strokeDasharray="2 3"
              transform="skewX(-35)"
            />
          </Svg>
        </View>
      )}
      <View style={[styles.fill, { width: `${totalPercent}%`, backgroundColor: colors[secondaryColor] }]} />
      <View style={[styles.fill, { width: `${toPercent(fraction)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: TRACK_HEIGHT, overflow: "hidden", borderRadius: RADII.full, backgroundColor: colors.border },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, backgroundColor: colors.accent },
  plannedFill: { overflow: "hidden", backgroundColor: colors.surface },
}));
