import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { useTranslator } from "@/hooks/use-translator";

import { FullScreenMessage } from "./full-screen-message";

export function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslator();
  return (
    <FullScreenMessage
      title={t("startup.crash.title")}
      message={t("startup.crash.message")}
      action={{ label: t("startup.crash.restart"), icon: "refresh", onPress: resetErrorBoundary }}
      testID="crash-message"
    />
  );
}
