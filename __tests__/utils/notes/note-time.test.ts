import { proposeNoteTime } from "@/utils/notes/note-time";

test.each([
  ["09:41", "10:00"],
  ["23:20", "23:30"],
  ["23:50", "23:59"],
])("at %s, proposes %s for a note today", (currentTime, expectedTime) => {
  expect(proposeNoteTime("2027-01-21", new Date(`2027-01-21T${currentTime}`))).toBe(expectedTime);
});

test("proposes the morning for another date, however late it is", () => {
  expect(proposeNoteTime("2027-01-22", new Date("2027-01-21T23:20"))).toBe("10:00");
});
