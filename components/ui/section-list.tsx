import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { flattenSections, type ListSection, type SectionListEntry } from "@/utils/common/list-sections";

import { CardSegment } from "./card";
import { useContentPadding } from "./screen";
import { SectionHeader } from "./section-header";

/** Rendering rows is the main cost of opening, filtering and searching a list, so few are drawn off screen. */
const DRAW_DISTANCE = 100;

/** By default FlashList mounts two rows at a time and lays the list out after each pair. */
const INITIAL_DRAW_OPTIONS = { initialDrawBatchSize: 12 };

/** With this default behaviour on, FlashList follows the first visible row when the rows are sorted again. */
const DISABLED_SCROLL_ANCHORING = { disabled: true };

interface SectionListProps<Item> extends Pick<
  FlashListProps<Item>,
  "ListHeaderComponent" | "ListFooterComponent" | "ListEmptyComponent" | "renderScrollComponent" | "testID"
> {
  /** A section with an empty title has no heading. */
  sections: readonly ListSection<Item>[];
  /** The row supplies its own horizontal padding. Rows are recycled, so their state must follow `item`. */
  renderItem: (item: Item) => ReactElement;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
  isInSheet?: boolean;
}

/** A virtualized list that draws each section as a card of ruled rows under its heading. */
export function SectionList<Item extends { id: string }>({
  sections,
  renderItem,
  scrollResetKey,
  isInSheet,
  ...listProps
}: SectionListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<SectionListEntry<Item>>>(null);
  const entries = flattenSections(sections).filter((entry) => entry.type === "item" || entry.title !== "");
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  const renderEntry: ListRenderItem<SectionListEntry<Item>> = ({ item: entry }) =>
    entry.type === "header" ? (
      <View style={[styles.header, isInSheet && styles.paddedRow]}>
        <SectionHeader title={entry.title} isInsideCard={isInSheet} />
      </View>
    ) : (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </CardSegment>
    );

  return (
    <View style={[styles.list, isInSheet && styles.sheetList]}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={entries}
        drawDistance={DRAW_DISTANCE}
        overrideProps={INITIAL_DRAW_OPTIONS}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={isInSheet ? undefined : contentPadding}
      />
    </View>
  );
}

/** Gives a row of a `SectionList` the horizontal padding of a card. */
export function PaddedRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.paddedRow}>{children}</View>;
}

const getEntryKey = (entry: SectionListEntry<unknown>): string => entry.key;
const getEntryType = (entry: SectionListEntry<unknown>): string => entry.type;

const styles = StyleSheet.create({
  list: { flex: 1 },
  sheetList: { marginHorizontal: -SPACING.lg },
  header: { paddingTop: SPACING.md },
  paddedRow: { paddingHorizontal: SPACING.lg },
});
