import type { ReactElement } from "react";
import { View } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { RADII } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

interface TargetCellProps {
  title: string;
  value: string | undefined;
  isHighlighted: boolean;
  /** Defaults to the cap of the month grid. */
  maxFontScale?: number;
}

/** A day or a month in a grid of edit targets. A highlighted cell that has a `value` is shaded more strongly. */
export function TargetCell({ title, value, isHighlighted, maxFontScale }: TargetCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isHighlighted && (value ? styles.strongHighlight : styles.highlight)]}>
      <CompactText weight="semibold" numberOfLines={1} maxFontScale={maxFontScale}>
        {title}
      </CompactText>
      <CompactText
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontScale={maxFontScale}
        style={styles.value}
      >
        {value}
      </CompactText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: "center",
    justifyContent: "center",
    flexGrow: 1,
    minHeight: 48,
    paddingVertical: 2,
    margin: 1.5,
    borderRadius: RADII.cell,
  },
  highlight: { backgroundColor: colors.accentTint1 },
  strongHighlight: { backgroundColor: colors.accentTint2 },
  value: { minHeight: 15 },
}));
