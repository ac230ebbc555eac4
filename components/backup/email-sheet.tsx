import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { FormTextField } from "@/components/ui/text-field";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { SignInPurpose } from "@/services/backup/backup-context";
import { ensureCodeSent } from "@/services/backup/session";
import type { ApiFailure } from "@/types/adapters/backup-api";
import { createEmailFormSchema } from "@/utils/backup/backup-forms";

import { RequestFailureBanner } from "./request-failure-banner";

interface EmailSheetProps {
  purpose: SignInPurpose;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailSheet({ purpose, initialEmail, onCodeSent }: EmailSheetProps): ReactElement {
  const { t, locale } = useTranslator();
  const context = useServiceContext();
  const [failure, setFailure] = useState<ApiFailure>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEmailFormSchema(t)),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    setFailure(undefined);
    const result = await ensureCodeSent(context, email, locale.language);
    if (result.ok) onCodeSent(email);
    else setFailure(result);
  });

  return (
    <Sheet
      title={t("backup.email.title")}
      footer={
        <Button
          label={t("backup.email.send")}
          isFlexible
          isLoading={formState.isSubmitting}
          onPress={submitForm}
          testID="backup-email-submit"
        />
      }
    >
      {failure ? (
        <RequestFailureBanner failure={failure} />
      ) : (
        <AppText color="textSecondary">{t(`backup.email.${purpose}`)}</AppText>
      )}
      <FormTextField
        control={control}
        name="email"
        label={t("backup.email.label")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitForm}
        testID="backup-email-input"
      />
    </Sheet>
  );
}
