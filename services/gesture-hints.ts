import { union } from "es-toolkit/array/union";

import type { GestureName } from "@/schemas/device-state";
import type { Success, WriteFailure } from "@/types/result";

import type { ServiceContext } from "./service-context";

export function markGestureHintShown(
  { recordStore }: ServiceContext,
  name: GestureName,
): Promise<Success | WriteFailure> {
  return recordStore.commitChange(
    (records) => {
      const shownGestureHints = union(records.device.shownGestureHints, [name]);
      return { ok: true, records: { ...records, device: { ...records.device, shownGestureHints } } };
    },
    { isBackground: true },
  );
}
