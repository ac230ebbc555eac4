import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { AppText } from "./app-text";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <AppText variant="caption" weight="bold" color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.cell },
});
