import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useConfirm } from "@/components/ui/use-confirm";
import { useDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useShowSnackbar } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";
import { usePublicationCatalog, useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { DayFigures } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { clearDay, saveDay } from "@/services/days";
import { saveDayAsPlan } from "@/services/plan";
import type { Undo } from "@/types/result";
import { formatDuration } from "@/utils/common/duration";
import { getDayDraft, hasListChanges, rebaseCallIds, rebaseNotes, type DayDraft } from "@/utils/day-editor/day-draft";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import {
  createDayFormSchema,
  rebaseDayFormValues,
  toDayFormValues,
  type DayFormValues,
} from "@/utils/day-editor/day-form";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { getCreditLabel } from "@/utils/records/credit-labels";

export type DayForm = UseFormReturn<DayFormValues, unknown, DayFigures>;

export interface DayEditor extends Omit<DayDraft, "figures"> {
  form: DayForm;
  setNotes: Dispatch<SetStateAction<DayDraft["notes"]>>;
  setLinkedCallIds: Dispatch<SetStateAction<DayDraft["linkedCallIds"]>>;
  creditLabel: string;
  setCreditLabel: (label: string) => void;
  saveDraft: PressAction;
  /** Saves the draft with its field time as the day's plan. */
  planDraft: PressAction;
  /** Asks for confirmation, then stores the cleared day. */
  requestClear: PressAction;
}

/**
 * Holds the draft of `date`: its figures in a form, and its notes and linked calls. What the user has not edited
 * follows the stored day, which an Undo can change while the editor is open.
 */
export function useDayEditor(date: LocalDate): DayEditor {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const catalog = usePublicationCatalog();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();

  const [initialDraft, setInitialDraft] = useState(() => getDayDraft(context.recordStore.getState(), date));
  const [notes, setNotes] = useState(initialDraft.notes);
  const [linkedCallIds, setLinkedCallIds] = useState(initialDraft.linkedCallIds);
  const storedLabel = useRecords((records) => getCreditLabel(records, date));
  const [chosenLabel, setCreditLabel] = useState<string>();
  const creditLabel = chosenLabel ?? storedLabel;
  const resolver = zodResolver(createDayFormSchema(t, catalog));
  const form: DayForm = useForm({
    resolver,
    mode: "onChange",
    defaultValues: toDayFormValues(initialDraft.figures, catalog),
  });
  const markSaved = useDiscardPrompt(
    form.formState.isDirty || creditLabel !== storedLabel || hasListChanges(initialDraft, { notes, linkedCallIds }),
  );

  /** Stores the draft through `save` and leaves the editor. Resolves to whether it did. */
  async function submitDraft(save: typeof saveDay, figures: DayFigures): Promise<boolean> {
    const result = await save(context, date, initialDraft, { figures, notes, linkedCallIds, creditLabel: chosenLabel });
    if (result.ok) {
      context.adapters.haptics.playFeedback("success");
      markSaved();
      navigation.goBack();
    } else if (result.reason === "dayLimit") {
      showSnackbar({ message: describeDayLimit(translator, result) });
    }
    return result.ok;
  }

  const saveDraft = form.handleSubmit((figures) => submitDraft(saveDay, figures));
  const planDraft = form.handleSubmit(async (figures) => {
    if (!(await submitDraft(saveDayAsPlan, figures))) return;
    const values = { duration: formatDuration(figures.minutes), date: translator.formatDate(date, "shortDate") };
    showSnackbar({ message: t("plan.dayPlanned", values) });
  });

  function getStoredValues(records?: Records): DayFormValues {
    return toDayFormValues(getDayFigures(records ?? context.recordStore.getState(), date), catalog);
  }

  /** Shows `values` as unsaved edits of the stored figures. */
  function showValues(values: DayFormValues): void {
    form.reset(getStoredValues());
    form.reset(values, { keepDefaultValues: true });
  }

  const followStoredDay = useEffectEvent((records: Records, previousRecords: Records) => {
    const stored = getDayDraft(records, date);
    const previous = getDayDraft(previousRecords, date);
    if (stored.figures === previous.figures && !hasListChanges(previous, stored)) return;
    setInitialDraft(stored);
    setNotes((edited) => rebaseNotes(stored.notes, previous.notes, edited));
    setLinkedCallIds((edited) => rebaseCallIds(stored.linkedCallIds, previous.linkedCallIds, edited));
    showValues(rebaseDayFormValues(getStoredValues(records), getStoredValues(previousRecords), form.getValues()));
  });
  useEffect(() => context.recordStore.subscribe((...states) => followStoredDay(...states)), [context]);

  async function requestClear(): Promise<void> {
    context.adapters.haptics.playFeedback("warning");
    const isConfirmed = await confirm({
      title: t("dayEditor.clear.title"),
      message: t("dayEditor.clear.message"),
      confirmLabel: t("common.clear"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const valuesBeforeClear = { stored: getStoredValues(), typed: form.getValues() };
    const result = await clearDay(context, date);
    if (!result.ok) return;
    showValues(getStoredValues());

    const undoClear: Undo = async () => {
      const undoResult = await result.undo();
      showValues(rebaseDayFormValues(form.getValues(), valuesBeforeClear.stored, valuesBeforeClear.typed));
      return undoResult;
    };
    showSnackbar({ message: t("dayEditor.clear.done"), undo: undoClear });
  }

  return {
    form,
    notes,
    setNotes,
    linkedCallIds,
    setLinkedCallIds,
    creditLabel,
    setCreditLabel,
    saveDraft,
    planDraft,
    requestClear,
  };
}
