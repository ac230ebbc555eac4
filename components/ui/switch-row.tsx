import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { DISABLED_OPACITY, RADII } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { createThemedStyles } from "@/hooks/use-theme";

import { ListRow, type ListRowProps } from "./list-row";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled" | "testID"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: the whole row is the touch target and the accessible element. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function handlePress(): void {
    haptics.playFeedback("selection");
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailingIcon={null}
      onPress={handlePress}
      // The subtitle says why the switch is disabled, so only the track is dimmed.
      isDimmed={false}
    >
      <View style={[styles.track, isOn && styles.activeTrack, rowProps.disabled && styles.disabledTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  disabledTrack: { opacity: DISABLED_OPACITY },
  track: { width: 50, padding: 2, borderRadius: RADII.full, backgroundColor: colors.switchTrack },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.full,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.card,
  },
}));
