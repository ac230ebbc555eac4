import type { Publication } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { listUsedPublicationIds } from "@/utils/publications/publication-usage";

import { removeCallLink } from "./call-links";
import { getCallRecord } from "./call-records";
import { listMonthRecords } from "./month-records";

/**
 * Makes `records` consistent after a shard was lost. Links to missing calls are removed. Each missing publication
 * becomes a hidden, numbered title that the user can rename, so that no total changes.
 */
export function repairReferences(records: Records): Records {
  const catalog = getPublicationCatalog(records.publications);
  const replacements = listUsedPublicationIds(records)
    .filter((id) => !catalog.has(id))
    .map((id, index): Publication => ({ id, kind: "brochure", title: `#${index + 1}`, builtIn: false, hidden: true }));

  return listMonthRecords(records)
    .flatMap(([, { callLinks }]) => callLinks.filter(({ callId }) => !getCallRecord(records, callId)))
    .reduce<Records>(removeCallLink, { ...records, publications: [...records.publications, ...replacements] });
}
