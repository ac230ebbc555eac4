import { useRef, useState } from "react";
import type { TextInput } from "react-native";

import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";
import { MONTH_TOTAL_NAMES, type MonthTotalName, type MonthTotalsEdit } from "@/utils/reports/month-totals";
import { formatMonthTotal, parseMonthTotals, type CellTexts } from "@/utils/reports/month-totals-form";

export interface MonthTotalsForm {
  months: readonly MonthKey[];
  getText: (month: MonthKey, name: MonthTotalName) => string;
  setText: (month: MonthKey, name: MonthTotalName, text: string) => void;
  registerInput: (month: MonthKey, name: MonthTotalName, input: TextInput | null) => void;
  focusInput: (month: MonthKey, name: MonthTotalName) => void;
  /** Empty until the first submission. */
  errors: CellTexts;
  isDirty: boolean;
  /** Returns the edits to save. When a cell is invalid, it shows the errors, focuses the first and returns undefined. */
  validateEdits: () => MonthTotalsEdit[] | undefined;
}

/** The state of a `MonthTotalsTable`. A month that leaves `months` keeps its text, but is not validated or saved. */
export function useMonthTotalsForm(months: readonly MonthKey[]): MonthTotalsForm {
  const { t } = useTranslator();
  const context = useServiceContext();
  const [records] = useState(context.recordStore.getState);
  const [typedTexts, setTypedTexts] = useState<CellTexts>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputs = useRef(new Map<string, TextInput | null>());
  const { edits, errors } = parseMonthTotals(t, records, months, typedTexts);
  const [invalidCell] = months
    .flatMap((month) => MONTH_TOTAL_NAMES.map((name) => ({ month, name })))
    .filter(({ month, name }) => errors[month]?.[name] !== undefined);
  const focusInput: MonthTotalsForm["focusInput"] = (month, name) => inputs.current.get(month + name)?.focus();

  return {
    months,
    getText: (month, name) => typedTexts[month]?.[name] ?? formatMonthTotal(records, month, name),
    setText: (month, name, text) =>
      setTypedTexts((texts) => ({ ...texts, [month]: { ...texts[month], [name]: text } })),
    registerInput: (month, name, input) => void inputs.current.set(month + name, input),
    focusInput,
    errors: isSubmitted ? errors : {},
    isDirty: edits.length > 0 || invalidCell !== undefined,
    validateEdits: () => {
      setIsSubmitted(true);
      if (!invalidCell) return edits;
      focusInput(invalidCell.month, invalidCell.name);
      return undefined;
    },
  };
}
