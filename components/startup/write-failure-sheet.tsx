import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useTranslator } from "@/hooks/use-translator";

export function WriteFailureSheet({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <ConfirmSheet
      title={t("startup.writeFailed.title")}
      message={t("startup.writeFailed.message")}
      confirmLabel={t("common.retry")}
      cancelLabel={t("common.notNow")}
      onConfirm={onRetry}
    />
  );
}
