import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card, RuledList } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { OptionListProps } from "@/components/ui/option-sheet";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { CONFLICT_CHOICES, type ConflictChoice } from "@/utils/transfer/import-plan";
import { DATE_ORDERS, parsePeriod, type DateOrder } from "@/utils/transfer/spreadsheet/cell-dates";

interface QuestionCardProps<Value> extends Omit<OptionListProps<Value>, "selectedValue"> {
  selectedValue: Value | undefined;
  testID: string;
}

/** Unlike an `OptionList`, it marks the unselected options too, because none may be selected yet. */
function QuestionCard<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  testID,
}: QuestionCardProps<Value>): ReactElement {
  return (
    <Card role="radiogroup" aria-label={title} style={styles.card} testID={testID}>
      <AppText variant="rowTitle">{title}</AppText>
      <RuledList>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            {...rowProps}
            key={value}
            icon={value === selectedValue ? "radiobox-marked" : "radiobox-blank"}
            role="radio"
            aria-checked={value === selectedValue}
            trailingIcon={null}
            onPress={() => onSelect(value)}
            testID={`option-${value}`}
          />
        ))}
      </RuledList>
    </Card>
  );
}

interface DateOrderQuestionProps {
  ambiguousCell: string;
  order: DateOrder | undefined;
  onSelect: (order: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousCell, order, onSelect }: DateOrderQuestionProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const options = DATE_ORDERS.flatMap((value) => {
    const date = parsePeriod(ambiguousCell, value);
    return date
      ? {
          value,
          title: capitalizeFirstLetter(formatDate(date, "fullDate")),
          subtitle: t(`transfer.dateOrder.${value}`),
        }
      : [];
  });
  return (
    <QuestionCard
      title={t("transfer.dateOrder.title", { cell: ambiguousCell })}
      options={options}
      selectedValue={order}
      onSelect={onSelect}
      testID="import-date-order"
    />
  );
}

interface ConflictQuestionProps {
  dayCount: number;
  choice: ConflictChoice;
  onSelect: (choice: ConflictChoice) => void;
}

export function ConflictQuestion({ dayCount, choice, onSelect }: ConflictQuestionProps): ReactElement {
  const { t } = useTranslator();
  return (
    <QuestionCard
      title={t("transfer.conflict.title", { count: dayCount })}
      options={CONFLICT_CHOICES.map((value) => ({
        value,
        title: t(`transfer.conflict.${value}.title`),
        subtitle: t(`transfer.conflict.${value}.hint`),
      }))}
      selectedValue={choice}
      onSelect={onSelect}
      testID="import-conflict"
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: 0 },
});
