import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createCallFixture, createNoteFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import {
  advanceTimers,
  emitDeviceEvent,
  fillField,
  doubleTapElement,
  pressElements,
  renderApp,
} from "@/__tests__/support/render-app";
import { TODAY } from "@/__tests__/support/test-context";
import { listDates } from "@/utils/common/local-date";

/** Returns a function that lists the test ids of the host elements rendered since this call. */
function trackRenders(testIdPattern) {
  const initialProps = new Map(screen.getAllByTestId(testIdPattern).map(({ props }) => [props.testID, props]));
  return () =>
    screen
      .getAllByTestId(testIdPattern)
      .filter(({ props }) => props !== initialProps.get(props.testID))
      .map(({ props }) => props.testID);
}

test.each([
  ["2026-02", "sunday", "2026-02-01", "2026-03-14"],
  ["2027-01", "monday", "2026-12-28", "2027-02-07"],
  ["2027-08", "monday", "2027-07-26", "2027-09-05"],
])("shows six weeks for %s with %s first", async (month, weekStart, firstDate, lastDate) => {
  await renderApp({ now: `${month}-10T12:00`, records: createRecordsFixture({ settings: { weekStart } }) });
  const testIds = screen.getAllByTestId(/^day-cell-/).map(({ props }) => props.testID);
  expect(testIds).toEqual(listDates(firstDate, 42).map((date) => `day-cell-${date}`));
  expect(testIds.at(-1)).toBe(`day-cell-${lastDate}`);
});

test.each([
  ["2026-02", "sunday", "2026-03-01"],
  ["2027-01", "monday", "2026-12-31"],
  ["2027-08", "monday", "2027-09-01"],
])("totals %s with %s first without the visible day %s", async (month, weekStart, adjacentDate) => {
  const days = { [adjacentDate]: { minutes: 60 }, [`${month}-01`]: { minutes: 45 } };
  await renderApp({ now: `${month}-10T12:00`, records: createRecordsFixture({ days, settings: { weekStart } }) });
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("0:45");
});

test("reads a day's figures and note to a screen reader", async () => {
  const days = { "2027-01-05": { minutes: 150, placements: { "other-tract": 1 } } };
  await renderApp({ records: createRecordsFixture({ days, notes: [createNoteFixture({ date: "2027-01-05" })] }) });
  expect(screen.getByLabelText("Tuesday, January 5, 2 hours 30 minutes, 1 placement, has a note")).toBeOnTheScreen();
});

test("marks a day that has only credit", async () => {
  await renderApp({ records: createRecordsFixture({ days: { "2027-01-05": { creditMinutes: 240 } } }) });
  expect(screen.getByTestId("day-cell-2027-01-05")).toHaveTextContent(/4:00/);
});

test("moves to the next month on a swipe to the left", async () => {
  await renderApp();
  await emitDeviceEvent(() =>
    fireGestureHandler(getByGestureTestId("month-swipe"), [
      { state: State.ACTIVE },
      { state: State.END, translationX: -300 },
    ]),
  );
  expect(screen.getByTestId("month-label")).toHaveTextContent("February 2027");
});

test("reuses the day cells for the next month", async () => {
  await renderApp({ records: createRecordsFixture({ settings: { weekStart: "monday" } }) });
  const cells = screen.getAllByTestId(/^day-cell-/).slice(0, 28);
  await pressElements("next-month");
  expect(cells.map(({ props }) => props.testID)).toEqual(listDates("2027-02-01", 28).map((date) => `day-cell-${date}`));
});

test("announces a new month in the app's language", async () => {
  await renderApp({ records: createRecordsFixture({ settings: { language: "es" } }) });
  await pressElements("next-month");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("febrero 2027");
});

