import { mapValues } from "es-toolkit/object/mapValues";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { TFunction } from "i18next";
import { z } from "zod";

import type { DayFigures } from "@/schemas/day-entry";
import { MAX_COUNT, MAX_MINUTES_PER_DAY } from "@/schemas/limits";
import type { Placements } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import { parseDuration, splitMinutes } from "@/utils/common/duration";
import { createHoursFieldSchema, createIntegerFieldSchema } from "@/utils/common/form-fields";
import { countPlacementsOfKind, setPlacementKindCount } from "@/utils/publications/placements";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";

import { ACTIVITY_FIGURES, type ActivityFigure } from "./day-figures";

/** The typed text of an hours field and a minutes field. */
export interface DurationText {
  hours: string;
  minutes: string;
}

export type CounterName = PlacementKind | ActivityFigure;

export interface DayFormValues {
  time: DurationText;
  credit: DurationText;
  counts: Record<CounterName, string>;
  /** The placements by title. Where a kind's sum differs from its counter, the counter is authoritative. */
  placements: Placements;
}

/** A duration of 0 has empty fields, so that the user can type without deleting first. */
export function toDurationText(totalMinutes: number): DurationText {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return { hours: hours === 0 ? "" : String(hours), minutes: minutes === 0 ? "" : String(minutes) };
}

/** Returns the minutes of hours typed as "1,5" or "12h30", which make the minutes field redundant. */
export function parseFractionalHours(hoursText: string): number | undefined {
  const totalMinutes = parseDuration(hoursText);
  return totalMinutes !== undefined && splitMinutes(totalMinutes).minutes > 0 ? totalMinutes : undefined;
}

/** Returns a schema that parses the two fields as total minutes, and reports any error on the pair. */
export function createDurationSchema(t: TFunction): z.ZodType<number, DurationText> {
  const rangeMessage = t("validation.dayTooLong");
  const limits = { max: MAX_MINUTES_PER_DAY, rangeMessage };
  const totalSchema = z
    .object({ hours: createHoursFieldSchema(t, limits), minutes: createIntegerFieldSchema(t, limits) })
    .transform((parts) => parts.hours + parts.minutes)
    .pipe(z.number().max(MAX_MINUTES_PER_DAY, rangeMessage));

  return z.custom<DurationText>().transform((text, context) => {
    const result = totalSchema.safeParse(text);
    for (const { message } of result.error?.issues ?? []) context.addIssue(message);
    return result.data ?? z.NEVER;
  });
}

export function createCountSchema(t: TFunction): z.ZodType<number, string> {
  return createIntegerFieldSchema(t, {
    max: MAX_COUNT,
    rangeMessage: t("validation.countTooHigh", { max: MAX_COUNT }),
  });
}

export function toDayFormValues(figures: DayFigures, catalog: PublicationCatalog): DayFormValues {
  const formatKindCount = (kind: PlacementKind): string =>
    String(countPlacementsOfKind(figures.placements, kind, catalog));
  return {
    time: toDurationText(figures.minutes),
    credit: toDurationText(figures.creditMinutes),
    counts: {
      book: formatKindCount("book"),
      brochure: formatKindCount("brochure"),
      magazine: formatKindCount("magazine"),
      tract: formatKindCount("tract"),
      videos: String(figures.videos),
      returnVisits: String(figures.returnVisits),
      studies: String(figures.studies),
    },
    placements: figures.placements,
  };
}

/** Returns `target` with each field in which `edited` differs from `initial`. */
export function rebaseDayFormValues(
  target: DayFormValues,
  initial: DayFormValues,
  edited: DayFormValues,
): DayFormValues {
  const pickValue = <Value>(getValue: (values: DayFormValues) => Value): Value =>
    getValue(isEqual(getValue(initial), getValue(edited)) ? target : edited);
  return {
    time: pickValue(({ time }) => time),
    credit: pickValue(({ credit }) => credit),
    counts: mapValues(target.counts, (_count, name) => pickValue(({ counts }) => counts[name])),
    placements: pickValue(({ placements }) => placements),
  };
}

export function createDayFormSchema(t: TFunction, catalog: PublicationCatalog): z.ZodType<DayFigures, DayFormValues> {
  return z
    .object({
      time: createDurationSchema(t),
      credit: createDurationSchema(t),
      counts: z.record(z.enum([...PLACEMENT_KINDS, ...ACTIVITY_FIGURES]), createCountSchema(t)),
      placements: z.custom<Placements>(),
    })
    .transform(({ time, credit, counts, placements }) => ({
      minutes: time,
      creditMinutes: credit,
      placements: PLACEMENT_KINDS.reduce(
        (updated, kind) => setPlacementKindCount(updated, kind, counts[kind], catalog),
        placements,
      ),
      videos: counts.videos,
      returnVisits: counts.returnVisits,
      studies: counts.studies,
    }));
}
