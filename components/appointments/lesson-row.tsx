import type { ReactElement } from "react";

import { StepperRow } from "@/components/ui/stepper-row";
import { useTranslator } from "@/hooks/use-translator";

/** A stepper for a lesson number. 0 stands for no lesson. */
export function LessonRow({ lesson, onChange }: { lesson: number; onChange: (lesson: number) => void }): ReactElement {
  const { t } = useTranslator();
  const label = t("studies.lesson");
  return (
    <StepperRow icon="school-outline" title={label} label={label} count={lesson} onChange={onChange} testID="lesson" />
  );
}
