import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import type { Pin } from "@/schemas/call";
import { isPinConfirmed, type PinDraft } from "@/utils/call-editor/pin-draft";
import { formatCoordinates } from "@/utils/common/distance";

import type { CallLocation } from "./use-call-location";

const STATUS_ICONS = {
  unconfirmedPin: { name: "map-marker-question-outline", color: "textSecondary" },
  approximatePin: { name: "map-marker-question-outline", color: "warning" },
  pinnedHere: { name: "map-marker-check-outline", color: "success" },
  pinned: { name: "map-marker-check-outline", color: "success" },
} satisfies Record<string, { name: IconName; color: ColorName }>;

function getStatus(draft: PinDraft, pin: Pin, address: string): keyof typeof STATUS_ICONS {
  if (!isPinConfirmed(draft, pin, address)) return "unconfirmedPin";
  if (pin.isApproximate) return "approximatePin";
  return draft.source === "position" ? "pinnedHere" : "pinned";
}

/** Says how far the form's pin can be trusted, or that the position is being found. */
export function PinStatus({
  location,
  pin,
  address,
}: {
  location: CallLocation;
  pin: Pin | null;
  address: string;
}): ReactElement | null {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const isPending = location.request === "pending";
  if (!isPending && !pin) return null;
  const status = pin && !isPending ? getStatus(location.pinDraft, pin, address) : undefined;

  return (
    <Row isJustified isWrapping testID="location-status">
      <Row gap="sm">
        {status ? <Icon {...STATUS_ICONS[status]} /> : <ActivityIndicator aria-hidden color={colors.accent} />}
        <Column style={styles.texts}>
          <AppText weight="medium">{t(`location.${status ?? "locating"}`)}</AppText>
          {pin && status && (
            <AppText variant="secondary" color="textSecondary" isTabular testID="call-coordinates">
              {formatCoordinates(pin)}
            </AppText>
          )}
        </Column>
      </Row>
      <Button
        label={isPending ? t("common.cancel") : t("common.remove")}
        variant="text"
        onPress={isPending ? location.cancelRequest : () => location.setCoordinates(null)}
        testID="remove-location-button"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
});
