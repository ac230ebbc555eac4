import type { Pin } from "@/schemas/call";

import { isSameBuilding } from "./address-text";

/** What the Call Editor knows about the pin in its form. */
export interface PinDraft {
  /** `stored`: the pin that the form opened with. `manual`: set or removed by hand. */
  source: "stored" | "position" | "suggestion" | "manual";
  /** The address that the pin is known to belong to. */
  address: string;
  /** A chosen suggestion that matched only the street, and so did not replace the pin. */
  street?: { address: string; pin: Pin };
}

/** Returns whether `pin`, or its absence, needs no check against `address`. */
export function isPinConfirmed(draft: PinDraft, pin: Pin | null, address: string): boolean {
  const isPlacedByHand = draft.source === "manual" && pin !== null;
  return isPlacedByHand || address.trim() === "" || isSameBuilding(address, draft.address);
}

export function getStreetPin({ street }: PinDraft, address: string): Pin | null {
  return street && isSameBuilding(address, street.address) ? street.pin : null;
}

/**
 * Returns the pin that Save stores. An unconfirmed position may be the user's home, so it is not stored.
 * A call's earlier pin may still be right, so it stays as an approximate one.
 */
export function selectPinToStore(draft: PinDraft, pin: Pin | null, address: string): Pin | null {
  if (isPinConfirmed(draft, pin, address)) return pin;
  return draft.source === "stored" && pin ? { ...pin, isApproximate: true } : getStreetPin(draft, address);
}
