import type { Call } from "@/schemas/call";
import type { Translator } from "@/utils/common/translator";

/** Returns the call's name, else its address, else a fixed label for a call that has only coordinates. */
export function getCallTitle({ t }: Translator, call: Pick<Call, "name" | "address">): string {
  return call.name || call.address || t("calls.unnamed");
}

/** Returns the first letters of the first and last words of `name`, or "" when it has no word that starts with one. */
export function getInitials(name: string): string {
  const [firstLetter = "", ...otherLetters] = name.split(/\s+/).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return (firstLetter + (otherLetters.at(-1) ?? "")).toUpperCase();
}

/** Returns the address, unless it already serves as the title, and the distance. */
export function describeCallLocation(
  { formatDistance }: Translator,
  call: Pick<Call, "name" | "address">,
  distanceMeters?: number,
): string {
  return [call.name && call.address, distanceMeters !== undefined && formatDistance(distanceMeters)]
    .filter(Boolean)
    .join("\u00A0· ");
}
