import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Column, Row } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";
import { useActiveCalls } from "@/hooks/use-calls";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { LocalDate } from "@/schemas/primitives";
import { updateSettings } from "@/services/settings";
import { EMPTY_CALL_FILTER } from "@/utils/calls/call-filter";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import { listDueCalls } from "@/utils/calls/due-calls";
import { getMonthKey } from "@/utils/common/local-date";
import { describeRelativeDate } from "@/utils/day-editor/day-text";
import { listLinkedCallIds } from "@/utils/records/call-links";
import { findActiveCalls } from "@/utils/records/call-records";
import { listGroup } from "@/utils/records/collections";

import { CallActionsSheet } from "./call-actions-sheet";
import { CallRow, type CallRowDetail } from "./call-row";

const MAX_VISIBLE_DUE_CALLS = 5;

function DayCallRow({ call, detail }: { call: Call; detail?: CallRowDetail }): ReactElement {
  const translator = useTranslator();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return (
    <CallRow
      call={call}
      subtitle={describeCallLocation(translator, call)}
      detail={detail}
      onPress={() => navigation.navigate("CallDetail", { callId: call.id })}
      onLongPress={() => openSheet(<CallActionsSheet call={call} />)}
      testID="day-call-row"
      style={styles.row}
    />
  );
}

function DueCallRow({ call }: { call: Call }): ReactElement {
  const translator = useTranslator();
  const navigation = useNavigation();
  const today = useToday();
  const { nextVisit = today } = call;
  return (
    <Row gap="sm">
      <DayCallRow
        call={call}
        detail={
          nextVisit < today
            ? { text: describeRelativeDate(translator, nextVisit, today), color: "error", weight: "semibold" }
            : undefined
        }
      />
      <Chip
        label={translator.t("calls.visit")}
        accessibilityLabel={`${translator.t("calls.visitNow")}, ${getCallTitle(translator, call)}`}
        onPress={() => navigation.navigate("VisitEditor", { callId: call.id })}
        testID="due-visit-button"
      />
    </Row>
  );
}

/** The calls that are due on, or linked to, the day selected on Calendar. */
export function DayCalls({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const navigation = useNavigation();
  const today = useToday();
  const calls = useActiveCalls();
  const callLinks = useRecords((records) => listGroup(records, "callLinks", getMonthKey(date)));
  const dueCalls = listDueCalls(calls, date, today);
  const linkedCalls = useRecords(useShallow((records) => findActiveCalls(records, listLinkedCallIds(callLinks, date))));

  async function showAllDueCalls(): Promise<void> {
    await updateSettings(context, { callSortOrder: "nextVisit", callFilter: EMPTY_CALL_FILTER });
    navigation.navigate("Tabs", { screen: "Calls" });
  }

  return (
    <>
      {dueCalls.length > 0 && (
        <Column testID="due-calls">
          <SectionHeader title={t("calls.due")} isInsideCard />
          <RuledList>
            {dueCalls.slice(0, MAX_VISIBLE_DUE_CALLS).map((call) => (
              <DueCallRow key={call.id} call={call} />
            ))}
            {dueCalls.length > MAX_VISIBLE_DUE_CALLS && (
              <Button
                label={t("calls.showAllDue", { total: dueCalls.length })}
                variant="text"
                onPress={() => void showAllDueCalls()}
              />
            )}
          </RuledList>
        </Column>
      )}
      {linkedCalls.length > 0 && (
        <Column testID="day-linked-calls">
          <SectionHeader title={t("calls.linked")} isInsideCard />
          <RuledList>
            {linkedCalls.map((call) => (
              <DayCallRow key={call.id} call={call} />
            ))}
          </RuledList>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
});
