import {
  createCallFixture,
  createNoteFixture,
  createPublicationFixture,
  createRecordsFixture,
} from "@/__tests__/support/fixtures";
import { createTerritoryFixture } from "@/__tests__/support/territory-fixtures";
import { createTestContext, restartContext, TODAY } from "@/__tests__/support/test-context";
import { createSeededRandom } from "@/dev/sample-data/random";
import { createSnapshot } from "@/utils/backup/snapshot";

import { createArgumentSource, USE_CASES } from "./use-cases";

const SEEDS = [1, 2, 3, 4, 5, 6];
const RUNNING_TIMER = { running: true, startedAt: `${TODAY}T08:00:00.000Z`, accumulatedMs: 0 };
const FAULTS = {
  "the process stops": (faultIndex) => (writeIndex) => writeIndex >= faultIndex,
  "one write fails": (faultIndex) => (writeIndex) => writeIndex === faultIndex,
};

const records = createRecordsFixture({
  baseRecords: createTerritoryFixture({ labels: ["1", "3", "5"] }),
  days: { [TODAY]: { minutes: 60 } },
  notes: [createNoteFixture({ time: "16:00", remind: true, text: "n".repeat(500) })],
  calls: [createCallFixture({ notes: "n".repeat(400) }), createCallFixture({ id: "call-2", deleted: true })],
  visits: [{ outcome: "study" }, { date: "2026-12-22" }, { callId: "call-2" }],
  publications: [createPublicationFixture()],
});
const snapshot = createSnapshot(
  createRecordsFixture({ days: { "2026-10-05": { minutes: 30 } }, calls: [createCallFixture({ id: "call-3" })] }),
);

/** Runs one use case with the arguments and ids of `seed`, then restarts. Write indexes count from the use case's first. */
async function runUseCase(name, platform, seed, shouldFailWrite = () => false) {
  const context = await createTestContext({
    records: seed % 2 === 0 ? { ...records, timer: RUNNING_TIMER } : records,
    platform,
  });
  const { storage, notifications } = context.adapters;
  const random = createSeededRandom(seed * 7919);
  context.adapters.generateId = random.drawId;
  notifications.permission.status = "granted";
  Object.assign(storage, { writeCount: 0, shouldFailWrite });

  const initialRecords = context.recordStore.getState();
  await USE_CASES[name](context, createArgumentSource(context, random, snapshot));
  const reloadedRecords = (await restartContext(context)).recordStore.getState();
  return {
    initialRecords,
    finalRecords: context.recordStore.getState(),
    reloadedRecords,
    writeCount: storage.writeCount,
  };
}

describe.each(["android", "ios"])("with the storage of %s", (platform) => {
  describe.each(Object.keys(FAULTS))("when %s at each write in turn", (faultName) => {
    test.each(Object.keys(USE_CASES))("%s reopens with the state before or after", async (name) => {
      expect.hasAssertions();
      for (const seed of SEEDS) {
        const { initialRecords, finalRecords: committedRecords, writeCount } = await runUseCase(name, platform, seed);
        for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
          const shouldFailWrite = FAULTS[faultName](faultIndex);
          const { finalRecords, reloadedRecords } = await runUseCase(name, platform, seed, shouldFailWrite);
          expect([initialRecords, committedRecords]).toContainEqual(reloadedRecords);
          expect(reloadedRecords).toEqual(finalRecords);
        }
      }
    });
  });
});
