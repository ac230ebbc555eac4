import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { IconText } from "@/components/ui/icon-text";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";

interface PinQuestionSheetProps {
  address: string;
  /** Whether No leaves the call with a pin on its street. */
  hasStreetPin: boolean;
  onYes: () => void;
  onNo?: () => void;
  /** Given when the call had a pin before its address changed. */
  onKeepPin?: () => void;
  onOpenMap: () => void;
}

/** Asks whether the user's position is the pin of a saved call. Dismissing it changes nothing. */
export function PinQuestionSheet({
  address,
  hasStreetPin,
  onYes,
  onNo,
  onKeepPin,
  onOpenMap,
}: PinQuestionSheetProps): ReactElement {
  const { t } = useTranslator();
  const closeSheet = useCloseSheet();

  function submitAnswer(onAnswer: (() => void) | undefined): void {
    closeSheet();
    onAnswer?.();
  }

  return (
    <Sheet
      title={t("location.question.title")}
      footer={
        <>
          <Button
            label={t("location.question.no")}
            variant="tonal"
            isFlexible
            onPress={() => submitAnswer(onNo)}
            testID="pin-question-no"
          />
          <Button
            label={t("location.question.yes")}
            isFlexible
            onPress={() => submitAnswer(onYes)}
            testID="pin-question-yes"
          />
        </>
      }
      testID="pin-question"
    >
      <IconText icon="map-marker-question-outline" variant="rowTitle" color="accent">
        {address}
      </IconText>
      <AppText color="textSecondary">
        {t(hasStreetPin ? "location.question.streetHint" : "location.question.hint")}
      </AppText>
      <RuledList>
        {onKeepPin && (
          <ListRow
            icon="map-marker-check-outline"
            title={t("location.question.keep")}
            trailingIcon={null}
            onPress={() => submitAnswer(onKeepPin)}
            testID="pin-question-keep"
          />
        )}
        <ListRow
          icon="map-marker-plus-outline"
          title={t("map.pin.setOnMap")}
          onPress={() => submitAnswer(onOpenMap)}
          testID="pin-question-map"
        />
      </RuledList>
    </Sheet>
  );
}
