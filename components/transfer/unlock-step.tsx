import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { IconSummary } from "@/components/backup/icon-summary";
import { usePasswordVisibility } from "@/components/backup/use-password-visibility";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/text-field";
import { useTask } from "@/hooks/use-task";
import { useTranslator } from "@/hooks/use-translator";
import type { LockedBackup } from "@/schemas/witnesswork";
import type { Failure } from "@/types/result";
import { createUnlockFormSchema } from "@/utils/backup/backup-forms";
import type { WitnessWorkResult } from "@/utils/transfer/witnesswork/backup-file";
import { unlockBackup } from "@/utils/transfer/witnesswork/unlock-backup";

import { ImportFrame, TaskProgress } from "./import-frame";

interface UnlockStepProps {
  backup: LockedBackup;
  /** Renders the next step, once the password was right. */
  renderResult: (result: WitnessWorkResult | Failure<"unexpected">) => ReactElement;
}

export function UnlockStep({ backup, renderResult }: UnlockStepProps): ReactElement {
  const { t } = useTranslator();
  const { inputProps, visibilitySwitch } = usePasswordVisibility();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createUnlockFormSchema(t)),
    defaultValues: { password: "" },
  });
  const typedPassword = useWatch({ control, name: "password" });
  const [attempt, setAttempt] = useState<{ password: string }>();
  const { result, isRunning, fraction } = useTask(attempt, ({ password }, options) =>
    unlockBackup(backup, password, options),
  );
  const submitForm = (): Promise<void> => handleSubmit(({ password }) => setAttempt({ password }))();

  if (result && (result.ok || result.reason !== "wrongPassword")) return renderResult(result);
  return (
    <ImportFrame testID="import-unlock">
      <Card>
        <IconSummary icon="lock-outline" title={t("transfer.unlock.title")} detail={t("transfer.unlock.message")} />
        {isRunning ? (
          <>
            <TaskProgress label={t("transfer.stage.unlocking")} fraction={fraction} />
            <Button
              label={t("common.cancel")}
              variant="tonal"
              onPress={() => setAttempt(undefined)}
              testID="import-unlock-cancel"
            />
          </>
        ) : (
          <>
            {result && attempt?.password === typedPassword && (
              <Banner tone="error" message={t("backup.password.wrong")} testID="import-wrong-password" />
            )}
            <FormTextField
              {...inputProps}
              control={control}
              name="password"
              label={t("transfer.unlock.label")}
              autoFocus
              returnKeyType="done"
              onSubmitEditing={submitForm}
              testID="import-password-input"
            />
            {visibilitySwitch}
            <Button label={t("backup.password.unlock")} onPress={submitForm} testID="import-unlock-submit" />
          </>
        )}
      </Card>
    </ImportFrame>
  );
}
