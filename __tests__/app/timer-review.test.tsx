import { screen } from "@testing-library/react-native";

import { pressElements, renderApp } from "@/__tests__/support/render-app";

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
