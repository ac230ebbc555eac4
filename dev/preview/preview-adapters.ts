import { delMany, entries, setMany } from "idb-keyval";

import { getDevApiUrl } from "@/dev/api-url";
import { createFakeAdapters, type FakeAdapters } from "@/dev/fakes/fake-adapters";
import { createInMemoryStorage, type StorageWrite } from "@/dev/fakes/in-memory-storage";
import { addGeneratedPioneer } from "@/dev/sample-data/generated-pioneer";
import { generateRecords, type DatasetName } from "@/dev/sample-data/generated-records";
import { createSampleRecords } from "@/dev/sample-data/sample-records";
import { seedStorage } from "@/dev/sample-data/seed-storage";
import { createHttpClient } from "@/lib/http-client";
import { nativeLifecycle } from "@/lib/lifecycle";
import type { Records } from "@/schemas/records";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

import { pickBrowserFile } from "./browser-file-picker";
import { getBrowserLocale } from "./browser-locale";
import { persistStreetFiles } from "./browser-map-files";
import { browserSecureStorage } from "./browser-secure-storage";
import { downloadPreviewPacks } from "./preview-packs";

const TERRITORY_SIZE_PARAMETERS = ["territoryCount", "streetCount", "doorsPerStreet"];

/** Reads `dataset`, `randomSeed`, `pioneer` and the `TERRITORY_SIZE_PARAMETERS`. */
function generateLargeRecords(now: Date, parameters: URLSearchParams): Records {
  const territorySizes = TERRITORY_SIZE_PARAMETERS.filter((name) => parameters.has(name)).map(
    (name) => [name, Number(parameters.get(name))] as const,
  );
  const records = generateRecords(
    (parameters.get("dataset") ?? "10y") as DatasetName,
    now,
    Number(parameters.get("randomSeed") ?? 1),
    Object.fromEntries(territorySizes),
  );
  return parameters.has("pioneer") ? addGeneratedPioneer(records, now) : records;
}

export const RECORD_SEEDS: Record<string, (now: Date, parameters: URLSearchParams) => Records> = {
  sample: createSampleRecords,
  empty: () => EMPTY_RECORDS,
  large: generateLargeRecords,
};

/** Returns the `api` parameter, or the address of the development API. */
export function getPreviewApiUrl(parameters: URLSearchParams): string {
  return parameters.get("api") ?? getDevApiUrl(location.hostname);
}

/** A batch has either only writes or only removals. */
function persistWrites(writes: readonly StorageWrite[]): Promise<void> {
  return writes.some(([, value]) => value === null)
    ? delMany(writes.map(([key]) => key))
    : setMany(writes.map(([key, value]) => [key, value]));
}

/**
 * Returns fake adapters on the browser's clock, locale and IndexedDB.
 * `seed` selects the records that fill an empty storage. `unreadableKey` and `unavailableStorage` make the load fail.
 */
export async function createPreviewAdapters(parameters: URLSearchParams): Promise<FakeAdapters> {
  const seedName = parameters.get("seed") ?? "sample";
  const createRecords = RECORD_SEEDS[seedName];
  if (!createRecords)
    throw new RangeError(`seed must be one of ${Object.keys(RECORD_SEEDS).join(", ")}, got ${seedName}`);

  const storage = createInMemoryStorage({ entries: await entries<string, string>(), persistWrites });
  await seedStorage(storage, () => createRecords(new Date(), parameters));
  storage.isUnavailable = parameters.has("unavailableStorage");
  for (const key of parameters.getAll("unreadableKey")) storage.unreadableKeys.add(key);

  const httpClient = createHttpClient(getPreviewApiUrl(parameters));
  const adapters = createFakeAdapters({ clock: { getNow: () => new Date() }, storage, httpClient });
  adapters.secureStorage = browserSecureStorage;
  adapters.localization.deviceLocale = getBrowserLocale();
  adapters.files.pickFile = () => pickBrowserFile(adapters.files);
  await persistStreetFiles(adapters.mapFiles);
  adapters.mapFiles.listBundledPacks = () =>
    downloadPreviewPacks(adapters.files, { hasSampleTown: seedName !== "empty" });
  if (seedName !== "empty") {
    adapters.notifications.permission.status = "granted";
    adapters.location.permission.status = "granted";
  }
  // Safari has no idle callbacks.
  if ("requestIdleCallback" in window) adapters.lifecycle.subscribeToNextIdle = nativeLifecycle.subscribeToNextIdle;
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden) adapters.lifecycle.enterForeground();
  });
  return adapters;
}
