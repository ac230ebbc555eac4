import { useEffect, useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useAdapters } from "@/hooks/use-adapters";
import { useTranslator } from "@/hooks/use-translator";
import { version } from "@/package.json";

/** Opens the share sheet with the error log. It is hidden while the log is empty. */
export function ErrorLogButton(): ReactElement | null {
  const { t } = useTranslator();
  const { readErrorLog, logError, sharing, deviceLabel } = useAdapters();
  const [entries, setEntries] = useState<string[]>([]);

  useEffect(() => {
    void readErrorLog().then(setEntries);
  }, [readErrorLog]);

  function shareErrorLog(): void {
    const subject = `Doorleaf ${version}, ${deviceLabel}`;
    sharing
      .shareText({ subject, body: [subject, ...entries].join("\n\n") })
      .catch((error: unknown) => logError("shareErrorLog", error));
  }

  if (entries.length === 0) return null;
  return <Button label={t("startup.shareErrorLog")} variant="text" onPress={shareErrorLog} testID="error-log-button" />;
}
