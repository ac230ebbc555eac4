import { z } from "zod";

import { DAYS_PER_WEEK } from "@/constants/time";
import { countSchema, type LocalDate } from "@/schemas/primitives";
import type { Publication } from "@/schemas/publication";
import type { CallRecord } from "@/schemas/records";
import type { Study } from "@/schemas/study";
import { shiftDate } from "@/utils/common/local-date";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";
import { isOtherPublication } from "@/utils/publications/publication-text";

import { updateAppointment } from "./schedule-changes";
import { scheduleFieldSchema } from "./schedule-form";

/** Not a valid id, so no publication has it. */
export const NO_PUBLICATION = "-";
/** The publications written for Bible studies. The first is the default. */
const COURSE_IDS = ["book-enjoy-life", "brochure-enjoy-life"];

export const studyFormSchema = z.object({
  publicationId: z.string(),
  lesson: countSchema,
  schedule: scheduleFieldSchema,
});
type StudyFormValues = z.infer<typeof studyFormSchema>;

/** Returns the books and brochures that are not hidden, and `selectedId` in any case. */
export function listStudyPublications(catalog: PublicationCatalog, selectedId?: string): Publication[] {
  return [...catalog.values()].filter((publication) => {
    const { id, kind, hidden } = publication;
    return (
      id === selectedId || ((kind === "book" || kind === "brochure") && !hidden && !isOtherPublication(publication))
    );
  });
}

/** Returns the values of the call's study. A new study is weekly, in the course that was last left there. */
export function toStudyFormValues(
  { call, visits }: CallRecord,
  catalog: PublicationCatalog,
  today: LocalDate,
): StudyFormValues {
  const { study, nextVisit, appointment } = call;
  const firstDate = nextVisit !== undefined && nextVisit >= today ? nextVisit : shiftDate(today, DAYS_PER_WEEK);
  const schedule = updateAppointment(
    { nextVisit: firstDate, appointment },
    { intervalWeeks: appointment?.intervalWeeks ?? 1 },
  );
  if (study) return { publicationId: study.publicationId ?? NO_PUBLICATION, lesson: study.lesson ?? 0, schedule };

  const leftIds = visits.flatMap(({ placements }) => Object.keys(placements));
  const courseIds = COURSE_IDS.filter((id) => catalog.get(id)?.hidden === false);
  const publicationId = leftIds.findLast((id) => courseIds.includes(id)) ?? courseIds[0] ?? NO_PUBLICATION;
  return { publicationId, lesson: 1, schedule };
}

export function toStudyDetails({ publicationId, lesson }: StudyFormValues): Pick<Study, "publicationId" | "lesson"> {
  return { publicationId: publicationId === NO_PUBLICATION ? undefined : publicationId, lesson: lesson || undefined };
}
