import { useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { getCallRecord } from "@/utils/records/call-records";

/** Returns a function that opens the share sheet of `callId`. */
export function useShareCall(callId: string): () => void {
  const { recordStore } = useServiceContext();
  const openSheet = useOpenSheet();
  return () => {
    // Required here to keep the list and phone number libraries out of the launch.
    const { ShareCallSheet } = require("./share-call-sheet") as typeof import("./share-call-sheet");
    const callRecord = getCallRecord(recordStore.getState(), callId);
    if (callRecord) openSheet(<ShareCallSheet callRecord={callRecord} />);
  };
}
