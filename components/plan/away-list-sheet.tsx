import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet, useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { AwayRange } from "@/schemas/plan";
import { deleteAwayRange } from "@/services/plan";
import { listUpcomingRanges } from "@/utils/plan/day-plan";
import { describeAwayRange, describeRangeLength } from "@/utils/plan/plan-text";

import { AwayRangeSheet } from "./away-range-sheet";

/** The current and future ranges of time away. */
export function AwayListSheet(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const [awayRanges] = useSetting("awayRanges");

  function editRange(range?: AwayRange): void {
    closeSheet();
    openSheet(<AwayRangeSheet storedRange={range} />);
  }

  async function deleteRange(range: AwayRange): Promise<void> {
    const result = await deleteAwayRange(context, range);
    if (!result.ok) return;
    closeSheet();
    showSnackbar({ message: t("plan.away.removed"), undo: result.undo });
  }

  return (
    <Sheet
      title={t("plan.away.title")}
      subtitle={t("plan.away.hint")}
      footer={
        <Button
          label={t("plan.away.add")}
          icon="plus"
          variant="tonal"
          isFlexible
          onPress={() => editRange()}
          testID="away-add"
        />
      }
    >
      <RuledList>
        {listUpcomingRanges(awayRanges, today).map((range) => {
          const title = describeAwayRange(translator, range, today);
          return (
            <Row key={range.startDate + range.endDate}>
              <Column isFlexible>
                <ListRow
                  icon="beach"
                  title={title}
                  subtitle={describeRangeLength(translator, range)}
                  trailingIcon={null}
                  onPress={() => editRange(range)}
                  testID="away-row"
                />
              </Column>
              <IconButton
                label={t("common.removeItem", { name: title })}
                icon="delete-outline"
                color="textSecondary"
                onPress={() => deleteRange(range)}
                testID="away-delete"
              />
            </Row>
          );
        })}
      </RuledList>
    </Sheet>
  );
}
