import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useWidthClass } from "@/hooks/use-width-class";

import { Chip, type ChipProps } from "./chip";
import { Row } from "./layout";

interface ChipGroupProps<Value> extends Pick<ChipProps, "columnCount"> {
  /** Accessibility label. */
  label: string;
  options: readonly ({ value: Value } & Pick<ChipProps, "label" | "icon" | "dotColor" | "count">)[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Each chip's test id is `<testID>-<value>`. */
  testID: string;
}

/** Radio chips that share the width of their parent. With large text, their labels set the columns. */
export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  columnCount,
  testID,
}: ChipGroupProps<Value>): ReactElement {
  const { isLargeText } = useWidthClass();
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="radio"
          isSelected={value === selectedValue}
          isFlexible
          columnCount={isLargeText ? undefined : columnCount}
          onPress={() => onSelect(value)}
          testID={`${testID}-${value}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: SPACING.sm },
});
