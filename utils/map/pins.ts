import type { Call, Pin } from "@/schemas/call";
import type { Position } from "@/types/adapters/location";
import { getCallCoordinates, MAX_PRECISE_ACCURACY_METERS } from "@/utils/common/distance";
import type { Translator } from "@/utils/common/translator";

export type PinFields = Pick<Call, "lat" | "lng" | "isPinApproximate">;

export function getCallPin(call: PinFields): Pin | null {
  const coordinates = getCallCoordinates(call);
  return coordinates ? { ...coordinates, isApproximate: call.isPinApproximate === true } : null;
}

/** The inverse of `getCallPin`. Every field is present, so the result replaces a call's earlier pin. */
export function toPinFields(pin: Pin | null): PinFields {
  return { lat: pin?.lat, lng: pin?.lng, isPinApproximate: pin?.isApproximate || undefined };
}

export function convertPositionToPin({ lat, lng, accuracyMeters }: Position): Pin {
  return { lat, lng, isApproximate: accuracyMeters > MAX_PRECISE_ACCURACY_METERS };
}

/** Returns the warning for a position that does not identify a house, or undefined for a precise one. */
export function describeImprecision({ t, formatDistance }: Translator, position: Position): string | undefined {
  if (!convertPositionToPin(position).isApproximate) return undefined;
  return Number.isFinite(position.accuracyMeters)
    ? t("location.approximateBy", { distance: formatDistance(position.accuracyMeters) })
    : t("location.approximate");
}
