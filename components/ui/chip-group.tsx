import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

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

/** Radio chips that share the width of their parent. */
export function ChipGroup<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  columnCount,
  testID,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="radio"
          isSelected={value === selectedValue}
          isFlexible
          columnCount={columnCount}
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
