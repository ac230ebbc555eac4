import type { ServiceContext } from "@/services/service-context";
import { openRecordStore } from "@/stores/record-store";

import type { FakeAdapters } from "./fake-adapters";

export interface FakeServiceContext extends ServiceContext {
  adapters: FakeAdapters;
}

/** Loads the records of `adapters.storage` without a user interface. A failed write is not retried. */
export async function openServiceContext(adapters: FakeAdapters): Promise<FakeServiceContext> {
  const result = await openRecordStore(adapters, async () => false);
  if (!result.ok) throw new Error(`load failed with reason ${result.reason}`);
  return { adapters, recordStore: result.recordStore };
}
