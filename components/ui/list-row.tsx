import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, type ColorName } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./layout";
import { Touchable, type TouchableProps } from "./touchable";

export interface ListRowProps extends Pick<
  TouchableProps,
  "role" | "aria-checked" | "aria-expanded" | "disabled" | "isDimmed" | "isRepeatable" | "testID"
> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Defaults to a chevron for a pressable row. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
  onPress?: PressAction;
}

/** A row of a `ListCard` or a sheet. `children` are rendered at its trailing edge. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = "accent",
  isDestructive,
  onPress,
  trailingIcon = onPress ? "chevron-right" : null,
  children,
  ...touchableProps
}: PropsWithChildren<ListRowProps>): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "error" : iconColor} />}
      <Row isFlexible isWrapping isJustified style={styles.texts}>
        <Column>
          <AppText variant="rowLabel" color={isDestructive ? "error" : "text"}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {value ? <AppText color="textSecondary">{value}</AppText> : null}
      </Row>
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={20} />}
    </>
  );

  return onPress ? (
    <Touchable
      {...touchableProps}
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={touchableProps.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: 48 },
  texts: { columnGap: SPACING.sm, paddingVertical: 10 },
});
