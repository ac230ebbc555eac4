import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ui/progress-bar";
import { useTranslator } from "@/hooks/use-translator";
import type { DoorProgress } from "@/utils/territories/door-status";
import { describeProgress } from "@/utils/territories/territory-text";

/** The finished doors, then the not-at-homes. */
export function DoorProgressBar({ progress }: { progress: DoorProgress }): ReactElement {
  const translator = useTranslator();
  const doorCount = Math.max(1, progress.doorCount);
  return (
    <ProgressBar
      label={describeProgress(translator, progress)}
      fraction={progress.doneCount / doorCount}
      secondaryFraction={progress.notAtHomeCount / doorCount}
      secondaryColor="binderRing"
    />
  );
}
