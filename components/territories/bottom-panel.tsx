import type { PropsWithChildren, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/ui/layout";
import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

/** The footer of a `Screen`, drawn as a sheet that extends under the home bar. */
export function BottomPanel({ testID, children }: PropsWithChildren<{ testID: string }>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      testID={testID}
      style={[styles.panel, { marginBottom: -bottom, paddingBottom: bottom + SPACING.md }]}
    >
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
