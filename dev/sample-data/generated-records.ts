import { BUILT_IN_PUBLICATIONS } from "@/constants/built-in-publications";
import type { CalendarNote } from "@/schemas/calendar-note";
import { PRIORITIES, type Call } from "@/schemas/call";
import type { DayEntry } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { CallRecord, Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { getMonthKey, listDates, shiftDate, toLocalDate } from "@/utils/common/local-date";
import { addFigures, ZERO_FIGURES } from "@/utils/day-editor/day-figures";
import { createCollections } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import { addGeneratedTerritories, type TerritorySizes } from "./generated-territories";
import { createSeededRandom, type SeededRandom } from "./random";

export const DATASET_SIZES = {
  "1y": { dayCount: 250, callCount: 100, territoryCount: 1 },
  "10y": { dayCount: 3650, callCount: 2000, territoryCount: 5 },
  "100y": { dayCount: 36_500, callCount: 20_000, territoryCount: 50 },
};
export type DatasetName = keyof typeof DATASET_SIZES;

const VISITS_PER_CALL = 5;
const DAYS_PER_NOTE = 5;
const PLANNED_CALLS_PER_STUDY = 10;

const GIVEN_NAMES =
  "Ana Björn Chloé David Elif Farid Grace Hiro Inés Jamal Kwame Lucía Mei Noah Olga Pedro Ruth Søren Tariq Zoë".split(
    " ",
  );
const FAMILY_NAMES =
  "Abara Bianchi Costa Dubois Evans Fischer García Hansen Ito Jović Kim López Müller Novák O'Neil Patel Rossi Silva".split(
    " ",
  );
const INITIALS = [..."ABCDEFGHIJKLMNOPRSTW"].map((letter) => `${letter}.`);
const STREETS = [
  "Alder Close",
  "Beech Avenue",
  "Church Street",
  "Mill Road",
  "Orchard Lane",
  "Quarry Hill",
  "Station Terrace",
];
const NOTE_WORDS =
  "asked about family prayer future suffering kingdom brochure evening weekend daughter work garden question lesson hope read scripture friendly busy".split(
    " ",
  );
const PLACEMENT_IDS = BUILT_IN_PUBLICATIONS.filter(({ kind }) => kind !== "video").map(({ id }) => id);

function drawText(random: SeededRandom, wordCount: number): string {
  return Array.from({ length: wordCount }, () => random.drawItem(NOTE_WORDS)).join(" ");
}

function drawCallRecord(
  random: SeededRandom,
  pastDates: readonly LocalDate[],
  plannedDates: readonly LocalDate[],
  now: Date,
): CallRecord {
  const callId = random.drawId();
  const visitDates = new Set<LocalDate>();
  while (visitDates.size < VISITS_PER_CALL) visitDates.add(random.drawItem(pastDates));
  const visits = [...visitDates].sort().map((date): Visit => {
    const placements = { [random.drawItem(PLACEMENT_IDS)]: 1 };
    const contribution = { placements, videos: 0, returnVisits: 1, studies: 0 };
    return {
      id: random.drawId(),
      callId,
      date,
      outcome: "returnVisit",
      notes: drawText(random, 8),
      placements,
      dayEntryDate: date,
      contribution,
    };
  });
  const call = {
    id: callId,
    // The initials make most names distinct at every size, which is the slowest case of sorting by name.
    name: [GIVEN_NAMES, INITIALS, INITIALS, FAMILY_NAMES].map((parts) => random.drawItem(parts)).join(" "),
    address: `${random.drawInteger(1, 240)} ${random.drawItem(STREETS)}`,
    ...(random.drawInteger(0, 9) > 0 && random.drawTownCoordinates()),
    priority: random.drawItem(PRIORITIES),
    magazineRoute: random.drawInteger(0, 4) === 0,
    notes: drawText(random, 12),
    ...(random.drawInteger(0, 2) === 0 && { nextVisit: random.drawItem(plannedDates) }),
    lastVisit: getLastVisitDate(visits),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  };
  return { call, visits };
}

/** Gives each planned visit a time, and makes one in `PLANNED_CALLS_PER_STUDY` a weekly study. */
function addAppointment(call: Call, index: number): Call {
  if (call.nextVisit === undefined) return call;
  return index % PLANNED_CALLS_PER_STUDY === 0
    ? { ...call, appointment: { time: "16:00", intervalWeeks: 1 }, study: { lesson: 1 } }
    : { ...call, appointment: { time: "10:00" } };
}

/**
 * Returns consistent random records that end yesterday. It builds lists, which is faster than the use cases.
 * A `seed` gives the same days, calls and visits in every release, so that two builds can be compared.
 */
export function generateRecords(
  datasetName: DatasetName,
  now: Date,
  seed: number,
  territorySizes: Partial<TerritorySizes> = {},
): Records {
  const { dayCount, callCount, territoryCount } = DATASET_SIZES[datasetName];
  const random = createSeededRandom(seed);
  const today = toLocalDate(now);
  const updatedAt = now.toISOString();
  const pastDates = listDates(shiftDate(today, -dayCount), dayCount);
  const plannedDates = listDates(shiftDate(today, -10), 70);

  const days = new Map<LocalDate, DayEntry>();
  const notes: CalendarNote[] = [];
  pastDates.forEach((date, index) => {
    days.set(date, { id: date, date, ...ZERO_FIGURES, minutes: 15 * random.drawInteger(2, 18), updatedAt });
    if (index % DAYS_PER_NOTE === 0)
      notes.push({ id: random.drawId(), date, text: drawText(random, 6), remind: false });
  });

  const callRecords = Array.from({ length: callCount }, () => drawCallRecord(random, pastDates, plannedDates, now));
  const visits = callRecords.flatMap((callRecord) => callRecord.visits);
  for (const { date, contribution = {} } of visits) {
    days.set(date, { id: date, date, ...addFigures(days.get(date) ?? {}, contribution), updatedAt });
  }
  const collections = createCollections({
    days: [...days.values()],
    notes,
    calls: callRecords.map(({ call }, index) => addAppointment(call, index)),
    visits,
    callLinks: visits.map(({ date, callId }) => ({ date, callId, isManual: false })),
  });
  // No report is due, so that Calendar is measured without a prompt.
  const settings = { ...EMPTY_RECORDS.settings, firstUseMonth: getMonthKey(today) };
  return addGeneratedTerritories(
    { ...EMPTY_RECORDS, ...collections, settings },
    { territoryCount, streetCount: 8, doorsPerStreet: 50, ...territorySizes },
    seed + 1,
  );
}
