import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { IconText } from "@/components/ui/icon-text";
import { Column } from "@/components/ui/layout";
import { useTranslator } from "@/hooks/use-translator";
import type { Placements } from "@/schemas/primitives";
import type { PublicationCatalog } from "@/utils/publications/publication-catalog";
import { describePlacements } from "@/utils/publications/publication-text";

import { PUBLICATION_ICONS } from "./publication-icons";

interface PlacementTitlesProps extends Pick<ViewProps, "style"> {
  placements: Placements;
  catalog: PublicationCatalog;
}

/** One line for each publication in `placements`. Renders nothing when there are none. */
export function PlacementTitles({ placements, catalog, style }: PlacementTitlesProps): ReactElement | null {
  const descriptions = describePlacements(useTranslator(), placements, catalog);
  if (descriptions.length === 0) return null;
  return (
    <Column gap="xs" style={style}>
      {descriptions.map(({ publication, text }) => (
        <IconText
          key={publication.id}
          icon={PUBLICATION_ICONS[publication.kind]}
          variant="secondary"
          weight="semibold"
          color="accent"
        >
          {text}
        </IconText>
      ))}
    </Column>
  );
}
