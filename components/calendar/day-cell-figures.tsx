import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { InlineIcon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";
import type { DayFigures } from "@/schemas/day-entry";
import { formatDuration } from "@/utils/common/duration";
import { sumPlacements } from "@/utils/publications/placements";

/** The number of digits that fit beside two icons in the narrowest cell. */
const MAX_DIGITS_WITH_ICONS = 3;
const HAIR_SPACE = "\u200A";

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
  const textProps = { color, numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <>
      {figures.minutes > 0 && (
        <CompactText {...textProps} weight="bold" style={styles.duration}>
          {formatDuration(figures.minutes)}
        </CompactText>
      )}
      {marks.length > 0 && (
        <CompactText {...textProps} weight="semibold" style={styles.marks}>
          {hasRoomForIcons
            ? marks.map(({ icon, text }, index) => (
                <Fragment key={icon}>
                  {index > 0 && " "}
                  <InlineIcon name={icon} />
                  {HAIR_SPACE + text}
                </Fragment>
              ))
            : markTexts.join("·")}
        </CompactText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  duration: { fontSize: 13.5, lineHeight: 16, letterSpacing: -0.3 },
  marks: { marginVertical: "auto", fontSize: 10, lineHeight: 12, letterSpacing: -0.3 },
});
