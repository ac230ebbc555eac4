import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { isStudying } from "@/utils/appointments/studies";

export function StudyBadge({ call }: { call: Pick<Call, "study"> }): ReactElement | null {
  const { t } = useTranslator();
  if (!call.study) return null;
  return isStudying(call) ? (
    <Badge label={t("studies.studying")} tone="accent" />
  ) : (
    <Badge label={t("studies.paused")} tone="neutral" />
  );
}
