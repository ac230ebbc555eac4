import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, type ColorName } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";
import { useTheme } from "@/hooks/use-theme";
import { useWidthClass } from "@/hooks/use-width-class";

const ICON_SIZE = 24;

interface PromptRowProps {
  icon: IconName;
  iconColor?: ColorName;
  /** Names what a press does. */
  action: string;
  message: string;
  isBusy?: boolean;
  onPress: PressAction;
  dismissLabel: string;
  onDismiss: PressAction;
  testID: string;
}

/** A suggestion that one press accepts, with a button that dismisses it. */
export function PromptRow({
  icon,
  iconColor = "accent",
  action,
  message,
  isBusy = false,
  onPress,
  dismissLabel,
  onDismiss,
  testID,
}: PromptRowProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useWidthClass();
  const indicator = isBusy ? (
    <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
  ) : (
    <Icon name={icon} size={ICON_SIZE} color={iconColor} />
  );
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${action}. ${message}`}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => onPress()}
        testID={testID}
        style={styles.content}
      >
        {!isLargeText && indicator}
        <Column isFlexible>
          <AppText weight="semibold" color="accent">
            {action}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        label={dismissLabel}
        icon="close"
        color="textSecondary"
        onPress={onDismiss}
        testID={`${testID}-dismiss`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: SPACING.lg,
  },
  spinner: { width: ICON_SIZE },
});
