import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { GestureName } from "@/schemas/device-state";
import { markGestureHintShown } from "@/services/gesture-hints";
import { getMonthKey } from "@/utils/common/local-date";

const GESTURE_ICONS: Record<GestureName, IconName> = {
  doubleTap: "gesture-double-tap",
  swipe: "gesture-swipe-horizontal",
};

/** Explains a gesture for as long as its first mount on this install lasts. */
function GestureHint({ name }: { name: GestureName }): ReactElement | null {
  const { t } = useTranslator();
  const context = useServiceContext();
  const wasShown = useRecords(({ device }) => device.shownGestureHints.includes(name));
  const [isVisible] = useState(!wasShown);
  useEffect(() => {
    if (isVisible) void markGestureHintShown(context, name);
  }, [context, isVisible, name]);

  if (!isVisible) return null;
  return (
    <Row gap="sm" testID={`gesture-hint-${name}`} style={styles.hint}>
      <Icon name={GESTURE_ICONS[name]} size={18} color="accent" />
      <AppText variant="secondary" color="textSecondary">
        {t(`welcome.hint.${name}`)}
      </AppText>
    </Row>
  );
}

/** Explains the swipe when the user first leaves the current month, and the double tap when she first selects a day. */
export function CalendarHint(): ReactElement | null {
  const today = useToday();
  const isOtherMonth = useCalendar((state) => state.visibleMonth !== getMonthKey(today));
  const isOtherDay = useCalendar((state) => state.selectedDate !== today);
  const name = isOtherMonth ? "swipe" : "doubleTap";
  return isOtherDay ? <GestureHint key={name} name={name} /> : null;
}

const styles = StyleSheet.create({
  hint: { justifyContent: "center", paddingHorizontal: SPACING.sm },
});
