import type { Records } from "@/schemas/records";

import { useRecords } from "./use-records";
import { useValueWhileFocused } from "./use-value-while-focused";

/** Returns the records. On a hidden screen they stay as they were when it lost focus. */
export function useReportRecords(): Records {
  return useValueWhileFocused(useRecords((records) => records));
}
