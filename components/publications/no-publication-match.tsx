import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { useTranslator } from "@/hooks/use-translator";

export function NoPublicationMatch({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState
      illustration="search"
      message={t("publications.noMatch")}
      action={{ label: t("publications.addThisTitle"), variant: "tonal", onPress: onAdd }}
    />
  );
}
