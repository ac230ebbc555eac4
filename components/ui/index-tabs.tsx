import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import type { OptionListProps } from "./option-sheet";
import { Touchable } from "./touchable";

interface IndexTabsProps<Value extends string> extends Omit<OptionListProps<Value>, "title"> {
  /** Each tab's test id is `<testID>-<value>`. */
  testID: string;
  /** Replaces the test ids of the tabs that it names. */
  tabTestIds?: Partial<Record<Value, string>>;
}

/** A segmented control drawn as a planner's index tabs. The tabs share the width, and scroll when they exceed it. */
export function IndexTabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
  testID,
  tabTestIds,
}: IndexTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        <View role="tablist" style={styles.tabs}>
          {options.map(({ value, title }) => {
            const isSelected = value === selectedValue;
            return (
              <Touchable
                key={value}
                role="tab"
                label={title}
                aria-selected={isSelected}
                onPress={() => onSelect(value)}
                testID={tabTestIds?.[value] ?? `${testID}-${value}`}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <AppText weight="semibold" color={isSelected ? "text" : "textSecondary"}>
                  {title}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: colors.accentTint2 },
}));
