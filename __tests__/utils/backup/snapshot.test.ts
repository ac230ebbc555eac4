import snapshotV1 from "@/__tests__/fixtures/v1/snapshot.json";
import {
  CALL_ID,
  createCallFixture,
  createNoteFixture,
  createPublicationFixture,
  createRecordsFixture,
} from "@/__tests__/support/fixtures";
import { NOW } from "@/__tests__/support/test-context";
import { createSampleRecords } from "@/dev/sample-data/sample-records";
import { COLLECTION_NAMES } from "@/schemas/collections";
import { SCHEMA_VERSION } from "@/schemas/records";
import { convertSnapshotToRecords, createSnapshot } from "@/utils/backup/snapshot";
import { parseSnapshot } from "@/utils/backup/snapshot-validation";
import { getCallRecord, putCallRecord } from "@/utils/records/call-records";
import { listCollections } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { repairReferences } from "@/utils/records/references";

const records = createRecordsFixture({
  notes: [createNoteFixture({ notificationId: "notification-1" })],
  calls: [createCallFixture()],
  publications: [createPublicationFixture()],
  visits: [{ outcome: "study", placements: { "custom-1": 1 } }],
});

function changeFirstItem(section, changes) {
  const [firstItem, ...otherItems] = snapshotV1[section];
  return { ...snapshotV1, [section]: [{ ...firstItem, ...changes }, ...otherItems] };
}

describe("createSnapshot", () => {
  test.each([
    ["empty", EMPTY_RECORDS],
    ["sample", createSampleRecords(new Date(NOW))],
  ])("keeps everything but the timer and device state of the %s records", (_name, sourceRecords) => {
    const { timer, device, ...expectedRecords } = sourceRecords;
    const { snapshot } = parseSnapshot(JSON.parse(JSON.stringify(createSnapshot(sourceRecords))));
    expect(convertSnapshotToRecords(snapshot)).toEqual(expectedRecords);
  });

  test("has only the version, the collections and the settings", () => {
    expect(Object.keys(createSnapshot(records))).toEqual(["schemaVersion", ...COLLECTION_NAMES, "settings"]);
  });

  test("omits notification ids", () => {
    expect(createSnapshot(records).notes).toStrictEqual([createNoteFixture()]);
  });

  test("omits a deleted call with its visits and links, and keeps its study", () => {
    const callRecord = { ...getCallRecord(records, CALL_ID), call: createCallFixture({ deleted: true }) };
    expect(createSnapshot(putCallRecord(records, callRecord))).toMatchObject({
      calls: [],
      visits: [],
      callLinks: [],
      studiedCalls: [{ callId: CALL_ID }],
    });
  });

  test.each(COLLECTION_NAMES)("is valid after a repair of lost %s", (name) => {
    const repairedLists = repairReferences({ ...listCollections(records), [name]: [] });
    expect(parseSnapshot({ ...createSnapshot(records), ...repairedLists }).ok).toBe(true);
  });
});

describe("parseSnapshot", () => {
  test("opens the version 1 snapshot without losing a field", () => {
    const { snapshot } = parseSnapshot(snapshotV1);
    expect(createSnapshot(convertSnapshotToRecords(snapshot))).toMatchObject({
      ...snapshotV1,
      schemaVersion: SCHEMA_VERSION,
    });
  });

  test("gives a missing setting its default", () => {
    expect(parseSnapshot({ ...snapshotV1, settings: {} }).snapshot.settings).toEqual(EMPTY_RECORDS.settings);
  });

  test.each([[{}], [null], [[]], ["text"], [{ schemaVersion: 0 }]])("rejects %j as not a backup", (value) => {
    expect(parseSnapshot(value)).toEqual({ ok: false, reason: "notBackup" });
  });

  test.each(Object.keys(snapshotV1).slice(1))("rejects a snapshot without %s", (section) => {
    expect(parseSnapshot({ ...snapshotV1, [section]: undefined })).toEqual({ ok: false, reason: "corrupt", section });
  });

  test.each(["days", "notes", "calls", "visits", "publications", "callLinks", "monthlyReports"])(
    "rejects a duplicate in %s",
    (section) => {
      const items = [...snapshotV1[section], snapshotV1[section][0]];
      expect(parseSnapshot({ ...snapshotV1, [section]: items })).toEqual({ ok: false, reason: "corrupt", section });
    },
  );

  test.each([
    ["days", { minutes: 1441 }],
    ["days", { date: "2027-02-30" }],
    ["days", { placements: { missing: 1 } }],
    ["notes", { time: "25:00" }],
    ["calls", { id: "constructor" }],
    ["calls", { deleted: true }],
    ["visits", { callId: "missing" }],
    ["visits", { placements: { missing: 1 } }],
    ["visits", { contribution: { placements: { missing: 1 }, videos: 0, returnVisits: 0, studies: 0 } }],
    ["callLinks", { callId: "missing" }],
    ["monthlyReports", { month: "2026-13" }],
  ])("rejects %s with %j", (section, changes) => {
    expect(parseSnapshot(changeFirstItem(section, changes))).toEqual({ ok: false, reason: "corrupt", section });
  });
});
