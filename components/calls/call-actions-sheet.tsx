import type { ReactElement } from "react";

import { PriorityPicker } from "@/components/call-summary/priority";
import { ActionSheet } from "@/components/ui/action-sheet";
import { useCallRecord } from "@/hooks/use-calls";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { updateCall } from "@/services/calls";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";

import { useCallActions } from "./use-call-actions";

export function CallActionsSheet({ call }: { call: Call }): ReactElement {
  const translator = useTranslator();
  const context = useServiceContext();
  const actions = useCallActions(call.id);
  const { priority } = useCallRecord(call.id)?.call ?? call;
  return (
    <ActionSheet
      title={getCallTitle(translator, call)}
      subtitle={describeCallLocation(translator, call)}
      actions={Object.values(actions)}
    >
      <PriorityPicker
        priority={priority}
        onChange={(nextPriority) => void updateCall(context, call.id, { priority: nextPriority })}
      />
    </ActionSheet>
  );
}
