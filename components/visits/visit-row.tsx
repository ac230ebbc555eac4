import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlacementTitles } from "@/components/publications/placement-titles";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { usePublicationCatalog } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Visit } from "@/schemas/visit";
import { countDaysBetween, getDayOfMonth, getYearKey } from "@/utils/common/local-date";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";
import { describePlacements } from "@/utils/publications/publication-text";
import { describeOutcome } from "@/utils/visits/visit-text";

/** Within this age, a month name identifies the year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

interface VisitRowProps {
  visit: Omit<Visit, "id" | "callId">;
  /** Defaults to the user's own library. */
  catalog?: PublicationCatalog;
  onPress?: () => void;
}

export function VisitRow({ visit, catalog, onPress }: VisitRowProps): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const today = useToday();
  const ownCatalog = usePublicationCatalog();
  const outcome = describeOutcome(translator, visit);

  const content = (
    <>
      <Column style={styles.date}>
        <AppText variant="heading" color="accent">
          {getDayOfMonth(visit.date)}
        </AppText>
        <AppText variant="overline" color="textSecondary">
          {formatDate(visit.date, "shortMonth")}
        </AppText>
        {countDaysBetween(visit.date, today) > MAX_DAYS_WITHOUT_YEAR && (
          <AppText variant="caption" color="textSecondary">
            {getYearKey(visit.date)}
          </AppText>
        )}
      </Column>
      <Column isFlexible gap="xs" style={styles.details}>
        <Row isJustified isWrapping>
          <AppText weight="semibold">{outcome}</AppText>
          {visit.isImported && <Badge label={t("visits.received")} tone="neutral" />}
        </Row>
        {visit.notes !== "" && <AppText color="textSecondary">{visit.notes}</AppText>}
        <PlacementTitles placements={visit.placements} catalog={catalog ?? ownCatalog} />
      </Column>
    </>
  );
  if (!onPress)
    return (
      <View testID="visit-row" style={styles.row}>
        {content}
      </View>
    );

  const placementTexts = describePlacements(translator, visit.placements, catalog ?? ownCatalog).map(
    ({ text }) => text,
  );
  return (
    <Touchable
      label={[formatDate(visit.date, "fullDate"), outcome, visit.notes, ...placementTexts].filter(Boolean).join(", ")}
      onPress={onPress}
      testID="visit-row"
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  date: { minWidth: 38, alignItems: "center" },
  details: { paddingTop: 3 },
});
