import type { ReactElement } from "react";

import { useOpenSheet } from "@/hooks/use-overlays";

import { ListRow, type ListRowProps } from "./list-row";
import { OptionSheet, type OptionListProps } from "./option-sheet";

/** A row that shows the selected option and opens an `OptionSheet`. */
export function OptionRow<Value extends string | number>({
  icon,
  testID,
  ...sheetProps
}: OptionListProps<Value> & Pick<ListRowProps, "icon" | "testID">): ReactElement {
  const openSheet = useOpenSheet();
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.selectedValue);
  return (
    <ListRow
      icon={icon}
      title={sheetProps.title}
      value={selectedOption?.title}
      onPress={() => openSheet(<OptionSheet {...sheetProps} />)}
      testID={testID}
    />
  );
}
