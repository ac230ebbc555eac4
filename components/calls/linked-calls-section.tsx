import type { Dispatch, ReactElement, SetStateAction } from "react";
import { useShallow } from "zustand/react/shallow";

import { ListCard } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import { findActiveCalls } from "@/utils/records/call-records";

import { CallPickerSheet } from "./call-picker-sheet";
import { CallRow } from "./call-row";

interface LinkedCallsSectionProps {
  callIds: readonly string[];
  setCallIds: Dispatch<SetStateAction<readonly string[]>>;
}

/** The linked calls of the Day Editor's draft. */
export function LinkedCallsSection({ callIds, setCallIds }: LinkedCallsSectionProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const calls = useRecords(useShallow((records) => findActiveCalls(records, callIds)));

  const linkCall = (callId: string): void => setCallIds((linkedIds) => [...new Set([...linkedIds, callId])]);
  const unlinkCall = (callId: string): void => setCallIds((linkedIds) => linkedIds.filter((id) => id !== callId));
  const openPicker = (): void => openSheet(<CallPickerSheet excludedCallIds={callIds} onPick={linkCall} />);

  return (
    <Column>
      <SectionHeader
        title={t("calls.linked")}
        action={{ label: t("calls.link"), icon: "plus", onPress: openPicker, testID: "link-call-button" }}
      />
      {calls.length > 0 && (
        <ListCard testID="draft-linked-calls">
          {calls.map((call) => (
            <Row key={call.id} gap="xs">
              <Column isFlexible>
                <CallRow role="group" call={call} subtitle={describeCallLocation(translator, call)} />
              </Column>
              <IconButton
                label={t("calls.unlink", { name: getCallTitle(translator, call) })}
                icon="link-variant-off"
                color="textSecondary"
                onPress={() => unlinkCall(call.id)}
                testID="unlink-call-button"
              />
            </Row>
          ))}
        </ListCard>
      )}
    </Column>
  );
}
