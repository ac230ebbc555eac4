import { createSnackbarStore } from "@/stores/snackbar-store";

function showDeletionSnackbar() {
  const { getState } = createSnackbarStore();
  const callbacks = { undo: jest.fn(), onExpire: jest.fn() };
  getState().showSnackbar({ message: "Call deleted", ...callbacks });
  return { getState, ...callbacks };
}

test("hides an expired snackbar", () => {
  const { getState } = showDeletionSnackbar();
  getState().expireSnackbar();
  expect(getState().snackbar).toBeNull();
});

test("shows only the latest message", () => {
  const { getState } = createSnackbarStore();
  getState().showSnackbar({ message: "Call saved" });
  getState().showSnackbar({ message: "Visit saved" });
  expect(getState().snackbar.message).toBe("Visit saved");
});

test("runs onExpire of a snackbar that is replaced", () => {
  const { getState, onExpire } = showDeletionSnackbar();
  getState().showSnackbar({ message: "Call saved" });
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test("does not run onExpire after Undo", () => {
  const { getState, onExpire } = showDeletionSnackbar();
  getState().takeUndo();
  getState().expireSnackbar();
  expect(onExpire).not.toHaveBeenCalled();
});

test("returns undo once when Undo is tapped twice", () => {
  const { getState, undo } = showDeletionSnackbar();
  expect([getState().takeUndo(), getState().takeUndo()]).toEqual([undo, undefined]);
});
