import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext } from "@/__tests__/support/test-context";
import { importContent } from "@/__tests__/support/transfer";
import { CALLS_CSV } from "@/__tests__/support/transfer-files";
import { LOOKUP_INTERVAL_MS, placeCalls } from "@/services/transfer/place-calls";
import { findActiveCalls } from "@/utils/records/call-records";

const PLACES = [
  { label: "3 Mill Road, Wrenfield", lat: 40, lng: 1, isExact: true },
  { label: "Nowhere Lane, Wrenfield", lat: 41, lng: 1, isExact: false },
];

async function importCalls(response = { ok: true, places: PLACES, hasData: true }) {
  const context = await createTestContext({ records: createRecordsFixture({ settings: { addressLookup: "on" } }) });
  const suggestPlaces = jest.fn(async () => response);
  context.adapters.placesApi.suggestPlaces = suggestPlaces;
  return { context, suggestPlaces, calls: (await importContent(context, CALLS_CSV)).plan.calls };
}

afterEach(() => jest.useRealTimers());

test("pins only an exact match", async () => {
  const { context, calls } = await importCalls();
  await placeCalls(context, calls, {});
  const callIds = calls.map(({ id }) => id);
  expect(findActiveCalls(context.recordStore.getState(), callIds).map(({ lat }) => lat)).toEqual([40, undefined]);
});

test("waits between two requests", async () => {
  const { context, calls, suggestPlaces } = await importCalls();
  jest.useFakeTimers();
  void placeCalls(context, calls, {});
  await jest.advanceTimersByTimeAsync(LOOKUP_INTERVAL_MS - 1);
  expect(suggestPlaces).toHaveBeenCalledTimes(1);
});

test("ends at the first failed request", async () => {
  const { context, calls } = await importCalls({ ok: false, reason: "offline" });
  expect(await placeCalls(context, calls, {})).toBe("failed");
});

test("continues where an earlier run ended", async () => {
  const { context, calls, suggestPlaces } = await importCalls();
  await placeCalls(context, calls, { initialProgress: { checkedCount: 1, placedCount: 1 } });
  expect(suggestPlaces.mock.calls.map(([address]) => address)).toEqual(["12 Nowhere Lane"]);
});
