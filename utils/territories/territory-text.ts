import type { LocalDate } from "@/schemas/primitives";
import {
  MAX_DOOR_LABEL_LENGTH,
  MAX_DOORS_PER_STREET,
  type Attempt,
  type Door,
  type Street,
  type Territory,
} from "@/schemas/territory";
import type { SharedText } from "@/types/adapters/sharing";
import { getDayPart } from "@/utils/common/day-part";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getYearKey } from "@/utils/common/local-date";
import type { Translator } from "@/utils/common/translator";

import { getHouseNumber, sortByLabel } from "./door-labels";
import { isNotAtHome, type DoorProgress, type StatusedDoor } from "./door-status";
import { listStreetDoors } from "./door-walk";
import type { NewDoorsResult } from "./street-form";
import type { WallClockTime } from "./time-of-week";

const PREVIEW_LABEL_COUNT = 6;

/** A name that is only a number, such as "14" or "14B", reads "Territory 14". */
export function getTerritoryTitle({ t }: Translator, { name }: Territory): string {
  return /^\d\S*$/.test(name) ? t("territories.numberedTitle", { name }) : name;
}

/** Returns "25 Mill Road", "Mill Road, green gate" or "12 Mill Road, Flat 2B". */
export function getDoorTitle({ t }: Translator, { kind, name, isNumberFirst }: Street, { label }: Door): string {
  if (kind === "building") return `${name}, ${t("territories.door.flat", { label })}`;
  if (getHouseNumber(label) === undefined) return `${name}, ${label}`;
  return isNumberFirst ? `${label} ${name}` : `${name} ${label}`;
}

export function getDoorAddress(translator: Translator, street: Street, door: Door): string {
  return [getDoorTitle(translator, street, door), street.locality].filter(Boolean).join(", ");
}

/** Returns "Saturday morning". */
export function describeTimeOfWeek({ t, formatDate }: Translator, { date, time }: WallClockTime): string {
  return t(`territories.timeOfWeek.${getDayPart(time)}`, { weekday: formatDate(date, "weekday") });
}

/** Returns "Sat, Jan 16, 10:05 AM". */
export function describeAttemptTime({ formatDate, formatTime }: Translator, { date, time }: Attempt): string {
  return capitalizeFirstLetter(`${formatDate(date, "shortWeekdayDate")}, ${formatTime(time)}`);
}

export function describeAttempts(translator: Translator, { attempts }: Door): string {
  return capitalizeFirstLetter(attempts.map((attempt) => describeTimeOfWeek(translator, attempt)).join(", "));
}

/** Returns the status in full, with its date or time. */
export function describeDoorStatus(translator: Translator, door: StatusedDoor): string {
  const { t, formatDate } = translator;
  if (door.doNotCallDate)
    return t("territories.door.doNotCallSince", { date: formatDate(door.doNotCallDate, "shortDateYear") });
  const lastAttempt = door.attempts.at(-1);
  const status = t(`territories.status.${door.status}`);
  return lastAttempt && door.status !== "call" ? `${status} · ${describeAttemptTime(translator, lastAttempt)}` : status;
}

/** Returns the status in a word or two, for a cell of the grid. */
export function getDoorCaption({ t, formatDate }: Translator, { status, attempts }: StatusedDoor): string {
  if (status === "untried") return "";
  if (status !== "notAtHome") return t(`territories.caption.${status}`);
  const [attempt] = attempts;
  if (!attempt || attempts.length > 1) return t("territories.caption.attemptCount", { count: attempts.length });
  const weekday = capitalizeFirstLetter(formatDate(attempt.date, "shortWeekday").replace(".", ""));
  return t(`territories.caption.dayPart.${getDayPart(attempt.time)}`, { weekday });
}

/** Returns the return-by date or, without one, the date on which the territory was last finished. */
export function describeTerritoryDate(
  { t, formatDate }: Translator,
  { returnBy, lastFinishedDate }: Territory,
  today: LocalDate,
): { text: string; isOverdue: boolean } | undefined {
  const date = returnBy ?? lastFinishedDate;
  if (!date) return undefined;
  const isOverdue = returnBy !== undefined && returnBy < today;
  const key = returnBy ? (isOverdue ? "overdue" : "returnBy") : "finished";
  const style = getYearKey(date) === getYearKey(today) ? "shortDate" : "shortDateYear";
  return { text: t(`territories.date.${key}`, { date: formatDate(date, style) }), isOverdue };
}

/** Returns "12 new doors: 1, 3, 5, 7 … 23", or why the doors cannot be added. */
export function describeNewDoors({ t, formatNumber }: Translator, result: NewDoorsResult): string {
  if (!result.ok) {
    const max = result.reason === "streetLimit" ? MAX_DOORS_PER_STREET : MAX_DOOR_LABEL_LENGTH;
    return t(`territories.editor.error.${result.reason}`, { max: formatNumber(max) });
  }
  const labels = sortByLabel(result.doors, ({ label }) => label).map(({ label }) => label);
  if (labels.length === 0) return t("territories.editor.noNewDoors");
  const shownLabels = labels.slice(0, PREVIEW_LABEL_COUNT).join(", ");
  const ending = labels.length > PREVIEW_LABEL_COUNT ? ` … ${labels.at(-1)}` : "";
  return t("territories.editor.newDoors", { count: labels.length, labels: shownLabels + ending });
}

export function describeProgress({ t }: Translator, { doorCount, doneCount, notAtHomeCount }: DoorProgress): string {
  return t("territories.progress", { count: doorCount, workedCount: doneCount + notAtHomeCount });
}

/** Lists the not-at-homes and do-not-calls. It holds no note and no call. */
export function buildTerritoryMessage(
  translator: Translator,
  territory: Territory,
  streets: readonly Street[],
  doors: readonly StatusedDoor[],
): SharedText {
  const { t, formatDate } = translator;
  function buildSection(title: string, sectionDoors: StatusedDoor[], getDetail: (door: Door) => string): string[] {
    const lines = listStreetDoors(streets, sectionDoors).map(
      ({ street, door }) => `${getDoorTitle(translator, street, door)} (${getDetail(door)})`,
    );
    return lines.length > 0 ? [[title, ...lines].join("\n")] : [];
  }

  const subject = getTerritoryTitle(translator, territory);
  const sections = [
    ...buildSection(t("territories.status.notAtHome"), doors.filter(isNotAtHome), (door) =>
      describeAttempts(translator, door),
    ),
    ...buildSection(
      t("territories.status.doNotCall"),
      doors.filter(({ status }) => status === "doNotCall"),
      ({ doNotCallDate = "" }) => formatDate(doNotCallDate, "shortDateYear"),
    ),
  ];
  return { subject, body: [subject, ...sections].join("\n\n") };
}
