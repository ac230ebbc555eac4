import { act, screen } from "@testing-library/react-native";

import { pressElements, renderApp } from "@/__tests__/support/render-app";

// Evaluating one of these fails the launch.
jest.mock("pmtiles", () => mockRejectEvaluation("pmtiles"));
jest.mock("@noble/hashes/scrypt.js", () => mockRejectEvaluation("scrypt"));
jest.mock("@gorhom/bottom-sheet", () => mockRejectEvaluation("bottom-sheet"));
jest.mock("@/locales/es", () => mockRejectEvaluation("locales/es"));

function mockRejectEvaluation(moduleName: string): never {
  throw new Error(`${moduleName} was evaluated before its first use`);
}

const queryScreen = (testId: string | RegExp) => screen.queryByTestId(testId, { includeHiddenElements: true });

test("launches without the map, encryption and other languages", async () => {
  await renderApp();
  expect(screen.getByTestId("calendar-screen")).toBeOnTheScreen();
});

test("mounts no other tab at launch", async () => {
  await renderApp();
  expect(queryScreen(/^(calls|map|reports|settings)-screen$/)).toBeNull();
});

test.each(["calls-screen", "reports-screen"])("mounts %s once the app is idle", async (testId) => {
  const { adapters } = await renderApp();
  await act(async () => adapters.lifecycle.enterIdle());
  expect(queryScreen(testId)).not.toBeNull();
});

test("Reports shows time that was added after it mounted", async () => {
  const { adapters } = await renderApp();
  await act(async () => adapters.lifecycle.enterIdle());
  await pressElements("day-preset-30", "tab-reports");
  expect(screen.getByTestId("report-hours")).toHaveTextContent(/0:30/);
});
