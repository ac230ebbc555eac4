import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { RADII } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

/** A panel at the bottom of the map that grows with its content. `controls` fill the space above it. */
export function MapPanel({
  minHeight,
  controls,
  children,
}: PropsWithChildren<{ minHeight: number; controls: ReactNode }>): ReactElement {
  const styles = usePanelStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.controls}>{controls}</View>
      <View style={[styles.surface, styles.panel]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { minHeight }]}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

export const usePanelStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  controls: { flex: 1, pointerEvents: "box-none" },
  panel: { maxHeight: "62%" },
  content: { justifyContent: "center" },
  surface: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
