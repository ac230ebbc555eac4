import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useConfirmDoNotCall } from "@/components/do-not-call/do-not-call-warning";
import { useDiscardPrompt } from "@/components/ui/use-discard-prompt";
import { useCallRecord } from "@/hooks/use-calls";
import { useShowSnackbar } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { createCall, updateCall, type CallInput } from "@/services/calls";
import type { CallDoor } from "@/types/navigation";
import { pickSchedule } from "@/utils/appointments/schedule-changes";
import { createCallFormSchema, toCallFormValues, type CallFormValues } from "@/utils/call-editor/call-form";
import { selectPinToStore } from "@/utils/call-editor/pin-draft";
import { describeDayLimit } from "@/utils/day-editor/day-text";
import { toPinFields } from "@/utils/map/pins";
import { getCallRecord } from "@/utils/records/call-records";

import { useCallLocation, type CallLocation } from "./use-call-location";

interface CallEditor {
  form: UseFormReturn<CallFormValues>;
  location: CallLocation;
  saveCall: PressAction;
}

function toCallInput({
  name,
  address,
  pin,
  phoneNote,
  priority,
  magazineRoute,
  notes,
  schedule,
}: CallFormValues): CallInput {
  return {
    name,
    address,
    ...toPinFields(pin),
    phoneNote: phoneNote || undefined,
    priority,
    magazineRoute,
    notes,
    ...pickSchedule(schedule),
  };
}

/** Returns only the edited fields, so that a position or address stored while the form was open survives. */
function toCallChanges(values: CallFormValues, initialValues: CallFormValues): Partial<CallInput> {
  const initialInput = new Map(Object.entries(toCallInput(initialValues)));
  return Object.fromEntries(
    Object.entries(toCallInput(values)).filter(([field, value]) => !isEqual(value, initialInput.get(field))),
  );
}

/** Holds the form of the call `callId`, or of a new call when it is undefined. */
export function useCallEditor(callId: string | undefined, door: CallDoor | undefined): CallEditor {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const confirmDoNotCall = useConfirmDoNotCall("save");
  const call = useCallRecord(callId)?.call;

  const resolver = zodResolver(createCallFormSchema(t));
  const [initialValues] = useState(() => ({
    ...toCallFormValues(call),
    ...(door && { address: door.address, pin: door.pin }),
  }));
  const form = useForm({ resolver, defaultValues: initialValues });
  const location = useCallLocation(form, callId === undefined);
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  // The error for a call without a name, an address and a pin is on `name`, but any of the three resolves it.
  useEffect(
    () =>
      form.subscribe({
        name: ["address", "pin"],
        formState: { values: true },
        callback: () => {
          if (form.getFieldState("name").invalid) void form.trigger("name");
        },
      }),
    [form],
  );

  function finishSave(savedCallId: string): void {
    const savedCall = getCallRecord(context.recordStore.getState(), savedCallId)?.call;
    if (savedCall) void location.applyDeferredResults(savedCall);
    context.adapters.haptics.playFeedback("success");
    showSnackbar({ message: t("callEditor.saved") });
    markSaved();
    navigation.goBack();
  }

  const saveCall = form.handleSubmit(async (formValues) => {
    const values = { ...formValues, pin: selectPinToStore(location.pinDraft, formValues.pin, formValues.address) };
    const isAddressKept = callId !== undefined && values.address === initialValues.address;
    if (!isAddressKept && !(await confirmDoNotCall([{ address: values.address, ...values.pin }]))) return;
    if (callId !== undefined) {
      const update = await updateCall(context, callId, toCallChanges(values, initialValues));
      if (update.ok) finishSave(callId);
      else if (update.reason === "notFound") showSnackbar({ message: t("visits.failure.notFound") });
      return;
    }
    const result = await createCall(
      context,
      toCallInput(values),
      values.hasFirstCall ? values.placements : undefined,
      door?.key,
    );
    if (result.ok) finishSave(result.callId);
    else if (result.reason === "dayLimit") showSnackbar({ message: describeDayLimit(translator, result) });
  });

  return { form, location, saveCall };
}
