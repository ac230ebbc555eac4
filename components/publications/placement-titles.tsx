import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { useTranslator } from "@/hooks/use-translator";
import type { Placements } from "@/schemas/primitives";
import type { PublicationCatalog } from "@/utils/publication-catalog";
import { describePlacements } from "@/utils/publication-text";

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
        <Row key={publication.id} gap="xs">
          <Icon name={PUBLICATION_ICONS[publication.kind]} size={15} color="accent" />
          <AppText variant="secondary" weight="semibold" color="accent">
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
