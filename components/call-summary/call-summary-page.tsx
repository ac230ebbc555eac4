import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { Coordinates } from "@/schemas/call";
import type { CallInput } from "@/services/calls";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import { formatCoordinates, getCallCoordinates, getCallDistanceMeters } from "@/utils/common/distance";

import { DetailLine } from "./detail-line";
import { PhoneNoteLine } from "./phone-note-line";
import { PriorityBadge } from "./priority";

/** The person's details, with the distance from any `origin`. `children` are rendered below them. */
export function CallSummaryPage({
  call,
  origin,
  children,
}: PropsWithChildren<{ call: CallInput; origin?: Coordinates }>): ReactElement {
  const translator = useTranslator();

  const coordinates = getCallCoordinates(call);
  const location = [
    !call.address && coordinates && formatCoordinates(coordinates),
    describeCallLocation(translator, call, getCallDistanceMeters(call, origin)),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <RuledPage testID="call-summary">
      <Column style={styles.details}>
        <Row isJustified isWrapping style={styles.heading}>
          <AppText role="heading" variant="heading">
            {getCallTitle(translator, call)}
          </AppText>
          <PriorityBadge priority={call.priority} />
        </Row>
        {location !== "" && <DetailLine icon="map-marker-outline">{location}</DetailLine>}
        {call.phoneNote ? <PhoneNoteLine phoneNote={call.phoneNote} /> : null}
        {call.magazineRoute && (
          <DetailLine icon="newspaper-variant-outline">{translator.t("calls.magazineRoute")}</DetailLine>
        )}
      </Column>
      {call.notes !== "" && <AppText selectable>{call.notes}</AppText>}
      {children}
    </RuledPage>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  heading: { columnGap: SPACING.sm, rowGap: SPACING.xs },
});
