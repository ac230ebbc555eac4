import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useServiceContext, useSetting } from "@/hooks/use-records";
import type { Coordinates } from "@/schemas/call";
import type { ReverseResponse } from "@/schemas/places-api";
import { applyDeferredAddress, type SavedCall } from "@/services/call-pins";
import type { LookupResult } from "@/types/adapters/places-api";
import { getLookupFailureReason, type LookupFailureReason } from "@/utils/call-editor/address-suggestions";
import type { CallFormValues } from "@/utils/call-editor/call-form";

export interface AutomaticAddress {
  /** A focused field is not filled, because the user's next keystrokes would be appended to the address. */
  focusHandlers: { handleFocus: (renderedAddress: string) => void; handleBlur: () => void };
  failureReason: LookupFailureReason | undefined;
  /** Empties the address field, unless the user has changed its automatic value. */
  clearAddress: () => void;
  /** Looks up the address of a call that was saved before the form received the one at `coordinates`. */
  attachAddress: (savedCall: SavedCall, coordinates: Coordinates) => Promise<void>;
}

/**
 * Fills the address field with the address at `coordinates`, when address look-up is on and the user has typed none.
 * An automatic address stays until the server has answered for the new coordinates.
 */
export function useAutomaticAddress(
  { getValues, setValue }: UseFormReturn<CallFormValues>,
  coordinates: Coordinates | null,
  onFill: (address: string) => void,
): AutomaticAddress {
  const context = useServiceContext();
  const { placesApi } = context.adapters;
  const [addressLookup] = useSetting("addressLookup");
  const [failure, setFailure] = useState<{ coordinates: Coordinates; reason: LookupFailureReason | undefined }>();
  const filled = useRef<{ address: string; coordinates: Coordinates }>(null);
  const isAddressFocused = useRef(false);

  const isReplaceable = (): boolean => ["", filled.current?.address].includes(getValues("address"));

  const fillAddress = useEffectEvent((lookupCoordinates: Coordinates, result: LookupResult<ReverseResponse>) => {
    setFailure({ coordinates: lookupCoordinates, reason: getLookupFailureReason(result) });
    if (!result.ok || isAddressFocused.current || !isReplaceable()) return;
    const address = result.place?.label ?? "";
    filled.current = { address, coordinates: lookupCoordinates };
    setValue("address", address);
    onFill(address);
  });
  const isLookupNeeded = useEffectEvent(isReplaceable);
  useEffect(() => {
    if (addressLookup !== "on" || !coordinates || !isLookupNeeded()) return undefined;
    const controller = new AbortController();
    void placesApi.findNearestPlace(coordinates, controller.signal).then((result) => {
      if (!controller.signal.aborted) fillAddress(coordinates, result);
    });
    return () => controller.abort();
  }, [addressLookup, coordinates, placesApi]);

  function clearAddress(): void {
    if (isReplaceable()) setValue("address", "");
    filled.current = null;
  }

  function handleFocus(renderedAddress: string): void {
    isAddressFocused.current = true;
    // An address may be set in the form and not rendered yet.
    if (renderedAddress === "" && getValues("address") !== "") clearAddress();
  }

  function handleBlur(): void {
    isAddressFocused.current = false;
  }

  async function attachAddress(savedCall: SavedCall, callCoordinates: Coordinates): Promise<void> {
    if (addressLookup !== "on" || !isReplaceable() || filled.current?.coordinates === callCoordinates) return;
    const result = await placesApi.findNearestPlace(callCoordinates, new AbortController().signal);
    if (result.ok && result.place) await applyDeferredAddress(context, savedCall, result.place.label);
  }

  return {
    focusHandlers: { handleFocus, handleBlur },
    failureReason: failure?.coordinates === coordinates ? failure.reason : undefined,
    clearAddress,
    attachAddress,
  };
}
