import {
  CALL_ID,
  createCallFixture,
  createPublicationFixture,
  createRecordsFixture,
} from "@/__tests__/support/fixtures";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getCallRecord } from "@/utils/records/call-records";
import { createSharePacket, hasNotes } from "@/utils/sharing/share-packet";

const records = createRecordsFixture({
  calls: [createCallFixture({ notes: "Private call note" })],
  visits: [{ notes: "Private visit note", placements: { "tract-prayers": 1, "custom-1": 1 } }],
  publications: [
    createPublicationFixture({ hidden: true }),
    createPublicationFixture({ id: "custom-2", title: "Unused" }),
  ],
});

function createPacket({ includesNotes = true } = {}) {
  return createSharePacket(getCallRecord(records, CALL_ID), getPublicationCatalog(records.publications), {
    includesNotes,
  });
}

test("omits the call's id", () => {
  expect(createPacket().call).not.toHaveProperty("id");
});

test("omits what a visit added to the sender's day", () => {
  expect(Object.keys(createPacket().visits[0])).toEqual([
    "id",
    "callId",
    "date",
    "outcome",
    "dayPart",
    "lesson",
    "notes",
    "placements",
  ]);
});

test("includes only the referenced publications", () => {
  expect(createPacket().publications.map(({ id }) => id)).toEqual(["tract-prayers", "custom-1"]);
});

test("does not reveal which titles the sender hid", () => {
  expect(createPacket().publications.map(({ hidden }) => hidden)).toEqual([false, false]);
});

test("omits the notes of the call and its visits on request", () => {
  expect(JSON.stringify(createPacket({ includesNotes: false }))).not.toContain("Private");
});

test.each([
  ["", "", false],
  ["Has a dog", "", true],
  ["", "Asked about prayer", true],
])("a call with the notes %j and the visit notes %j has notes to omit: %s", (callNotes, visitNotes, expected) => {
  expect(hasNotes({ call: { notes: callNotes }, visits: [{ notes: visitNotes }] })).toBe(expected);
});
