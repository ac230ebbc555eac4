import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { DateRow } from "@/components/ui/date-time-fields";
import { FormSheet } from "@/components/ui/form-sheet";
import { ListRow } from "@/components/ui/list-row";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_TERRITORY_NAME_LENGTH, type Territory } from "@/schemas/territory";
import { saveTerritory } from "@/services/territories";
import { createTextFieldSchema } from "@/utils/common/form-fields";
import { shiftDate } from "@/utils/common/local-date";

/** About four months, the usual time for which a territory is assigned. */
const DEFAULT_ASSIGNMENT_DAY_COUNT = 120;

interface TerritorySheetProps {
  /** Without it, the sheet adds a territory. */
  territory?: Territory;
  onSaved?: (territoryId: string) => void;
}

export function TerritorySheet({ territory, onSaved }: TerritorySheetProps): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const [id] = useState(() => territory?.id ?? context.adapters.generateId());
  const schema = z.object({
    name: createTextFieldSchema(t, MAX_TERRITORY_NAME_LENGTH).min(1, t("territories.form.nameRequired")),
    returnBy: z.string().nullable(),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: territory?.name ?? "", returnBy: territory?.returnBy ?? null },
  });
  const { value: returnBy, onChange: setReturnBy } = useController({ control, name: "returnBy" }).field;

  const submitForm = handleSubmit(async (values) => {
    const result = await saveTerritory(context, { id, name: values.name, returnBy: values.returnBy ?? undefined });
    if (!result.ok) return;
    closeSheet();
    onSaved?.(id);
  });

  return (
    <FormSheet
      title={territory ? t("territories.form.editTitle") : t("territories.new")}
      hasUnsavedChanges={formState.isDirty}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("territories.form.name")}
        placeholder={t("territories.form.namePlaceholder")}
        autoFocus={!territory}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        testID="territory-name-input"
      />
      {returnBy === null ? (
        <ListRow
          icon="calendar-blank-outline"
          title={t("territories.form.addReturnBy")}
          trailingIcon="plus"
          onPress={() => setReturnBy(shiftDate(today, DEFAULT_ASSIGNMENT_DAY_COUNT))}
          testID="territory-add-return-by"
        />
      ) : (
        <DateRow
          label={t("territories.form.returnBy")}
          date={returnBy}
          onChange={setReturnBy}
          onClear={() => setReturnBy(null)}
          testID="territory-return-by"
        />
      )}
    </FormSheet>
  );
}
