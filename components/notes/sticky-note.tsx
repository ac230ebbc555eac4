import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { CalendarNote } from "@/schemas/calendar-note";

interface StickyNoteProps {
  note: CalendarNote;
  /** Shows the note's date before its time, for a note that is listed away from its own day. */
  isDateShown?: boolean;
  /** True while its reminder is still to fire. */
  hasReminder: boolean;
  onPress: () => void;
}

export function StickyNote({ note, isDateShown, hasReminder, onPress }: StickyNoteProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate, formatTime } = useTranslator();
  const schedule = [isDateShown && formatDate(note.date, "shortWeekdayDate"), note.time && formatTime(note.time)]
    .filter(Boolean)
    .join(" · ");
  return (
    <Touchable
      label={[schedule, note.text, hasReminder && t("notes.hasReminder")].filter(Boolean).join(", ")}
      onPress={onPress}
      testID="sticky-note"
      style={styles.note}
    >
      <AppText color="noteText" style={styles.text}>
        {schedule !== "" && <AppText color="noteText" weight="bold">{`${schedule}  `}</AppText>}
        {note.text}
      </AppText>
      {hasReminder && <Icon name="bell-outline" size={19} color="noteText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  note: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.note,
    borderTopWidth: 6,
    borderColor: colors.noteEdge,
    backgroundColor: colors.noteBackground,
    boxShadow: shadows.note,
  },
  text: { flex: 1 },
}));
