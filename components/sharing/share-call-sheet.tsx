import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ActionTile } from "@/components/ui/action-tile";
import { Banner } from "@/components/ui/banner";
import { ListCard } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCloseSheet } from "@/hooks/use-overlays";
import { usePublicationCatalog, useServiceContext } from "@/hooks/use-records";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { CallRecord } from "@/schemas/records";
import { MAX_CALL_FILE_MEGABYTES } from "@/schemas/share-packet";
import {
  composeCallMail,
  shareCallFile,
  shareCallText,
  type ShareFailure,
  type ShareResult,
} from "@/services/call-sharing";
import { createSharePacket, hasNotes } from "@/utils/sharing/share-packet";

import { SharedCallPreview } from "./shared-call-preview";

export function ShareCallSheet({ callRecord }: { callRecord: CallRecord }): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const catalog = usePublicationCatalog();
  const closeSheet = useCloseSheet();
  const { isLargeText } = useWidthClass();
  const [includesNotes, setIncludesNotes] = useState(true);
  const [failure, setFailure] = useState<ShareFailure>();
  const packet = createSharePacket(callRecord, catalog, { includesNotes });
  const failureTitle = failure && t(`sharing.failure.${failure.reason}.title`);
  useAnnouncement(failureTitle);

  async function runShare(sharePacket: () => Promise<ShareResult>): Promise<void> {
    setFailure(undefined);
    const result = await sharePacket();
    // The system reports a cancelled share as a success, so no message claims that the call was sent.
    if (result.ok) closeSheet();
    else setFailure(result);
  }
  const sendJsonFile = (): Promise<void> => runShare(() => shareCallFile(context, translator, packet, "json"));
  const sendTextFile = (): Promise<void> => runShare(() => shareCallFile(context, translator, packet, "text"));
  const sendMail = (): Promise<void> => runShare(() => composeCallMail(context, translator, packet));
  const sendText = (): Promise<void> => runShare(() => shareCallText(context, translator, packet));
  const mailAlternatives = [
    { label: t("sharing.channel.file"), onPress: sendJsonFile, testID: "share-file" },
    { label: t("sharing.channel.text"), onPress: sendText, testID: "share-text" },
  ];

  return (
    <Sheet
      title={t("sharing.title")}
      subtitle={isLargeText ? undefined : t("sharing.subtitle")}
      hasOwnList
      testID="share-call-sheet"
      footer={
        <>
          <ActionTile
            label={t("sharing.channel.nearby")}
            icon="access-point"
            onPress={sendJsonFile}
            testID="share-nearby"
          />
          {context.adapters.sharing.supportsBluetooth && (
            <ActionTile
              label={t("sharing.channel.bluetooth")}
              icon="bluetooth"
              onPress={sendTextFile}
              testID="share-bluetooth"
            />
          )}
          <ActionTile label={t("sharing.channel.mail")} icon="email-outline" onPress={sendMail} testID="share-mail" />
        </>
      }
    >
      <View style={styles.preview}>
        <SharedCallPreview sharedCall={packet} heading={t("sharing.preview")} scrollResetKey={failure?.reason}>
          <Column>
            {failure && (
              <View style={styles.control}>
                <Banner
                  tone="warning"
                  title={failureTitle}
                  message={t(`sharing.failure.${failure.reason}.message`, { megabytes: MAX_CALL_FILE_MEGABYTES })}
                  actions={failure.reason === "mailUnavailable" ? mailAlternatives : []}
                  testID="share-failure"
                />
              </View>
            )}
            {hasNotes(callRecord) && (
              <View style={styles.control}>
                <ListCard>
                  <SwitchRow
                    icon="note-text-outline"
                    title={t("sharing.includeNotes")}
                    subtitle={t("sharing.includeNotesHint")}
                    isOn={includesNotes}
                    onChange={setIncludesNotes}
                    testID="share-notes-switch"
                  />
                </ListCard>
              </View>
            )}
          </Column>
        </SharedCallPreview>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    flex: 1,
    marginHorizontal: -SPACING.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  control: { paddingTop: SPACING.md },
}));
