import * as fc from "fast-check";

import { createCallFixture, createPublicationFixture, createRecordsFixture } from "@/__tests__/support/fixtures";
import { createTerritoryFixture } from "@/__tests__/support/territory-fixtures";
import { createTestContext, restartContext } from "@/__tests__/support/test-context";
import { setTimeZone, TIME_ZONES } from "@/__tests__/support/time-zones";
import { createSeededRandom } from "@/dev/sample-data/random";
import { SCHEMA_VERSION } from "@/schemas/records";
import { createSnapshot } from "@/utils/backup/snapshot";
import { parseSnapshot } from "@/utils/backup/snapshot-validation";
import { findExceededFigure } from "@/utils/day-editor/day-figures";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getCallRecord } from "@/utils/records/call-records";
import { listCollections } from "@/utils/records/collections";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import { createArgumentSource, USE_CASES } from "./use-cases";

const STEPS_PER_RUN = 100;
const TOTAL_STEP_COUNT = Number(process.env.SEQUENCE_STEP_COUNT ?? 1500);
const TIMEOUT_MS_PER_STEP = 40;

const INITIAL_RECORDS = createRecordsFixture({
  baseRecords: createTerritoryFixture({ labels: ["1", "3", "5"] }),
  calls: [createCallFixture()],
  publications: [createPublicationFixture()],
  visits: [{ placements: { [createPublicationFixture().id]: 1 } }],
});

/** The steps of a sequence that are not use cases. */
const CONTROL_STEPS = {
  undo: async (state) => {
    await state.undo?.();
    state.undo = undefined;
  },
  restart: async (state) => Object.assign(state, { context: await restartContext(state.context), undo: undefined }),
  takeSnapshot: (state) => (state.snapshot = createSnapshot(state.context.recordStore.getState())),
  changeTimeZone: (_state, random) => setTimeZone(random.drawItem(TIME_ZONES)),
  changeClock: (state, random) => state.context.adapters.clock.advanceMinutes(random.drawInteger(-300, 1500)),
};

/** Returns every record in the snapshot format. Unlike `createSnapshot`, it omits nothing. */
function flattenRecords(records) {
  const lists = listCollections(records);
  const calls = lists.calls.map((call) => ({ ...call, deleted: false }));
  return { schemaVersion: SCHEMA_VERSION, ...lists, calls, settings: records.settings };
}

async function assertInvariants(context) {
  const records = context.recordStore.getState();
  const flatRecords = flattenRecords(records);
  const catalog = getPublicationCatalog(records.publications);
  const { reason, section } = parseSnapshot(flatRecords);
  expect({ reason, section }).toEqual({});
  expect(flatRecords.days.filter((day) => findExceededFigure(day, catalog))).toEqual([]);
  expect(
    flatRecords.calls.filter(({ id, lastVisit }) => lastVisit !== getLastVisitDate(getCallRecord(records, id).visits)),
  ).toEqual([]);
  expect((await restartContext(context)).recordStore.getState()).toEqual(records);
}

test(
  "keeps every record valid, every reference resolvable and storage equal to memory after any sequence of steps",
  async () => {
    const stepArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(USE_CASES), ...Object.keys(CONTROL_STEPS), "undo", "undo"),
      fc.noBias(fc.integer()),
    );
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN });
    const property = fc.asyncProperty(fc.constantFrom("android", "ios"), stepsArbitrary, async (platform, steps) => {
      setTimeZone("UTC");
      const state = { context: await createTestContext({ platform, records: INITIAL_RECORDS }) };
      state.context.adapters.notifications.permission.status = "granted";
      CONTROL_STEPS.takeSnapshot(state);
      for (const [index, [name, seed]] of steps.entries()) {
        const random = createSeededRandom(seed + index);
        if (name in CONTROL_STEPS) {
          await CONTROL_STEPS[name](state, random);
        } else {
          const result = await USE_CASES[name](
            state.context,
            createArgumentSource(state.context, random, state.snapshot),
          );
          // An earlier undo is sometimes retained, so that other changes come between a change and its undo.
          state.undo = random.drawItem([result?.undo, state.undo]) ?? result?.undo ?? state.undo;
        }
        await assertInvariants(state.context);
      }
    });
    await fc.assert(property, { seed: 9, numRuns: TOTAL_STEP_COUNT / STEPS_PER_RUN, endOnFailure: true });
  },
  TOTAL_STEP_COUNT * TIMEOUT_MS_PER_STEP,
);
