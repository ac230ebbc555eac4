import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { SIGN_IN_CODE_LENGTH } from "@/schemas/backup-api";
import type { Session } from "@/services/backup/backup-context";

import { RequestFailureBanner } from "./request-failure-banner";
import { useCodeForm } from "./use-code-form";

interface CodeSheetProps {
  email: string;
  /** Says that the previous session has expired. */
  isRenewal?: boolean;
  onSignedIn: (session: Session) => void;
  onChangeEmail?: () => void;
}

export function CodeSheet({ email, isRenewal, onSignedIn, onChangeEmail }: CodeSheetProps): ReactElement {
  const { t } = useTranslator();
  const {
    code,
    codeError,
    needsNewCode,
    isSubmitting,
    requestResult,
    resendDelaySeconds,
    changeCode,
    submitCode,
    resendCode,
  } = useCodeForm(email, onSignedIn);
  const canResend = resendDelaySeconds === 0;
  const resendControl = canResend ? (
    <Button label={t("backup.code.resend")} variant="text" onPress={resendCode} testID="backup-code-resend" />
  ) : (
    <AppText color="textSecondary" isTabular>
      {t("backup.code.resendIn", { seconds: resendDelaySeconds })}
    </AppText>
  );

  return (
    <Sheet
      title={t("backup.code.title")}
      footer={
        needsNewCode ? (
          <Button
            label={t("backup.code.resend")}
            isFlexible
            isLoading={!canResend}
            onPress={resendCode}
            testID="backup-code-resend"
          />
        ) : (
          <Button
            label={t("backup.code.submit")}
            isFlexible
            isLoading={isSubmitting}
            onPress={submitCode}
            testID="backup-code-submit"
          />
        )
      }
    >
      {isRenewal && !requestResult && <Banner tone="accent" message={t("backup.code.sessionExpired")} />}
      {requestResult?.ok === true && (
        <Banner tone="success" message={t("backup.code.resent")} testID="backup-code-resent" />
      )}
      {requestResult?.ok === false && <RequestFailureBanner failure={requestResult} />}
      <AppText color="textSecondary">{t("backup.code.message", { email, length: SIGN_IN_CODE_LENGTH })}</AppText>
      <Column>
        <TextField
          label={t("backup.code.label")}
          value={code}
          error={codeError}
          onChangeText={changeCode}
          placeholder={"–".repeat(SIGN_IN_CODE_LENGTH)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          variant="heading"
          onSubmitEditing={submitCode}
          testID="backup-code-input"
          style={styles.input}
        />
        <Row isJustified isWrapping style={styles.actions}>
          {!needsNewCode && resendControl}
          {onChangeEmail && (
            <Button
              label={t("backup.code.changeEmail")}
              variant="text"
              onPress={onChangeEmail}
              testID="backup-change-email"
            />
          )}
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.xs, columnGap: SPACING.sm },
  input: { minHeight: 60, textAlign: "center", letterSpacing: SPACING.sm, fontVariant: ["tabular-nums"] },
});
