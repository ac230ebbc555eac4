import type { PropsWithChildren, ReactElement } from "react";

import { useCloseSheet } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";

import { RuledList } from "./card";
import { ListRow, type ListRowProps } from "./list-row";
import { Sheet, type SheetProps } from "./sheet";

export interface SheetAction extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDestructive" | "testID"> {
  onPress: PressAction;
}

interface ActionSheetProps extends Pick<SheetProps, "title" | "subtitle"> {
  actions: readonly SheetAction[];
}

/** A sheet that closes before it runs the chosen action. `children` are rendered above the actions. */
export function ActionSheet({ actions, children, ...sheetProps }: PropsWithChildren<ActionSheetProps>): ReactElement {
  const closeSheet = useCloseSheet();

  function runAction(action: SheetAction): void {
    closeSheet();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <RuledList>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} trailingIcon={null} onPress={() => runAction(action)} />
        ))}
      </RuledList>
    </Sheet>
  );
}
