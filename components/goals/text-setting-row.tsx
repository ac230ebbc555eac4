import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import type { AppTextInputProps } from "@/components/ui/app-text-input";
import { FormSheet } from "@/components/ui/form-sheet";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { FormTextField } from "@/components/ui/text-field";
import { useCloseSheet, useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import type { Settings } from "@/schemas/settings";
import { updateSettings } from "@/services/settings";

interface TextSettingProps {
  title: string;
  hint: string;
  initialText: string;
  /** Parses the typed text as the settings to store. */
  schema: z.ZodType<Partial<Settings>, string>;
  inputProps: Pick<AppTextInputProps, "label" | "inputMode" | "autoCapitalize" | "autoComplete">;
}

function TextSettingSheet({ title, hint, initialText, schema, inputProps }: TextSettingProps): ReactElement {
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ setting: schema })),
    defaultValues: { setting: initialText },
  });
  const submitForm = handleSubmit(async ({ setting }) => {
    const result = await updateSettings(context, setting);
    if (result.ok) closeSheet();
  });
  return (
    <FormSheet title={title} subtitle={hint} hasUnsavedChanges={formState.isDirty} onSave={submitForm}>
      <FormTextField
        {...inputProps}
        control={control}
        name="setting"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="setting-input"
      />
    </FormSheet>
  );
}

/** A row that shows a setting and opens a sheet in which it is typed. */
export function TextSettingRow({
  icon,
  value,
  testID,
  ...sheetProps
}: TextSettingProps & Pick<ListRowProps, "icon" | "value" | "testID">): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <ListRow
      icon={icon}
      title={sheetProps.title}
      value={value}
      onPress={() => openSheet(<TextSettingSheet {...sheetProps} />)}
      testID={testID}
    />
  );
}
