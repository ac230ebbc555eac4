import { createStore, type StoreApi } from "zustand/vanilla";

/** A tap this soon after another, on the same spot, is the second half of a double tap. */
export const REPEATED_TAP_TIMEOUT_MS = 550;

/** The distance along each axis, in points, within which two taps are on the same spot. */
export const REPEATED_TAP_DISTANCE = 32;

export interface Tap {
  /** The event's own timestamp, so that a slow render between two taps does not separate them. */
  timeMs: number;
  controlId: string;
  /** Undefined for an activation by a screen reader or a keyboard. */
  position?: { x: number; y: number };
}

/** Identifies a sheet or a screen. */
export type PressScope = number | string;

interface PressState {
  /** The last tap that a control took. Null when that control accepts repeated taps. */
  lastTap: Tap | null;
  /** The sheets and screens that wait for the action of one of their presses. */
  submittingScopes: readonly PressScope[];
  /** Returns false when `tap` repeats `lastTap`. */
  acceptTap: (tap: Tap, isRepeatable: boolean) => boolean;
  /** Lists `scope` in `submittingScopes` until `submission` settles. */
  trackSubmission: (scope: PressScope, submission: Promise<unknown>) => Promise<void>;
}

export type PressStore = StoreApi<PressState>;

function isRepeatedTap(lastTap: Tap, tap: Tap): boolean {
  // Touches and screen reader activations take their timestamps from different clocks.
  if (Math.abs(tap.timeMs - lastTap.timeMs) > REPEATED_TAP_TIMEOUT_MS) return false;
  if (!lastTap.position || !tap.position) return tap.controlId === lastTap.controlId;
  const distance = Math.max(
    Math.abs(tap.position.x - lastTap.position.x),
    Math.abs(tap.position.y - lastTap.position.y),
  );
  return distance < REPEATED_TAP_DISTANCE;
}

export function createPressStore(): PressStore {
  return createStore<PressState>((set, get) => ({
    lastTap: null,
    submittingScopes: [],
    acceptTap: (tap, isRepeatable) => {
      const { lastTap } = get();
      if (lastTap && isRepeatedTap(lastTap, tap)) return false;
      set({ lastTap: isRepeatable ? null : tap });
      return true;
    },
    trackSubmission: async (scope, submission) => {
      set({ submittingScopes: [...get().submittingScopes, scope] });
      try {
        await submission;
      } finally {
        const { lastTap, submittingScopes } = get();
        set({
          submittingScopes: submittingScopes.filter((other) => other !== scope),
          // The result replaces the content under the finger, so a new reference restarts the tap's shield.
          lastTap: lastTap && { ...lastTap },
        });
      }
    },
  }));
}
