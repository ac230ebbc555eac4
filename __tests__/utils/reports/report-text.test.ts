import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { describeFigureEdits, describeFigureValue } from "@/utils/reports/report-text";

test("confirms an edit of one day with its date", () => {
  const edits = [{ date: "2027-01-03", figure: "minutes", difference: 120 }];
  expect(describeFigureEdits(ENGLISH_TRANSLATOR, edits)).toBe("Hours +2:00 on Jan 3");
});

test("confirms an edit of several days with its total", () => {
  const edits = [
    { date: "2027-01-03", figure: "videos", difference: -2 },
    { date: "2027-01-04", figure: "videos", difference: -1 },
  ];
  expect(describeFigureEdits(ENGLISH_TRANSLATOR, edits)).toBe("Videos −3 over 2 days");
});

test("gives a screen reader a duration in words", () => {
  expect(describeFigureValue(ENGLISH_TRANSLATOR, "minutes", 90)).toBe("1 hour 30 minutes");
});

test("confirms an edit of several kinds as placements", () => {
  const edits = ["book", "magazine"].map((figure) => ({ date: "2027-01-03", figure, difference: -2 }));
  expect(describeFigureEdits(ENGLISH_TRANSLATOR, edits)).toBe("Placements −4 on Jan 3");
});

test("confirms an undated edit with its month", () => {
  const edits = [{ month: "2026-09", figure: "minutes", difference: 3120 }];
  expect(describeFigureEdits(ENGLISH_TRANSLATOR, edits)).toBe("Hours +52:00 in September");
});
