import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { CompactText } from "@/components/ui/compact-text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII, type ColorName } from "@/constants/theme";
import { useCalendar } from "@/hooks/use-calendar";
import { useRecords } from "@/hooks/use-records";
import { createThemedStyles } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import { getShadeLevel } from "@/utils/calendar/month-grid";
import { getDayOfMonth, getMonthKey } from "@/utils/common/local-date";
import { getDayEntry } from "@/utils/day-editor/day-entries";
import { describeDuration, describeFigures } from "@/utils/day-editor/day-text";
import { getPlannedMinutes } from "@/utils/plan/day-plan";
import { listGroup } from "@/utils/records/collections";

import { DayCellDuration, DayCellMarks } from "./day-cell-figures";
import type { DayTapHandler } from "./use-day-tap";

const CELL_MARGIN = 1;

interface DayCellProps {
  date: LocalDate;
  /** False for a day of an adjacent month, which shows no figures. */
  isInMonth: boolean;
  plannedVisitCount?: number;
  onTap: DayTapHandler;
}

/** One day of the grid. It subscribes to its own entry and selection, so a change renders only the cells it affects. */
export function DayCell({ date, isInMonth, plannedVisitCount = 0, onTap }: DayCellProps): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const navigation = useNavigation();
  const month = getMonthKey(date);
  const today = useToday();
  const isToday = today === date;
  const isSelected = useCalendar((state) => state.selectedDate === date);
  const entry = useRecords((records) => (isInMonth ? getDayEntry(records, date) : undefined));
  const hasNote = useRecords((records) => listGroup(records, "notes", month).some((note) => note.date === date));
  const plannedMinutes = useRecords(({ settings }) =>
    isInMonth && date > today ? getPlannedMinutes(settings, date) : 0,
  );
  const loggedMinutes = entry?.minutes ?? 0;
  const isPlanShown = plannedMinutes > 0 && loggedMinutes === 0;

  const labelParts = [
    isToday && t("common.today"),
    formatDate(date, "weekdayDate"),
    ...(entry ? describeFigures(translator, entry, (minutes) => describeDuration(translator, minutes)) : []),
    plannedMinutes > 0 && t("plan.plannedAmount", { duration: describeDuration(translator, plannedMinutes) }),
    plannedVisitCount > 0 && t("agenda.plannedVisitCount", { count: plannedVisitCount }),
    hasNote && t("calendar.hasNote"),
  ];
  const plainTextColor: ColorName = isInMonth ? "text" : "textTertiary";
  const textColor = isToday ? "onAccent" : plainTextColor;

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={[{ name: "edit", label: t("calendar.editDay") }]}
      onAccessibilityAction={() => navigation.navigate("DayEditor", { date })}
      onPress={({ timeStamp }) => onTap(date, timeStamp)}
      isRepeatable
      testID={`day-cell-${date}`}
      hitSlop={CELL_MARGIN}
      style={[styles.cell, entry && styles[`shade${getShadeLevel(entry.minutes)}`], isToday && styles.today]}
    >
      <CompactText weight={isInMonth ? "semibold" : "medium"} color={textColor} style={styles.dayNumber}>
        {getDayOfMonth(date)}
      </CompactText>
      {loggedMinutes > 0 && <DayCellDuration minutes={loggedMinutes} color={textColor} />}
      {isPlanShown && <DayCellDuration minutes={plannedMinutes} color="accent" weight="medium" />}
      {(entry || plannedVisitCount > 0) && (
        <DayCellMarks
          figures={entry}
          plannedVisitCount={plannedVisitCount}
          color={entry || isToday ? textColor : "accent"}
        />
      )}
      {hasNote && <View testID="note-dot" style={[styles.noteDot, isToday && styles.todayNoteDot]} />}
      {isPlanShown && !isSelected && <View testID="planned-outline" style={styles.plannedOutline} />}
      {isSelected && !isToday && <View style={styles.selectionOutline} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignSelf: "stretch",
    minHeight: MIN_TOUCH_SIZE,
    margin: CELL_MARGIN,
    alignItems: "center",
    paddingTop: 2,
    borderRadius: RADII.cell,
  },
  shade1: { backgroundColor: colors.accentTint1 },
  shade2: { backgroundColor: colors.accentTint2 },
  shade3: { backgroundColor: colors.accentTint3 },
  today: { backgroundColor: colors.accent },
  plannedOutline: {
    position: "absolute",
    inset: 0.5,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.cell,
    borderColor: colors.accent,
  },
  selectionOutline: {
    position: "absolute",
    inset: -1,
    borderWidth: 2,
    borderRadius: RADII.cell + 1,
    borderColor: colors.accent,
  },
  dayNumber: { fontSize: 12, lineHeight: 14 },
  noteDot: {
    position: "absolute",
    top: 5,
    right: 4,
    width: 6,
    height: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.noteDot,
  },
  todayNoteDot: { backgroundColor: colors.onAccent },
}));
