import type { CalendarNote } from "@/schemas/calendar-note";
import type { Call } from "@/schemas/call";
import type { DayFigures } from "@/schemas/day-entry";
import type { MonthlyReport } from "@/schemas/monthly-report";
import type { Settings } from "@/schemas/settings";
import type { Door, Street, Territory } from "@/schemas/territory";
import type { Visit } from "@/schemas/visit";

/** A `LocalDate` or a `MonthKey`. */
export type DateOrMonth = string;

export interface ImportedFigures {
  /** A month stands for its undated figures. */
  period: DateOrMonth;
  figures: DayFigures;
  creditLabel: string;
}

export type ImportedAnswers = Pick<MonthlyReport, "month" | "hasParticipated" | "bibleStudies" | "comments">;
export type ImportedNote = Pick<CalendarNote, "date" | "time" | "text">;

export interface ImportedVisit extends Pick<Visit, "date" | "outcome" | "notes" | "dayPart" | "lesson" | "placements"> {
  /** True when the batch's figures count this visit as a study, so that the report can name the student. */
  isCountedStudy?: boolean;
}

export interface ImportedCall {
  call: Omit<Call, "id" | "lastVisit" | "createdAt" | "updatedAt" | "deleted">;
  visits: ImportedVisit[];
}

export interface ImportedDoor extends Omit<Door, "id" | "territoryId" | "streetId" | "callId"> {
  call?: Pick<Call, "name" | "address">;
}

export interface ImportedStreet {
  street: Omit<Street, "id" | "territoryId" | "walk">;
  doors: ImportedDoor[];
}

export interface ImportedTerritory {
  territory: Omit<Territory, "id">;
  streets: ImportedStreet[];
}

export type ProblemCause =
  | "missingValue"
  | "invalidDate"
  | "invalidDuration"
  | "invalidCount"
  | "invalidValue"
  | "tooLong"
  | "extraCells"
  | "missingPerson"
  | "dayLimit"
  | "doorLimit"
  | "invalidRecord"
  | "movedToNotes";

/** A row or record that is left out. Only with the cause `movedToNotes` is it imported. */
export interface ImportProblem {
  cause: ProblemCause;
  /** The row's number in a spreadsheet, or a text that identifies the record. */
  source: number | string;
  column?: string;
  value?: string;
  /** Only for the cause `tooLong`. */
  maxLength?: number;
}

export const OMISSION_KINDS = [
  "totalRows",
  "carriedMinutes",
  "deletedVisits",
  "plans",
  "territories",
  "trips",
] as const;
export type OmissionKind = (typeof OMISSION_KINDS)[number];

export type ImportedSettings = Partial<Pick<Settings, "publisherName" | "roleChanges" | "creditCapHours">>;

/** What every importer converts its source to. Publications are named by `toTitleReference`, not by id. */
export interface ImportBatch {
  /** At most one for each period. */
  figures: ImportedFigures[];
  answers: ImportedAnswers[];
  notes: ImportedNote[];
  calls: ImportedCall[];
  territories: ImportedTerritory[];
  settings: ImportedSettings;
  problems: ImportProblem[];
  /** The number of readable items of each kind that are left out on purpose. */
  omissions: Partial<Record<OmissionKind, number>>;
}

export const EMPTY_BATCH: ImportBatch = {
  figures: [],
  answers: [],
  notes: [],
  calls: [],
  territories: [],
  settings: {},
  problems: [],
  omissions: {},
};

export function isMonthKey(period: DateOrMonth): boolean {
  return period.length === "YYYY-MM".length;
}

export function hasAnswer({ hasParticipated, bibleStudies, comments }: ImportedAnswers): boolean {
  return hasParticipated !== undefined || bibleStudies !== undefined || comments !== "";
}
