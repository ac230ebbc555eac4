import { delay } from "es-toolkit/promise/delay";

import type { Call } from "@/schemas/call";
import { isAddressQuery } from "@/utils/call-editor/address-suggestions";

import { placeAddress, replacePin } from "../call-pins";
import type { ServiceContext } from "../service-context";

/** 240 requests a minute. The server allows 300, which leaves some for typing an address meanwhile. */
export const LOOKUP_INTERVAL_MS = 250;

export interface PlacementProgress {
  checkedCount: number;
  placedCount: number;
}

interface PlacementOptions {
  signal?: AbortSignal;
  /** Where an earlier run over the same calls ended. */
  initialProgress?: PlacementProgress;
  onProgress?: (progress: PlacementProgress) => void;
}

export function listPlaceableCalls(calls: readonly Call[]): Call[] {
  return calls.filter(({ lat, address, isArchived }) => lat === undefined && !isArchived && isAddressQuery(address));
}

/** Pins each of `calls` whose address matches exactly one building. It ends early at a failure or an abort. */
export async function placeCalls(
  context: ServiceContext,
  calls: readonly Call[],
  {
    signal = new AbortController().signal,
    initialProgress = { checkedCount: 0, placedCount: 0 },
    onProgress,
  }: PlacementOptions,
): Promise<"finished" | "stopped" | "failed"> {
  let { checkedCount, placedCount } = initialProgress;
  for (const [index, call] of calls.slice(checkedCount).entries()) {
    if (index > 0) await delay(LOOKUP_INTERVAL_MS);
    if (signal.aborted) return "stopped";
    const result = await placeAddress(context, call.address, { signal });
    if (signal.aborted) return "stopped";
    if (!result.ok && result.reason !== "notFound") return "failed";
    if (result.ok) {
      const { lat, lng } = result.place;
      const pinResult = await replacePin(context, call, { lat, lng, isApproximate: false });
      if (pinResult.ok) placedCount++;
      else if (pinResult.reason === "writeFailed") return "stopped";
    }
    checkedCount++;
    onProgress?.({ checkedCount, placedCount });
  }
  return "finished";
}
