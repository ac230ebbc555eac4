import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TEXT_VARIANTS } from "@/constants/theme";

import { AppText, type AppTextProps } from "./app-text";
import { Icon, type IconName } from "./icon";

const MAX_ICON_SCALE = 1.5;

/** Text with an icon of the same colour beside its first line. */
export function IconText({
  icon,
  variant = "body",
  ...textProps
}: Omit<AppTextProps, "style"> & { icon: IconName }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={(fontSize + 2) * Math.min(fontScale, MAX_ICON_SCALE)} color={textProps.color} />
      </View>
      <AppText {...textProps} variant={variant} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, maxWidth: "100%" },
  icon: { justifyContent: "center" },
  text: { minWidth: 0 },
});
