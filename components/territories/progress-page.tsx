import type { PropsWithChildren, ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { useTranslator } from "@/hooks/use-translator";
import type { DoorProgress } from "@/utils/territories/door-status";
import { describeProgress } from "@/utils/territories/territory-text";

import { DoorProgressBar } from "./door-progress-bar";

/** The page at the top of a territory or a street. */
export function ProgressPage({
  title,
  progress,
  children,
}: PropsWithChildren<{ title: string; progress: DoorProgress }>): ReactElement {
  const translator = useTranslator();
  return (
    <RuledPage>
      <Row gap="xs" isJustified isWrapping>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" testID="door-progress">
          {describeProgress(translator, progress)}
        </AppText>
      </Row>
      <DoorProgressBar progress={progress} />
      {children}
    </RuledPage>
  );
}
