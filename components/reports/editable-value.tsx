import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { AppText, type AppTextProps } from "@/components/ui/app-text";
import { Column } from "@/components/ui/layout";
import { useTheme } from "@/hooks/use-theme";

/** Text with the dotted underline that marks an editable figure. iOS cannot draw a dotted border on one side. */
export function EditableValue(textProps: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column>
      <AppText {...textProps} />
      <View aria-hidden style={styles.underline}>
        <Svg width="100%" height={2}>
          <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.accent} strokeWidth={1.5} strokeDasharray="2 2" />
        </Svg>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  underline: { position: "absolute", left: 0, right: 0, bottom: -1, height: 2 },
});
