import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { LocalDate } from "@/schemas/primitives";

/** Says that `date` has not come yet. Renders nothing for today or an earlier date. */
export function FutureDayBanner({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslator();
  const today = useToday();
  if (date <= today) return null;
  return (
    <Banner
      tone="accent"
      icon="calendar-arrow-right"
      title={t("dayEditor.future.title")}
      message={t("dayEditor.future.message")}
      testID="future-day-banner"
    />
  );
}
