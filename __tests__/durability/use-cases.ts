import { createCallFixture, createNoteFixture, createPublicationFixture } from "@/__tests__/support/fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { PRIORITIES } from "@/schemas/call";
import { PUBLICATION_KINDS } from "@/schemas/publication";
import { sharedCallSchema } from "@/schemas/share-packet";
import { VISIT_OUTCOMES } from "@/schemas/visit";
import { replaceRecords } from "@/services/backup/restore";
import { importCall } from "@/services/call-import";
import { applyDeferredAddress, replacePin } from "@/services/call-pins";
import { createCall, deleteCall, purgeDeletedCalls, updateCall, updateCallFilter } from "@/services/calls";
import { adjustDays, clearDay, saveDay } from "@/services/days";
import { deleteNote, saveNote } from "@/services/notes";
import { deletePublication, saveCustomPublication, setPublicationHidden } from "@/services/publications";
import { reconcileReminders } from "@/services/reminders";
import { updateDeviceState, updateSettings } from "@/services/settings";
import { addTimerMinutes, startTimer, stopTimer, stopTimerWithParts } from "@/services/timer";
import { addVisit, deleteVisit, recordNotAtHome, updateVisit } from "@/services/visits";
import { convertSnapshotToRecords } from "@/utils/backup/snapshot";
import { shiftDate, toLocalDate } from "@/utils/common/local-date";
import { getDayDraft } from "@/utils/day-editor/day-draft";
import { listNotesFrom } from "@/utils/notes/notes";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { listRetainedCallRecords } from "@/utils/records/call-records";
import { listRecords } from "@/utils/records/collections";
import { createSharePacket } from "@/utils/sharing/share-packet";

import { APPOINTMENT_USE_CASES } from "./appointment-use-cases";
import { REPORT_USE_CASES } from "./report-use-cases";
import { TERRITORY_USE_CASES } from "./territory-use-cases";
import { TRANSFER_USE_CASES } from "./transfer-use-cases";

const MISSING_CALL_RECORD = { call: createCallFixture({ id: "missing" }), visits: [] };

/** Returns random arguments that refer to the current records of `context`. */
export function createArgumentSource(context, random, snapshot) {
  const records = context.recordStore.getState();
  const callRecords = listRetainedCallRecords(records);
  const callRecord = callRecords.length > 0 ? random.drawItem(callRecords) : MISSING_CALL_RECORD;
  const drawDate = () =>
    shiftDate(toLocalDate(context.adapters.clock.getNow()), random.drawItem([1, 0, 0, -1, -2, -30]));
  const newPublication = createPublicationFixture({ id: random.drawId(), kind: random.drawItem(PUBLICATION_KINDS) });
  const publication = random.drawItem([
    ...listRecords(records.publications).filter(({ builtIn }) => !builtIn),
    newPublication,
  ]);
  const placements = {
    [random.drawItem([publication.id, "tract-prayers", "video-why-study"])]: random.drawItem([1, 2, 600]),
  };
  const date = drawDate();
  return {
    records,
    snapshot,
    callRecord,
    callId: callRecord.call.id,
    visit: random.drawItem([...callRecord.visits, { id: random.drawId(), callId: callRecord.call.id }]),
    note: random.drawItem([...listNotesFrom(records, "2000-01-01"), createNoteFixture({ id: random.drawId(), date })]),
    newNote: createNoteFixture({ id: random.drawId(), date, time: "18:00", remind: true }),
    publication,
    placements,
    date,
    otherDate: drawDate(),
    amount: random.drawItem([1, 45, 600]),
    flag: random.drawItem([true, false]),
    priority: random.drawItem(PRIORITIES),
    visitInput: {
      date,
      outcome: random.drawItem(VISIT_OUTCOMES),
      notes: "",
      placements,
      countAsReturnVisit: random.drawItem([true, false]),
    },
  };
}

/** Every use case that writes, as a function of a service context and an argument source. */
export const USE_CASES = {
  ...APPOINTMENT_USE_CASES,
  ...TERRITORY_USE_CASES,
  ...TRANSFER_USE_CASES,
  adjustDays: (context, { date, otherDate, amount }) =>
    adjustDays(context, [
      { date, delta: { minutes: amount } },
      { date: otherDate, delta: { creditMinutes: amount, returnVisits: -1 } },
    ]),
  saveDay: (context, { records, date, amount, newNote, callId, flag }) => {
    const draft = getDayDraft(records, date);
    return saveDay(context, date, draft, {
      figures: { ...draft.figures, studies: amount },
      notes: [newNote],
      linkedCallIds: flag ? [callId] : [],
    });
  },
  clearDay: (context, { date }) => clearDay(context, date),
  startTimer: (context) => startTimer(context),
  addTimerMinutes: (context, { amount }) => addTimerMinutes(context, amount),
  stopTimer: (context) => stopTimer(context),
  stopTimerWithParts: (context, { date, amount }) => stopTimerWithParts(context, [{ date, minutes: amount }]),
  saveNote: (context, { note, otherDate }) => saveNote(context, { ...note, date: otherDate }, note),
  deleteNote: (context, { note }) => deleteNote(context, note),
  reconcileReminders: (context) => reconcileReminders(context, ENGLISH_TRANSLATOR),
  createCall: (context, { priority, placements }) =>
    createCall(context, { name: "Ana", address: "", priority, magazineRoute: false, notes: "" }, placements),
  updateCall: (context, { callId, priority }) => updateCall(context, callId, { priority }),
  replacePin: (context, { callRecord, amount, flag }) =>
    replacePin(context, callRecord.call, { lat: 1, lng: amount / 10, isApproximate: flag }),
  applyDeferredAddress: (context, { callRecord }) => applyDeferredAddress(context, callRecord.call, "9 Mill Road"),
  updateCallFilter: (context, { flag }) => updateCallFilter(context, (filter) => ({ ...filter, hasCoordinates: flag })),
  deleteCall: (context, { callId }) => deleteCall(context, callId),
  purgeDeletedCalls: (context) => purgeDeletedCalls(context),
  addVisit: (context, { callId, visitInput }) => addVisit(context, callId, visitInput),
  updateVisit: (context, { visit, visitInput }) => updateVisit(context, visit, visitInput),
  deleteVisit: (context, { visit }) => deleteVisit(context, visit),
  recordNotAtHome: (context, { callId }) => recordNotAtHome(context, callId),
  saveCustomPublication: (context, { publication, amount }) =>
    saveCustomPublication(context, { ...publication, title: `Title ${amount}` }),
  setPublicationHidden: (context, { flag }) =>
    setPublicationHidden(context, getPublicationCatalog({}).get("tract-prayers"), flag),
  deletePublication: (context, { publication }) => deletePublication(context, publication),
  updateSettings: (context, { amount }) => updateSettings(context, { reminderLeadMinutes: amount }),
  updateDeviceState: (context, { flag }) => updateDeviceState(context, { isWelcomeDismissed: flag }),
  ...REPORT_USE_CASES,
  importCall: (context, { records, callRecord }) => {
    const packet = createSharePacket(callRecord, getPublicationCatalog(records.publications), { includesNotes: true });
    return importCall(context, sharedCallSchema.parse(packet));
  },
  replaceRecords: (context, { records, snapshot }) =>
    replaceRecords(context, convertSnapshotToRecords(snapshot), records.device),
};
