import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconText } from "@/components/ui/icon-text";
import { Column } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { usePublicationCatalog } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Schedule } from "@/schemas/appointment";
import type { Visit } from "@/schemas/visit";
import { describeSlot } from "@/utils/appointments/appointment-text";
import { getStoredOccurrence } from "@/utils/appointments/occurrences";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { describeFigures } from "@/utils/day-editor/day-text";
import { getContributionFields, isContributionChanged, type VisitInput } from "@/utils/visits/visit-contribution";

interface VisitSummaryProps {
  input: VisitInput;
  storedVisit: Visit | undefined;
  /** The call's schedule once `input` is saved. */
  schedule: Schedule;
}

/** What the visit adds to its day, and when the call is visited next. */
export function VisitSummary({ input, storedVisit, schedule }: VisitSummaryProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const today = useToday();
  const catalog = usePublicationCatalog();

  const { contribution } =
    storedVisit && !isContributionChanged(input, storedVisit)
      ? storedVisit
      : getContributionFields(input, catalog, storedVisit);
  const emptyText = storedVisit?.isImported ? t("visits.receivedHint") : t("visits.addsNothing");
  const occurrence = getStoredOccurrence(schedule);

  return (
    <Column style={styles.lines}>
      <IconText icon="calendar-plus-outline" variant="secondary" testID="visit-contribution">
        {t("visits.addsTo", { date: formatDate(input.date, "shortDate") })}{" "}
        <AppText variant="secondary" weight="semibold">
          {contribution ? describeFigures(translator, contribution).join(" · ") : emptyText}
        </AppText>
      </IconText>
      <IconText icon="calendar-arrow-right" variant="secondary" testID="visit-next">
        {t("visits.nextVisitIs")}{" "}
        <AppText variant="secondary" weight="semibold">
          {occurrence ? capitalizeFirstLetter(describeSlot(translator, occurrence, today)) : t("visits.notPlanned")}
        </AppText>
      </IconText>
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2, paddingVertical: SPACING.sm },
});
