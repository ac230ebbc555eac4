import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useAdapters } from "@/hooks/use-adapters";
import { useReminderScheduler } from "@/hooks/use-reminders";
import { useTranslator } from "@/hooks/use-translator";

/** Explains why reminders cannot be delivered. Renders nothing when they can. */
export function ReminderStatusBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { linking } = useAdapters();
  const { status, requestPermission } = useReminderScheduler();
  if (status === "granted" || status === "loading") return null;

  // Android 13 and later report `denied` before the first prompt.
  const action =
    status === "blocked"
      ? { label: t("common.openSettings"), onPress: () => void linking.openAppSettings() }
      : {
          label: status === "failed" ? t("common.retry") : t("reminders.allow"),
          onPress: () => void requestPermission(),
        };

  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={status === "failed" ? t("reminders.failed") : t("reminders.denied")}
      actions={[action]}
      testID="reminder-banner"
    />
  );
}
