import * as fc from "fast-check";

import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { listDates, listMonthDates } from "@/utils/common/local-date";
import { getMonthPeriod, listServiceYearMonths } from "@/utils/common/report-period";
import { calculatePeriodTotals, calculateYearTotals } from "@/utils/day-editor/totals";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 40 };
const SERVICE_YEAR_MONTHS = listServiceYearMonths("2027-01");

const recordsArbitrary = fc
  .dictionary(
    fc.constantFrom(...listDates("2026-08-01", 430)),
    fc.record({
      minutes: fc.nat(1440),
      creditMinutes: fc.nat(1440),
      placements: fc.dictionary(fc.constantFrom("other-tract", "book-bible"), fc.nat(999)),
      videos: fc.nat(999),
      returnVisits: fc.nat(999),
      studies: fc.nat(999),
    }),
    { minKeys: 40, maxKeys: 80 },
  )
  .map((days) => createRecordsFixture({ days }));

function sumPeriodTotals(records, periods) {
  const sums = {};
  for (const period of periods) {
    for (const [name, value] of Object.entries(calculatePeriodTotals(records, period))) {
      sums[name] = (sums[name] ?? 0) + value;
    }
  }
  return sums;
}

test("a service year runs from 1 September to 31 August", () => {
  const days = {
    "2026-08-31": { minutes: 1 },
    "2026-09-01": { minutes: 10 },
    "2027-08-31": { minutes: 100 },
    "2027-09-01": { minutes: 1000 },
  };
  expect(calculateYearTotals(createRecordsFixture({ days }), "2027-01").minutes).toBe(110);
});

test("a year equals the sum of its months", () => {
  const property = fc.property(recordsArbitrary, (records) => {
    expect(calculateYearTotals(records, "2027-01")).toEqual(
      sumPeriodTotals(records, SERVICE_YEAR_MONTHS.map(getMonthPeriod)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a month equals the sum of its days", () => {
  const property = fc.property(recordsArbitrary, fc.constantFrom(...SERVICE_YEAR_MONTHS), (records, month) => {
    const dayPeriods = listMonthDates(month).map((date) => ({ unit: "day", date }));
    expect(calculatePeriodTotals(records, getMonthPeriod(month))).toEqual(sumPeriodTotals(records, dayPeriods));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
