import type { PropsWithChildren, ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { useTranslator } from "@/hooks/use-translator";
import type { DoorProgress } from "@/utils/territories/door-status";
import { describeProgress } from "@/utils/territories/territory-text";

import { DoorProgressBar } from "./door-progress-bar";

/** The page at the top of a territory or a street. Without `title`, the progress is its heading. */
export function ProgressPage({
  title,
  progress,
  children,
}: PropsWithChildren<{ title?: string; progress: DoorProgress }>): ReactElement {
  const translator = useTranslator();
  const progressText = describeProgress(translator, progress);
  return (
    <RuledPage testID="door-progress">
      <Row gap="xs" isJustified isWrapping>
        <AppText role="heading" variant="heading">
          {title ?? progressText}
        </AppText>
        {title !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {progressText}
          </AppText>
        )}
      </Row>
      <DoorProgressBar progress={progress} />
      {children}
    </RuledPage>
  );
}
