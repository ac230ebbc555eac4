import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card with the accent edge of a notebook page. It holds a screen's main subject. */
export function RuledPage({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card {...viewProps} style={[styles.page, style]}>
      <View style={styles.pageEdge} />
      {children}
    </Card>
  );
}

export function Divider({ isAccent }: { isAccent?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isAccent && styles.accentDivider]} />;
}

/** Puts a `Divider` between its children. */
export function RuledList({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of ruled rows. */
export function ListCard({ children, testID }: PropsWithChildren<{ testID?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.listCard} testID={testID}>
      <RuledList>{children}</RuledList>
    </Card>
  );
}

/** One row's part of a card, for virtualized lists, where the rows of a group have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <View style={[styles.divider, styles.segmentDivider]} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  listCard: { paddingVertical: 0 },
  page: { borderTopLeftRadius: RADII.note, borderBottomLeftRadius: RADII.note, paddingLeft: SPACING.lg + 3 },
  pageEdge: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    borderTopLeftRadius: RADII.note,
    borderBottomLeftRadius: RADII.note,
    backgroundColor: colors.accent,
  },
  divider: { height: 1, backgroundColor: colors.border },
  accentDivider: { backgroundColor: colors.accent },
  segment: { overflow: "hidden", backgroundColor: colors.surface },
  firstSegment: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  // FlashList ignores a height change of one point, so a recycled first row must be as tall as the others.
  segmentDivider: { position: "absolute", top: 0, left: SPACING.lg, right: SPACING.lg, zIndex: 1 },
}));
