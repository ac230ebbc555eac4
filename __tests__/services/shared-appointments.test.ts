import { createPublicationFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createStudyFixture } from "@/__tests__/support/study-fixtures";
import { createTestContext, TODAY } from "@/__tests__/support/test-context";
import { sharedCallSchema } from "@/schemas/share-packet";
import { importCall } from "@/services/call-import";
import { EMPTY_CALL_FILTER } from "@/utils/calls/call-filter";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getCallRecord } from "@/utils/records/call-records";
import { createSharePacket } from "@/utils/sharing/share-packet";

const customBook = createPublicationFixture();
const call = createStudyFixture({
  appointment: { time: "16:00", topic: "Prayer", remind: true, intervalWeeks: 1 },
  study: { publicationId: customBook.id, lesson: 12 },
  isArchived: true,
});

function createPacket(includesNotes = true) {
  const catalog = getPublicationCatalog(createRecordsFixture({ publications: [customBook] }).publications);
  return createSharePacket({ call, visits: [] }, catalog, { includesNotes });
}

async function importPacket(packet, settings = {}) {
  const context = await createTestContext({ records: createRecordsFixture({ settings }) });
  const { callId } = await importCall(context, sharedCallSchema.parse(packet));
  const records = context.recordStore.getState();
  return { records, importedCall: getCallRecord(records, callId).call };
}

test("receives an appointment without its reminder, even when the file asks for one", async () => {
  const { importedCall } = await importPacket({ ...createPacket(), call });
  expect([importedCall.nextVisit, importedCall.appointment]).toEqual([
    TODAY,
    { time: "16:00", topic: "Prayer", intervalWeeks: 1 },
  ]);
});

test("receives a study with its custom publication", async () => {
  const { records, importedCall } = await importPacket(createPacket());
  expect(getPublicationCatalog(records.publications).get(importedCall.study.publicationId).title).toBe(
    customBook.title,
  );
});

test("receives an archived call as an active one", async () => {
  expect((await importPacket(createPacket())).importedCall.isArchived).toBeUndefined();
});

test("leaves the topic out with the notes", () => {
  expect(JSON.stringify(createPacket(false))).not.toContain("Prayer");
});

test("clears a filter that would hide the received call", async () => {
  const { records } = await importPacket(createPacket(), {
    callFilter: { ...EMPTY_CALL_FILTER, priorities: ["high"] },
  });
  expect(records.settings.callFilter).toEqual(EMPTY_CALL_FILTER);
});
