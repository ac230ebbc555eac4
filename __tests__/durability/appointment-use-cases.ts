import {
  endStudy,
  moveVisit,
  saveSchedule,
  saveStudy,
  setCallArchived,
  setStudyPaused,
  skipVisit,
} from "@/services/appointments";
import { recordStudy, setNextLesson } from "@/services/visits";
import { findOccurrenceFrom } from "@/utils/appointments/occurrences";
import { shiftDate } from "@/utils/common/local-date";

/** Returns the call's first or, with `flag`, a later occurrence. A call without a schedule gets one on `date`. */
function drawOccurrence({ callRecord, date, flag }) {
  return findOccurrenceFrom(callRecord.call, shiftDate(date, flag ? 10 : 0)) ?? { date, seriesSlot: { date } };
}

/** The use cases of appointments, studies and archiving, for `USE_CASES`. */
export const APPOINTMENT_USE_CASES = {
  saveSchedule: (context, { callId, date, flag }) =>
    saveSchedule(context, callId, {
      nextVisit: date,
      appointment: { time: "16:00", topic: "Prayer", remind: true, intervalWeeks: flag ? 1 : 4 },
    }),
  skipVisit: (context, source) => skipVisit(context, source.callId, drawOccurrence(source)),
  moveVisit: (context, source) => {
    const occurrence = drawOccurrence(source);
    return moveVisit(context, source.callId, occurrence, { date: shiftDate(occurrence.date, 1), time: "10:00" });
  },
  saveStudy: (context, { callId, publication, amount }) =>
    saveStudy(context, callId, { publicationId: publication.id, lesson: amount }),
  recordStudy: (context, { callId }) => recordStudy(context, callId),
  setNextLesson: (context, { visit, amount }) => setNextLesson(context, visit, amount),
  setStudyPaused: (context, { callId, flag }) => setStudyPaused(context, callId, flag),
  endStudy: (context, { callId }) => endStudy(context, callId),
  setCallArchived: (context, { callId, flag }) => setCallArchived(context, callId, flag),
};
