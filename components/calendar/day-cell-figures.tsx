import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { InlineIcon, type IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/theme";
import { useWidthClass } from "@/hooks/use-width-class";
import type { DayFigures } from "@/schemas/day-entry";
import { formatDuration } from "@/utils/common/duration";
import { sumPlacements } from "@/utils/publications/placements";

const MAX_MARK_COUNT = 2;
const THIN_SPACE = "\u2009";

interface CellMark {
  icon: IconName;
  text: string;
}

function createMarks(icon: IconName, amount: number, text = String(amount)): CellMark[] {
  return amount > 0 ? [{ icon, text }] : [];
}

/** Returns the placements and return visits or, when the day has neither, its first other figure. */
function listFigureMarks({ placements, returnVisits, studies, videos, creditMinutes }: DayFigures): CellMark[] {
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

interface DayCellDurationProps {
  minutes: number;
  color: ColorName;
  weight?: "bold" | "medium";
}

/** The middle line of a day cell. */
export function DayCellDuration({ minutes, color, weight = "bold" }: DayCellDurationProps): ReactElement {
  return (
    <CompactText color={color} weight={weight} numberOfLines={1} adjustsFontSizeToFit style={styles.duration}>
      {formatDuration(minutes)}
    </CompactText>
  );
}

interface DayCellMarksProps {
  figures: DayFigures | undefined;
  plannedVisitCount: number;
  color: ColorName;
}

/** The last line of a day cell: its counts and, where they leave room, its planned visits. */
export function DayCellMarks({ figures, plannedVisitCount, color }: DayCellMarksProps): ReactElement | null {
  const { isNarrow } = useWidthClass();
  const marks = [
    ...(figures ? listFigureMarks(figures) : []),
    ...createMarks("account-clock-outline", plannedVisitCount),
  ].slice(0, MAX_MARK_COUNT);
  if (marks.length === 0) return null;

  const markTexts = marks.map((mark) => mark.text);
  const hasRoomForIcons = marks.length === 1 || markTexts.join("").length <= (isNarrow ? 2 : 3);
  return (
    <CompactText color={color} weight="semibold" numberOfLines={1} adjustsFontSizeToFit style={styles.marks}>
      {hasRoomForIcons
        ? marks.map(({ icon, text }, index) => (
            <Fragment key={icon}>
              {index > 0 && (isNarrow ? THIN_SPACE : " ")}
              <InlineIcon name={icon} />
              {THIN_SPACE + text}
            </Fragment>
          ))
        : markTexts.join("·")}
    </CompactText>
  );
}

const styles = StyleSheet.create({
  duration: { fontSize: 13, lineHeight: 14, letterSpacing: -0.2 },
  marks: { marginVertical: "auto", fontSize: 9.5, lineHeight: 12 },
});
