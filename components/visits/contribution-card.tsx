import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { usePublicationCatalog } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Visit } from "@/schemas/visit";
import { describeFigures } from "@/utils/day-editor/day-text";
import {
  canCountAsReturnVisit,
  getContributionFields,
  isContributionChanged,
  type VisitInput,
} from "@/utils/visits/visit-contribution";

import type { VisitEditor } from "./use-visit-editor";

/** The "Count as return visit" switch, and what the visit adds to its day. */
export function ContributionCard({ editor, visit }: { editor: VisitEditor; visit: Visit | undefined }): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const catalog = usePublicationCatalog();
  const [date, outcome, placements, countAsReturnVisit] = useWatch({
    control: editor.form.control,
    name: ["date", "outcome", "placements", "countAsReturnVisit"],
  });

  const input: VisitInput = { date, outcome, placements, countAsReturnVisit, notes: "" };
  const contribution = isContributionChanged(input, visit)
    ? getContributionFields(input, catalog, visit).contribution
    : visit?.contribution;
  const emptyText = visit?.isImported ? t("visits.receivedHint") : t("visits.addsNothing");

  return (
    <ListCard>
      {canCountAsReturnVisit(outcome) && !visit?.isImported && (
        <SwitchRow
          icon="account-check-outline"
          title={t("visits.countAsReturnVisit")}
          isOn={countAsReturnVisit}
          onChange={editor.setCountAsReturnVisit}
          testID="count-visit-switch"
        />
      )}
      <ListRow
        icon="calendar-plus-outline"
        iconColor="textSecondary"
        title={t("visits.addsTo", { date: formatDate(date, "shortDate") })}
        subtitle={contribution ? describeFigures(translator, contribution).join(" · ") : emptyText}
        testID="visit-contribution"
      />
    </ListCard>
  );
}
