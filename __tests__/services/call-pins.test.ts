import { CALL_ID, createCallFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTestContext } from "@/__tests__/support/test-context";
import { placeAddress, replacePin } from "@/services/call-pins";
import { updateCall } from "@/services/calls";
import { updateSettings } from "@/services/settings";
import { getCallRecord } from "@/utils/records/call-records";

describe("placeAddress", () => {
  const ORIGIN = { lat: 40, lng: 0 };
  const NEAR = { label: "3 Mill Road, Wrenfield", lat: 40.01, lng: 0, isExact: true };
  const OTHER_NEAR = { label: "3 Mill Road, Ashby", lat: 40.1, lng: 0, isExact: true };
  const FAR = { label: "3 Mill Road, Springfield", lat: 52, lng: 0, isExact: true };
  const JOINED = { ...NEAR, label: "Oudegracht 158, Utrecht" };
  const WITH_POSTCODE = { ...NEAR, label: "Dorpsstraat 10, 3734AA Den Dolder" };

  async function findPlace(address, places, addressLookup = "on") {
    const context = await createTestContext();
    await updateSettings(context, { addressLookup });
    context.adapters.placesApi.suggestPlaces = async () => ({ ok: true, places, hasData: true });
    return placeAddress(context, address, { origin: ORIGIN, signal: new AbortController().signal });
  }

  test.each([
    ["an abbreviated street", "3 Mill Rd Apt 2", [NEAR], NEAR],
    ["a street written in two words", "Oude Gracht 158", [JOINED], JOINED],
    ["the near one of two namesakes", "3 Mill Road", [NEAR, FAR], NEAR],
    ["a far building in the typed locality", "3 Mill Road, Springfield", [NEAR, FAR], FAR],
    ["a locality followed by its state", "3 Mill Road, Wrenfield NV", [NEAR], NEAR],
    ["a postcode without its locality", "Dorpsstraat 10, 3734 AA", [WITH_POSTCODE], WITH_POSTCODE],
    ["a comma after the number", "3, Mill Road", [NEAR], NEAR],
  ])("places %s", async (_title, address, places, place) => {
    expect(await findPlace(address, places)).toEqual({ ok: true, place });
  });

  test.each([
    ["a match of the street alone", "3 Mill Road", [{ ...NEAR, isExact: false }]],
    ["a corrected spelling", "3 Hill Road", [NEAR]],
    ["an unfinished name", "3 Mill", [NEAR]],
    ["a longer house number", "3 Mill Road", [{ ...NEAR, label: "31 Mill Road, Wrenfield" }]],
    ["two near buildings", "3 Mill Road", [NEAR, OTHER_NEAR]],
    ["a far namesake", "3 Mill Road", [FAR]],
    ["a building in another locality", "3 Mill Road, Rye", [NEAR]],
    ["a locality that shares one word", "Dorpsstraat 10, Den Ham", [WITH_POSTCODE]],
  ])("rejects %s", async (_title, address, places) => {
    expect(await findPlace(address, places)).toEqual({ ok: false, reason: "notFound" });
  });

  test("requires the user's consent", async () => {
    expect(await findPlace("3 Mill Road", [NEAR], "unasked")).toEqual({ ok: false, reason: "lookupOff" });
  });
});

describe("replacePin", () => {
  const CALL = createCallFixture({ lat: 1, lng: 2, isPinApproximate: true });
  const PIN = { lat: 5, lng: 6, isApproximate: false };
  const createContext = () => createTestContext({ records: createRecordsFixture({ calls: [CALL] }) });
  const getStoredCall = (context) => getCallRecord(context.recordStore.getState(), CALL_ID).call;

  test("replaces an approximate pin with an exact one", async () => {
    const context = await createContext();
    await replacePin(context, CALL, PIN);
    expect(getStoredCall(context)).toMatchObject({ lat: 5, lng: 6, isPinApproximate: undefined });
  });

  test("restores the earlier pin with Undo", async () => {
    const context = await createContext();
    await (await replacePin(context, CALL, null)).undo();
    expect(getStoredCall(context)).toMatchObject({ lat: 1, lng: 2, isPinApproximate: true });
  });

  test.each([{ lat: 3 }, { address: "9 Kiln Row" }])("ignores a late pin after the change %j", async (changes) => {
    const context = await createContext();
    await updateCall(context, CALL_ID, changes);
    await replacePin(context, CALL, PIN);
    expect(getStoredCall(context).lng).toBe(2);
  });
});
