import { useState, type ReactElement } from "react";

import { useEnableReminders } from "@/components/backup/use-restore-effects";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { useServiceContext } from "@/hooks/use-records";
import { useTask } from "@/hooks/use-task";
import { useTranslator } from "@/hooks/use-translator";
import {
  importRecords,
  previewImport,
  type CompletedImport,
  type UnlockedSource,
} from "@/services/transfer/import-records";
import { yieldToEventLoop } from "@/utils/common/task-progress";
import type { GetDisplayedTitle } from "@/utils/publications/publication-catalog";
import { getPublicationTitle } from "@/utils/publications/publication-text";
import type { ConflictChoice, ImportPlan } from "@/utils/transfer/import-plan";
import { summarizeImport } from "@/utils/transfer/import-summary";
import { listFilledColumns } from "@/utils/transfer/spreadsheet/column-samples";

import { ColumnSection } from "./column-section";
import { ImportFailure } from "./import-failure";
import { ImportFrame, ImportProgress, TaskProgress } from "./import-frame";
import { ConflictQuestion, DateOrderQuestion } from "./import-questions";
import { ImportResult } from "./import-result";
import { PlanDetails } from "./plan-details";
import { SummaryPage } from "./summary-page";

function countUnusedColumns(source: UnlockedSource): number {
  if (source.kind !== "sheet") return 0;
  return listFilledColumns(source).filter(({ index }) => !source.layout.fields[index]).length;
}

/** Shows what `initialSource` would add, takes the user's corrections and answers, and stores it. */
export function ImportPreview({ initialSource }: { initialSource: UnlockedSource }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const enableReminders = useEnableReminders();
  const getDisplayedTitle: GetDisplayedTitle = (publication) => getPublicationTitle(translator, publication);
  const [source, setSource] = useState(initialSource);
  const [choice, setChoice] = useState<ConflictChoice>("keep");
  const [savingFraction, setSavingFraction] = useState<number>();
  const [completedImport, setCompletedImport] = useState<CompletedImport>();
  const { result, isRunning, fraction } = useTask(source, (input, options) =>
    previewImport(context, input, { ...options, getDisplayedTitle }),
  );

  async function handleConfirm(plan: ImportPlan): Promise<void> {
    setSavingFraction(1);
    await yieldToEventLoop();
    const outcome = await importRecords(context, plan, choice, { getDisplayedTitle, onProgress: setSavingFraction });
    setSavingFraction(undefined);
    if (!outcome.ok) return;
    context.adapters.haptics.playFeedback("success");
    setCompletedImport(outcome);
    if (outcome.plan.calls.some(({ appointment }) => appointment?.remind)) void enableReminders();
  }

  function handleUndone(): void {
    setCompletedImport(undefined);
    // A new object runs the preview again, against the records as they now are.
    setSource({ ...source });
  }

  if (completedImport) {
    return (
      <ImportResult
        completedImport={completedImport}
        choice={choice}
        sourceName={t(`transfer.source.${source.kind}`)}
        onUndone={handleUndone}
      />
    );
  }
  if (!result) return <ImportProgress stage="checking" fraction={fraction} />;
  if (!result.ok && result.reason === "unexpected") return <ImportFailure failure={result} />;

  const plan = result.ok ? result.plan : undefined;
  const summary = plan && summarizeImport(plan, choice);
  const ambiguousCell = "ambiguousCell" in result ? result.ambiguousCell : undefined;
  const isSaving = savingFraction !== undefined;
  const footer =
    isSaving || (isRunning && fraction > 0) ? (
      <Column isFlexible>
        <TaskProgress
          label={t(`transfer.stage.${isSaving ? "saving" : "checking"}`)}
          fraction={savingFraction ?? fraction}
        />
      </Column>
    ) : (
      <Button
        label={t("transfer.preview.confirm")}
        isFlexible
        isDisabled={isRunning || !summary?.hasAdditions}
        onPress={() => plan && handleConfirm(plan)}
        testID="import-confirm"
      />
    );

  return (
    <ImportFrame footer={footer} testID="import-preview">
      {source.kind === "sheet" && ambiguousCell && (
        <DateOrderQuestion
          ambiguousCell={ambiguousCell}
          order={source.dateOrder}
          onSelect={(dateOrder) => setSource({ ...source, dateOrder })}
        />
      )}
      {source.kind === "sheet" && !result.ok && result.reason === "missingColumns" && (
        <Banner
          tone="warning"
          title={t("transfer.columns.missingTitle")}
          message={t(`transfer.columns.missing.${source.layout.kind}`)}
          testID="import-missing-columns"
        />
      )}
      {plan && summary && (
        <>
          <SummaryPage
            icon={source.kind === "sheet" ? "table" : "archive-outline"}
            tone={summary.hasAdditions ? "accent" : "neutral"}
            title={t(summary.hasAdditions ? "transfer.preview.ready" : "transfer.preview.nothingNew")}
            detail={t(`transfer.source.${source.kind}`)}
            counts={summary.addedCounts}
            settings={plan.settings}
          />
          {summary.conflictCount > 0 && (
            <ConflictQuestion dayCount={summary.conflictCount} choice={choice} onSelect={setChoice} />
          )}
          <PlanDetails batch={plan.batch} summary={summary} unusedColumnCount={countUnusedColumns(source)} />
        </>
      )}
      {source.kind === "sheet" && (
        <ColumnSection sheet={source} onChange={(layout) => setSource({ ...source, layout })} />
      )}
    </ImportFrame>
  );
}
