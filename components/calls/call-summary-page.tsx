import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RuledPage } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { useShowSnackbar } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { useTranslator } from "@/hooks/use-translator";
import type { CallInput } from "@/services/calls";
import { describeCallLocation, getCallTitle } from "@/utils/call-text";
import { formatCoordinates, getCallCoordinates, getCallDistanceMeters } from "@/utils/distance";
import { splitPhoneNote } from "@/utils/phone-note";

import { PriorityBadge } from "./priority";

export function DetailLine({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={17} />
      <AppText color="textSecondary">{children}</AppText>
    </Row>
  );
}

function PhoneNoteLine({ phoneNote }: { phoneNote: string }): ReactElement {
  const { t } = useTranslator();
  const { linking } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const dialNumber = (dialUrl: string): void =>
    void linking.openUrl(dialUrl).catch(() => showSnackbar({ message: t("calls.cannotDial") }));
  return (
    <DetailLine icon="phone-outline">
      {splitPhoneNote(phoneNote).map(({ text, dialUrl }, index) =>
        dialUrl === undefined ? (
          text
        ) : (
          <AppText key={index} role="link" color="accent" weight="semibold" onPress={() => dialNumber(dialUrl)}>
            {text}
          </AppText>
        ),
      )}
    </DetailLine>
  );
}

/** The person's details. `children` are rendered below them. */
export function CallSummaryPage({ call, children }: PropsWithChildren<{ call: CallInput }>): ReactElement {
  const translator = useTranslator();
  const { position } = useDevicePosition();
  const coordinates = getCallCoordinates(call);
  const location = [
    !call.address && coordinates && formatCoordinates(coordinates),
    describeCallLocation(translator, call, getCallDistanceMeters(call, position)),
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
  line: { gap: 6 },
});
