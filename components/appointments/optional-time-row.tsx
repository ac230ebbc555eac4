import type { ReactElement } from "react";

import { TimeRow } from "@/components/ui/date-time-fields";
import { ListRow } from "@/components/ui/list-row";
import { useAdapters } from "@/hooks/use-adapters";
import { useTranslator } from "@/hooks/use-translator";
import type { Slot } from "@/schemas/appointment";
import type { LocalTime } from "@/schemas/primitives";
import { proposeVisitTime } from "@/utils/appointments/visit-time";

/** The time of `slot`, or a row that adds one. */
export function OptionalTimeRow({
  slot,
  onChange,
}: {
  slot: Slot;
  onChange: (time: LocalTime | undefined) => void;
}): ReactElement {
  const { t } = useTranslator();
  const { clock } = useAdapters();
  return slot.time === undefined ? (
    <ListRow
      icon="clock-outline"
      title={t("notes.addTime")}
      trailingIcon="plus"
      onPress={() => onChange(proposeVisitTime(slot.date, clock.getNow()))}
      testID="appointment-add-time"
    />
  ) : (
    <TimeRow
      label={t("notes.time")}
      time={slot.time}
      onChange={onChange}
      onClear={() => onChange(undefined)}
      testID="appointment-time"
    />
  );
}
