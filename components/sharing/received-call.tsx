import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { useRetainedCalls } from "@/hooks/use-calls";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { SharedCall } from "@/schemas/share-packet";
import { importCall } from "@/services/call-import";
import { getCallTitle } from "@/utils/calls/call-text";
import { getPublicationTitle } from "@/utils/publications/publication-text";
import { findDuplicateCall } from "@/utils/sharing/duplicate-call";

import { ReceiveFrame } from "./receive-frame";
import { SharedCallPreview } from "./shared-call-preview";

/** Searches only the calls that existed at mount, so that the import's own result is not reported as a duplicate. */
function useDuplicateCall({ call }: SharedCall): Call | undefined {
  const calls = useRetainedCalls();
  const [initialCalls] = useState(calls);
  const duplicateId = findDuplicateCall(initialCalls, call)?.id;
  return calls.find(({ id }) => id === duplicateId);
}

/** A valid call file, with Import and Discard. */
export function ReceivedCall({ sharedCall }: { sharedCall: SharedCall }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const duplicate = useDuplicateCall(sharedCall);

  async function handleImport(): Promise<void> {
    const result = await importCall(context, sharedCall, (publication) => getPublicationTitle(translator, publication));
    if (!result.ok) return;
    context.adapters.haptics.playFeedback("success");
    navigation.dispatch(StackActions.replace("CallDetail", { callId: result.callId }));
    showSnackbar({ message: t("sharing.receive.imported") });
  }

  const actions = (
    <ScreenFooter>
      <Button
        label={t("sharing.receive.discard")}
        variant="tonal"
        isFlexible
        onPress={() => navigation.goBack()}
        testID="receive-discard"
      />
      <Button
        label={t(duplicate ? "sharing.receive.importAnyway" : "sharing.receive.import")}
        isFlexible
        onPress={handleImport}
        testID="receive-import"
      />
    </ScreenFooter>
  );

  return (
    <ReceiveFrame footer={actions}>
      <SharedCallPreview sharedCall={sharedCall}>
        {duplicate ? (
          <Banner
            tone="warning"
            title={t("sharing.receive.duplicateTitle")}
            message={t("sharing.receive.duplicateMessage", { name: getCallTitle(translator, duplicate) })}
            actions={[
              {
                label: t("sharing.receive.openDuplicate"),
                onPress: () => navigation.navigate("CallDetail", { callId: duplicate.id }),
                testID: "open-duplicate-button",
              },
            ]}
            testID="duplicate-warning"
          />
        ) : (
          <Banner
            tone="accent"
            message={t(sharedCall.visits.length > 0 ? "sharing.receive.hint" : "sharing.receive.hintWithoutVisits")}
          />
        )}
      </SharedCallPreview>
    </ReceiveFrame>
  );
}
