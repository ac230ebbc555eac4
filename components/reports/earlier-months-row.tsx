import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";

import { EarlierMonthsSheet } from "./earlier-months-sheet";

export function EarlierMonthsRow({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslator();
  const openSheet = useOpenSheet();
  return (
    <ListRow
      icon="table-edit"
      title={t("reports.earlierMonths.title")}
      onPress={() => openSheet(<EarlierMonthsSheet date={date} />)}
      testID="earlier-months-row"
    />
  );
}
