import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";

import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useDevicePosition } from "@/hooks/use-position";
import { useServiceContext } from "@/hooks/use-records";
import type { Coordinates } from "@/schemas/call";
import { applyDeferredPosition } from "@/services/calls";
import type { LocationResult } from "@/services/location";
import type { Position } from "@/types/adapters/location";
import type { CallFormValues } from "@/utils/call-editor/call-form";
import { MAX_PRECISE_ACCURACY_METERS } from "@/utils/common/distance";

import { useAutomaticAddress, type AutomaticAddress } from "./use-automatic-address";

export interface CallLocation {
  /** The state of the latest request for the device's position. */
  request: "idle" | "pending" | LocationResult;
  requestPosition: () => void;
  cancelRequest: () => void;
  addressFocusHandlers: AutomaticAddress["focusHandlers"];
  /** Sets the form's coordinates and cancels a pending request. */
  setCoordinates: (coordinates: Coordinates | null) => void;
  /** Adds the position and the address that had not arrived yet to the saved call `callId`. */
  applyDeferredResults: (callId: string) => Promise<void>;
}

function getPreciseCoordinates(position: Position): Coordinates | null {
  return position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS ? null : position;
}

/** Fills the form's coordinates and address from the device. A new call requests the position as it opens. */
export function useCallLocation(form: UseFormReturn<CallFormValues>, isNewCall: boolean): CallLocation {
  const context = useServiceContext();
  const { refreshPosition } = useDevicePosition();
  const [request, setRequest] = useState<CallLocation["request"]>(isNewCall ? "pending" : "idle");
  const pendingRequest = useRef<Promise<LocationResult>>(null);
  // Null for an approximate position, and for coordinates that were stored before the editor opened.
  const [lookupCoordinates, setLookupCoordinates] = useState<Coordinates | null>(null);
  const automaticAddress = useAutomaticAddress(form, lookupCoordinates);

  /** The automatic request is not an edit, so it must not cause the discard prompt. */
  function startRequest({ shouldDirty }: { shouldDirty: boolean }): void {
    const startedRequest = refreshPosition({ canPrompt: true });
    pendingRequest.current = startedRequest;
    void startedRequest.then((result) => {
      if (pendingRequest.current !== startedRequest) return;
      pendingRequest.current = null;
      setRequest(result);
      if (!result.ok) return;
      automaticAddress.clearAddress();
      setLookupCoordinates(getPreciseCoordinates(result.position));
      form.setValue("coordinates", { lat: result.position.lat, lng: result.position.lng }, { shouldDirty });
    });
  }

  const startAutomaticRequest = useEffectEvent(() => startRequest({ shouldDirty: false }));
  useEffect(() => {
    if (isNewCall) startAutomaticRequest();
  }, [isNewCall]);

  function requestPosition(): void {
    // The address field is filled only without the focus.
    Keyboard.dismiss();
    setRequest("pending");
    startRequest({ shouldDirty: true });
  }

  // The user may have granted the permission in the phone's settings.
  useForegroundEffect(() => {
    if (typeof request === "string" || request.ok || request.reason !== "blocked") return;
    void context.adapters.location.getPermission().then((permission) => permission === "granted" && requestPosition());
  });

  function cancelRequest(): void {
    pendingRequest.current = null;
    setRequest("idle");
  }

  function setCoordinates(coordinates: Coordinates | null): void {
    cancelRequest();
    automaticAddress.clearAddress();
    setLookupCoordinates(coordinates);
    form.setValue("coordinates", coordinates, { shouldDirty: true });
  }

  async function applyDeferredResults(callId: string): Promise<void> {
    const savedCoordinates = form.getValues("coordinates");
    const result = await pendingRequest.current;
    if (result?.ok) await applyDeferredPosition(context, callId, result.position, savedCoordinates);
    const coordinates = result?.ok ? getPreciseCoordinates(result.position) : lookupCoordinates;
    if (coordinates) await automaticAddress.attachAddress(callId, coordinates);
  }

  const addressFocusHandlers = automaticAddress.focusHandlers;
  return { request, requestPosition, cancelRequest, addressFocusHandlers, setCoordinates, applyDeferredResults };
}
