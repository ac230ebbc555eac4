import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useTranslator } from "@/hooks/use-translator";
import type { MonthKey } from "@/schemas/primitives";

/** Names a past month whose missing hours put the year behind its goal. */
export function EmptyMonthPrompt({ month, onOpen }: { month: MonthKey; onOpen: () => void }): ReactElement {
  const { t, formatMonth } = useTranslator();
  const values = { month: formatMonth(month, "month") };
  return (
    <Banner
      tone="accent"
      message={t("goals.emptyMonth.message", values)}
      actions={[{ label: t("goals.emptyMonth.action"), onPress: onOpen, testID: "empty-month-open" }]}
    />
  );
}
