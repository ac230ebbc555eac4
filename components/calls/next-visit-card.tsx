import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ScheduleSheet } from "@/components/appointments/schedule-sheet";
import { StudySheet } from "@/components/appointments/study-sheet";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconText } from "@/components/ui/icon-text";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { usePublicationCatalog } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { CallRecord } from "@/schemas/records";
import { describeLesson, describeRepeat, describeSlot } from "@/utils/appointments/appointment-text";
import { getCurrentOccurrence } from "@/utils/appointments/occurrences";
import { isStudying } from "@/utils/appointments/studies";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { describeDateInSentence } from "@/utils/day-editor/day-text";
import { getPublicationTitle } from "@/utils/publications/publication-text";

import { NextVisitButtons } from "./next-visit-buttons";

/** When the next visit is, and how it repeats. A press edits it. */
function ScheduleHeading({ call }: { call: Call }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const today = useToday();
  const occurrence = getCurrentOccurrence(call, today);
  const { intervalWeeks, remind } = call.appointment ?? {};
  const isOverdue = (call.nextVisit ?? today) < today;

  const plannedLabel = t(isStudying(call) ? "studies.next" : "visits.nextVisit");
  const label = isOverdue ? t("calls.group.overdue") : plannedLabel;
  const slotText = occurrence
    ? capitalizeFirstLetter(describeSlot(translator, occurrence, today))
    : t("visits.notPlanned");
  const repeatText =
    occurrence && intervalWeeks && describeRepeat(translator, intervalWeeks, occurrence.seriesSlot.date);
  const hasReminder = remind === true && occurrence?.time !== undefined;

  return (
    <Touchable
      label={[label, slotText, repeatText, hasReminder && t("notes.hasReminder")].filter(Boolean).join(", ")}
      accessibilityHint={t("visits.reschedule")}
      onPress={() => openSheet(<ScheduleSheet call={call} />)}
      testID="next-visit"
      style={styles.heading}
    >
      <Row isJustified isWrapping style={styles.spacedRow}>
        <AppText variant="overline" color="textSecondary">
          {label}
        </AppText>
        <Row gap="sm">
          {repeatText && (
            <IconText icon="repeat" variant="secondary" color="textSecondary">
              {repeatText}
            </IconText>
          )}
          {hasReminder && <Icon name="bell-outline" size={16} />}
        </Row>
      </Row>
      <Row gap="sm">
        <AppText variant="heading" color={isOverdue ? "error" : "text"}>
          {slotText}
        </AppText>
        <Icon name="pencil-outline" size={17} color="accent" />
      </Row>
    </Touchable>
  );
}

/** The publication and lesson of a study. A press edits them. */
function StudyLine({ callRecord }: { callRecord: CallRecord }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const catalog = usePublicationCatalog();
  const { publicationId = "", lesson } = callRecord.call.study ?? {};
  const publication = catalog.get(publicationId);
  const title = publication ? getPublicationTitle(translator, publication) : t("visits.outcome.study");
  const lessonText = describeLesson(translator, lesson);

  return (
    <Touchable
      label={[title, lessonText].filter(Boolean).join(", ")}
      accessibilityHint={t("studies.edit")}
      onPress={() => openSheet(<StudySheet callRecord={callRecord} />)}
      testID="study-line"
      style={styles.studyLine}
    >
      <Row isJustified isWrapping style={styles.spacedRow}>
        <AppText>{title}</AppText>
        <Row>
          <AppText weight="semibold">{lessonText}</AppText>
          <Icon name="chevron-right" size={18} />
        </Row>
      </Row>
    </Touchable>
  );
}

export function NextVisitCard({ callRecord }: { callRecord: CallRecord }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const { call } = callRecord;
  const { nextVisit, appointment, study, lastVisit } = call;
  const details = [
    nextVisit !== undefined && appointment?.topic && t("agenda.topicLine", { topic: appointment.topic }),
    study?.pausedSchedule && t("studies.pausedHint"),
    !study &&
      lastVisit !== undefined &&
      t("visits.lastVisit", { date: describeDateInSentence(translator, lastVisit, today) }),
  ];

  return (
    <Card testID="next-visit-card" style={styles.card}>
      <Column>
        <ScheduleHeading call={call} />
        {study && <StudyLine callRecord={callRecord} />}
        {details.map(
          (text) =>
            text && (
              <AppText key={text} variant="secondary" color="textSecondary">
                {text}
              </AppText>
            ),
        )}
      </Column>
      <NextVisitButtons callRecord={callRecord} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  heading: { minHeight: MIN_TOUCH_SIZE, gap: 2, paddingBottom: 2 },
  studyLine: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", marginVertical: -SPACING.xs },
  spacedRow: { columnGap: SPACING.sm },
});
