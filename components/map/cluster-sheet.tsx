import type { ReactElement } from "react";

import { CallRow } from "@/components/calls/call-row";
import { RuledList } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { sortCalls } from "@/utils/calls/call-sort";
import { describeCallLocation } from "@/utils/calls/call-text";

/** Lists the calls at one position, such as those in a block of flats. */
export function ClusterSheet({
  calls,
  onSelect,
}: {
  calls: readonly Call[];
  onSelect: (callId: string) => void;
}): ReactElement {
  const translator = useTranslator();
  const closeSheet = useCloseSheet();

  function selectCall(callId: string): void {
    closeSheet();
    onSelect(callId);
  }

  return (
    <Sheet title={translator.t("map.callsHere", { count: calls.length })} testID="cluster-sheet">
      <RuledList>
        {sortCalls(calls, "name").map((call) => (
          <CallRow
            key={call.id}
            call={call}
            subtitle={describeCallLocation(translator, call)}
            onPress={() => selectCall(call.id)}
            testID="cluster-call-row"
          />
        ))}
      </RuledList>
    </Sheet>
  );
}
