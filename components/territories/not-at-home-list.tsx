import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { SectionList } from "@/components/ui/section-list";
import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { groupItems } from "@/utils/common/list-sections";
import type { NotAtHomeDoor } from "@/utils/territories/not-at-home";
import { describeAttempts, describeTimeOfWeek, getDoorTitle } from "@/utils/territories/territory-text";
import { SIMILARITY, type WallClockTime } from "@/utils/territories/time-of-week";

import { DOOR_APPEARANCES } from "./door-appearance";

interface NotAtHomeListProps {
  items: readonly NotAtHomeDoor[];
  now: WallClockTime;
  currentDoorId: string | undefined;
  selectDoor: (doorId: string) => void;
}

export function NotAtHomeList({ items, now, currentDoorId, selectDoor }: NotAtHomeListProps): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  const sections = groupItems(
    items,
    ({ similarity }) => (similarity < SIMILARITY.sameWeekday ? "untried" : "tried"),
    (key) => t(`territories.notAtHome.${key}`, { time: describeTimeOfWeek(translator, now) }),
  );
  return (
    <SectionList
      testID="not-at-home-list"
      sections={sections}
      renderItem={({ street, door }) => (
        <View style={[styles.row, door.id === currentDoorId && styles.currentRow]}>
          <ListRow
            role="radio"
            aria-checked={door.id === currentDoorId}
            icon={DOOR_APPEARANCES[door.status].icon}
            iconColor="warning"
            title={getDoorTitle(translator, street, door)}
            subtitle={[describeAttempts(translator, door), door.note].filter(Boolean).join(" · ")}
            trailingIcon={door.id === currentDoorId ? "map-marker" : null}
            onPress={() => selectDoor(door.id)}
            testID="not-at-home-row"
          />
        </View>
      )}
      ListEmptyComponent={<EmptyState illustration="door" message={t("territories.notAtHome.empty")} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg },
  currentRow: { backgroundColor: colors.accentTint1 },
}));
