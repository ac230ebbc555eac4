import { MS_PER_MINUTE, MS_PER_SECOND } from "@/constants/time";
import type { Location, Position } from "@/types/adapters/location";
import type { Failure, Success } from "@/types/result";

const POSITION_TIMEOUT_MS = 10 * MS_PER_SECOND;
/** An older fix may be from another street. */
const MAX_LAST_KNOWN_AGE_MS = 2 * MS_PER_MINUTE;

export type LocationFailure = Failure<"denied" | "blocked" | "servicesOff" | "timeout">;
export type LocationResult = Success<{ position: Position }> | LocationFailure;

/** Resolves to null when the platform reports an error or gives no fix within the timeout. */
function getPositionWithTimeout(location: Location): Promise<Position | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

/** Returns the device's position. Unless `canPrompt` is true, a missing permission fails without a prompt. */
export async function locateDevice(location: Location, { canPrompt }: { canPrompt: boolean }): Promise<LocationResult> {
  // iOS reports the permission as denied while location services are off, so the services are checked first.
  if (!(await location.hasServicesEnabled())) return { ok: false, reason: "servicesOff" };

  let permission = await location.getPermission();
  if (canPrompt && (permission === "undetermined" || permission === "denied"))
    permission = await location.requestPermission();
  if (permission !== "granted") return { ok: false, reason: permission === "blocked" ? "blocked" : "denied" };

  const position =
    (await getPositionWithTimeout(location)) ?? (await location.getLastKnownPosition(MAX_LAST_KNOWN_AGE_MS));
  return position ? { ok: true, position } : { ok: false, reason: "timeout" };
}
