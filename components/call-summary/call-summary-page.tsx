import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Coordinates } from "@/schemas/call";
import type { CallInput } from "@/services/calls";
import { describeCallLocation, getCallTitle } from "@/utils/calls/call-text";
import { formatCoordinates, getCallCoordinates, getCallDistanceMeters } from "@/utils/common/distance";

import { CallAvatar } from "./call-avatar";
import { DetailLine } from "./detail-line";
import { PriorityBadge } from "./priority";
import { StudyBadge } from "./study-badge";

interface CallSummaryPageProps {
  call: CallInput;
  origin?: Coordinates;
  /** Rendered beside the address. */
  mapLink?: ReactElement;
  /** Defaults to plain text, which keeps the phone number library out of the screens that only preview a call. */
  renderPhoneNote?: (phoneNote: string) => ReactElement;
}

function renderPlainPhoneNote(phoneNote: string): ReactElement {
  return <DetailLine icon="phone-outline">{phoneNote}</DetailLine>;
}

/** The person's details, with the distance from any `origin`. `children` are rendered below them. */
export function CallSummaryPage({
  call,
  origin,
  mapLink,
  renderPhoneNote = renderPlainPhoneNote,
  children,
}: PropsWithChildren<CallSummaryPageProps>): ReactElement {
  const translator = useTranslator();
  const { isLargeText } = useWidthClass();

  const coordinates = getCallCoordinates(call);
  const location = [
    !call.address && coordinates && formatCoordinates(coordinates),
    describeCallLocation(translator, call, getCallDistanceMeters(call, origin)),
    coordinates && call.isPinApproximate && translator.t("location.approximatePin"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <RuledPage testID="call-summary">
      <Column style={styles.details}>
        <Row gap="md" style={styles.heading}>
          {!isLargeText && <CallAvatar call={call} size="page" />}
          <Column isFlexible gap="xs">
            <AppText role="heading" variant="heading">
              {getCallTitle(translator, call)}
            </AppText>
            <Row gap="xs" isWrapping>
              <PriorityBadge priority={call.priority} />
              <StudyBadge call={call} />
            </Row>
          </Column>
        </Row>
        <Row isJustified isWrapping style={styles.location}>
          {location !== "" && <DetailLine icon="map-marker-outline">{location}</DetailLine>}
          {mapLink && <Column style={styles.mapLink}>{mapLink}</Column>}
        </Row>
        {call.phoneNote ? renderPhoneNote(call.phoneNote) : null}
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
  // Drawn above the phone note, whose touch target extends over this line.
  location: { zIndex: 2, columnGap: SPACING.sm, rowGap: SPACING.xs },
  // The link's touch target extends over the adjacent lines.
  mapLink: { marginVertical: -SPACING.sm, marginHorizontal: -SPACING.xs },
  heading: { paddingBottom: SPACING.xs },
});
