import { screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { TODAY } from "@/__tests__/support/test-context";

/** Runs the timer from 22:00 on 4 January 2027 until `stopDateTime`. */
async function renderTimerReview(stopDateTime) {
  const { adapters } = await renderApp({ now: "2027-01-04T22:00" });
  await pressElements("timer-start");
  adapters.clock.setNow(stopDateTime);
  await pressElements("timer-stop");
}

test("lists the whole days of a run in one row", async () => {
  await renderTimerReview("2027-01-25T01:00");
  expect(screen.getByTestId("timer-whole-days")).toHaveTextContent("20 whole days480:00");
});

test("omits the whole days from a correction", async () => {
  await renderTimerReview("2027-01-25T01:00");
  await pressElements("timer-correct", "timer-save");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("3:00");
});

test("stores the whole days of a run that is kept", async () => {
  await renderTimerReview("2027-01-06T01:00");
  await pressElements("timer-keep");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("27:00");
});

test("stores nothing for a cleared date", async () => {
  await renderTimerReview("2027-01-05T07:15");
  await pressElements("timer-correct", "timer-2027-01-05-clear", "timer-save");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("2:00");
});

test("stores the corrected time of a long run", async () => {
  const { adapters } = await renderApp();
  await pressElements("timer-start");
  adapters.clock.advanceMinutes(600);
  await pressElements("timer-stop", "timer-correct");
  await fillField(`timer-${TODAY}-hours-input`, "2");
  await pressElements("timer-save");
  expect(screen.getByTestId("month-minutes")).toHaveTextContent("2:00");
});

test("does not offer to keep a run that exceeds the day's 24 hours", async () => {
  const { adapters } = await renderApp({ records: createRecordsFixture({ days: { [TODAY]: { minutes: 1400 } } }) });
  await pressElements("timer-start");
  adapters.clock.advanceMinutes(60);
  await pressElements("timer-stop");
  expect(screen.getByText(/more than 24 hours/)).toBeOnTheScreen();
  expect(screen.queryByTestId("timer-keep")).toBeNull();
});
