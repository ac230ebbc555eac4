import type { TFunction } from "i18next";
import { z } from "zod";

import type { DayFigures } from "@/schemas/day-entry";
import { MAX_COUNT, MAX_MINUTES_PER_DAY, MINUTES_PER_HOUR } from "@/schemas/limits";
import type { Placements } from "@/schemas/primitives";
import { PLACEMENT_KINDS, type PlacementKind } from "@/schemas/publication";
import { splitMinutes } from "@/utils/common/duration";
import { createIntegerFieldSchema } from "@/utils/common/form-fields";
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

/** Returns a schema that parses the two fields as total minutes, and reports any error on the pair. */
export function createDurationSchema(t: TFunction): z.ZodType<number, DurationText> {
  const rangeMessage = t("validation.dayTooLong");
  const partSchema = createIntegerFieldSchema(t, { max: MAX_MINUTES_PER_DAY, rangeMessage });
  const totalSchema = z
    .object({ hours: partSchema, minutes: partSchema })
    .transform(({ hours, minutes }) => hours * MINUTES_PER_HOUR + minutes)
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
