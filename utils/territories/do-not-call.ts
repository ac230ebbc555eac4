import type { Call } from "@/schemas/call";
import type { Records } from "@/schemas/records";
import type { Door, StreetKind } from "@/schemas/territory";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";
import { listGroup, listRecords } from "@/utils/records/collections";

import { isFlatAddress, isHouseAddress, normalizeAddress } from "./address-matching";

export type CallLocation = Pick<Call, "address" | "lat" | "lng">;

/** A do-not-call with its normalized street name and label. */
interface DoNotCall {
  door: Door;
  kind: StreetKind;
  streetName: string;
  label: string;
}

const listDoNotCalls = memoizeByReference((streets: Records["streets"]) =>
  memoizeByReference((doors: Records["doors"]) =>
    listRecords(doors).flatMap((door): DoNotCall[] => {
      if (door.doNotCallDate === undefined) return [];
      const street = listGroup({ streets }, "streets", door.territoryId).find(({ id }) => id === door.streetId);
      if (!street) return [];
      return [
        { door, kind: street.kind, streetName: normalizeAddress(street.name), label: normalizeAddress(door.label) },
      ];
    }),
  ),
);

/** Returns the do-not-call door that has the address of `location`, or the house with exactly its position. */
export function findDoNotCallDoor(
  { streets, doors }: Pick<Records, "streets" | "doors">,
  location: CallLocation,
): Door | undefined {
  const address = normalizeAddress(location.address);
  return listDoNotCalls(streets)(doors).find(({ door, kind, streetName, label }) => {
    if (door.lat !== undefined && door.lat === location.lat && door.lng === location.lng) return true;
    return (kind === "street" ? isHouseAddress : isFlatAddress)(address, streetName, label);
  })?.door;
}
