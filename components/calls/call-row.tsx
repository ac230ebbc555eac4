import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallAvatar } from "@/components/call-summary/call-avatar";
import { PriorityBadge } from "@/components/call-summary/priority";
import { StudyBadge } from "@/components/call-summary/study-badge";
import { AppText, type AppTextProps } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Call } from "@/schemas/call";
import { isStudying } from "@/utils/appointments/studies";
import { getCallTitle } from "@/utils/calls/call-text";

/** The text under a row's priority badge, such as the next visit or the distance. */
export interface CallRowDetail extends Pick<AppTextProps, "color" | "weight"> {
  text: string;
}

interface CallRowProps extends Omit<TouchableProps, "label" | "children"> {
  call: Call;
  subtitle: string;
  detail?: CallRowDetail;
  hasAvatar?: boolean;
}

/** A call as one pressable row: initials, name, route icon, subtitle and badges. */
export function CallRow({
  call,
  subtitle,
  detail,
  hasAvatar = true,
  style,
  ...touchableProps
}: CallRowProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isNarrow, isLargeText } = useWidthClass();
  const title = getCallTitle(translator, call);
  const badge = (
    <Row gap="xs" isWrapping={isLargeText}>
      {isStudying(call) && <StudyBadge call={call} />}
      <PriorityBadge priority={call.priority} />
    </Row>
  );
  // Two badges leave a name too little room on a narrow screen.
  const isStacked = isLargeText || (isNarrow && isStudying(call));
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
    isStudying(call) && t("studies.studying"),
    call.magazineRoute && t("calls.magazineRoute"),
    detail?.text,
  ];

  return (
    <Touchable {...touchableProps} label={labelParts.filter(Boolean).join(", ")} style={[styles.row, style]}>
      {hasAvatar && !isLargeText && <CallAvatar call={call} />}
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
          {!isStacked && badge}
        </Row>
        {isStacked && subtitleText}
        <Row isWrapping isJustified style={styles.lastLine}>
          {isStacked ? badge : subtitleText || <View />}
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
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: 56, paddingVertical: SPACING.md },
  lines: { justifyContent: "center", gap: 2 },
  lastLine: { columnGap: SPACING.sm },
});
