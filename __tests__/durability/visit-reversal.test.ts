import * as fc from "fast-check";

import { CALL_ID } from "@/__tests__/support/fixtures";
import { createStudyContext, getStoredCallRecord } from "@/__tests__/support/study-fixtures";
import { createSeededRandom } from "@/dev/sample-data/random";
import { addVisit, deleteVisit } from "@/services/visits";
import { shiftDate } from "@/utils/common/local-date";

import { APPOINTMENT_USE_CASES } from "./appointment-use-cases";
import { createArgumentSource, USE_CASES } from "./use-cases";

const STEP_NAMES = [...Object.keys(APPOINTMENT_USE_CASES), "addVisit", "updateVisit", "deleteVisit"];

test("adding a visit and deleting it restores its call after any changes to the call's plan", async () => {
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...STEP_NAMES), { maxLength: 12 }),
    fc.noBias(fc.integer()),
    async (stepNames, seed) => {
      const context = await createStudyContext();
      const random = createSeededRandom(seed);
      for (const name of stepNames) await USE_CASES[name](context, createArgumentSource(context, random));

      const { call, visits } = getStoredCallRecord(context);
      const { visitInput, date, amount } = createArgumentSource(context, random);
      const nextVisit = random.drawItem([undefined, null, shiftDate(date, 28)]);
      const result = await addVisit(context, CALL_ID, { ...visitInput, nextVisit, nextLesson: amount });
      fc.pre(result.ok);
      await deleteVisit(context, result.key);
      expect(getStoredCallRecord(context)).toEqual({ call: { ...call, updatedAt: expect.any(String) }, visits });
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 100 });
});
