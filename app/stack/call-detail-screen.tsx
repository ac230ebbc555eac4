import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CallSummaryPage } from "@/components/call-summary/call-summary-page";
import { PhoneNoteLine } from "@/components/call-summary/phone-note-line";
import { PhoneTiles } from "@/components/call-summary/phone-tiles";
import { CallMenuButton } from "@/components/calls/call-menu-button";
import { NextVisitCard } from "@/components/calls/next-visit-card";
import { useCallActions } from "@/components/calls/use-call-actions";
import { CallMapLink, CallRouteTile } from "@/components/map/call-map-actions";
import { ActionTile } from "@/components/ui/action-tile";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Column, Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SectionList } from "@/components/ui/section-list";
import { VisitRow } from "@/components/visits/visit-row";
import { SPACING } from "@/constants/theme";
import { useCallRecord } from "@/hooks/use-calls";
import { useDevicePosition } from "@/hooks/use-position";
import { useTranslator } from "@/hooks/use-translator";
import type { StackScreenProps } from "@/types/navigation";
import { sortVisitsNewestFirst } from "@/utils/visits/visit-dates";

export function CallDetailScreen({ route, navigation }: StackScreenProps<"CallDetail">): ReactElement {
  const { t } = useTranslator();
  const { callId } = route.params;
  const callRecord = useCallRecord(callId);
  const actions = useCallActions(callId);

  const { position } = useDevicePosition();
  const isDeleted = callRecord?.call.deleted ?? true;
  const isFocused = useIsFocused();
  // `goBack` removes the top screen of the stack, so a covered page waits until it has focus.
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen
      testID="call-detail-screen"
      header={
        <BackHeader>
          {callRecord && <CallMenuButton call={callRecord.call} />}
          <Button
            label={t("common.edit")}
            variant="text"
            onPress={() => navigation.navigate("CallEditor", { callId })}
            testID="edit-call-button"
          />
        </BackHeader>
      }
    >
      {callRecord && (
        <SectionList
          sections={[
            {
              key: "visits",
              title: `${t("visits.history")} · ${callRecord.visits.length}`,
              items: sortVisitsNewestFirst(callRecord.visits),
            },
          ]}
          renderItem={(visit) => (
            <VisitRow visit={visit} onPress={() => navigation.navigate("VisitEditor", { callId, visitId: visit.id })} />
          )}
          ListHeaderComponent={
            <Column gap="md">
              <CallSummaryPage
                call={callRecord.call}
                origin={position}
                renderPhoneNote={(phoneNote) => <PhoneNoteLine phoneNote={phoneNote} />}
                mapLink={<CallMapLink call={callRecord.call} />}
              >
                <Row gap="sm" isWrapping>
                  <PhoneTiles phoneNote={callRecord.call.phoneNote} />
                  <CallRouteTile call={callRecord.call} />
                  <ActionTile
                    label={actions.share.title}
                    icon={actions.share.icon}
                    onPress={actions.share.onPress}
                    testID="share-call-button"
                  />
                </Row>
              </CallSummaryPage>
              {callRecord.call.isArchived ? (
                <Banner
                  tone="neutral"
                  icon="archive-outline"
                  title={t("calls.group.archived")}
                  message={t("calls.archive.hint")}
                  actions={[
                    { label: actions.archive.title, onPress: actions.archive.onPress, testID: "unarchive-call-button" },
                  ]}
                />
              ) : (
                <NextVisitCard callRecord={callRecord} />
              )}
            </Column>
          }
          ListEmptyComponent={<EmptyState illustration="page" message={t("visits.empty")} />}
          ListFooterComponent={
            <Column style={styles.footer}>
              <Button
                label={t("calls.deleteCall")}
                icon={actions.delete.icon}
                variant="destructiveText"
                onPress={actions.delete.onPress}
                testID="delete-call-button"
              />
            </Column>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
});
