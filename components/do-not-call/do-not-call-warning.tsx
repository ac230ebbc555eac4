import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useConfirm } from "@/components/ui/use-confirm";
import { useRecords, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Records } from "@/schemas/records";
import type { Translator } from "@/utils/common/translator";
import { findDoNotCallDoor, type CallLocation } from "@/utils/territories/do-not-call";

/** Returns an empty string when no location is a do-not-call. */
function describeDoNotCalls(
  { t, formatDate }: Translator,
  records: Records,
  locations: readonly CallLocation[],
): string {
  const lines = locations.flatMap((location) => {
    const door = findDoNotCallDoor(records, location);
    if (!door?.doNotCallDate) return [];
    const date = formatDate(door.doNotCallDate, "shortDateYear");
    return t("territories.warning.message", { address: location.address || door.label, date });
  });
  return lines.join("\n");
}

/** Renders nothing unless one of `locations` is a do-not-call. */
export function DoNotCallBanner({ locations }: { locations: readonly CallLocation[] }): ReactElement | null {
  const translator = useTranslator();
  const message = useRecords((records) => describeDoNotCalls(translator, records, locations));
  if (message === "") return null;
  return (
    <Banner
      tone="error"
      icon="cancel"
      title={translator.t("territories.warning.title")}
      message={message}
      testID="do-not-call-warning"
    />
  );
}

/** Returns a function that resolves to true at once, or asks first when one of `locations` is a do-not-call. */
export function useConfirmDoNotCall(
  action: "save" | "route",
): (locations: readonly CallLocation[]) => Promise<boolean> {
  const translator = useTranslator();
  const { t } = translator;
  const { recordStore } = useServiceContext();
  const confirm = useConfirm();
  return async (locations) => {
    const message = describeDoNotCalls(translator, recordStore.getState(), locations);
    if (message === "") return true;
    return confirm({
      title: t("territories.warning.title"),
      message,
      confirmLabel: t(`territories.warning.${action}`),
    });
  };
}
