import type { Records } from "@/schemas/records";
import type { Failure, Success } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { toLocalDate } from "@/utils/common/local-date";
import { listRetainedCalls } from "@/utils/records/call-records";
import { createCsv, type CsvFormat } from "@/utils/transfer/export/create-csv";
import { SHEET_KINDS, type SheetKind } from "@/utils/transfer/spreadsheet/columns";

import type { ServiceContext } from "../service-context";

/** Returns the kinds of which `records` have any. */
export function listExportableKinds(records: Records): SheetKind[] {
  const hasRecords: Record<SheetKind, boolean> = {
    days: [records.days, records.notes, records.monthlyReports].some(
      (collection) => Object.keys(collection).length > 0,
    ),
    calls: listRetainedCalls(records).length > 0,
    doors: Object.keys(records.territories).length > 0,
  };
  return SHEET_KINDS.filter((kind) => hasRecords[kind]);
}

/** Writes the records of `kind` to a CSV file and opens the share sheet with it. */
export async function exportRecords(
  { adapters, recordStore }: ServiceContext,
  kind: SheetKind,
  format: CsvFormat,
  options?: TaskOptions,
): Promise<Success | Failure<"exportFailed">> {
  const { t } = format.translator;
  const text = await createCsv(recordStore.getState(), kind, format, options);
  const fileName = `doorleaf-${t(`transfer.export.fileName.${kind}`)}-${toLocalDate(adapters.clock.getNow())}.csv`;
  try {
    const uri = await adapters.files.writeTemporaryFile(fileName, text);
    await adapters.sharing.shareFile({ uri, mimeType: "text/csv", dialogTitle: t("transfer.export.title") });
    return { ok: true };
  } catch (error) {
    adapters.logError("exportRecords", error);
    return { ok: false, reason: "exportFailed" };
  }
}
