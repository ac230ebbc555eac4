import { createPressStore } from "@/stores/press-store";

const FIRST_TAP = { timeMs: 1000, controlId: "save", position: { x: 100, y: 100 } };

function acceptSecondTap(changes, { isRepeatable = false } = {}) {
  const { acceptTap } = createPressStore().getState();
  acceptTap(FIRST_TAP, isRepeatable);
  return acceptTap({ ...FIRST_TAP, timeMs: 1150, ...changes }, isRepeatable);
}

test.each([50, 150, 500])("drops a tap on the same spot after %i ms", (gapMs) => {
  expect(acceptSecondTap({ timeMs: 1000 + gapMs })).toBe(false);
});

test("drops a tap on another control that took the first one's spot", () => {
  expect(acceptSecondTap({ controlId: "call-row", position: { x: 110, y: 90 } })).toBe(false);
});

test("drops a second activation of one control that has no position", () => {
  expect(acceptSecondTap({ position: undefined })).toBe(false);
});

test("takes a tap on the next control", () => {
  expect(acceptSecondTap({ controlId: "cancel", position: { x: 144, y: 100 } })).toBe(true);
});

test("takes each tap on a repeatable control", () => {
  expect(acceptSecondTap({}, { isRepeatable: true })).toBe(true);
});

test("takes twenty deliberate taps on one spot", () => {
  const { acceptTap } = createPressStore().getState();
  const taps = Array.from({ length: 20 }, (_, index) => ({ ...FIRST_TAP, timeMs: index * 600 }));
  expect(taps.filter((tap) => acceptTap(tap, false))).toHaveLength(20);
});

test("ends a submission that rejects", async () => {
  const pressStore = createPressStore();
  await expect(pressStore.getState().trackSubmission("screen", Promise.reject(new Error("failed")))).rejects.toThrow();
  expect(pressStore.getState().submittingScopes).toEqual([]);
});
