import type { Records } from "@/schemas/records";
import { createRecordRepository } from "@/stores/persistence/record-repository";
import type { KeyValueStorage } from "@/types/adapters/storage";

/** Writes the records that `createRecords` returns, unless `storage` already has a key. */
export async function seedStorage(storage: KeyValueStorage, createRecords: () => Records): Promise<void> {
  if ((await storage.getAllKeys()).length > 0) return;
  const repository = createRecordRepository(storage);
  const { records } = await repository.loadRecords();
  await repository.saveRecords(records, createRecords());
}
