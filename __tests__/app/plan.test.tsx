import { screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { createRoleChange, WEEK_PLAN_MINUTES } from "@/__tests__/support/report-fixtures";
import { TODAY } from "@/__tests__/support/test-context";

function renderPlan(days = {}) {
  const settings = { roleChanges: [createRoleChange("2027-01")], weekPlanMinutes: WEEK_PLAN_MINUTES };
  return renderApp({ records: createRecordsFixture({ days, settings }) });
}

test("only the five planned days after today are dashed", async () => {
  await renderPlan();
  expect(screen.getAllByTestId("planned-outline")).toHaveLength(5);
});

test("the plan preset adds what today has not logged yet", async () => {
  const { loadStoredFigures } = await renderPlan({ [TODAY]: { minutes: 105 } });
  await pressElements("day-preset-plan");
  expect((await loadStoredFigures()).minutes).toBe(120);
});

test("the plan preset stays, disabled, once the plan is met", async () => {
  await renderPlan({ [TODAY]: { minutes: 120 } });
  expect(screen.getByTestId("day-preset-plan")).toBeDisabled();
});

test("a future day's stepper changes the forecast", async () => {
  await renderPlan();
  await pressElements("day-cell-2027-01-22", "day-plan-increment");
  expect(screen.getByTestId("month-forecast")).toHaveTextContent("Plan reaches 18:00");
});

test("Plan it instead stores a future day's hours as its plan and logs nothing", async () => {
  const { loadStoredRecords } = await renderPlan();
  await pressElements("day-cell-2027-01-22", "edit-day-button");
  await fillField("hours-input", "3");
  await pressElements("plan-instead-button");
  const { days, settings } = await loadStoredRecords();
  expect([days, settings.planOverrides]).toEqual([{}, { "2027-01-22": 180 }]);
});

test("a new credit label is offered on the next day and fills the report's comments", async () => {
  await renderPlan();
  await pressElements("edit-day-button", "credit-toggle", "new-credit-label");
  await fillField("credit-label-input", "School");
  await pressElements("sheet-save");
  await fillField("credit-hours-input", "5");
  await pressElements("save-button", "day-cell-2027-01-20", "edit-day-button", "credit-toggle", "credit-label-School");
  await fillField("credit-hours-input", "3");
  await pressElements("save-button", "tab-reports");
  expect(screen.getByTestId("hand-in-notes")).toHaveTextContent(/Comments: School 8 hours/);
});

test("the double-tap hint is shown only for the first selection", async () => {
  await renderApp();
  await pressElements("day-cell-2027-01-05");
  expect(screen.getByTestId("gesture-hint-doubleTap")).toBeOnTheScreen();
  await pressElements(`day-cell-${TODAY}`, "day-cell-2027-01-06");
  expect(screen.queryByTestId("gesture-hint-doubleTap")).toBeNull();
});
