import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { COMPACT_MAX_FONT_SCALE, type ColorName } from "@/constants/theme";
import type { DayFigures } from "@/schemas/day-entry";
import { formatDuration } from "@/utils/duration";
import { sumPlacements } from "@/utils/placements";

/** The number of digits that fit beside two icons in the narrowest cell. */
const MAX_DIGITS_WITH_ICONS = 3;

interface CellMark {
  icon: IconName;
  text: string;
}

/** Returns the placements and return visits or, when the day has neither, its first other figure. */
function listCellMarks({ placements, returnVisits, studies, videos, creditMinutes }: DayFigures): CellMark[] {
  const createMarks = (icon: IconName, amount: number, text = String(amount)): CellMark[] =>
    amount > 0 ? [{ icon, text }] : [];
  const primaryMarks = [
    ...createMarks("book-open", sumPlacements(placements)),
    ...createMarks("account", returnVisits),
  ];
  if (primaryMarks.length > 0) return primaryMarks;
  return [
    ...createMarks("school", studies),
    ...createMarks("play-circle", videos),
    ...createMarks("clock-plus", creditMinutes, formatDuration(creditMinutes)),
  ].slice(0, 1);
}

export function DayCellFigures({ figures, color }: { figures: DayFigures; color: ColorName }): ReactElement {
  const marks = listCellMarks(figures);
  const markTexts = marks.map((mark) => mark.text);
  const hasRoomForIcons = marks.length < 2 || markTexts.join("").length <= MAX_DIGITS_WITH_ICONS;
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <>
      {figures.minutes > 0 && (
        <AppText {...textProps} weight="bold" adjustsFontSizeToFit style={styles.duration}>
          {formatDuration(figures.minutes)}
        </AppText>
      )}
      <View style={styles.marks}>
        {hasRoomForIcons ? (
          marks.map(({ icon, text }) => (
            <View key={icon} style={styles.mark}>
              <Icon name={icon} size={10} color={color} />
              <AppText {...textProps} weight="semibold" style={styles.markText}>
                {text}
              </AppText>
            </View>
          ))
        ) : (
          <AppText {...textProps} weight="semibold" adjustsFontSizeToFit style={styles.markText}>
            {markTexts.join("·")}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  duration: { fontSize: 13.5, lineHeight: 16, letterSpacing: -0.3 },
  marks: { flex: 1, flexDirection: "row", alignItems: "center", gap: 2, paddingBottom: 2 },
  mark: { flexDirection: "row", alignItems: "center" },
  markText: { fontSize: 10, lineHeight: 12, letterSpacing: -0.3 },
});
