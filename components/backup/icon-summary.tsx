import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { MIN_TOUCH_SIZE, RADII, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { useWidthClass } from "@/hooks/use-width-class";

export interface IconSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

/** An icon on a tinted disc, beside a title and its detail. `children` are rendered at the trailing edge. */
export function IconSummary({
  icon,
  tone = "accent",
  title,
  detail,
  children,
}: PropsWithChildren<IconSummaryProps>): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useWidthClass();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="md">
      {!isLargeText && (
        <View style={[styles.disc, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={24} color={foreground} />
        </View>
      )}
      <Column isFlexible>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
  },
});
