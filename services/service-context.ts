import type { RecordStore } from "@/stores/record-store";
import type { Adapters } from "@/types/adapters";

/** The first parameter of every use case. */
export interface ServiceContext {
  adapters: Adapters;
  recordStore: RecordStore;
}
