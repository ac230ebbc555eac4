import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { GestureName } from "@/schemas/device-state";
import { markGestureHintShown } from "@/services/gesture-hints";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";

const GESTURE_ICONS: Record<GestureName, IconName> = {
  doubleTap: "gesture-double-tap",
  swipe: "gesture-swipe-horizontal",
};

/** Explains a gesture for as long as its first mount on this install lasts. Mount it where the gesture applies. */
export function GestureHint({ name }: { name: GestureName }): ReactElement | null {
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

const styles = StyleSheet.create({
  hint: { justifyContent: "center", paddingHorizontal: SPACING.sm },
});
