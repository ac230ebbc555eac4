import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import type { BackupMeta } from "@/schemas/backup-api";
import { createUnlockFormSchema } from "@/utils/backup/backup-forms";

import { BackupSummary } from "./backup-summary";
import { usePasswordVisibility } from "./use-password-visibility";

interface UnlockSheetProps {
  meta: BackupMeta;
  /** True when the previous password was wrong. */
  isRetry: boolean;
  onSubmit: (password: string) => void;
}

export function UnlockSheet({ meta, isRetry, onSubmit }: UnlockSheetProps): ReactElement {
  const { t } = useTranslator();
  const { inputProps, visibilitySwitch } = usePasswordVisibility();
  const { control, handleSubmit, setError, clearErrors } = useForm({
    resolver: zodResolver(createUnlockFormSchema(t)),
    defaultValues: { password: "" },
  });
  const submitForm = (): void => void handleSubmit(({ password }) => onSubmit(password))();

  useEffect(() => {
    if (isRetry) setError("password", { message: t("backup.password.wrong") });
  }, [isRetry, setError, t]);

  return (
    <Sheet
      title={t("backup.password.unlockTitle")}
      footer={
        <Button label={t("backup.password.unlock")} isFlexible onPress={submitForm} testID="backup-unlock-submit" />
      }
    >
      <BackupSummary meta={meta} icon="lock-outline" />
      <AppText color="textSecondary">{t("backup.password.unlockMessage")}</AppText>
      <FormTextField
        {...inputProps}
        control={control}
        name="password"
        label={t("backup.password.label")}
        autoComplete="current-password"
        autoFocus
        returnKeyType="done"
        onChangeText={() => clearErrors()}
        onSubmitEditing={submitForm}
        testID="backup-unlock-input"
      />
      {visibilitySwitch}
    </Sheet>
  );
}
