import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { useAdapters } from "@/hooks/use-adapters";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useDevicePosition } from "@/hooks/use-position";
import type { Coordinates, Pin } from "@/schemas/call";
import type { SavedCall } from "@/services/call-pins";
import type { LocationResult } from "@/services/location";
import type { AddressSuggestion } from "@/utils/call-editor/address-suggestions";
import type { CallFormValues } from "@/utils/call-editor/call-form";
import { getStreetPin, isPinConfirmed, type PinDraft } from "@/utils/call-editor/pin-draft";
import { convertPositionToPin, getCallPin } from "@/utils/map/pins";

import { useAutomaticAddress, type AutomaticAddress } from "./use-automatic-address";
import { usePinCheck } from "./use-pin-check";

export interface CallLocation {
  /** The state of the latest request for the device's position. */
  request: "idle" | "pending" | LocationResult;
  /** Pins the call at the position, which states that the user is at the form's address. */
  requestPosition: () => void;
  /** Repeats the latest request, and states no more than it did. */
  retryRequest: () => void;
  cancelRequest: () => void;
  automaticAddress: Pick<AutomaticAddress, "focusHandlers" | "failureReason">;
  pinDraft: PinDraft;
  /** Sets the pin by hand, or removes it, and cancels a pending request. */
  setCoordinates: (coordinates: Coordinates | null) => void;
  applySuggestion: (suggestion: AddressSuggestion) => void;
  /** Completes a saved call: checks an unconfirmed pin, or adds the position and address that had not arrived yet. */
  applyDeferredResults: (savedCall: SavedCall) => Promise<void>;
}

/** Holds the form's pin and its relation to the address. A new call without a pin requests the position as it opens. */
export function useCallLocation(form: UseFormReturn<CallFormValues>, isNewCall: boolean): CallLocation {
  const { location } = useAdapters();
  const { refreshPosition } = useDevicePosition();
  const { checkPin, applyPosition } = usePinCheck();
  const [isAutomatic] = useState(() => isNewCall && form.getValues("pin") === null);
  const [request, setRequest] = useState<CallLocation["request"]>(isAutomatic ? "pending" : "idle");
  const pendingRequest = useRef<{ result: Promise<LocationResult>; draft: PinDraft }>(null);
  // The address at which the user said that she is.
  const requestedAddress = useRef("");
  const [pinDraft, setPinDraft] = useState<PinDraft>(() =>
    isAutomatic ? { source: "position", address: "" } : { source: "stored", address: form.getValues("address") },
  );
  // Null for an approximate position, and for a pin that was stored before the editor opened.
  const [lookupCoordinates, setLookupCoordinates] = useState<Coordinates | null>(null);
  const automaticAddress = useAutomaticAddress(form, lookupCoordinates, (address) =>
    setPinDraft((draft) => ({ ...draft, address })),
  );

  /** The automatic request is not an edit, so it must not cause the discard prompt. */
  function startRequest({ shouldDirty }: { shouldDirty: boolean }): void {
    const draft: PinDraft = { source: "position", address: requestedAddress.current };
    const startedRequest = { result: refreshPosition({ canPrompt: true }), draft };
    pendingRequest.current = startedRequest;
    void startedRequest.result.then((result) => {
      if (pendingRequest.current !== startedRequest) return;
      pendingRequest.current = null;
      setRequest(result);
      if (!result.ok) return;
      const pin = convertPositionToPin(result.position);
      setLookupCoordinates(pin.isApproximate ? null : pin);
      setPinDraft(({ street }) => ({ ...draft, street }));
      form.setValue("pin", pin, { shouldDirty });
    });
  }

  const startAutomaticRequest = useEffectEvent(() => startRequest({ shouldDirty: false }));
  useEffect(() => {
    if (isAutomatic) startAutomaticRequest();
  }, [isAutomatic]);

  function retryRequest(): void {
    // The address field is filled only without the focus.
    Keyboard.dismiss();
    setRequest("pending");
    startRequest({ shouldDirty: true });
  }

  function requestPosition(): void {
    requestedAddress.current = form.getValues("address");
    retryRequest();
  }

  // The user may have granted the permission in the phone's settings.
  useForegroundEffect(() => {
    if (typeof request === "string" || request.ok || request.reason !== "blocked") return;
    void location.getPermission().then((permission) => permission === "granted" && retryRequest());
  });

  function cancelRequest(): void {
    pendingRequest.current = null;
    setRequest("idle");
  }

  function setPin(pin: Pin | null, draft: PinDraft): void {
    cancelRequest();
    setLookupCoordinates(draft.source === "manual" ? pin : null);
    setPinDraft(draft);
    form.setValue("pin", pin, { shouldDirty: true });
  }

  function setCoordinates(coordinates: Coordinates | null): void {
    if (!coordinates) automaticAddress.clearAddress();
    const address = form.getValues("address");
    setPin(coordinates && { ...coordinates, isApproximate: false }, { source: "manual", address });
  }

  function applySuggestion({ address, pin }: AddressSuggestion): void {
    const hasBetterPin = request === "pending" || form.getValues("pin")?.isApproximate === false;
    if (pin?.isApproximate && hasBetterPin) setPinDraft({ ...pinDraft, street: { address, pin } });
    else if (pin) setPin(pin, { source: "suggestion", address });
    form.setValue("address", address, { shouldDirty: true, shouldValidate: true });
  }

  async function applyDeferredResults(savedCall: SavedCall): Promise<void> {
    const pending = pendingRequest.current;
    const { pin, address } = form.getValues();
    const result = typeof request === "string" ? undefined : request;
    if (!isPinConfirmed(pending?.draft ?? pinDraft, pin, address)) {
      const earlierPin = pinDraft.source === "stored" ? pin : null;
      const isLocationOff = result?.ok === false && result.reason !== "timeout";
      const isPositionDeclined = isNewCall && pin === null && request === "idle";
      await checkPin({
        savedCall,
        earlierPin,
        streetPin: getStreetPin(pinDraft, address),
        canAsk: earlierPin !== null || !(isLocationOff || isPositionDeclined),
        locateUser: async () => pending?.result ?? (result?.ok ? result : refreshPosition({ canPrompt: true })),
      });
    } else if (pending) {
      const pinnedCall = await applyPosition(savedCall, await pending.result);
      const latePin = pinnedCall && getCallPin(pinnedCall);
      if (pinnedCall && latePin?.isApproximate === false) await automaticAddress.attachAddress(pinnedCall, latePin);
    } else if (lookupCoordinates) {
      await automaticAddress.attachAddress(savedCall, lookupCoordinates);
    }
  }

  return {
    request,
    requestPosition,
    retryRequest,
    cancelRequest,
    automaticAddress,
    pinDraft,
    setCoordinates,
    applySuggestion,
    applyDeferredResults,
  };
}
