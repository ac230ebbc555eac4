import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OccurrenceSheet } from "@/components/appointments/occurrence-sheet";
import { useScheduleActions } from "@/components/appointments/use-schedule-actions";
import { useCallActions } from "@/components/calls/use-call-actions";
import { Button } from "@/components/ui/button";
import { useCallRecord } from "@/hooks/use-calls";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { PlannedVisit } from "@/utils/appointments/agenda";
import { describeLesson, describeOverdue, joinDetails } from "@/utils/appointments/appointment-text";
import { isStudying } from "@/utils/appointments/studies";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";

import { AgendaCallRow } from "./agenda-call-row";

interface PlannedVisitRowProps extends PlannedVisit {
  /** Runs before Studied is stored, so that the row that replaces this one can take its position. */
  onStudied: () => void;
}

/** A visit that is due, with its main action and Not at home, or a later one, which can be moved or skipped. */
export function PlannedVisitRow({ call, occurrence, onStudied }: PlannedVisitRowProps): ReactElement {
  const translator = useTranslator();
  const { t, formatTime } = translator;
  const today = useToday();
  const { isLargeText } = useWidthClass();
  const openSheet = useOpenSheet();
  const { visit, notAtHome } = useCallActions(call.id);
  const { markStudied } = useScheduleActions(call.id);
  const lastAttempt = useCallRecord(call.id)?.visits.findLast(({ date }) => date === today);

  const { nextVisit = today } = call;
  const title = getCallTitle(translator, call);
  const isDue = occurrence.date <= today;
  const isOverdue = isDue && nextVisit < today;
  const isStudy = isStudying(call);
  const mainLabel = t(isStudy ? "studies.studied" : "calls.visit");

  function describeState(): string | undefined {
    if (isDue && lastAttempt?.outcome === "notAtHome") return t("visits.outcome.notAtHome");
    if (isOverdue) return describeOverdue(translator, nextVisit, today);
    const isNext = occurrence.date === nextVisit;
    if (isStudy) return (isNext && describeLesson(translator, call.study?.lesson)) || t("visits.outcome.study");
    return (isNext && call.appointment?.topic) || describeCallLocation(translator, call);
  }

  function handleStudied(): Promise<boolean> {
    onStudied();
    return markStudied();
  }

  const timeText = occurrence.time !== undefined && occurrence.date >= today && formatTime(occurrence.time);
  return (
    <AgendaCallRow
      call={call}
      subtitle={joinDetails([timeText, describeState()])}
      subtitleColor={isOverdue ? "error" : undefined}
      testID="agenda-row"
    >
      {isDue ? (
        <>
          <Button
            label={notAtHome.title}
            accessibilityLabel={`${notAtHome.title}, ${title}`}
            variant="text"
            icon={isLargeText ? undefined : notAtHome.icon}
            isLabelHidden={!isLargeText}
            onPress={notAtHome.onPress}
            testID="agenda-not-at-home-button"
          />
          <View style={styles.mainButton}>
            <Button
              label={mainLabel}
              accessibilityLabel={`${mainLabel}, ${title}`}
              variant="tonal"
              isCompact
              onPress={isStudy ? handleStudied : visit.onPress}
              testID="agenda-main-button"
            />
          </View>
        </>
      ) : (
        <Button
          label={t("agenda.change")}
          accessibilityLabel={`${t("agenda.changeHint")}, ${title}`}
          variant="tonal"
          isCompact
          onPress={() => openSheet(<OccurrenceSheet call={call} occurrence={occurrence} />)}
          testID="agenda-change-button"
        />
      )}
    </AgendaCallRow>
  );
}

const styles = StyleSheet.create({
  mainButton: { minWidth: 80 },
});
