import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { FormSheet } from "@/components/ui/form-sheet";
import { useCloseSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { saveSchedule } from "@/services/appointments";
import { storeCurrentOccurrence } from "@/utils/appointments/schedule-changes";
import { scheduleFieldSchema } from "@/utils/appointments/schedule-form";

import { ScheduleFields } from "./schedule-fields";

const formSchema = z.object({ schedule: scheduleFieldSchema });

export function ScheduleSheet({ call }: { call: Call }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const showSnackbar = useShowSnackbar();
  const initialSchedule = storeCurrentOccurrence(call, useToday());
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { schedule: initialSchedule } });

  const handleSave = form.handleSubmit(async ({ schedule }) => {
    const result = await saveSchedule(context, call.id, schedule);
    if (!result.ok) return;
    closeSheet();
    showSnackbar({ message: t("agenda.saved"), undo: result.undo });
  });

  return (
    <FormSheet title={t("visits.reschedule")} hasUnsavedChanges={form.formState.isDirty} onSave={handleSave}>
      <Controller
        control={form.control}
        name="schedule"
        render={({ field }) => (
          <ScheduleFields schedule={field.value} initialSchedule={initialSchedule} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
