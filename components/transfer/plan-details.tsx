import type { ReactElement } from "react";

import { useTranslator } from "@/hooks/use-translator";
import { localDateSchema } from "@/schemas/primitives";
import { MAX_DOORS_PER_STREET, MAX_DOORS_PER_TERRITORY } from "@/schemas/territory";
import { formatDuration } from "@/utils/common/duration";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import type { Translator } from "@/utils/common/translator";
import { OMISSION_KINDS, type ImportBatch, type ImportProblem } from "@/utils/transfer/import-batch";
import { DUPLICATE_KINDS, listMonthTotals, type ImportSummary } from "@/utils/transfer/import-summary";
import { abbreviateText } from "@/utils/transfer/spreadsheet/column-samples";

import { DetailList, type DetailRow } from "./detail-list";

const MAX_PROBLEM_COUNT = 4;
const MAX_MONTH_COUNT = 12;
const MAX_QUOTED_LENGTH = 60;

function describeSource({ t, formatDate }: Translator, source: ImportProblem["source"]): string {
  if (typeof source === "number") return t("transfer.preview.row", { rowNumber: source });
  const isDate = localDateSchema.safeParse(source).success;
  return isDate ? formatDate(source, "shortDateYear") : abbreviateText(source, MAX_QUOTED_LENGTH);
}

function describeProblem(translator: Translator, problem: ImportProblem): DetailRow {
  const { cause, source, column = "", value = "", maxLength } = problem;
  const isImported = cause === "movedToNotes";
  return {
    icon: isImported ? "information-outline" : "alert-outline",
    iconColor: isImported ? "textSecondary" : "warning",
    title: describeSource(translator, source),
    subtitle: translator.t(`transfer.problem.${cause}`, {
      column: abbreviateText(column, MAX_QUOTED_LENGTH),
      value: abbreviateText(value, MAX_QUOTED_LENGTH),
      maxLength,
      maxStreetDoors: MAX_DOORS_PER_STREET,
      maxTerritoryDoors: MAX_DOORS_PER_TERRITORY,
    }),
  };
}

interface PlanDetailsProps {
  batch: ImportBatch;
  summary: ImportSummary;
  unusedColumnCount: number;
}

/** The rows that cannot be read, each month's hours, and everything else that the import leaves out. */
export function PlanDetails({ batch, summary, unusedColumnCount }: PlanDetailsProps): ReactElement {
  const translator = useTranslator();
  const { t, formatMonth, formatNumber } = translator;
  const omissions = [
    ...DUPLICATE_KINDS.map((kind) => ({
      title: t(`transfer.duplicate.${kind}`),
      count: summary.duplicateCounts[kind],
    })),
    ...OMISSION_KINDS.map((kind) => ({ title: t(`transfer.omission.${kind}`), count: batch.omissions[kind] ?? 0 })),
    { title: t("transfer.columns.unusedCount"), count: unusedColumnCount },
  ].filter(({ count }) => count > 0);

  return (
    <>
      <DetailList
        title={t("transfer.preview.problems")}
        items={summary.problems}
        describeItem={(problem) => describeProblem(translator, problem)}
        maxCount={MAX_PROBLEM_COUNT}
        testID="import-problems"
      />
      <DetailList
        title={t("transfer.preview.months")}
        items={listMonthTotals(batch)}
        describeItem={({ month, totals: { minutes, creditMinutes } }) => ({
          title: capitalizeFirstLetter(formatMonth(month, "monthYear")),
          subtitle:
            creditMinutes > 0
              ? `+ ${t("figures.creditAmount", { duration: formatDuration(creditMinutes) })}`
              : undefined,
          value: formatDuration(minutes),
        })}
        maxCount={MAX_MONTH_COUNT}
        testID="import-months"
      />
      <DetailList
        title={t("transfer.preview.leftOut")}
        items={omissions}
        describeItem={({ title, count }) => ({ title, value: formatNumber(count) })}
        maxCount={omissions.length}
        testID="import-omissions"
      />
    </>
  );
}
