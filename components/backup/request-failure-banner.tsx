import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslator } from "@/hooks/use-translator";
import type { ApiFailure } from "@/types/adapters/backup-api";

import { describeFailure } from "./failure-text";

export function RequestFailureBanner({ failure }: { failure: ApiFailure }): ReactElement {
  const text = describeFailure(useTranslator(), failure);
  useAnnouncement(text.title);
  return <Banner tone="error" {...text} testID="backup-request-failure" />;
}
