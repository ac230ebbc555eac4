import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useRecords } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { describeDestination, getReportDestination } from "@/utils/reports/report-destination";

import { DestinationSheet } from "./destination-sheet";

/** Shows how reports are submitted, and opens the sheet that changes it. */
export function DestinationRow(rowProps: Pick<ListRowProps, "title" | "icon" | "testID">): ReactElement {
  const translator = useTranslator();
  const openSheet = useOpenSheet();
  const summary = useRecords(({ settings }) => describeDestination(translator, getReportDestination(settings)));
  // A zero-width space lets an address wrap after its "@" instead of inside a word.
  return (
    <ListRow {...rowProps} value={summary.replace("@", "@\u200B")} onPress={() => openSheet(<DestinationSheet />)} />
  );
}
