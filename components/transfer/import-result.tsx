import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { CompletedImport } from "@/services/transfer/import-records";
import { listPlaceableCalls } from "@/services/transfer/place-calls";
import type { ConflictChoice } from "@/utils/transfer/import-plan";
import { summarizeImport } from "@/utils/transfer/import-summary";

import { ImportFrame } from "./import-frame";
import { PlaceCallsCard } from "./place-calls-card";
import { SummaryPage } from "./summary-page";

interface ImportResultProps {
  completedImport: CompletedImport;
  choice: ConflictChoice;
  sourceName: string;
  onUndone: () => void;
}

/** What was added. Undo stays available for as long as this step is open. */
export function ImportResult({ completedImport, choice, sourceName, onUndone }: ImportResultProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [addressLookup] = useSetting("addressLookup");
  useAnnouncement(t("transfer.done.title"));
  const { plan, undo } = completedImport;
  const placeableCalls = listPlaceableCalls(plan.calls);

  async function handleUndo(): Promise<void> {
    if (!(await undo()).ok) return;
    onUndone();
    showSnackbar({ message: t("transfer.done.undone") });
  }

  function showRecords(): void {
    const hasDays = plan.figures.length + plan.answers.length + plan.notes.length > 0;
    navigation.dispatch(StackActions.popTo("Tabs", { screen: hasDays ? "Calendar" : "Calls" }));
  }

  const footer = (
    <>
      <Button label={t("common.undo")} variant="tonal" isFlexible onPress={handleUndo} testID="import-undo" />
      <Button label={t("common.done")} isFlexible onPress={showRecords} testID="import-done" />
    </>
  );
  return (
    <ImportFrame footer={footer} testID="import-result">
      <SummaryPage
        icon="check"
        tone="success"
        title={t("transfer.done.title")}
        detail={sourceName}
        counts={summarizeImport(plan, choice).addedCounts}
        settings={plan.settings}
      />
      {addressLookup === "on" && placeableCalls.length > 0 && <PlaceCallsCard calls={placeableCalls} />}
    </ImportFrame>
  );
}
