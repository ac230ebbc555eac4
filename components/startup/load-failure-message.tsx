import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card, ListCard } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { CorruptionFailure, LoadFailure, RecordStore } from "@/stores/record-store";

import { FullScreenMessage } from "./full-screen-message";
import { describeShard } from "./shard-text";

interface LoadFailureMessageProps<Failure> {
  failure: Failure;
  onRetry: () => void;
  /** Called after the corrupt values were moved to quarantine. */
  onRecovered: (recordStore: RecordStore, options: { shouldRestore: boolean }) => void;
}

function useRetryAction(onRetry: () => void): ButtonProps {
  const { t } = useTranslator();
  return { label: t("common.retry"), icon: "refresh", onPress: onRetry, testID: "retry-button" };
}

function CorruptionMessage({
  failure,
  onRetry,
  onRecovered,
}: LoadFailureMessageProps<CorruptionFailure>): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const retryAction = useRetryAction(onRetry);
  const [status, setStatus] = useState<"idle" | "recovering" | "writeFailed">("idle");
  const descriptions = new Set(failure.corruptNames.map((name) => describeShard(translator, name)));
  const isDisabled = status === "recovering";

  async function recoverRecords(options: { shouldRestore: boolean }): Promise<void> {
    setStatus("recovering");
    const result = await failure.quarantineCorruption();
    if (result.ok) onRecovered(result.recordStore, options);
    else setStatus("writeFailed");
  }

  return (
    <FullScreenMessage title={t("startup.corrupt.title")} message={t("startup.corrupt.message")} testID="load-failure">
      <Column gap="md" style={styles.recovery}>
        <ListCard>
          {[...descriptions].map((description) => (
            <ListRow key={description} icon="file-alert-outline" iconColor="warning" title={description} />
          ))}
        </ListCard>
        {status === "writeFailed" && <Banner tone="error" message={t("startup.corrupt.writeFailed")} />}
        <Card>
          <Button {...retryAction} isDisabled={isDisabled} />
          <Button
            label={t("startup.corrupt.restore")}
            variant="tonal"
            isDisabled={isDisabled}
            onPress={() => recoverRecords({ shouldRestore: true })}
            testID="damage-restore"
          />
          <Button
            label={t("startup.corrupt.continue")}
            variant="tonal"
            isDisabled={isDisabled}
            onPress={() => recoverRecords({ shouldRestore: false })}
            testID="damage-continue"
          />
          <AppText variant="secondary" color="textSecondary" align="center">
            {t("startup.corrupt.hint")}
          </AppText>
        </Card>
      </Column>
    </FullScreenMessage>
  );
}

export function LoadFailureMessage({ failure, ...handlers }: LoadFailureMessageProps<LoadFailure>): ReactElement {
  const { t } = useTranslator();
  const retryAction = useRetryAction(handlers.onRetry);
  if (failure.reason === "corrupt") return <CorruptionMessage failure={failure} {...handlers} />;
  return (
    <FullScreenMessage
      title={t(`startup.${failure.reason}.title`)}
      message={t(`startup.${failure.reason}.message`)}
      action={retryAction}
      testID="load-failure"
    />
  );
}

const styles = StyleSheet.create({
  recovery: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xxl },
});
