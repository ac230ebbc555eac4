import type { ReactElement } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import type { PressAction, PressOptions } from "@/hooks/use-press";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

export interface ChipProps extends Pick<PressOptions, "isRepeatable"> {
  label: string;
  accessibilityLabel?: string;
  onPress: PressAction;
  /** A `button` chip runs an action. The others are toggles that show `isSelected`. */
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: ColorName;
  count?: number;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  /** Makes this many chips of equal width share a line. */
  columnCount?: 2 | 3;
  /** Defaults to true for a toggle. A button needs it on the screen's background. */
  isOutlined?: boolean;
  /** Marks something that is planned. */
  isDashed?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function Chip({
  label,
  accessibilityLabel,
  onPress,
  role = "button",
  isSelected = false,
  icon,
  dotColor,
  count,
  isFlexible,
  columnCount,
  isOutlined,
  isDashed,
  isDisabled,
  isRepeatable,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const isToggle = role !== "button";
  const resolveColor = (unselectedColor: ColorName): ColorName => (isSelected ? "onAccent" : unselectedColor);
  const labelColor = resolveColor(isToggle ? "text" : "accent");

  function handlePress(): unknown {
    haptics.playFeedback("selection");
    return onPress();
  }

  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      aria-checked={isToggle ? isSelected : undefined}
      disabled={isDisabled}
      onPress={handlePress}
      isRepeatable={isRepeatable}
      testID={testID}
      style={[styles.target, isFlexible && styles.flexibleTarget, columnCount && styles[`columns${columnCount}`]]}
    >
      <View
        style={[
          styles.chip,
          (isOutlined ?? isToggle) && styles.outlined,
          isDashed && [styles.outlined, styles.dashed],
          isSelected && styles.selected,
          isFlexible && styles.flexibleChip,
        ]}
      >
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[resolveColor(dotColor)] }]} />}
        {icon && <Icon name={icon} size={16} color={labelColor} />}
        <AppText variant="secondary" weight="semibold" color={labelColor}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="secondary" color={resolveColor("textSecondary")}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 3,
  },
  flexibleTarget: { flexGrow: 1 },
  columns2: { flexBasis: "46%" },
  columns3: { minWidth: "29%" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.accentTint1,
  },
  flexibleChip: { paddingHorizontal: SPACING.xs },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  dashed: { borderStyle: "dashed", borderColor: colors.accent },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
}));
