import { useStoredPinEditor } from "@/components/map/use-stored-pin-editor";
import { MS_PER_SECOND } from "@/constants/time";
import { useOpenSheet, useShowSnackbar } from "@/hooks/use-overlays";
import { useDevicePosition } from "@/hooks/use-position";
import { useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Pin } from "@/schemas/call";
import { placeAddress, replacePin, type SavedCall } from "@/services/call-pins";
import type { LocationResult } from "@/services/location";
import { getCallTitle } from "@/utils/calls/call-text";
import { convertPositionToPin, describeImprecision } from "@/utils/map/pins";

import { PinQuestionSheet } from "./pin-question-sheet";

/** The question must come while the user still has the call in mind. */
const LOOKUP_TIMEOUT_MS = 2 * MS_PER_SECOND;

interface UnconfirmedPin {
  savedCall: SavedCall;
  /** The pin that the call had before its address changed. */
  earlierPin: Pin | null;
  /** The pin of a chosen suggestion that matched only the street. */
  streetPin: Pin | null;
  canAsk: boolean;
  locateUser: () => Promise<LocationResult>;
}

interface PinCheck {
  /** Pins a saved call at its address. When look-up cannot place that, it asks whether the user is there. */
  checkPin: (unconfirmedPin: UnconfirmedPin) => Promise<void>;
  /** Pins a saved call at the position, and warns when that is missing or imprecise. Resolves to the pinned call. */
  applyPosition: (savedCall: SavedCall, result: LocationResult) => Promise<SavedCall | undefined>;
}

/** The steps that follow Save. They outlive the editor, because Save waits for neither the network nor the position. */
export function usePinCheck(): PinCheck {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const editPin = useStoredPinEditor();
  const { position } = useDevicePosition();

  async function applyPosition(savedCall: SavedCall, result: LocationResult): Promise<SavedCall | undefined> {
    const showWarning = (warning: string): void =>
      showSnackbar({ message: t("location.callWarning", { name: getCallTitle(translator, savedCall), warning }) });
    if (!result.ok) {
      showWarning(t(`location.failure.${result.reason}`));
      return undefined;
    }
    const change = await replacePin(context, savedCall, convertPositionToPin(result.position));
    if (!change.ok) return undefined;
    const warning = describeImprecision(translator, result.position);
    if (warning !== undefined) showWarning(warning);
    return change.call;
  }

  async function changePin(savedCall: SavedCall, pin: Pin | null, message: string): Promise<void> {
    const change = await replacePin(context, savedCall, pin);
    if (change.ok) showSnackbar({ message, undo: change.undo });
  }

  function askQuestion({ savedCall, earlierPin, streetPin, locateUser }: UnconfirmedPin): void {
    async function replaceEarlierPin(): Promise<void> {
      await changePin(savedCall, streetPin, t(streetPin ? "location.approximatePin" : "location.pinRemoved"));
    }
    openSheet(
      <PinQuestionSheet
        key={savedCall.id}
        address={savedCall.address}
        hasStreetPin={streetPin !== null}
        onYes={() => void locateUser().then((result) => applyPosition(savedCall, result))}
        onNo={earlierPin ? () => void replaceEarlierPin() : undefined}
        onKeepPin={earlierPin ? () => void replacePin(context, savedCall, earlierPin) : undefined}
        onOpenMap={() => editPin(savedCall)}
      />,
    );
  }

  async function checkPin(unconfirmedPin: UnconfirmedPin): Promise<void> {
    const { savedCall, earlierPin, canAsk } = unconfirmedPin;
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), LOOKUP_TIMEOUT_MS);
    const origin = position ?? earlierPin ?? undefined;
    const result = await placeAddress(context, savedCall.address, { origin, signal: controller.signal });
    clearTimeout(timeout);
    if (result.ok) {
      const { lat, lng, label } = result.place;
      await changePin(savedCall, { lat, lng, isApproximate: false }, t("location.pinnedAt", { address: label }));
    } else if (canAsk) {
      askQuestion(unconfirmedPin);
    }
  }

  return { checkPin, applyPosition };
}
