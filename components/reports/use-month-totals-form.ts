import { useState } from "react";

import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import type { MonthTotalName, MonthTotalsEdit } from "@/utils/reports/month-totals";
import { formatMonthTotal, parseMonthTotals, type CellTexts } from "@/utils/reports/month-totals-form";

export interface MonthTotalsForm {
  months: readonly MonthKey[];
  getText: (month: MonthKey, name: MonthTotalName) => string;
  setText: (month: MonthKey, name: MonthTotalName, text: string) => void;
  /** Empty until the first submission. */
  errors: CellTexts;
  isDirty: boolean;
  /** Returns the edits to save. When a cell is invalid, it shows the errors and returns undefined. */
  validateEdits: () => MonthTotalsEdit[] | undefined;
}

/** The state of a `MonthTotalsTable`. A month that leaves `months` keeps its text, but is not validated or saved. */
export function useMonthTotalsForm(months: readonly MonthKey[]): MonthTotalsForm {
  const { t } = useTranslator();
  const context = useServiceContext();
  const [records] = useState(context.recordStore.getState);
  const [typedTexts, setTypedTexts] = useState<CellTexts>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { edits, errors } = parseMonthTotals(t, records, months, typedTexts);
  const isValid = Object.keys(errors).length === 0;

  return {
    months,
    getText: (month, name) => typedTexts[month]?.[name] ?? formatMonthTotal(records, month, name),
    setText: (month, name, text) =>
      setTypedTexts((texts) => ({ ...texts, [month]: { ...texts[month], [name]: text } })),
    errors: isSubmitted ? errors : {},
    isDirty: edits.length > 0 || !isValid,
    validateEdits: () => {
      setIsSubmitted(true);
      return isValid ? edits : undefined;
    },
  };
}
