import { mapValues } from "es-toolkit/object/mapValues";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves children that do not fit to the next line, as large text and long translations require. */
  isWrapping?: boolean;
  /** Puts the free space between the children. */
  isJustified?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[styles.column, gap && gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

export function Row({ gap, isFlexible, isWrapping, isJustified, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        gap && gapStyles[gap],
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        isJustified && styles.justified,
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(SPACING, (gap) => ({ gap })));
const styles = StyleSheet.create({
  column: { maxWidth: "100%" },
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  flexible: { flex: 1 },
  wrapping: { flexWrap: "wrap", alignContent: "center" },
  justified: { justifyContent: "space-between" },
});
