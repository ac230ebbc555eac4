import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { CompactText } from "./compact-text";

const MAX_SHOWN_COUNT = 99;

/** A number on the upper right corner of an icon. The enclosing control carries the accessibility label. */
export function CountBadge({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.anchor}>
      <CompactText variant="caption" weight="bold" color="onAccent" align="center" style={styles.badge}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </CompactText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { position: "absolute", top: -2, left: "60%", width: 36, alignItems: "flex-start" },
  badge: {
    minWidth: 17,
    overflow: "hidden",
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.error,
  },
}));
