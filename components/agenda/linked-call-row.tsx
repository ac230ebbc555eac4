import type { ReactElement } from "react";

import { StudyFollowUpButtons } from "@/components/appointments/study-follow-up-buttons";
import { Icon } from "@/components/ui/icon";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { Visit } from "@/schemas/visit";
import { joinDetails } from "@/utils/appointments/appointment-text";
import { describeCallLocation } from "@/utils/calls/call-text";
import { describeOutcome } from "@/utils/visits/visit-text";

import { AgendaCallRow } from "./agenda-call-row";

/** A call that was visited on, or linked to, the day. Today's study offers a note and the next lesson. */
export function LinkedCallRow({ call, visit }: { call: Call; visit: Visit | undefined }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();

  if (!visit) {
    const subtitle = joinDetails([t("agenda.linked"), describeCallLocation(translator, call)]);
    return <AgendaCallRow call={call} subtitle={subtitle} testID="agenda-linked-row" />;
  }
  if (visit.outcome !== "study" || visit.date !== today) {
    return (
      <AgendaCallRow call={call} subtitle={describeOutcome(translator, visit)} testID="agenda-linked-row">
        <Icon name="check" color="success" />
      </AgendaCallRow>
    );
  }
  return (
    <AgendaCallRow call={call} subtitle={t("studies.studiedToday")} subtitleColor="success" testID="agenda-linked-row">
      <StudyFollowUpButtons call={call} visit={visit} />
    </AgendaCallRow>
  );
}
