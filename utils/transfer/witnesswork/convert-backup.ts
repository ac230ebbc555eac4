import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_CALL_NOTES_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_NOTE_LENGTH,
  MAX_VISIT_NOTES_LENGTH,
  MINUTES_PER_HOUR,
} from "@/schemas/limits";
import type { LocalDate } from "@/schemas/primitives";
import {
  contactSchema,
  conversationSchema,
  preferencesSchema,
  timeEntrySchema,
  type Conversation,
  type PlainBackup,
} from "@/schemas/witnesswork";
import type { TaskOptions } from "@/types/task";
import { getMonthKey, toLocalDate } from "@/utils/common/local-date";
import { toSingleLine } from "@/utils/common/single-line";

import { createDayCollector, type DayCollector } from "../day-collector";
import { EMPTY_BATCH, type ImportBatch, type ImportedCall, type ImportProblem } from "../import-batch";
import { getOrCreate } from "../match-keys";
import { forEachInSlices, scaleProgress } from "../slices";
import { convertContact } from "./convert-contact";
import { convertPreferences } from "./convert-settings";

/** A time entry with this suffix holds a calendar date. Any other holds an instant. */
const DATE_ONLY_SUFFIX = "T12:00:00.000Z";
/** The id of the built-in category starts with this, also in files that list no categories. */
const LDC_CATEGORY_PREFIX = "ldc-";

const identitySchema = z.object({ name: z.unknown(), date: z.unknown(), id: z.unknown() }).partial();

interface Conversion {
  backup: PlainBackup;
  days: DayCollector;
  problems: ImportProblem[];
}

/** Returns `item` as `schema` parses it, or reports it under its name, date or id. */
function parseRecord<Output>({ problems }: Conversion, schema: z.ZodType<Output>, item: unknown): Output | undefined {
  const result = schema.safeParse(item);
  if (result.success) return result.data;
  const { name, date, id } = identitySchema.safeParse(item).data ?? {};
  const source = [name, date, id].find((value): value is string => typeof value === "string" && value !== "") ?? "?";
  problems.push({ cause: "invalidRecord", source, column: result.error.issues[0]?.path.join(".") });
  return undefined;
}

/** Returns the number of entries that only carry minutes between months, which Doorleaf derives itself. */
async function addTimeEntries(conversion: Conversion, options: TaskOptions): Promise<number> {
  const { backup, days, problems } = conversion;
  const { serviceReports } = backup.serviceReportStore;
  const items = Array.isArray(serviceReports)
    ? serviceReports
    : Object.values(serviceReports).flatMap((months) => Object.values(months).flat());
  const categoriesById = new Map(backup.categoryStore.categories.map((category) => [category.id, category]));
  let carryCount = 0;
  await forEachInSlices(items, options, (item) => {
    const entry = parseRecord(conversion, timeEntrySchema, item);
    if (entry?.rollover) carryCount++;
    if (!entry || entry.rollover) return;

    const date = entry.date.endsWith(DATE_ONLY_SUFFIX) ? entry.date.slice(0, 10) : toLocalDate(new Date(entry.date));
    const minutes = Math.round(entry.hours * MINUTES_PER_HOUR + entry.minutes);
    const category = categoriesById.get(entry.categoryId);
    const isLdc = entry.ldc === true || entry.categoryId.startsWith(LDC_CATEGORY_PREFIX);
    const isCredit = isLdc || (entry.credit ?? category?.isCredit) === true;
    const label = toSingleLine(category?.name ?? (isLdc ? "LDC" : entry.tag));
    if (minutes < 0) {
      problems.push({ cause: "invalidRecord", source: date, column: "hours" });
    } else if (days.addToPeriod(date, isCredit ? { creditMinutes: minutes } : { minutes }, isCredit ? label : "")) {
      days.addNote({ date, text: [isCredit ? "" : label, entry.note].filter(Boolean).join(": ") });
    } else {
      problems.push({ cause: "dayLimit", source: date });
    }
  });
  return carryCount;
}

function findLongField({ call }: ImportedCall): Pick<ImportProblem, "column" | "maxLength"> | undefined {
  return [
    { column: "name", value: call.name, maxLength: MAX_NAME_LENGTH },
    { column: "address", value: call.address, maxLength: MAX_ADDRESS_LENGTH },
    { column: "phone", value: call.phoneNote ?? "", maxLength: MAX_PHONE_NOTE_LENGTH },
    { column: "customFields", value: call.notes, maxLength: MAX_CALL_NOTES_LENGTH },
  ].find(({ value, maxLength }) => value.length > maxLength);
}

