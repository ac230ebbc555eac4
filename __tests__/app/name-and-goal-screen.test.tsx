import { screen } from "@testing-library/react-native";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { fillField, pressElements, renderApp } from "@/__tests__/support/render-app";
import { createRoleChange } from "@/__tests__/support/report-fixtures";

/** Opens the screen and returns a function that loads the stored settings. */
async function renderNameAndGoal(settings = {}) {
  const { loadStoredRecords } = await renderApp({ records: createRecordsFixture({ settings }) });
  await pressElements("tab-settings", "name-and-goal-link");
  return async () => (await loadStoredRecords()).settings;
}

test.each([
  ["publisher-name-row", " Ana Costa ", { publisherName: "Ana Costa" }],
  ["report-recipient-row", "secretary@example.org", { reportRecipient: "secretary@example.org" }],
  ["credit-cap-row", "60", { creditCapHours: 60 }],
])("%s stores %j", async (testId, text, expectedSettings) => {
  const loadSettings = await renderNameAndGoal();
  await pressElements(testId);
  await fillField("setting-input", text);
  await pressElements("sheet-save");
  expect(await loadSettings()).toMatchObject(expectedSettings);
});

test("turns the credit cap off", async () => {
  const loadSettings = await renderNameAndGoal();
  await pressElements("credit-cap-switch");
  expect((await loadSettings()).creditCapHours).toBeNull();
});

test("sets an auxiliary goal of 15 hours for one month", async () => {
  await renderNameAndGoal();
  await pressElements(
    "role-row-2027-03",
    "option-auxiliaryPioneer",
    "goal-hours-15",
    "role-scope-singleMonth",
    "sheet-save",
  );
  expect(screen.getByTestId("year-goal")).toHaveTextContent("Goal for this service year: 15 hours");
});

test("rejects a personal goal of 0 hours", async () => {
  await renderNameAndGoal();
  await pressElements("change-role", "option-personalGoal");
  await fillField("goal-hours-input", "0");
  await pressElements("sheet-save");
  expect(screen.getByText("Enter between 1 and 300 hours.")).toBeOnTheScreen();
});

test("warns before an onward change replaces a later role", async () => {
  await renderNameAndGoal({ roleChanges: [createRoleChange("2027-03")] });
  await pressElements("change-role");
  expect(screen.getByTestId("later-roles-warning")).toBeOnTheScreen();
});

test("Undo restores the replaced roles", async () => {
  const roleChanges = [createRoleChange("2027-03")];
  const loadSettings = await renderNameAndGoal({ roleChanges });
  await pressElements("change-role", "option-specialPioneer", "sheet-save", "undo-button");
  expect((await loadSettings()).roleChanges).toEqual(roleChanges);
});

test("backdates a first pioneer role to September", async () => {
  await renderNameAndGoal();
  await pressElements("change-role", "option-regularPioneer", "role-backdate", "sheet-save");
  expect(screen.getByTestId("year-goal")).toHaveTextContent("Goal for this service year: 600 hours");
});

test("choosing Auxiliary pioneer after Since September starts in the current month", async () => {
  const loadSettings = await renderNameAndGoal();
  await pressElements("change-role", "option-regularPioneer", "role-backdate", "option-auxiliaryPioneer", "sheet-save");
  expect((await loadSettings()).roleChanges).toEqual([createRoleChange("2027-01", "auxiliaryPioneer", 30)]);
});
