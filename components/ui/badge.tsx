import { mapValues } from "es-toolkit/object/mapValues";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADII, SPACING, TONES, type Tone } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { AppText } from "./app-text";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const backgroundStyles = useBackgroundStyles();
  return (
    <AppText
      variant="caption"
      weight="bold"
      color={TONES[tone].foreground}
      style={[styles.badge, backgroundStyles[tone]]}
    >
      {label}
    </AppText>
  );
}

const useBackgroundStyles = createThemedStyles(({ colors }) =>
  mapValues(TONES, ({ background }) => ({ backgroundColor: colors[background] })),
);
const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    overflow: "hidden",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.cell,
  },
});
