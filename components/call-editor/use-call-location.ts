import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useAdapters } from "@/hooks/use-adapters";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useDevicePosition } from "@/hooks/use-position";
import type { Coordinates } from "@/schemas/call";
import type { LocationResult } from "@/services/location";
import type { CallFormValues } from "@/utils/call-form";

export interface CallLocation {
  /** The state of the latest request for the device's position. */
  request: "idle" | "pending" | LocationResult;
  requestPosition: () => void;
  /** Sets the form's coordinates and abandons a pending request. */
  setCoordinates: (coordinates: Coordinates | null) => void;
  getPendingRequest: () => Promise<LocationResult> | null;
}

/** Fills the form's coordinates from the device. A new call requests the position as it opens. */
export function useCallLocation(form: UseFormReturn<CallFormValues>, isNewCall: boolean): CallLocation {
  const { location } = useAdapters();
  const { refreshPosition } = useDevicePosition();
  const [request, setRequest] = useState<CallLocation["request"]>(isNewCall ? "pending" : "idle");
  const pendingRequest = useRef<Promise<LocationResult>>(null);

  /** The automatic request is not an edit, so it must not cause the discard prompt. */
  function startRequest({ shouldDirty }: { shouldDirty: boolean }): void {
    const startedRequest = refreshPosition({ canPrompt: true });
    pendingRequest.current = startedRequest;
    void startedRequest.then((result) => {
      if (pendingRequest.current !== startedRequest) return;
      pendingRequest.current = null;
      setRequest(result);
      if (!result.ok) return;
      form.setValue("coordinates", { lat: result.position.lat, lng: result.position.lng }, { shouldDirty });
      if (form.getFieldState("name").invalid) void form.trigger("name");
    });
  }

  const startAutomaticRequest = useEffectEvent(() => startRequest({ shouldDirty: false }));
  useEffect(() => {
    if (isNewCall) startAutomaticRequest();
  }, [isNewCall]);

  function requestPosition(): void {
    setRequest("pending");
    startRequest({ shouldDirty: true });
  }

  // The user may have granted the permission in the phone's settings.
  useForegroundEffect(() => {
    if (typeof request === "string" || request.ok || request.reason !== "blocked") return;
    void location.getPermission().then((permission) => permission === "granted" && requestPosition());
  });

  function setCoordinates(coordinates: Coordinates | null): void {
    pendingRequest.current = null;
    setRequest("idle");
    form.setValue("coordinates", coordinates, { shouldDirty: true });
  }

  return { request, requestPosition, setCoordinates, getPendingRequest: () => pendingRequest.current };
}
