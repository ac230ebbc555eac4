import type { ReactElement } from "react";

import { Chip } from "@/components/ui/chip";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { MAX_COUNT } from "@/schemas/limits";
import type { Visit } from "@/schemas/visit";
import { setNextLesson } from "@/services/visits";

/** Offers the lesson after that of `visit` for next time. A second press goes back to the same lesson. */
export function NextLessonChip({ call, visit }: { call: Call; visit: Visit }): ReactElement | null {
  const { t } = useTranslator();
  const context = useServiceContext();
  const { lesson } = visit;
  if (lesson === undefined || lesson === MAX_COUNT || !call.study) return null;

  const currentLesson = call.study.lesson ?? lesson;
  const isAdvanced = currentLesson > lesson;
  const offeredLesson = isAdvanced ? currentLesson : lesson + 1;
  return (
    <Chip
      role="checkbox"
      label={t("studies.lessonNumber", { lesson: offeredLesson })}
      accessibilityLabel={t("studies.lessonNextTime", { lesson: offeredLesson })}
      icon={isAdvanced ? "check" : "arrow-right"}
      isSelected={isAdvanced}
      isRepeatable={false}
      onPress={() => setNextLesson(context, visit, isAdvanced ? lesson : offeredLesson)}
      testID="next-lesson-chip"
    />
  );
}
