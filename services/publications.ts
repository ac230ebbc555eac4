import type { Publication } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import {
  getPublicationCatalog,
  getTitleKey,
  indexByTitleKey,
  type GetDisplayedTitle,
} from "@/utils/publications/publication-catalog";
import { putRecord, removeRecord } from "@/utils/records/collections";
import { isReferenced } from "@/utils/records/references";

import type { ServiceContext } from "./service-context";

type DuplicateTitleFailure = Failure<"duplicateTitle", { duplicate: Publication }>;

/**
 * Adds a custom publication, or renames the one with its id. Its title must differ from the stored title and
 * from the `getDisplayedTitle` result of every other publication of its kind.
 */
export function saveCustomPublication(
  { recordStore }: ServiceContext,
  publication: Publication,
  getDisplayedTitle?: GetDisplayedTitle,
): Promise<Success | DuplicateTitleFailure | WriteFailure> {
  return recordStore.commitChange((records): Success<{ records: Records }> | DuplicateTitleFailure => {
    const otherPublications = [...getPublicationCatalog(records.publications).values()].filter(
      ({ id }) => id !== publication.id,
    );
    const duplicate = indexByTitleKey(otherPublications, getDisplayedTitle).get(getTitleKey(publication));
    if (duplicate) return { ok: false, reason: "duplicateTitle", duplicate };
    return { ok: true, records: putRecord(records, "publications", publication) };
  });
}

/** A built-in publication is stored only while it is hidden. */
export function setPublicationHidden(
  { recordStore }: ServiceContext,
  publication: Publication,
  hidden: boolean,
): Promise<Success | WriteFailure> {
  return recordStore.commitChange((records) => ({
    ok: true,
    records:
      publication.builtIn && !hidden
        ? removeRecord(records, "publications", publication)
        : putRecord(records, "publications", { ...publication, hidden }),
  }));
}

/** Deletes a custom publication. One that is built in, or that a record references, is hidden instead. */
export async function deletePublication(
  context: ServiceContext,
  publication: Publication,
): Promise<Success<{ isHiddenInstead: boolean; undo: Undo }> | WriteFailure> {
  const result = await context.recordStore.commitChange((records) => {
    const isHiddenInstead = publication.builtIn || isReferenced(records, "publications", publication.id);
    const updatedRecords = isHiddenInstead
      ? putRecord(records, "publications", { ...publication, hidden: true })
      : removeRecord(records, "publications", publication);
    return { ok: true, records: updatedRecords, isHiddenInstead };
  });
  if (!result.ok) return result;
  return { ok: true, isHiddenInstead: result.isHiddenInstead, undo: () => saveCustomPublication(context, publication) };
}
