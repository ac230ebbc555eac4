import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CallSummaryPage } from "@/components/call-summary/call-summary-page";
import { DetailLine } from "@/components/call-summary/detail-line";
import { AppText } from "@/components/ui/app-text";
import { Divider } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionList } from "@/components/ui/section-list";
import { VisitRow } from "@/components/visits/visit-row";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { SharedCall } from "@/schemas/share-packet";
import { describeSlot } from "@/utils/appointments/appointment-text";
import { createPublicationCatalog } from "@/utils/publications/publication-catalog";
import { sortVisitsNewestFirst } from "@/utils/visits/visit-dates";

interface SharedCallPreviewProps {
  sharedCall: SharedCall;
  heading?: string;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
}

/** The content of a call file, as its sender and its recipient see it. `children` are rendered above it. */
export function SharedCallPreview({
  sharedCall: { call, visits, publications },
  heading,
  scrollResetKey,
  children,
}: PropsWithChildren<SharedCallPreviewProps>): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const catalog = createPublicationCatalog(publications);
  const items = sortVisitsNewestFirst(visits).map((visit, index) => ({ id: String(index), visit }));

  return (
    <SectionList
      sections={[{ key: "visits", title: `${t("visits.history")} · ${visits.length}`, items }]}
      renderItem={({ visit }) => <VisitRow visit={visit} catalog={catalog} />}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <Column>
            {heading !== undefined && <SectionHeader title={heading} />}
            <CallSummaryPage call={call}>
              {call.nextVisit !== undefined && (
                <>
                  <Divider />
                  <DetailLine icon="calendar-blank-outline">
                    {t("sharing.nextVisit", {
                      date: describeSlot(translator, { date: call.nextVisit, time: call.appointment?.time }, today),
                    })}
                  </DetailLine>
                  {call.appointment?.topic !== undefined && (
                    <DetailLine icon="message-text-outline">
                      {t("agenda.topicLine", { topic: call.appointment.topic })}
                    </DetailLine>
                  )}
                </>
              )}
            </CallSummaryPage>
          </Column>
        </Column>
      }
      ListEmptyComponent={
        <AppText color="textSecondary" align="center" style={styles.noVisits}>
          {t("sharing.noVisits")}
        </AppText>
      }
      testID="shared-call-preview"
    />
  );
}

const styles = StyleSheet.create({
  noVisits: { padding: SPACING.xl },
});
