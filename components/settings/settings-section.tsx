import type { PropsWithChildren, ReactElement } from "react";

import { ListCard } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </Column>
  );
}
