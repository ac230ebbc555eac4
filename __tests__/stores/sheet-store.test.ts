import { createElement } from "react";

import { createSheetStore } from "@/stores/sheet-store";

const NOTE_SHEET = createElement("NoteSheet");
const CONFIRM_SHEET = createElement("ConfirmSheet");

let getState;

beforeEach(() => {
  ({ getState } = createSheetStore());
});

describe("openSheet", () => {
  test.each([
    ["ignores a second copy of the top sheet", NOTE_SHEET, 1],
    ["stacks a sheet of another type", CONFIRM_SHEET, 2],
    ["stacks a sheet of the same type with another key", createElement("NoteSheet", { key: "other" }), 2],
  ])("%s", (_title, element, expectedCount) => {
    getState().openSheet(NOTE_SHEET);
    getState().openSheet(element);
    expect(getState().sheets).toHaveLength(expectedCount);
  });

  test("runs onClose of an ignored copy, so that its caller does not wait", () => {
    const onClose = jest.fn();
    getState().openSheet(NOTE_SHEET);
    getState().openSheet(NOTE_SHEET, onClose);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("opens a sheet again during its exit animation", () => {
    getState().openSheet(NOTE_SHEET);
    getState().closeSheet(getState().sheets[0].id);
    getState().openSheet(NOTE_SHEET);
    expect(getState().sheets).toMatchObject([{ isClosing: true }, { isClosing: false }]);
  });
});

describe("with two open sheets", () => {
  let onTopClose;
  let topId;

  beforeEach(() => {
    onTopClose = jest.fn();
    getState().openSheet(NOTE_SHEET);
    getState().openSheet(CONFIRM_SHEET, onTopClose);
    topId = getState().sheets[1].id;
  });

  test("closes only the given sheet", () => {
    getState().closeSheet(topId);
    expect(getState().sheets).toMatchObject([{ isClosing: false }, { isClosing: true }]);
  });

  test("runs onClose once when a sheet is closed twice", () => {
    getState().closeSheet(topId);
    getState().closeSheet(topId);
    expect(onTopClose).toHaveBeenCalledTimes(1);
  });

  test("removes only the given sheet", () => {
    getState().removeSheet(topId);
    expect(getState().sheets.map(({ element }) => element)).toEqual([NOTE_SHEET]);
  });

  test("removes all sheets", () => {
    getState().removeAllSheets();
    expect(getState().sheets).toEqual([]);
  });

  test("runs onClose when all sheets are removed", () => {
    getState().removeAllSheets();
    expect(onTopClose).toHaveBeenCalledTimes(1);
  });
});
