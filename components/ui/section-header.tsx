import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";

import { AppText } from "./app-text";
import type { ButtonProps } from "./button";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Touchable } from "./touchable";

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, "label" | "icon" | "onPress" | "testID">;
  /** Omits the horizontal inset that aligns the header with the rounded corner of a card below it. */
  isInsideCard?: boolean;
}

export function SectionHeader({ title, action, isInsideCard }: SectionHeaderProps): ReactElement {
  return (
    <Row isJustified isWrapping style={[styles.row, !isInsideCard && styles.inset, !action && styles.titleOnly]}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} testID={action.testID} style={styles.action}>
          {action.icon && <Icon name={action.icon} size={16} color="accent" />}
          <AppText variant="secondary" weight="semibold" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.xs },
  titleOnly: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    marginLeft: "auto",
  },
});
