import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useOverlayStores, useShowSnackbar } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";
import type { CallRecord } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import { addVisit, deleteVisit, updateVisit } from "@/services/visits";
import type { SnackbarOptions } from "@/stores/snackbar-store";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { canCountAsReturnVisit, isCountedByDefault } from "@/utils/visits/visit-contribution";
import {
  createVisitFormSchema,
  toVisitFormValues,
  toVisitInput,
  type VisitFormValues,
} from "@/utils/visits/visit-form";

export interface VisitEditor {
  form: UseFormReturn<VisitFormValues>;
  setDate: (date: LocalDate) => void;
  setCountAsReturnVisit: (isCounted: boolean) => void;
  saveVisit: PressAction;
  deleteStoredVisit: (visit: Visit) => Promise<void>;
}

/** Holds the form of `visit`, or of a new visit to the call when it is undefined. */
export function useVisitEditor(callRecord: CallRecord, visit: Visit | undefined): VisitEditor {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { snackbarStore } = useOverlayStores();
  const today = useToday();

  const isCountedOn = (date: LocalDate): boolean => isCountedByDefault(context.recordStore.getState(), date, today);
  // A stored first call or not-at-home never showed the switch, so its value is not a choice.
  const [isCountChosen, setIsCountChosen] = useState(visit !== undefined && canCountAsReturnVisit(visit.outcome));
  const [initialValues] = useState(() => {
    const values = toVisitFormValues({ callRecord, visit }, context.adapters.clock.getNow());
    return isCountChosen ? values : { ...values, countAsReturnVisit: isCountedOn(values.date) };
  });
  const resolver = zodResolver(createVisitFormSchema(t));
  const form = useForm({ resolver, defaultValues: initialValues });
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  // An Undo that is still offered could delete or change the visit behind this form.
  useEffect(() => snackbarStore.getState().expireSnackbar(), [snackbarStore]);

  /** Until the user sets "Count as return visit", it follows the default for the chosen date. */
  function setDate(date: LocalDate): void {
    form.setValue("date", date, { shouldDirty: true });
    if (!isCountChosen) form.setValue("countAsReturnVisit", isCountedOn(date));
    // The current part of the day says nothing about an earlier date.
    if (!visit && !form.getFieldState("dayPart").isDirty)
      form.setValue("dayPart", date === today ? initialValues.dayPart : null);
  }

  function setCountAsReturnVisit(isCounted: boolean): void {
    setIsCountChosen(true);
    form.setValue("countAsReturnVisit", isCounted, { shouldDirty: true });
  }

  function closeEditor(snackbar: SnackbarOptions): void {
    context.adapters.haptics.playFeedback("success");
    showSnackbar(snackbar);
    markSaved();
    navigation.goBack();
  }

  const saveVisit = form.handleSubmit(async (values) => {
    const input = toVisitInput({ callRecord, visit }, values, today);
    const result = await (visit ? updateVisit(context, visit, input) : addVisit(context, callRecord.call.id, input));
    if (result.ok) closeEditor({ message: t("visits.saved") });
    else if (result.reason === "dayLimit") form.setError("root", { message: describeDayLimit(translator, result) });
    else if (result.reason !== "writeFailed") form.setError("root", { message: t(`visits.failure.${result.reason}`) });
  });

  async function deleteStoredVisit(storedVisit: Visit): Promise<void> {
    const result = await deleteVisit(context, storedVisit);
    if (result.ok) closeEditor({ message: t("visits.deleted"), undo: result.undo });
  }

  return { form, setDate, setCountAsReturnVisit, saveVisit, deleteStoredVisit };
}
