import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useWidthClass } from "@/hooks/use-width-class";

import { ScreenScrollView } from "./screen";

/**
 * A form's scroll view, below a `summary` of what Save will store. The summary stays beside Save, except with large
 * text, where it would leave the form too little room.
 */
export function SummarizedScrollView({
  summary,
  children,
}: PropsWithChildren<{ summary: ReactElement | null }>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useWidthClass();
  const summaryView = summary && <View style={[styles.summary, !isLargeText && styles.pinned]}>{summary}</View>;
  return (
    <>
      {!isLargeText && summaryView}
      <ScreenScrollView>
        {isLargeText && summaryView}
        {children}
      </ScreenScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accentTint2,
    backgroundColor: colors.accentTint1,
  },
  pinned: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
}));