test("announces no month at launch", async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderApp();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("shows only the number of a day in the grid of an adjacent month", async () => {
  const days = { "2027-01-01": { minutes: 90 } };
  await renderApp({ records: createRecordsFixture({ days }) });
  await pressElements("previous-month");
  expect(screen.getByTestId("day-cell-2027-01-01")).toHaveTextContent("1");
});

test("offers no time presets on a future day", async () => {
  await renderApp();
  await pressElements("day-cell-2027-01-22");
  expect(screen.queryByTestId("day-preset-60")).toBeNull();
});

test("adds a time preset once on a double tap", async () => {
  await renderApp();
  await doubleTapElement("day-preset-60");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("1:00");
});

test("adds a time preset to each of two days", async () => {
  await renderApp();
  await pressElements("day-preset-60", "day-cell-2027-01-05", "day-preset-60");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("2:00");
});

test("stops offering Undo after 5 seconds", async () => {
  await renderApp();
  await pressElements("day-preset-60");
  expect(screen.getByTestId("undo-button")).toBeOnTheScreen();
  await advanceTimers(5000);
  expect(screen.queryByTestId("undo-button")).toBeNull();
});

test("shows the month of a grey day that is tapped", async () => {
  await renderApp();
  await pressElements("day-cell-2026-12-30");
  expect(screen.getByTestId("month-label")).toHaveTextContent("December 2026");
});

test("selects today when the app returns on a later date", async () => {
  const { adapters } = await renderApp();
  await pressElements("day-cell-2027-01-20");
  adapters.clock.setNow("2027-02-01T07:00");
  await emitDeviceEvent(adapters.lifecycle.enterForeground);
  expect(screen.getByTestId("day-cell-2027-02-01")).toBeSelected();
});

test("selects the new today when midnight passes in the foreground", async () => {
  const { adapters } = await renderApp({ now: `${TODAY}T23:59` });
  adapters.clock.advanceMinutes(1);
  await advanceTimers(5000);
  expect(screen.getByTestId("day-cell-2027-01-22")).toBeSelected();
});

test("lists an overdue call under today", async () => {
  await renderApp({ records: createRecordsFixture({ calls: [createCallFixture({ nextVisit: "2027-01-19" })] }) });
  expect(screen.getByTestId("agenda-row")).toHaveTextContent(/Nadia Haddad.*2 days overdue/);
});

test("renders two cells when a day is selected", async () => {
  await renderApp();
  const listRenderedIds = trackRenders(/^day-cell-/);
  await pressElements("day-cell-2027-01-05");
  expect(listRenderedIds()).toEqual(["day-cell-2027-01-05", `day-cell-${TODAY}`]);
});

describe("timer", () => {
  test("renders only the elapsed time on a tick", async () => {
    const { adapters } = await renderApp();
    await pressElements("timer-start");
    const listRenderedIds = trackRenders(/./);
    adapters.clock.advanceMinutes(1);
    await advanceTimers(1000);
    expect(listRenderedIds()).toEqual(["timer-elapsed"]);
  });

  test("keeps running after a double tap on Start", async () => {
    const { loadStoredRecords } = await renderApp();
    await doubleTapElement("timer-start", "timer-stop");
    expect((await loadStoredRecords()).timer.running).toBe(true);
  });

  test("stays stopped after a double tap on Stop", async () => {
    const { adapters, loadStoredRecords } = await renderApp();
    await pressElements("timer-start");
    adapters.clock.advanceMinutes(30);
    await doubleTapElement("timer-stop", "timer-start");
    expect((await loadStoredRecords()).timer.running).toBe(false);
  });

  test("stores the time that is typed after the clock was set back", async () => {
    const { adapters, loadStoredFigures } = await renderApp();
    await pressElements("timer-start");
    adapters.clock.advanceMinutes(-30);
    await pressElements("timer-stop");
    await fillField("timer-2027-01-21-minutes-input", "45");
    await pressElements("timer-save");
    expect((await loadStoredFigures()).minutes).toBe(45);
  });

  test.each(["0", "601"])("rejects to add %s minutes", async (text) => {
    await renderApp();
    await pressElements("timer-add");
    await fillField("add-minutes-input", text);
    await pressElements("add-minutes-submit");
    expect(screen.getByText("Enter between 1 and 600 minutes.")).toBeOnTheScreen();
  });
});
