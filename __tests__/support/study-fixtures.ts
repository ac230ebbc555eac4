import { getCallRecord } from "@/utils/records/call-records";

import { CALL_ID, createCallFixture, createRecordsFixture } from "./fixtures";
import { createTestContext, TODAY } from "./test-context";

/** Returns a study at lesson 12 that is held every Thursday at 16:00, next on `TODAY`, with a reminder. */
export function createStudyFixture(overrides = {}) {
  return createCallFixture({
    nextVisit: TODAY,
    appointment: { time: "16:00", remind: true, intervalWeeks: 1 },
    study: { publicationId: "book-enjoy-life", lesson: 12 },
    ...overrides,
  });
}

export function createStudyContext({ now, ...callFields } = {}) {
  return createTestContext({ now, records: createRecordsFixture({ calls: [createStudyFixture(callFields)] }) });
}

export function getStoredCallRecord({ recordStore }) {
  return getCallRecord(recordStore.getState(), CALL_ID);
}

export function getStoredCall(context) {
  return getStoredCallRecord(context).call;
}
