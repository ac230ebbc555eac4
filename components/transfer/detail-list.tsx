import type { ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { PaddedRow, SectionList } from "@/components/ui/section-list";
import { Sheet } from "@/components/ui/sheet";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

export type DetailRow = Pick<ListRowProps, "title" | "subtitle" | "value" | "icon" | "iconColor">;

interface DetailListProps<Item> {
  title: string;
  items: readonly Item[];
  /** It is called only for the rows on screen. */
  describeItem: (item: Item) => DetailRow;
  testID: string;
}

function DetailSheet<Item>({ title, items, describeItem, testID }: DetailListProps<Item>): ReactElement {
  const entries = items.map((item, index) => ({ id: String(index), item }));
  return (
    <Sheet title={title} hasOwnList>
      <SectionList
        sections={[{ key: "all", title: "", items: entries }]}
        renderItem={({ item }) => (
          <PaddedRow>
            <Column accessible tabIndex={0}>
              <ListRow {...describeItem(item)} />
            </Column>
          </PaddedRow>
        )}
        isInSheet
        testID={`${testID}-all`}
      />
    </Sheet>
  );
}

/** A section with the first `maxCount` of `items`. The whole list opens in a sheet. */
export function DetailList<Item>({
  maxCount,
  ...listProps
}: DetailListProps<Item> & { maxCount: number }): ReactElement | null {
  const { t, formatNumber } = useTranslator();
  const openSheet = useOpenSheet();
  const { title, items, describeItem, testID } = listProps;
  if (items.length === 0) return null;
  const showAllAction = {
    label: t("transfer.preview.showAll", { total: formatNumber(items.length) }),
    onPress: () => openSheet(<DetailSheet {...listProps} />),
    testID: `${testID}-show-all`,
  };
  return (
    <Column>
      <SectionHeader title={title} action={items.length > maxCount ? showAllAction : undefined} />
      <ListCard testID={testID}>
        {items.slice(0, maxCount).map((item, index) => (
          <ListRow key={index} {...describeItem(item)} />
        ))}
      </ListCard>
    </Column>
  );
}
