import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/layout";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { MAX_COUNT } from "@/schemas/limits";
import type { Visit } from "@/schemas/visit";
import { setNextLesson } from "@/services/visits";

interface StudyFollowUpProps {
  call: Call;
  /** Today's study. */
  visit: Visit;
}

/** Offers the lesson after that of `visit` for next time. A second press goes back to the same lesson. */
function NextLessonChip({ call, visit }: StudyFollowUpProps): ReactElement | null {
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

/** What follows Studied: a note, and the next lesson. */
export function StudyFollowUpButtons({ call, visit }: StudyFollowUpProps): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Row gap="xs">
      <IconButton
        label={t("notes.add")}
        icon="note-edit-outline"
        onPress={() => navigation.navigate("VisitEditor", { callId: call.id, visitId: visit.id })}
        testID="study-note-button"
      />
      <NextLessonChip call={call} visit={visit} />
    </Row>
  );
}
