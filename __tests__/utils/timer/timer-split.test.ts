import * as fc from "fast-check";

import { setTimeZone, TIME_ZONES } from "@/__tests__/support/time-zones";
import { splitTimerByDate, sumTimerParts } from "@/utils/timer/timer-split";

function splitInterval(start, end, addedMinutes = 0) {
  return splitTimerByDate(
    { running: true, startedAt: new Date(start).toISOString(), accumulatedMs: addedMinutes * 60_000 },
    new Date(end),
  );
}

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("splits a run at local midnight", () => {
    expect(splitInterval("2027-01-20T23:30", "2027-01-21T00:45")).toEqual([
      { date: "2027-01-20", minutes: 30 },
      { date: "2027-01-21", minutes: 45 },
    ]);
  });

  test("assigns added time to the start date", () => {
    expect(splitInterval("2027-01-20T23:30", "2027-01-21T00:45", 20).map(({ minutes }) => minutes)).toEqual([50, 45]);
  });

  test("gives parts that add up to the elapsed time rounded once", () => {
    const startArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(startArbitrary, fc.nat(5 * 86_400_000), (startMs, elapsedMs) => {
        expect(sumTimerParts(splitInterval(startMs, startMs + elapsedMs))).toBe(Math.round(elapsedMs / 60_000));
      }),
      { seed: 1 },
    );
  });
});

test("splits at 01:00 where the clock skips midnight", () => {
  setTimeZone("America/Santiago");
  expect(splitInterval("2026-09-05T23:30", "2026-09-06T01:30")).toEqual([
    { date: "2026-09-05", minutes: 30 },
    { date: "2026-09-06", minutes: 30 },
  ]);
});

test("keeps only the added time when the clock was set back", () => {
  expect(splitInterval("2027-01-21T10:00", "2027-01-20T08:00", 15)).toEqual([{ date: "2027-01-21", minutes: 15 }]);
});

test("omits a date whose share rounds to 0 minutes", () => {
  expect(splitInterval("2027-01-20T23:59:50", "2027-01-21T00:45")).toEqual([{ date: "2027-01-21", minutes: 45 }]);
});
