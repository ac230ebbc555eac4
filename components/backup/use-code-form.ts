import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";

import { MS_PER_SECOND } from "@/constants/time";
import { useCountdown } from "@/hooks/use-countdown";
import { usePress, type PressAction } from "@/hooks/use-press";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { SIGN_IN_CODE_LENGTH } from "@/schemas/backup-api";
import type { Session } from "@/services/backup/backup-context";
import { findUsableCode, redeemCode, sendNewCode } from "@/services/backup/session";
import type { ServiceContext } from "@/services/service-context";
import type { ApiResult } from "@/types/adapters/backup-api";
import { createCodeFormSchema, extractCode } from "@/utils/backup/backup-forms";

import { isCodeRejection } from "./failure-text";

const RESEND_DELAY_SECONDS = 30;

interface CodeForm {
  code: string;
  codeError: string | undefined;
  /** True when the server accepts no further attempt with the code that it sent. */
  needsNewCode: boolean;
  isSubmitting: boolean;
  /** The result of the last resend, or a failure of the last submission that is not about the code. */
  requestResult: ApiResult | undefined;
  resendDelaySeconds: number;
  /** Keeps the digits of `text`, and submits once they are complete. */
  changeCode: (text: string) => void;
  submitCode: PressAction;
  resendCode: PressAction;
}

/** A reopened sheet continues the delay of the code that was already sent. */
function calculateResendDelaySeconds(context: ServiceContext): number {
  const sentCode = findUsableCode(context);
  const ageMs = sentCode ? context.adapters.clock.getNow().getTime() - Date.parse(sentCode.sentAt) : 0;
  return Math.max(0, RESEND_DELAY_SECONDS - Math.floor(ageMs / MS_PER_SECOND));
}

export function useCodeForm(email: string, onSignedIn: (session: Session) => void): CodeForm {
  const { t, locale } = useTranslator();
  const context = useServiceContext();
  const runPress = usePress();
  const [requestResult, setRequestResult] = useState<ApiResult>();
  const [initialDelaySeconds] = useState(() => calculateResendDelaySeconds(context));
  const [resendDelaySeconds, startResendDelay] = useCountdown(initialDelaySeconds);
  const { control, handleSubmit, setError, clearErrors, reset, formState } = useForm({
    resolver: zodResolver(createCodeFormSchema(t)),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control, name: "code" });

  const submitCode = handleSubmit(async ({ code }) => {
    setRequestResult(undefined);
    const result = await redeemCode(context, email, code);
    if (result.ok) {
      onSignedIn({ email, token: result.token });
    } else if (isCodeRejection(result.reason)) {
      context.adapters.haptics.playFeedback("warning");
      setError("code", { type: result.reason, message: t(`backup.signInFailure.${result.reason}`) });
      if (result.reason !== "wrongCode") startResendDelay(0);
    } else {
      setRequestResult(result);
    }
  });

  async function resendCode(): Promise<void> {
    startResendDelay(RESEND_DELAY_SECONDS);
    const result = await sendNewCode(context, email, locale.language);
    setRequestResult(result);
    if (result.ok) reset();
    else startResendDelay(0);
  }

  function changeCode(text: string): void {
    const code = extractCode(text);
    // A digit typed after a complete code must not spend another attempt on the same code.
    if (code === field.value) return;
    field.onChange(code);
    clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH) runPress(submitCode);
  }

  return {
    code: field.value,
    codeError: fieldState.error?.message,
    needsNewCode: fieldState.error?.type === "expiredCode" || fieldState.error?.type === "tooManyAttempts",
    isSubmitting: formState.isSubmitting,
    requestResult,
    resendDelaySeconds,
    changeCode,
    submitCode,
    resendCode,
  };
}
