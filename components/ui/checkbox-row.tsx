import type { ReactElement } from "react";

import { useAdapters } from "@/hooks/use-adapters";

import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";

interface CheckboxRowProps extends Pick<ListRowProps, "title" | "subtitle" | "testID"> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

/** A row that is one checkbox: the whole row is the touch target and the accessible element. */
export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  const { haptics } = useAdapters();

  function handlePress(): unknown {
    haptics.playFeedback("selection");
    return onChange(!isChecked);
  }

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      isRepeatable={false}
      trailingIcon={null}
      onPress={handlePress}
    >
      <Icon name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"} size={30} color="accent" />
    </ListRow>
  );
}
