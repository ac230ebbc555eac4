import type { StartedRoute } from "@/schemas/started-route";

import { useRecords } from "./use-records";
import { useToday } from "./use-today";

/** Returns the started route, unless its last leg was opened on an earlier day. */
export function useStartedRoute(): StartedRoute | undefined {
  const today = useToday();
  const route = useRecords(({ device }) => device.startedRoute);
  return (route?.lastLegDate ?? today) < today ? undefined : route;
}