/** Reports the visits whose notes are too long, and adds each other study to its day. */
function addVisits({ days, problems }: Conversion, { call, visits }: ImportedCall): ImportedCall {
  const acceptedVisits = visits.filter(({ date, notes }) => {
    const isTooLong = notes.length > MAX_VISIT_NOTES_LENGTH;
    if (isTooLong)
      problems.push({
        cause: "tooLong",
        source: `${call.name}, ${date}`,
        column: "note",
        maxLength: MAX_VISIT_NOTES_LENGTH,
      });
    return !isTooLong;
  });
  for (const { date, isCountedStudy } of acceptedVisits) if (isCountedStudy) days.addToPeriod(date, { studies: 1 });
  return { call, visits: acceptedVisits };
}

async function convertContacts(
  conversion: Conversion,
  options: TaskOptions,
): Promise<{ calls: ImportedCall[]; deletedVisitCount: number }> {
  const { contactStore, conversationStore } = conversion.backup;
  const conversationsByContactId = new Map<string, Conversation[]>();
  let areFollowUpsExplicit = conversationStore.explicitFollowUps === true;
  await forEachInSlices(conversationStore.conversations, scaleProgress(options, 0, 0.5), (item) => {
    const conversation = parseRecord(conversion, conversationSchema, item);
    if (!conversation) return;
    getOrCreate(conversationsByContactId, conversation.contact.id, () => []).push(conversation);
    areFollowUpsExplicit ||= !conversation.followUp;
  });

  const fieldDefinitions = [...contactStore.customFieldDefs, ...conversationStore.conversationFieldDefs];
  const fieldLabelsById = new Map(fieldDefinitions.map(({ id, label }) => [id, label]));
  const calls: ImportedCall[] = [];
  await forEachInSlices(contactStore.contacts, scaleProgress(options, 0.5, 1), (item) => {
    const contact = parseRecord(conversion, contactSchema, item);
    if (!contact) return;
    const conversations = conversationsByContactId.get(contact.id) ?? [];
    conversationsByContactId.delete(contact.id);
    conversations.sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
    const importedCall = convertContact(contact, conversations, { fieldLabelsById, areFollowUpsExplicit });
    const longField = findLongField(importedCall);
    if (longField) conversion.problems.push({ cause: "tooLong", source: contact.name, ...longField });
    else calls.push(addVisits(conversion, importedCall));
  });
  return { calls, deletedVisitCount: [...conversationsByContactId.values()].flat().length };
}

/** Converts a plain WitnessWork backup. Instants become dates in the device's time zone. */
export async function convertWitnessWork(
  backup: PlainBackup,
  today: LocalDate,
  options: TaskOptions = {},
): Promise<ImportBatch> {
  const conversion: Conversion = { backup, days: createDayCollector(), problems: [] };
  const carryCount = await addTimeEntries(conversion, scaleProgress(options, 0, 0.3));
  const { calls, deletedVisitCount } = await convertContacts(conversion, scaleProgress(options, 0.3, 1));
  const { figures, notes } = conversion.days.getResult();
  const firstDate = figures.reduce((earliest, { period }) => (period < earliest ? period : earliest), today);
  const preferences = parseRecord(conversion, preferencesSchema, backup.preferencesStore ?? {});
  const name = toSingleLine(backup.profileStore?.name ?? "");
  return {
    ...EMPTY_BATCH,
    figures,
    notes,
    calls,
    settings: {
      ...(preferences && convertPreferences(preferences, getMonthKey(firstDate))),
      publisherName: name.length <= MAX_NAME_LENGTH ? name : undefined,
    },
    problems: conversion.problems,
    omissions: {
      carriedMinutes: carryCount,
      deletedVisits: deletedVisitCount,
      plans: backup.serviceReportStore.dayPlans.length + backup.serviceReportStore.recurringPlans.length,
      territories: backup.territoryStore?.territoryRecords.filter(({ kind }) => kind === "territory").length,
      trips: backup.mileageStore?.trips.length,
    },
  };
}
