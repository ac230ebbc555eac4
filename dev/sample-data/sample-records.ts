import type { CalendarNote } from "@/schemas/calendar-note";
import type { Records } from "@/schemas/records";
import type { ChangeResult } from "@/stores/record-store";
import { listDates, parseLocalDate, shiftDate, toLocalDate } from "@/utils/common/local-date";
import { applyDayDeltas } from "@/utils/day-editor/day-entries";
import { putNote } from "@/utils/notes/notes";
import { putCallRecord } from "@/utils/records/call-records";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { putVisit } from "@/utils/visits/visits";

import { createSeededRandom, type SeededRandom } from "./random";
import { SAMPLE_CALLS, type SampleCall } from "./sample-calls";
import { addSampleReports } from "./sample-reports";
import { addSampleTerritory } from "./sample-territory";

const HISTORY_DAY_COUNT = 400;
/** Tuesday, Wednesday, Thursday and Saturday. */
const MINISTRY_WEEKDAYS = [2, 3, 4, 6];

function unwrapRecords(result: ChangeResult): Records {
  if (!result.ok) throw new Error(`sample change failed with reason ${result.reason}`);
  return result.records;
}

function addSampleDays(records: Records, random: SeededRandom, now: Date): Records {
  const today = toLocalDate(now);
  const deltas = listDates(shiftDate(today, -HISTORY_DAY_COUNT), HISTORY_DAY_COUNT)
    .filter((date) => MINISTRY_WEEKDAYS.includes(parseLocalDate(date).getDay()))
    .map((date) => ({
      date,
      delta: {
        minutes: 15 * random.drawInteger(5, 18),
        placements: { "other-tract": random.drawInteger(0, 3) },
        videos: random.drawItem([0, 0, 0, 1]),
        returnVisits: random.drawInteger(0, 1),
      },
    }));
  const todayDelta = {
    date: today,
    delta: { minutes: 105, placements: { "other-brochure": 1, "other-tract": 1 }, returnVisits: 1 },
  };
  const creditDelta = { date: shiftDate(today, -10), delta: { creditMinutes: 240 } };
  return unwrapRecords(applyDayDeltas(records, [...deltas, todayDelta, creditDelta], now));
}

function addSampleCall(
  records: Records,
  { visits, nextVisitOffset, ...fields }: SampleCall,
  random: SeededRandom,
  now: Date,
): Records {
  const today = toLocalDate(now);
  const callId = random.drawId();
  const nextVisit = nextVisitOffset === undefined ? null : shiftDate(today, nextVisitOffset);
  const timestamps = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const call = {
    id: callId,
    notes: "",
    magazineRoute: false,
    deleted: false,
    ...fields,
    ...timestamps,
  };

  return visits.reduce(
    (updated, [daysAgo, outcome, notes = "", publicationId, lesson]) => {
      const placements = publicationId ? { [publicationId]: 1 } : {};
      const input = {
        date: shiftDate(today, -daysAgo),
        outcome,
        notes,
        placements,
        countAsReturnVisit: true,
        nextVisit,
        appointment: fields.appointment,
        lesson,
        dayPart: "morning" as const,
      };
      return unwrapRecords(putVisit(updated, { id: random.drawId(), callId }, input, now));
    },
    putCallRecord(records, { call, visits: [] }),
  );
}

/** Returns about a year of one publisher's records, dated relative to `now`. */
export function createSampleRecords(now: Date): Records {
  const random = createSeededRandom(21);
  const today = toLocalDate(now);
  const notes: Omit<CalendarNote, "id">[] = [
    { date: shiftDate(today, -14), text: "Territory 14: finished the east side of Mill Road", remind: false },
    { date: shiftDate(today, -7), text: "Pick up more invitations", remind: false },
    { date: today, text: "Bring the large-print Bible", remind: false },
    { date: shiftDate(today, 2), time: "09:30", text: "Meet the group at the Kingdom Hall", remind: true },
    { date: shiftDate(today, 7), time: "10:00", text: "Cart at the station with Ruth", remind: true },
  ];

  const device: Records["device"] = {
    ...EMPTY_RECORDS.device,
    shownGestureHints: ["doubleTap", "swipe"],
    isWelcomeDismissed: true,
    firstChangeAt: now.toISOString(),
  };
  const recordsWithDays = addSampleDays({ ...EMPTY_RECORDS, device }, random, now);
  const recordsWithCalls = SAMPLE_CALLS.reduce(
    (records, call) => addSampleCall(records, call, random, now),
    recordsWithDays,
  );
  const recordsWithNotes = notes.map((note) => ({ ...note, id: random.drawId() })).reduce(putNote, recordsWithCalls);
  return addSampleReports(addSampleTerritory(recordsWithNotes, now), now);
}
