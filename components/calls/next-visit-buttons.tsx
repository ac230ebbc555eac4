import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StudyFollowUpButtons } from "@/components/appointments/study-follow-up-buttons";
import { StudySheet } from "@/components/appointments/study-sheet";
import { useScheduleActions } from "@/components/appointments/use-schedule-actions";
import { Button, type ButtonProps } from "@/components/ui/button";
import { IconText } from "@/components/ui/icon-text";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { CallRecord } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { getCurrentOccurrence } from "@/utils/appointments/occurrences";
import { isStudying } from "@/utils/appointments/studies";

import { useCallActions } from "./use-call-actions";

/** Replaces Studied once today's study is recorded, and offers a note and the next lesson. */
function StudyFollowUp({ call, visit }: { call: Call; visit: Visit }): ReactElement {
  const { t } = useTranslator();
  return (
    <Row isJustified isWrapping>
      <IconText icon="check" color="success" weight="semibold">
        {t("studies.studiedToday")}
      </IconText>
      <StudyFollowUpButtons call={call} visit={visit} />
    </Row>
  );
}

/** The actions of the next visit: the main ones as contained buttons, and the others as text below them. */
export function NextVisitButtons({ callRecord }: { callRecord: CallRecord }): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const openSheet = useOpenSheet();
  const { call, visits } = callRecord;
  const { visit, notAtHome } = useCallActions(call.id);
  const actions = useScheduleActions(call.id);

  const isStudy = isStudying(call);
  const todaysStudy = isStudy
    ? visits.findLast(({ date, outcome, isImported }) => date === today && outcome === "study" && !isImported)
    : undefined;
  const occurrence = getCurrentOccurrence(call, today);
  const intervalWeeks = call.appointment?.intervalWeeks;

  const addVisitButton: ButtonProps = {
    label: t("visits.add"),
    icon: "plus",
    onPress: visit.onPress,
    testID: "add-visit-button",
  };
  const notAtHomeButton: ButtonProps = {
    label: notAtHome.title,
    icon: notAtHome.icon,
    onPress: notAtHome.onPress,
    testID: "not-at-home-button",
  };
  const studiedButton: ButtonProps = {
    label: t("studies.studied"),
    icon: "check",
    onPress: actions.markStudied,
    testID: "studied-button",
  };
  const skipButtons: ButtonProps[] =
    occurrence && intervalWeeks
      ? [
          {
            label: t(intervalWeeks === 1 && occurrence.date >= today ? "agenda.skipWeek" : "agenda.skip"),
            onPress: () => actions.skip(occurrence),
            testID: "skip-visit-button",
          },
        ]
      : [];
  const studyButton: ButtonProps = call.study
    ? {
        label: t("studies.resume"),
        icon: "play",
        onPress: () => actions.setPaused(false),
        testID: "resume-study-button",
      }
    : {
        label: t("studies.start"),
        icon: "school-outline",
        onPress: () => openSheet(<StudySheet callRecord={callRecord} />),
        testID: "start-study-button",
      };

  const mainButtons = isStudy ? [studiedButton, ...skipButtons] : [addVisitButton, notAtHomeButton];
  const otherButtons = isStudy ? [addVisitButton, notAtHomeButton] : [studyButton, ...skipButtons];

  return (
    <Column gap="xs">
      {todaysStudy ? (
        <StudyFollowUp call={call} visit={todaysStudy} />
      ) : (
        <Row gap="sm" isWrapping>
          {mainButtons.map((button, index) => (
            <Button key={button.testID} {...button} variant={index === 0 ? "filled" : "tonal"} isFlexible />
          ))}
        </Row>
      )}
      <Row isWrapping style={styles.otherButtons}>
        {otherButtons.map((button) => (
          <Button key={button.testID} {...button} variant="text" isFlexible />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  otherButtons: { columnGap: SPACING.sm },
});
