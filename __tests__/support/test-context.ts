import { createFakeAdapters } from "@/dev/fakes/fake-adapters";
import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createInMemoryStorage } from "@/dev/fakes/in-memory-storage";
import { openServiceContext } from "@/dev/fakes/open-service-context";
import { seedStorage } from "@/dev/sample-data/seed-storage";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";

export const TODAY = "2027-01-21";
export const NOW = `${TODAY}T09:41:00`;

/** Returns a service context on fake adapters whose storage holds `records`. */
export async function createTestContext({ records = EMPTY_RECORDS, now = NOW, platform = "android", httpClient } = {}) {
  const storage = createInMemoryStorage({ platform });
  await seedStorage(storage, () => records);
  return openServiceContext(createFakeAdapters({ clock: createFakeClock(now), storage, httpClient }));
}

/** Returns the context that a relaunch gives. */
export function restartContext({ adapters }) {
  return openServiceContext(adapters);
}

export function getStoredFigures({ recordStore }, date = TODAY) {
  return getDayFigures(recordStore.getState(), date);
}
