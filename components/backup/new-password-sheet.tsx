import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useTranslator } from "@/hooks/use-translator";
import type { PasswordOffer, PasswordPurpose } from "@/services/backup/backup-context";
import { createNewPasswordFormSchema } from "@/utils/backup/backup-forms";

import { usePasswordVisibility } from "./use-password-visibility";

interface NewPasswordSheetProps {
  purpose: PasswordPurpose | PasswordOffer;
  onSubmit: (password: string) => void;
  onDecline?: () => void;
}

export function NewPasswordSheet({ purpose, onSubmit, onDecline }: NewPasswordSheetProps): ReactElement {
  const { t } = useTranslator();
  const { inputProps, visibilitySwitch } = usePasswordVisibility();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createNewPasswordFormSchema(t)),
    defaultValues: { password: "", repetition: "" },
  });
  const submitForm = (): void => void handleSubmit(({ password }) => onSubmit(password))();

  return (
    <Sheet
      title={t(`backup.password.${purpose}.title`)}
      footer={
        <>
          {onDecline && (
            <Button
              label={t("backup.password.decline")}
              variant="tonal"
              isFlexible
              onPress={onDecline}
              testID="backup-password-decline"
            />
          )}
          <Button label={t("backup.password.use")} isFlexible onPress={submitForm} testID="backup-password-submit" />
        </>
      }
    >
      <AppText color="textSecondary">{t(`backup.password.${purpose}.message`)}</AppText>
      <Banner tone="warning" message={t("backup.password.warning")} />
      <FormTextField
        {...inputProps}
        control={control}
        name="password"
        label={t("backup.password.label")}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("repetition")}
        testID="backup-password-input"
      />
      <FormTextField
        {...inputProps}
        control={control}
        name="repetition"
        label={t("backup.password.repeatLabel")}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="backup-password-repetition"
      />
      {visibilitySwitch}
    </Sheet>
  );
}
