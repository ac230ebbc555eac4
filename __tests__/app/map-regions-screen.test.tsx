import { screen } from "@testing-library/react-native";

import { setPickedFile } from "@/__tests__/support/device-files";
import { bundlePack, readTownPack } from "@/__tests__/support/map-fixtures";
import { pressElements, renderApp } from "@/__tests__/support/render-app";

async function addRegionFile(content) {
  await renderApp({ arrangeAdapters: (adapters) => setPickedFile(adapters, "town.pmtiles", content) });
  await pressElements("tab-settings", "map-regions-link", "add-region-button");
}

test("lists a bundled region without a way to remove it", async () => {
  await renderApp({ arrangeAdapters: bundlePack });
  await pressElements("tab-settings", "map-regions-link");
  expect(screen.getByText("Wrenfield")).toBeOnTheScreen();
  expect(screen.queryByTestId("remove-region-button")).toBeNull();
});

test("adds a region from a file", async () => {
  await addRegionFile(readTownPack());
  expect(screen.getByTestId("region-row")).toHaveTextContent(/Wrenfield.*Fictional sample town/);
});

test("removes a region after confirmation", async () => {
  await addRegionFile(readTownPack());
  await pressElements("remove-region-button", "confirm-accept");
  expect(screen.queryByTestId("region-row")).toBeNull();
});

test("explains a file that is not a pack", async () => {
  await addRegionFile("{}");
  expect(screen.getByTestId("region-error")).toHaveTextContent(/isn't a Doorleaf map region/);
});
