import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { getPriorityColor } from "@/components/call-summary/priority";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip, type ChipProps } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { PRIORITIES } from "@/schemas/call";
import type { CallFilter } from "@/schemas/call-list-view";
import {
  EMPTY_CALL_FILTER,
  toggleHasCoordinates,
  toggleMagazineRoute,
  togglePriority,
  toggleStudying,
  type CallCounts,
} from "@/utils/calls/call-filter";

interface CallFilterBarProps {
  filter: CallFilter;
  counts: CallCounts;
  matchCount: number;
  onChange: (update: (filter: CallFilter) => CallFilter) => void;
}

/** The filter chips. Below them, a line names the active ones, which may be scrolled out of view. */
export function CallFilterBar({ filter, counts, matchCount, onChange }: CallFilterBarProps): ReactElement {
  const { t } = useTranslator();

  const studyingChip: ChipProps = {
    label: t("studies.studying"),
    icon: "school-outline",
    count: counts.studying,
    isSelected: filter.isStudying,
    onPress: () => onChange(toggleStudying),
    testID: "studying-filter",
  };
  const chips: ChipProps[] = [
    ...PRIORITIES.map((priority) => ({
      label: t(`calls.priority.${priority}`),
      dotColor: getPriorityColor(priority),
      count: counts[priority],
      isSelected: filter.priorities.includes(priority),
      onPress: () => onChange((current) => togglePriority(current, priority)),
      testID: `priority-filter-${priority}`,
    })),
    ...(counts.studying > 0 || filter.isStudying ? [studyingChip] : []),
    {
      label: t("calls.magazineRoute"),
      icon: "newspaper-variant-outline",
      count: counts.onRoute,
      isSelected: filter.magazineRoute === "on",
      onPress: () => onChange((current) => toggleMagazineRoute(current, "on")),
      testID: "route-filter-on",
    },
    {
      label: t("calls.filter.offRoute"),
      count: counts.offRoute,
      isSelected: filter.magazineRoute === "off",
      onPress: () => onChange((current) => toggleMagazineRoute(current, "off")),
      testID: "route-filter-off",
    },
    {
      label: t("calls.filter.hasCoordinates"),
      icon: "map-marker-outline",
      count: counts.hasCoordinates,
      isSelected: filter.hasCoordinates,
      onPress: () => onChange(toggleHasCoordinates),
      testID: "coordinates-filter",
    },
  ];
  const activeLabels = chips.filter((chip) => chip.isSelected).map((chip) => chip.label);

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {chips.map((chip) => (
          <Chip key={chip.testID} role="checkbox" {...chip} />
        ))}
      </ScrollView>
      {activeLabels.length > 0 && (
        <Row gap="sm" style={styles.summary}>
          <Row gap="xs" isFlexible>
            <Icon name="filter-outline" size={16} />
            <AppText variant="secondary" color="textSecondary" testID="filter-summary">
              {t("calls.callCount", { count: matchCount })} · {activeLabels.join(", ")}
            </AppText>
          </Row>
          <Button
            label={t("common.clear")}
            variant="text"
            onPress={() => onChange(() => EMPTY_CALL_FILTER)}
            testID="clear-filter-button"
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  summary: { paddingHorizontal: SPACING.lg },
});
