import { useState, type ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { VisitForm } from "@/components/visits/visit-form";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { StackScreenProps } from "@/types/navigation";
import { getCallRecord } from "@/utils/records/call-records";

export function VisitEditorScreen({ route }: StackScreenProps<"VisitEditor">): ReactElement {
  const { t } = useTranslator();
  const { recordStore } = useServiceContext();
  const { callId, visitId } = route.params;
  // Read once, so that the form does not change during its exit transition after a save or a delete.
  const [callRecord] = useState(() => getCallRecord(recordStore.getState(), callId));

  return callRecord ? (
    <VisitForm callRecord={callRecord} visit={callRecord.visits.find(({ id }) => id === visitId)} />
  ) : (
    <Screen header={<BackHeader />}>
      <EmptyState illustration="door" message={t("visits.failure.notFound")} />
    </Screen>
  );
}
