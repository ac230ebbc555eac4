import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { RuledList } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { FieldLabel } from "@/components/ui/text-field";
import { useOpenSheet } from "@/hooks/use-overlays";
import { usePublicationCatalog } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Placements } from "@/schemas/primitives";
import { PUBLICATION_KINDS } from "@/schemas/publication";
import type { Visit } from "@/schemas/visit";
import { describePlacements } from "@/utils/publications/publication-text";

import { PlacementPickerSheet } from "./placement-picker-sheet";
import { PlacementRow } from "./placement-row";

interface PlacementsFieldProps {
  placements: Placements;
  earlierVisits?: readonly Visit[];
  onChange: (placements: Placements) => void;
}

/** The publications left or shown at a visit. */
export function PlacementsField({ placements, earlierVisits, onChange }: PlacementsFieldProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const catalog = usePublicationCatalog();
  const openSheet = useOpenSheet();
  const openPicker = (): void =>
    openSheet(
      <PlacementPickerSheet
        kinds={PUBLICATION_KINDS}
        initialPlacements={placements}
        earlierVisits={earlierVisits}
        onChange={onChange}
      />,
    );
  return (
    <Column gap="xs" testID="placements-field">
      <FieldLabel label={t("publications.leftOrShown")} />
      <RuledList>
        {describePlacements(translator, placements, catalog).map(({ publication }) => (
          <PlacementRow key={publication.id} publication={publication} placements={placements} onChange={onChange} />
        ))}
      </RuledList>
      <Button
        label={t("publications.addPlacement")}
        icon="plus"
        variant="tonal"
        onPress={openPicker}
        testID="add-placement-button"
      />
    </Column>
  );
}
