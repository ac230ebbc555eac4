import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";

/** The window width at which the longest label fits on one line with the longest period name. */
const MIN_WIDTH_FOR_LABEL = 390;

/** Returns to the current period. It is an icon where a label would wrap and move the arrows beside it. */
export function TodayButton(props: { onPress: () => void; testID: string }): ReactElement {
  const { t } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton {...props} label={t("common.today")} icon="calendar-today-outline" />
  ) : (
    <View style={styles.chip}>
      <Chip {...props} label={t("common.today")} isOutlined />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { marginLeft: SPACING.sm },
});
