import type { PropsWithChildren, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Row } from "./layout";

/** A bar of buttons for the `footer` of a `Screen`. Its surface extends under the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row gap="sm" isWrapping style={[styles.footer, { marginBottom: -bottom, paddingBottom: bottom + SPACING.md }]}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { padding: SPACING.md, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
