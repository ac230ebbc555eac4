import type { ReactElement } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";

/** The field for the name that appears on the user's reports. */
export function OwnNameField<Values extends FieldValues, Output>(fieldProps: {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <FormTextField
      {...fieldProps}
      label={t("submission.ownName")}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
      testID="publisher-name-input"
    />
  );
}
