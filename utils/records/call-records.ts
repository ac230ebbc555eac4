import type { Call } from "@/schemas/call";
import type { CallBucket, CallRecord, Records } from "@/schemas/records";
import type { Failure } from "@/types/result";
import { memoizeByReference } from "@/utils/common/memoize-by-reference";

export const CALL_BUCKET_COUNT = 256;

/** The call or visit no longer exists. */
export const NOT_FOUND: Failure<"notFound"> = { ok: false, reason: "notFound" };

/** Returns the bucket of `callId`, by a base-31 polynomial hash. The hash is part of the storage format. */
export function getCallBucketIndex(callId: string): number {
  let hash = 0;
  for (let index = 0; index < callId.length; index++) {
    hash = (hash * 31 + callId.charCodeAt(index)) % CALL_BUCKET_COUNT;
  }
  return hash;
}

/** Returns the record of `callId`, even when it is marked deleted. */
export function getCallRecord({ callBuckets }: Pick<Records, "callBuckets">, callId: string): CallRecord | undefined {
  return callBuckets[getCallBucketIndex(callId)]?.[callId];
}

function updateCallBucket(records: Records, callId: string, update: (bucket: CallBucket) => CallBucket): Records {
  const bucketIndex = getCallBucketIndex(callId);
  const callBuckets = records.callBuckets.map((bucket, index) => (index === bucketIndex ? update(bucket) : bucket));
  return { ...records, callBuckets };
}

export function putCallRecord(records: Records, callRecord: CallRecord): Records {
  const callId = callRecord.call.id;
  return updateCallBucket(records, callId, (bucket) => ({ ...bucket, [callId]: callRecord }));
}

export function removeCallRecord(records: Records, callId: string): Records {
  return updateCallBucket(records, callId, ({ [callId]: _removed, ...bucket }) => bucket);
}

/** Returns every call record, those marked deleted included, in no particular order. */
export function listAllCallRecords(callBuckets: Records["callBuckets"]): CallRecord[] {
  return callBuckets.flatMap((bucket) => Object.values(bucket));
}

/** Returns the call records that are not marked deleted. The array is stable until a call changes. */
export const listActiveCallRecords = memoizeByReference((callBuckets: Records["callBuckets"]): readonly CallRecord[] =>
  listAllCallRecords(callBuckets).filter(({ call }) => !call.deleted),
);

/** Returns the calls that are not marked deleted, archived ones included. */
export const listRetainedCalls = memoizeByReference((callBuckets: Records["callBuckets"]): readonly Call[] =>
  listActiveCallRecords(callBuckets).map(({ call }) => call),
);

/** Returns the calls of the list, the map, routes and reminders: those that are neither deleted nor archived. */
export const listActiveCalls = memoizeByReference((callBuckets: Records["callBuckets"]): readonly Call[] =>
  listRetainedCalls(callBuckets).filter(({ isArchived }) => !isArchived),
);

/** Returns the calls of `callIds` that exist and are not marked deleted. */
export function findActiveCalls(records: Pick<Records, "callBuckets">, callIds: readonly string[]): Call[] {
  return callIds.flatMap((callId) => getCallRecord(records, callId)?.call ?? []).filter((call) => !call.deleted);
}
