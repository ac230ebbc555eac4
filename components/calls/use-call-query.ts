import { useState } from "react";

import { useRecords } from "@/hooks/use-records";
import type { TabParamList } from "@/types/navigation";
import { listRecords } from "@/utils/records/collections";

/** Holds the search text of the Calls tab. New `params` replace it, and a new call clears it so that it is not hidden. */
export function useCallQuery(params: TabParamList["Calls"]): [string, (query: string) => void] {
  const callCount = useRecords((records) => listRecords(records.calls).length);
  const [query, setQuery] = useState(params?.query ?? "");
  const [previous, setPrevious] = useState({ params, callCount });

  if (params !== previous.params || callCount !== previous.callCount) {
    setPrevious({ params, callCount });
    if (callCount > previous.callCount) setQuery("");
    else if (params && params !== previous.params) setQuery(params.query);
  }
  return [query, setQuery];
}
