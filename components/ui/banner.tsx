import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import type { ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Touchable } from "./touchable";

const TONE_ICONS: Record<Tone, IconName> = {
  accent: "information-outline",
  neutral: "information-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
  success: "check-circle-outline",
};

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  actions?: Pick<ButtonProps, "label" | "onPress" | "testID">[];
  testID?: string;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  actions = [],
  testID,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Column isFlexible style={styles.content}>
        {title !== undefined && <AppText weight="semibold">{title}</AppText>}
        <AppText variant="secondary">{message}</AppText>
        {actions.length > 0 && (
          <Row isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Touchable
                key={action.label}
                label={action.label}
                onPress={() => action.onPress()}
                testID={action.testID}
                style={styles.action}
              >
                <AppText weight="semibold" color={foreground}>
                  {action.label}
                </AppText>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: SPACING.md, borderRadius: RADII.control },
  content: { justifyContent: "center" },
  actions: { columnGap: SPACING.xl, marginBottom: -10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 10,
  },
});
