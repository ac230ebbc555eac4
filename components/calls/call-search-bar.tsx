import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SearchField } from "@/components/ui/search-field";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import { CALL_SORT_ORDERS, type CallSortOrder } from "@/schemas/call-list-view";

const SORT_ICONS = {
  nextVisit: "calendar-arrow-right",
  lastVisit: "history",
  name: "sort-alphabetical-variant",
  priority: "flag-outline",
  distance: "map-marker-distance",
} as const;

interface CallSearchBarProps {
  callCount: number;
  query: string;
  onQueryChange: (query: string) => void;
  sortOrder: CallSortOrder;
  onSortOrderChange: (sortOrder: CallSortOrder) => void;
}

export function CallSearchBar({
  callCount,
  query,
  onQueryChange,
  sortOrder,
  onSortOrderChange,
}: CallSearchBarProps): ReactElement {
  const { t } = useTranslator();
  const { isNarrow } = useWidthClass();
  const openSheet = useOpenSheet();
  const sortOptions = CALL_SORT_ORDERS.map((value) => ({
    value,
    title: t(`calls.sort.${value}`),
    icon: SORT_ICONS[value],
  }));
  return (
    <Row isWrapping style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          label={t("calls.search", { count: callCount })}
          query={query}
          onChange={onQueryChange}
          isRaised
          testID="call-search-input"
        />
      </View>
      <Button
        label={t(`calls.sort.${sortOrder}`)}
        accessibilityLabel={`${t("calls.sort.label")}, ${t(`calls.sort.${sortOrder}`)}`}
        icon="swap-vertical"
        isLabelHidden={isNarrow}
        variant="text"
        onPress={() =>
          openSheet(
            <OptionSheet
              title={t("calls.sort.label")}
              options={sortOptions}
              selectedValue={sortOrder}
              onSelect={onSortOrderChange}
            />,
          )
        }
        testID="sort-button"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: SPACING.xs, paddingHorizontal: SPACING.md },
  search: { flexGrow: 1, flexBasis: "58%" },
});
