import type { ComponentProps, ReactElement } from "react";

import { CallRow, type CallRowDetail } from "@/components/calls/call-row";
import { PaddedRow, SectionList } from "@/components/ui/section-list";
import { useDevicePosition } from "@/hooks/use-position";
import { useTranslator } from "@/hooks/use-translator";
import type { Call, Coordinates } from "@/schemas/call";
import { describeCallLocation } from "@/utils/calls/call-text";
import { calculateDistanceMeters, isPinned, type PinnedCall } from "@/utils/common/distance";
import type { Translator } from "@/utils/common/translator";

import { useStoredPinEditor } from "./use-stored-pin-editor";

function getRowDetail({ t, formatDistance }: Translator, call: Call, origin?: Coordinates): CallRowDetail | undefined {
  if (!isPinned(call)) return { text: t("map.pin.set"), color: "accent", weight: "semibold" };
  return origin && { text: formatDistance(calculateDistanceMeters(origin, call)) };
}

interface NearbyCallListProps extends Omit<ComponentProps<typeof SectionList<Call>>, "renderItem" | "isInSheet"> {
  onSelect: (call: PinnedCall) => void;
}

/** Calls with their distances. The row of a call without coordinates opens the pin sheet. */
export function NearbyCallList({ onSelect, ...listProps }: NearbyCallListProps): ReactElement {
  const translator = useTranslator();
  const { position } = useDevicePosition();
  const editPin = useStoredPinEditor();

  const renderCall = (call: Call): ReactElement => (
    <PaddedRow>
      <CallRow
        call={call}
        subtitle={describeCallLocation(translator, call)}
        detail={getRowDetail(translator, call, position)}
        onPress={() => (isPinned(call) ? onSelect(call) : editPin(call))}
        testID={isPinned(call) ? "map-call-row" : "unpinned-call-row"}
      />
    </PaddedRow>
  );

  return <SectionList {...listProps} isInSheet renderItem={renderCall} />;
}
