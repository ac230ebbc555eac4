import { Fragment, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { useCloseSheet } from "@/hooks/use-overlays";

import { RuledList } from "./card";
import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";
import { Sheet, type SheetProps } from "./sheet";

export interface Option<Value> extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: Value;
}

export interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Radio rows, each with the test id `option-<value>`. `children` are rendered below the selected one. */
export function OptionList<Value extends string | number>({
  title,
  options,
  selectedValue,
  onSelect,
  children,
}: PropsWithChildren<OptionListProps<Value>>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <RuledList>
        {options.map(({ value, ...rowProps }) => (
          <Fragment key={value}>
            <ListRow
              {...rowProps}
              role="radio"
              aria-checked={value === selectedValue}
              trailingIcon={null}
              onPress={() => onSelect(value)}
              testID={`option-${value}`}
            >
              {value === selectedValue && <Icon name="check" color="accent" />}
            </ListRow>
            {value === selectedValue && children}
          </Fragment>
        ))}
      </RuledList>
    </View>
  );
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends string | number>({
  subtitle,
  onSelect,
  ...listProps
}: OptionListProps<Value> & Pick<SheetProps, "subtitle">): ReactElement {
  const closeSheet = useCloseSheet();

  function handleSelect(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <Sheet title={listProps.title} subtitle={subtitle}>
      <OptionList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
}
