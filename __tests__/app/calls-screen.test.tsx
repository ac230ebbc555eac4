import { fireEvent, screen } from "@testing-library/react-native";

import { CALL_ID, createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { advanceTimers, fillField, pressElements, pressText, renderApp } from "@/__tests__/support/render-app";
import { getCallRecord } from "@/utils/records/call-records";
import { addRecords } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

const calls = [createCallFixture({ priority: "high" }), createCallFixture({ id: "call-2", name: "Tomas" })];

async function openCalls(records = createRecordsFixture({ calls })) {
  const app = await renderApp({ records });
  await pressElements("tab-calls");
  return app;
}

async function addCall(name) {
  await pressElements("new-call-button");
  await fillField("call-name-input", name);
  await pressElements("save-button");
}

test("shows the empty state without calls", async () => {
  await openCalls(EMPTY_RECORDS);
  expect(screen.getByText("No calls yet. Tap + to record interest.")).toBeOnTheScreen();
});

test("resets search and filter from the no-match state", async () => {
  await openCalls();
  await pressElements("priority-filter-high");
  await fillField("call-search-input", "tomas");
  await pressText("Show all calls");
  expect(screen.getAllByTestId("call-row")).toHaveLength(2);
});

test("lists the matches of a search in the sort order", async () => {
  const namedCalls = ["Zoe Park", "Tomas", "Ana Park"].map((name, index) =>
    createCallFixture({ id: `call-${index}`, name }),
  );
  await openCalls(createRecordsFixture({ calls: namedCalls, settings: { callSortOrder: "name" } }));
  await fillField("call-search-input", "park");
  expect(screen.getAllByText(/Park|Tomas/).map(({ props }) => props.children)).toEqual(["Ana Park", "Zoe Park"]);
});

test("stores the sort order and the filter", async () => {
  const { loadStoredRecords } = await openCalls();
  await pressElements("priority-filter-high", "sort-button", "option-name");
  expect((await loadStoredRecords()).settings).toMatchObject({
    callSortOrder: "name",
    callFilter: { priorities: ["high"] },
  });
});

test("applies every filter chip that is pressed before the first write completes", async () => {
  const { loadStoredRecords } = await openCalls();
  for (const testId of ["priority-filter-low", "priority-filter-high", "route-filter-on", "coordinates-filter"]) {
    fireEvent.press(screen.getByTestId(testId));
  }
  await advanceTimers();
  expect((await loadStoredRecords()).settings.callFilter).toEqual({
    priorities: ["high", "low"],
    magazineRoute: "on",
    hasCoordinates: true,
    isStudying: false,
  });
});

test.each(["priority-filter-high", "route-filter-off", "coordinates-filter"])(
  "deselects %s on a second press",
  async (testId) => {
    await openCalls();
    await pressElements(testId);
    expect(screen.getByTestId("filter-summary")).toBeOnTheScreen();
    await pressElements(testId);
    expect(screen.queryByTestId("filter-summary")).toBeNull();
  },
);

test("clears a filter that would hide a new call", async () => {
  await openCalls();
  await pressElements("priority-filter-high");
  await addCall("Ana");
  expect(screen.getByText("Ana")).toBeOnTheScreen();
});

test("keeps a filter that a new call matches", async () => {
  await openCalls();
  await pressElements("priority-filter-medium");
  await addCall("Ana");
  expect(screen.getByTestId("filter-summary")).toHaveTextContent("2 calls · Medium");
});

test("clears a query that would hide a new call", async () => {
  await openCalls();
  await fillField("call-search-input", "tomas");
  await addCall("Ana");
  expect(screen.getByText("Ana")).toBeOnTheScreen();
});

test("changes the priority from a long press", async () => {
  const { loadStoredRecords } = await openCalls();
  fireEvent(screen.getAllByTestId("call-row")[0], "longPress");
  await pressElements("priority-option-low");
  expect(getCallRecord(await loadStoredRecords(), CALL_ID).call.priority).toBe("low");
});

test("restores a deleted call on Undo", async () => {
  await openCalls();
  await pressElements("call-row", "delete-call-button");
  expect(screen.getAllByTestId("call-row")).toHaveLength(1);
  await pressElements("undo-button");
  expect(screen.getAllByTestId("call-row")).toHaveLength(2);
});

test("purges a deleted call when Undo expires", async () => {
  const { loadStoredRecords } = await openCalls();
  await pressElements("call-row", "delete-call-button");
  await advanceTimers(5000);
  expect(getCallRecord(await loadStoredRecords(), CALL_ID)).toBeUndefined();
});

test("finishes an interrupted purge at launch", async () => {
  const { loadStoredRecords } = await renderApp({
    records: createRecordsFixture({ calls: [createCallFixture({ deleted: true })] }),
  });
  expect(getCallRecord(await loadStoredRecords(), CALL_ID)).toBeUndefined();
});

test("mounts only the rows near the screen for 20,000 calls", async () => {
  const calls = Array.from({ length: 20_000 }, (_, index) => createCallFixture({ id: `call-${index}` }));
  await openCalls(addRecords(EMPTY_RECORDS, "calls", calls));
  expect(screen.getAllByTestId("call-row").length).toBeLessThan(40);
});
