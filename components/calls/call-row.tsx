import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getPriorityColor, PriorityBadge } from "@/components/call-summary/priority";
import { AppText, type AppTextProps } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Call } from "@/schemas/call";
import { getCallTitle } from "@/utils/calls/call-text";

/** The text under a row's priority badge, such as the next visit or the distance. */
export interface CallRowDetail extends Pick<AppTextProps, "color" | "weight"> {
  text: string;
}

interface CallRowProps extends Omit<TouchableProps, "label" | "children"> {
  call: Call;
  subtitle: string;
  detail?: CallRowDetail;
  hasStripe?: boolean;
}

/** A call as one pressable row: priority stripe, name, route icon, subtitle and priority badge. */
export function CallRow({
  call,
  subtitle,
  detail,
  hasStripe = true,
  style,
  ...touchableProps
}: CallRowProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { colors } = useTheme();
  const { isLargeText } = useWidthClass();
  const title = getCallTitle(translator, call);
  const badge = <PriorityBadge priority={call.priority} />;
  const maxLineCount = isLargeText ? 3 : 2;
  const subtitleText = subtitle !== "" && (
    <AppText variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
      {subtitle}
    </AppText>
  );
  const labelParts = [
    title,
    subtitle,
    t(`calls.group.${call.priority}`),
    call.magazineRoute && t("calls.magazineRoute"),
    detail?.text,
  ];

  return (
    <Touchable {...touchableProps} label={labelParts.filter(Boolean).join(", ")} style={[styles.row, style]}>
      {hasStripe && <View style={[styles.stripe, { backgroundColor: colors[getPriorityColor(call.priority)] }]} />}
      <Column isFlexible style={styles.lines}>
        <Row gap="sm">
          <Row isFlexible gap="xs">
            <AppText variant="rowTitle" numberOfLines={maxLineCount}>
              {title}
            </AppText>
            {call.magazineRoute && (
              <Icon name="newspaper-variant-outline" size={17} color="accent" testID="route-icon" />
            )}
          </Row>
          {!isLargeText && badge}
        </Row>
        {isLargeText && subtitleText}
        <Row isWrapping isJustified style={styles.lastLine}>
          {isLargeText ? badge : subtitleText || <View />}
          {detail && (
            <AppText variant="secondary" color={detail.color ?? "textSecondary"} weight={detail.weight}>
              {detail.text}
            </AppText>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, minHeight: 56, paddingVertical: SPACING.md },
  stripe: { width: 3, borderRadius: RADII.full },
  lines: { justifyContent: "center", gap: 2 },
  lastLine: { columnGap: SPACING.sm },
});
