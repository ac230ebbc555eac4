import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useAdapters } from "@/hooks/use-adapters";
import { useSetting } from "@/hooks/use-records";
import type { CallFormValues } from "@/utils/call-form";
import { MAX_PRECISE_ACCURACY_METERS } from "@/utils/distance";

import type { CallLocation } from "./use-call-location";

/** Fills an empty address field with the address at the device's position, when that position is precise. */
export function useAddressFromPosition(
  { getValues, setValue }: UseFormReturn<CallFormValues>,
  { request }: CallLocation,
): void {
  const { placesApi } = useAdapters();
  const [addressLookup] = useSetting("addressLookup");
  const position = typeof request !== "string" && request.ok ? request.position : undefined;

  useEffect(() => {
    if (
      addressLookup !== "on" ||
      !position ||
      position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS ||
      getValues("address") !== ""
    )
      return undefined;
    const controller = new AbortController();
    void placesApi.findNearestPlace(position, controller.signal).then((place) => {
      if (place && !controller.signal.aborted && getValues("address") === "") setValue("address", place.label);
    });
    return () => controller.abort();
  }, [addressLookup, getValues, placesApi, position, setValue]);
}
