import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SearchField } from "@/components/ui/search-field";
import { PaddedRow, SectionList } from "@/components/ui/section-list";
import { Sheet } from "@/components/ui/sheet";
import { useCloseSheet, useOpenSheet } from "@/hooks/use-overlays";
import { usePublicationCatalog, useServiceContext } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { Placements } from "@/schemas/primitives";
import type { Publication, PublicationKind } from "@/schemas/publication";
import type { Visit } from "@/schemas/visit";
import { setPlacementCount } from "@/utils/publications/placements";
import {
  describeOwnership,
  groupPublications,
  isOtherPublication,
  searchPublications,
} from "@/utils/publications/publication-text";
import { listUsedPublicationIds } from "@/utils/publications/publication-usage";

import { NoPublicationMatch } from "./no-publication-match";
import { PlacementRow } from "./placement-row";
import { PublicationSheet } from "./publication-sheet";

const MAX_RECENT_COUNT = 4;

interface PlacementPickerSheetProps {
  kinds: readonly PublicationKind[];
  initialPlacements: Placements;
  /** The person's other visits. What they received there is marked. */
  earlierVisits?: readonly Visit[];
  /** Called on every change, so closing the sheet in any way keeps the selection. */
  onChange: (placements: Placements) => void;
}

export function PlacementPickerSheet({
  kinds,
  initialPlacements,
  earlierVisits = [],
  onChange,
}: PlacementPickerSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { recordStore } = useServiceContext();
  const catalog = usePublicationCatalog();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const [placements, setPlacements] = useState(initialPlacements);
  const [query, setQuery] = useState("");
  const [usedIds] = useState(() => listUsedPublicationIds(recordStore.getState()));

  // A search also finds hidden titles, which the user would otherwise be offered to add again.
  const offered = [...catalog.values()].filter(
    ({ id, kind, hidden }) =>
      kinds.includes(kind) && (!hidden || query !== "" || id in initialPlacements || id in placements),
  );
  const kindSections = groupPublications(translator, searchPublications(translator, offered, query));
  const recent = usedIds.flatMap((id) =>
    offered.filter((publication) => publication.id === id && !isOtherPublication(publication)),
  );
  const recentSection = {
    key: "recent",
    title: translator.t("publications.recent"),
    items: recent.slice(0, MAX_RECENT_COUNT),
  };
  const sections = query === "" ? [recentSection, ...kindSections] : kindSections;

  function updatePlacements(nextPlacements: Placements): void {
    setPlacements(nextPlacements);
    onChange(nextPlacements);
  }

  function selectNewPublication({ id, title }: Publication): void {
    updatePlacements(setPlacementCount(placements, id, 1));
    setQuery(title);
  }
  const openNewTitle = (): void =>
    openSheet(<PublicationSheet kinds={kinds} initialTitle={query} onSaved={selectNewPublication} />);

  function openLibrary(): void {
    closeSheet();
    navigation.navigate("PublicationLibrary");
  }

  return (
    <Sheet
      title={t("figures.name.placements")}
      hasOwnList
      testID="placement-picker"
      footer={
        <>
          <Button
            label={t("publications.newTitle")}
            icon="plus"
            variant="tonal"
            isFlexible
            onPress={openNewTitle}
            testID="picker-new-title"
          />
          <Button label={t("common.done")} isFlexible onPress={closeSheet} testID="picker-done" />
        </>
      }
    >
      <Row gap="sm">
        <Column isFlexible>
          <SearchField label={t("publications.search")} query={query} onChange={setQuery} testID="picker-search" />
        </Column>
        <IconButton
          label={t("publications.library")}
          icon="bookshelf"
          variant="tonal"
          onPress={openLibrary}
          testID="picker-library"
        />
      </Row>
      <SectionList
        isInSheet
        sections={sections}
        scrollResetKey={query}
        renderItem={(publication) => (
          <PaddedRow>
            <PlacementRow
              publication={publication}
              placements={placements}
              subtitle={
                publication.hidden
                  ? t("publications.hidden")
                  : describeOwnership(translator, publication, earlierVisits)
              }
              onChange={updatePlacements}
            />
          </PaddedRow>
        )}
        ListEmptyComponent={<NoPublicationMatch onAdd={openNewTitle} />}
      />
    </Sheet>
  );
}
