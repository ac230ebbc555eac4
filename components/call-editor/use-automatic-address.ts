import { useEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useServiceContext, useSetting } from "@/hooks/use-records";
import type { Coordinates } from "@/schemas/call";
import { applyDeferredAddress } from "@/services/calls";
import type { CallFormValues } from "@/utils/call-editor/call-form";

export interface AutomaticAddress {
  /** A focused field is not filled, because the user's next keystrokes would be appended to the address. */
  focusHandlers: { handleFocus: (renderedAddress: string) => void; handleBlur: () => void };
  /** Empties the address field, unless the user has changed its automatic value. */
  clearAddress: () => void;
  /** Looks up the address of a call that was saved before the form received one. */
  attachAddress: (callId: string, coordinates: Coordinates) => Promise<void>;
}

/** Fills an empty address field with the address at `coordinates`, when address look-up is on. */
export function useAutomaticAddress(
  { getValues, setValue }: UseFormReturn<CallFormValues>,
  coordinates: Coordinates | null,
): AutomaticAddress {
  const context = useServiceContext();
  const { placesApi } = context.adapters;
  const [addressLookup] = useSetting("addressLookup");
  const filledAddress = useRef<string>(null);
  const isAddressFocused = useRef(false);

  useEffect(() => {
    if (addressLookup !== "on" || !coordinates || getValues("address") !== "") return undefined;
    const controller = new AbortController();
    void placesApi.findNearestPlace(coordinates, controller.signal).then((result) => {
      const nearestPlace = result.ok && result.place;
      if (!nearestPlace || controller.signal.aborted || isAddressFocused.current || getValues("address") !== "") return;
      filledAddress.current = nearestPlace.label;
      setValue("address", nearestPlace.label);
    });
    return () => controller.abort();
  }, [addressLookup, coordinates, getValues, placesApi, setValue]);

  function clearAddress(): void {
    if (getValues("address") === filledAddress.current) setValue("address", "");
    filledAddress.current = null;
  }

  function handleFocus(renderedAddress: string): void {
    isAddressFocused.current = true;
    // An address may be set in the form and not rendered yet.
    if (renderedAddress === "" && getValues("address") !== "") clearAddress();
  }

  function handleBlur(): void {
    isAddressFocused.current = false;
  }

  async function attachAddress(callId: string, callCoordinates: Coordinates): Promise<void> {
    if (addressLookup !== "on" || getValues("address") !== "" || filledAddress.current !== null) return;
    const result = await placesApi.findNearestPlace(callCoordinates, new AbortController().signal);
    if (result.ok && result.place) await applyDeferredAddress(context, callId, result.place.label, callCoordinates);
  }

  return { focusHandlers: { handleFocus, handleBlur }, clearAddress, attachAddress };
}
