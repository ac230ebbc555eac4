import type { Records } from "@/schemas/records";
import type { AttemptOutcome, Door } from "@/schemas/territory";
import { findActiveCalls } from "@/utils/records/call-records";

export type DoorStatus = "untried" | "doNotCall" | "call" | AttemptOutcome;
export interface StatusedDoor extends Door {
  status: DoorStatus;
}

export interface DoorProgress {
  doorCount: number;
  /** The doors that need no further attempt. It is 0 until one is attempted, so a finished territory starts empty. */
  doneCount: number;
  notAtHomeCount: number;
}

function getDoorStatus(door: Door, calls: Records["calls"]): DoorStatus {
  if (door.doNotCallDate) return "doNotCall";
  if (door.callId && findActiveCalls({ calls }, [door.callId]).length > 0) return "call";
  return door.attempts.at(-1)?.outcome ?? "untried";
}

export function addDoorStatuses(doors: readonly Door[], calls: Records["calls"]): StatusedDoor[] {
  return doors.map((door) => ({ ...door, status: getDoorStatus(door, calls) }));
}

/** Returns true for a door that was attempted and needs another attempt. */
export function isNotAtHome({ status }: StatusedDoor): boolean {
  return status === "notAtHome" || status === "tryLater";
}

export function calculateDoorProgress(doors: readonly StatusedDoor[]): DoorProgress {
  const isStarted = doors.some(({ attempts }) => attempts.length > 0);
  const notAtHomeCount = doors.filter(isNotAtHome).length;
  const markedCount = doors.filter(({ status }) => status !== "untried").length;
  return { doorCount: doors.length, doneCount: isStarted ? markedCount - notAtHomeCount : 0, notAtHomeCount };
}
