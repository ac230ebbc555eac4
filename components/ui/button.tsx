import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type ButtonVariant = "filled" | "tonal" | "text" | "destructive" | "destructiveTonal" | "destructiveText";

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: "onAccent", background: "accent" },
  tonal: { foreground: "accent", background: "accentTint1" },
  text: { foreground: "accent" },
  destructive: { foreground: "onAccent", background: "error" },
  destructiveTonal: { foreground: "error", background: "errorTint" },
  destructiveText: { foreground: "error" },
};

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the visible text depends on its surroundings. */
  accessibilityLabel?: string;
  onPress: PressAction;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows only `icon`, where the label has no room. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a wrapping `Row` with its siblings. */
  isFlexible?: boolean;
  /** Has less padding, for a button inside a row of a list. With `isFlexible`, three share a line. */
  isCompact?: boolean;
  testID?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "filled",
  icon,
  isLabelHidden,
  isDisabled,
  isLoading,
  isFlexible,
  isCompact,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        background && [styles.contained, { backgroundColor: colors[background] }],
        isFlexible && styles.flexible,
        isCompact && styles.compact,
        isFlexible && isCompact && styles.compactFlexible,
        isLabelHidden && styles.iconOnly,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          size="small"
          color={colors[foreground]}
          style={!icon && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isLoading && <Icon name={icon} size={isLabelHidden ? 24 : 19} color={foreground} />}
      {!isLabelHidden && (
        <AppText weight="semibold" color={foreground} align="center" style={isLoading && !icon && styles.loadingLabel}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingHorizontal: SPACING.xs,
  },
  contained: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADII.control },
  // The label keeps its space under the spinner, so the button does not change its width.
  loadingLabel: { opacity: 0 },
  compact: { paddingHorizontal: 10 },
  iconOnly: { paddingHorizontal: 0 },
  flexible: { flexGrow: 1, minWidth: "45%" },
  compactFlexible: { minWidth: "30%" },
});
