import { useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { getCallRecord } from "@/utils/records/call-records";

import { ShareCallSheet } from "./share-call-sheet";

/** Returns a function that opens the share sheet of `callId`. */
export function useShareCall(callId: string): () => void {
  const { recordStore } = useServiceContext();
  const openSheet = useOpenSheet();
  return () => {
    const callRecord = getCallRecord(recordStore.getState(), callId);
    if (callRecord) openSheet(<ShareCallSheet callRecord={callRecord} />);
  };
}
