import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { StepperRow } from "@/components/ui/stepper-row";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Placements } from "@/schemas/primitives";
import type { Publication } from "@/schemas/publication";
import { setPlacementCount } from "@/utils/publications/placements";
import { getPublicationTitle } from "@/utils/publications/publication-text";

import { PUBLICATION_ICONS } from "./publication-icons";

interface PlacementRowProps {
  publication: Publication;
  placements: Placements;
  subtitle?: string;
  onChange: (placements: Placements) => void;
}

/** A publication with its count in `placements`. At 0, a tap anywhere on the row adds one. */
export function PlacementRow({ publication, placements, subtitle, onChange }: PlacementRowProps): ReactElement {
  const title = getPublicationTitle(useTranslator(), publication);
  const { isNarrow } = useWidthClass();
  const count = placements[publication.id] ?? 0;
  const setCount = (nextCount: number): void => onChange(setPlacementCount(placements, publication.id, nextCount));
  const rowProps = {
    title,
    subtitle,
    icon: isNarrow ? undefined : PUBLICATION_ICONS[publication.kind],
    testID: `placement-${publication.id}`,
  };
  return count === 0 ? (
    <ListRow {...rowProps} iconColor="textSecondary" trailingIcon="plus" isRepeatable onPress={() => setCount(1)} />
  ) : (
    <StepperRow {...rowProps} label={title} count={count} onChange={setCount} />
  );
}
