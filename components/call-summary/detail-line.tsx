import type { PropsWithChildren, ReactElement } from "react";

import type { IconName } from "@/components/ui/icon";
import { IconText } from "@/components/ui/icon-text";

export function DetailLine({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <IconText icon={icon} color="textSecondary">
      {children}
    </IconText>
  );
}
