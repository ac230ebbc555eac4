import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { NextVisitField } from "@/components/visits/next-visit-field";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useCallRecord } from "@/hooks/use-calls";
import { useCloseSheet, useOpenSheet } from "@/hooks/use-overlays";
import { useServiceContext } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { updateCall } from "@/services/calls";
import { describeDateInSentence, describeRelativeDate } from "@/utils/day-editor/day-text";

import { useCallActions } from "./use-call-actions";

function RescheduleSheet({ callId }: { callId: string }): ReactElement {
  const { t } = useTranslator();
  const context = useServiceContext();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const nextVisit = useCallRecord(callId)?.call.nextVisit ?? null;
  return (
    <Sheet title={t("visits.reschedule")} footer={<Button label={t("common.done")} isFlexible onPress={closeSheet} />}>
      <NextVisitField
        baseDate={today}
        nextVisit={nextVisit}
        onChange={(date) => void updateCall(context, callId, { nextVisit: date ?? undefined })}
      />
    </Sheet>
  );
}

export function NextVisitCard({ call }: { call: Call }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openSheet = useOpenSheet();
  const today = useToday();
  const actions = useCallActions(call.id);
  const { nextVisit, lastVisit } = call;
  const isOverdue = nextVisit !== undefined && nextVisit < today;
  const heading = isOverdue ? t("calls.group.overdue") : t("visits.nextVisit");
  const nextVisitText =
    nextVisit === undefined ? t("visits.notPlanned") : describeRelativeDate(translator, nextVisit, today);

  return (
    <Card>
      <Row isJustified isWrapping style={styles.dates}>
        <Touchable
          label={`${heading}, ${nextVisitText}`}
          accessibilityHint={t("visits.reschedule")}
          onPress={() => openSheet(<RescheduleSheet callId={call.id} />)}
          testID="next-visit"
          style={styles.nextVisit}
        >
          <AppText variant="overline" color="textSecondary">
            {heading}
          </AppText>
          <Row gap="sm">
            <AppText variant="heading" color={isOverdue ? "error" : "text"}>
              {nextVisitText}
            </AppText>
            <Icon name="pencil-outline" size={17} color="accent" />
          </Row>
        </Touchable>
        {lastVisit !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={styles.lastVisit}>
            {t("visits.lastVisit", { date: describeDateInSentence(translator, lastVisit, today) })}
          </AppText>
        )}
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          label={t("visits.add")}
          icon="plus"
          isFlexible
          onPress={actions.visit.onPress}
          testID="add-visit-button"
        />
        <Button
          label={actions.notAtHome.title}
          icon={actions.notAtHome.icon}
          variant="tonal"
          isFlexible
          onPress={actions.notAtHome.onPress}
          testID="not-at-home-button"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: "flex-end", columnGap: SPACING.sm },
  nextVisit: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%" },
  lastVisit: { paddingBottom: 3 },
});
