import { omit } from "es-toolkit/object/omit";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { PlacementPickerSheet } from "@/components/publications/placement-picker-sheet";
import { PlacementTitles } from "@/components/publications/placement-titles";
import { PUBLICATION_ICONS } from "@/components/publications/publication-icons";
import { RuledList } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { OTHER_PUBLICATION_IDS } from "@/constants/built-in-publications";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { usePublicationCatalog, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Placements } from "@/schemas/primitives";
import { PLACEMENT_KINDS } from "@/schemas/publication";
import { createCountSchema } from "@/utils/day-editor/day-form";
import { countPlacementsOfKind, filterPlacementsByKind, setPlacementKindCount } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";

import { CounterRow } from "./counter-row";
import type { DayForm } from "./use-day-editor";

/** One counter for each kind of placement, with the titles that make up its count. */
export function PlacementCounters({
  form,
  visitPlacements,
}: {
  form: DayForm;
  visitPlacements: Placements;
}): ReactElement {
  const { t } = useTranslator();
  const { recordStore } = useServiceContext();
  const catalog = usePublicationCatalog();
  const openSheet = useOpenSheet();
  const countSchema = createCountSchema(t);
  const [counts, titledPlacements] = useWatch({ control: form.control, name: ["counts", "placements"] });

  const placements = PLACEMENT_KINDS.reduce((updated, kind) => {
    const count = countSchema.safeParse(counts[kind]);
    return count.success ? setPlacementKindCount(updated, kind, count.data, catalog) : updated;
  }, titledPlacements);

  function applyPickedPlacements(picked: Placements): void {
    // The picker can add a publication, so the catalog of the render that opened it may be stale.
    const currentCatalog = getPublicationCatalog(recordStore.getState().publications);
    form.setValue("placements", picked, { shouldDirty: true });
    for (const kind of PLACEMENT_KINDS) {
      const countText = String(countPlacementsOfKind(picked, kind, currentCatalog));
      form.setValue(`counts.${kind}`, countText, { shouldDirty: true, shouldValidate: true });
    }
  }

  const openPicker = (): void =>
    openSheet(
      <PlacementPickerSheet kinds={PLACEMENT_KINDS} initialPlacements={placements} onChange={applyPickedPlacements} />,
    );

  return (
    <>
      <SectionHeader
        title={t("figures.name.placements")}
        action={{ label: t("dayEditor.chooseTitles"), onPress: openPicker, testID: "choose-titles-button" }}
        isInsideCard
      />
      <RuledList>
        {PLACEMENT_KINDS.map((kind) => {
          const namedPlacements = omit(filterPlacementsByKind(placements, kind, catalog), [
            OTHER_PUBLICATION_IDS[kind],
          ]);
          return (
            <CounterRow
              key={kind}
              form={form}
              name={kind}
              icon={PUBLICATION_ICONS[kind]}
              visitCount={countPlacementsOfKind(visitPlacements, kind, catalog)}
            >
              <PlacementTitles placements={namedPlacements} catalog={catalog} style={styles.titles} />
            </CounterRow>
          );
        })}
      </RuledList>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { paddingLeft: 34, paddingBottom: SPACING.sm },
});
