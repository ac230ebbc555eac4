import { useNavigation } from "@react-navigation/native";

import { useScheduleActions } from "@/components/appointments/use-schedule-actions";
import { useShareCall } from "@/components/sharing/use-share-call";
import type { IconName } from "@/components/ui/icon";
import { useCallRecord } from "@/hooks/use-calls";
import { useShowSnackbar } from "@/hooks/use-overlays";
import type { PressAction } from "@/hooks/use-press";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { deleteCall, purgeDeletedCalls } from "@/services/calls";
import { recordNotAtHome } from "@/services/visits";

export interface CallAction {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: PressAction;
  testID: string;
}

type CallActions = Record<"visit" | "notAtHome" | "share" | "archive" | "delete", CallAction>;

/** Returns the quick actions on one call, for its swipe buttons, its long-press sheet and its page. */
export function useCallActions(callId: string): CallActions {
  const { t } = useTranslator();
  const context = useServiceContext();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const shareCall = useShareCall(callId);
  const { setArchived } = useScheduleActions(callId);
  const isArchived = useCallRecord(callId)?.call.isArchived === true;

  async function handleNotAtHome(): Promise<void> {
    const result = await recordNotAtHome(context, callId);
    if (!result.ok) return;
    context.adapters.haptics.playFeedback("success");
    showSnackbar({ message: t("visits.notAtHomeRecorded"), undo: result.undo });
  }

  async function handleDelete(): Promise<void> {
    const result = await deleteCall(context, callId);
    if (!result.ok) return;
    context.adapters.haptics.playFeedback("warning");
    showSnackbar({
      message: t("calls.deleted"),
      undo: result.undo,
      onExpire: () => void purgeDeletedCalls(context, callId),
    });
  }

  return {
    visit: {
      title: t("calls.visitNow"),
      icon: "door-open",
      onPress: () => navigation.navigate("VisitEditor", { callId }),
      testID: "call-action-visit",
    },
    notAtHome: {
      title: t("visits.outcome.notAtHome"),
      icon: "door-closed",
      onPress: handleNotAtHome,
      testID: "call-action-not-at-home",
    },
    share: {
      title: t("sharing.share"),
      icon: "share-variant-outline",
      onPress: shareCall,
      testID: "call-action-share",
    },
    archive: {
      title: t(isArchived ? "calls.archive.undo" : "calls.archive.action"),
      icon: isArchived ? "archive-arrow-up-outline" : "archive-outline",
      onPress: () => setArchived(!isArchived),
      testID: "call-action-archive",
    },
    delete: {
      title: t("common.delete"),
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: handleDelete,
      testID: "call-action-delete",
    },
  };
}
