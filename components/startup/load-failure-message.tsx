import type { ReactElement } from "react";

import { useTranslator } from "@/hooks/use-translator";
import type { LoadFailure } from "@/stores/record-store";

import { FullScreenMessage } from "./full-screen-message";

export function LoadFailureMessage({ failure, onRetry }: { failure: LoadFailure; onRetry: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <FullScreenMessage
      title={t(`startup.${failure.reason}.title`)}
      message={t(`startup.${failure.reason}.message`)}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry, testID: "retry-button" }}
      testID="load-failure"
    />
  );
}
