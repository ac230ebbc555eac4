import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { PriorityBadge } from "@/components/call-summary/priority";
import { useCallActions } from "@/components/calls/use-call-actions";
import { useConfirmDoNotCall } from "@/components/do-not-call/do-not-call-warning";
import { ActionTile } from "@/components/ui/action-tile";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCallRecord } from "@/hooks/use-calls";
import { useNavigationApp } from "@/hooks/use-navigation-app";
import { useDevicePosition } from "@/hooks/use-position";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import { getCallDistanceMeters, type PinnedCall } from "@/utils/common/distance";
import { describeDateInSentence } from "@/utils/day-editor/day-text";
import { findLatestVisitNotes } from "@/utils/visits/visit-dates";

import { useStoredPinEditor } from "./use-stored-pin-editor";

/** The selected call and its actions. Android's back button calls `onClose`, whose reference must be stable. */
export function PinCard({ call, onClose }: { call: PinnedCall; onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const { position } = useDevicePosition();
  const { visit } = useCallActions(call.id);
  const { openDirections } = useNavigationApp();
  const confirmDoNotCall = useConfirmDoNotCall("route");
  const editPin = useStoredPinEditor();
  const title = getCallTitle(translator, call);
  const location = describeCallLocation(translator, call, getCallDistanceMeters(call, position));
  const visits = useCallRecord(call.id)?.visits ?? [];
  const latestNotes = findLatestVisitNotes(visits) ?? call.notes;

  useAnnouncement(title);
  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <Column gap="sm" testID="pin-card" style={styles.card}>
      <View style={styles.header}>
        <Column isFlexible style={styles.title}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          {location !== "" && <AppText color="textSecondary">{location}</AppText>}
        </Column>
        <IconButton
          label={t("common.close")}
          icon="close"
          color="textSecondary"
          onPress={onClose}
          testID="pin-card-close"
        />
      </View>
      <Row isWrapping style={styles.badges}>
        <PriorityBadge priority={call.priority} />
        {call.isPinApproximate && <Badge tone="warning" label={t("location.approximatePin")} />}
        {call.magazineRoute && <Badge tone="accent" label={t("calls.magazineRoute")} />}
        {call.nextVisit !== undefined && (
          <Badge
            tone={call.nextVisit < today ? "error" : "neutral"}
            label={t("map.nextVisit", { date: describeDateInSentence(translator, call.nextVisit, today) })}
          />
        )}
      </Row>
      {latestNotes !== "" && (
        <AppText variant="secondary" numberOfLines={2} testID="pin-card-notes">
          {latestNotes}
        </AppText>
      )}
      <Column gap="sm" style={styles.actions}>
        <Button label={visit.title} icon={visit.icon} onPress={visit.onPress} testID="pin-visit-button" />
        <Row gap="sm" isWrapping>
          <ActionTile
            label={t("map.open")}
            icon="account-outline"
            onPress={() => navigation.navigate("CallDetail", { callId: call.id })}
            testID="pin-open-button"
          />
          <ActionTile
            label={t("map.navigate")}
            icon="navigation-variant-outline"
            onPress={async () => (await confirmDoNotCall([call])) && openDirections([call])}
            testID="pin-navigate-button"
          />
          <ActionTile
            label={t("map.pin.move")}
            icon="map-marker-radius-outline"
            onPress={() => editPin(call)}
            testID="pin-move-button"
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  header: { flexDirection: "row", marginRight: -SPACING.md },
  title: { paddingTop: SPACING.sm },
  badges: { gap: 6 },
  actions: { marginTop: "auto" },
});
