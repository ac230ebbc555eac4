import type { Call, Coordinates, Pin } from "@/schemas/call";
import type { Place } from "@/schemas/places-api";
import type { LookupFailure } from "@/types/adapters/places-api";
import type { Failure, Success, Undo } from "@/types/result";
import { selectExactPlace } from "@/utils/call-editor/address-match";
import { isAddressQuery } from "@/utils/call-editor/address-suggestions";
import { getCallPin, toPinFields, type PinFields } from "@/utils/map/pins";

import { changeCall } from "./calls";
import type { ServiceContext } from "./service-context";

/** A call as it was saved. A result that arrives later applies only while its address and pin are unchanged. */
export type SavedCall = Pick<Call, "id" | "name" | "address"> & PinFields;

export type PlaceAddressResult = Success<{ place: Place }> | LookupFailure | Failure<"lookupOff" | "notFound">;

/**
 * Finds the building at `address`, by the rule of `selectExactPlace`: only an exact match may become a pin.
 * Sends nothing unless address look-up is on. `origin` is where the user lives or stands, if that is known.
 */
export async function placeAddress(
  { adapters, recordStore }: ServiceContext,
  address: string,
  { origin, signal }: { origin?: Coordinates; signal: AbortSignal },
): Promise<PlaceAddressResult> {
  if (recordStore.getState().settings.addressLookup !== "on") return { ok: false, reason: "lookupOff" };
  if (!isAddressQuery(address)) return { ok: false, reason: "notFound" };
  const response = await adapters.placesApi.suggestPlaces(address, signal, origin);
  if (!response.ok) return response;
  const place = selectExactPlace(address, response.places, origin);
  return place ? { ok: true, place } : { ok: false, reason: "notFound" };
}

async function changeSavedCall(
  context: ServiceContext,
  savedCall: SavedCall,
  changes: Partial<SavedCall>,
): Promise<Success | Failure<string>> {
  let isUnchanged = false;
  const result = await changeCall(context, savedCall.id, ({ address, lat, lng }) => {
    isUnchanged = address === savedCall.address && lat === savedCall.lat && lng === savedCall.lng;
    return isUnchanged ? changes : {};
  });
  return isUnchanged ? result : { ok: false, reason: "changed" };
}

/** Sets or removes the pin of `savedCall`, unless its address or pin has changed since. */
export async function replacePin(
  context: ServiceContext,
  savedCall: SavedCall,
  pin: Pin | null,
): Promise<Success<{ call: SavedCall; undo: Undo }> | Failure<string>> {
  const result = await changeSavedCall(context, savedCall, toPinFields(pin));
  const call = { ...savedCall, ...toPinFields(pin) };
  return result.ok ? { ok: true, call, undo: () => replacePin(context, call, getCallPin(savedCall)) } : result;
}

/** Stores the `address` found at the pin of `savedCall`, unless its address or pin has changed since. */
export function applyDeferredAddress(
  context: ServiceContext,
  savedCall: SavedCall,
  address: string,
): Promise<Success | Failure<string>> {
  return changeSavedCall(context, savedCall, { address });
}
