import type { ReactElement } from "react";

import { useScheduleActions } from "@/components/appointments/use-schedule-actions";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { isStudying } from "@/utils/appointments/studies";
import { getCallTitle } from "@/utils/calls/call-text";

import { useCallActions } from "./use-call-actions";

/** Opens the rarer actions of a call's page: pausing or ending its study, archiving and deleting. */
export function CallMenuButton({ call }: { call: Call }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const callActions = useCallActions(call.id);
  const { setPaused, end } = useScheduleActions(call.id);

  const studyActions: SheetAction[] = [
    isStudying(call)
      ? { title: t("studies.pause"), icon: "pause", onPress: () => setPaused(true), testID: "study-action-pause" }
      : { title: t("studies.resume"), icon: "play", onPress: () => setPaused(false), testID: "study-action-resume" },
    { title: t("studies.end"), icon: "stop", onPress: end, testID: "study-action-end" },
  ];
  const actions = [...(call.study ? studyActions : []), callActions.archive, callActions.delete];

  return (
    <IconButton
      label={t("calls.moreActions")}
      icon="dots-horizontal"
      onPress={() => openSheet(<ActionSheet title={getCallTitle(translator, call)} actions={actions} />)}
      testID="call-menu-button"
    />
  );
}
