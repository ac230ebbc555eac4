import { createRecordsFixture } from "@/__tests__/support/fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { parseMonthTotals } from "@/utils/reports/month-totals-form";

const records = createRecordsFixture({ days: { "2026-10-05": { minutes: 120 } } });
const parseTexts = (texts) => parseMonthTotals(ENGLISH_TRANSLATOR.t, records, ["2026-09", "2026-10"], texts);

test("returns only the totals that differ from the stored ones", () => {
  const { edits } = parseTexts({ "2026-09": { minutes: "48,5", bibleStudies: "3" }, "2026-10": { minutes: "2" } });
  expect(edits).toEqual([{ month: "2026-09", minutes: 2910, bibleStudies: 3 }]);
});

test("ignores the text of a month that is not shown", () => {
  expect(parseTexts({ "2026-08": { minutes: "x" } })).toEqual({ edits: [], errors: {} });
});

test("rejects a total below that of the month's days", () => {
  const { errors } = parseTexts({ "2026-10": { minutes: "1" } });
  expect(errors).toEqual({ "2026-10": { minutes: "This month's days already have 2:00." } });
});
