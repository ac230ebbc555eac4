import { createNoteFixture } from "@/__tests__/support/fixtures";
import { TODAY } from "@/__tests__/support/test-context";
import { listDayNotes } from "@/utils/notes/notes";

test("lists the notes of one day by time, with untimed notes last", () => {
  const notes = [
    { id: "afternoon", time: "16:00" },
    { id: "untimed" },
    { id: "morning", time: "09:30" },
    { id: "tomorrow", date: "2027-01-22" },
  ].map(createNoteFixture);
  expect(listDayNotes(notes, TODAY).map(({ id }) => id)).toEqual(["morning", "afternoon", "untimed"]);
});
