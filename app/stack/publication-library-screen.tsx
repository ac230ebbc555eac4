import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LibraryRow } from "@/components/publications/library-row";
import { NoPublicationMatch } from "@/components/publications/no-publication-match";
import { PublicationSheet } from "@/components/publications/publication-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { IndexTabs } from "@/components/ui/index-tabs";
import { Column } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { BackHeader } from "@/components/ui/screen-headers";
import { SearchField } from "@/components/ui/search-field";
import { SectionList } from "@/components/ui/section-list";
import { SPACING } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { usePublicationCatalog } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import { PUBLICATION_KINDS, type Publication, type PublicationKind } from "@/schemas/publication";
import {
  getKindHeading,
  groupPublications,
  isOtherPublication,
  searchPublications,
} from "@/utils/publications/publication-text";

const renderPublication = (publication: Publication): ReactElement => <LibraryRow publication={publication} />;

export function PublicationLibraryScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const catalog = usePublicationCatalog();
  const openSheet = useOpenSheet();
  const [query, setQuery] = useState("");
  const [selectedTab, setSelectedTab] = useState<PublicationKind | "all">("all");

  const publications = [...catalog.values()].filter(
    (publication) => !isOtherPublication(publication) && (selectedTab === "all" || publication.kind === selectedTab),
  );
  const sections = groupPublications(translator, searchPublications(translator, publications, query));

  function handleQueryChange(nextQuery: string): void {
    setQuery(nextQuery);
    setSelectedTab("all");
  }

  function revealPublication({ kind }: Publication): void {
    setQuery("");
    setSelectedTab(kind);
  }
  const openNewTitle = (): void =>
    openSheet(
      <PublicationSheet
        initialKind={selectedTab === "all" ? undefined : selectedTab}
        initialTitle={query}
        onSaved={revealPublication}
      />,
    );

  return (
    <Screen
      testID="library-screen"
      header={
        <BackHeader title={t("publications.library")}>
          <IconButton
            label={t("publications.newTitle")}
            icon="plus"
            variant="filled"
            onPress={openNewTitle}
            testID="new-publication-button"
          />
        </BackHeader>
      }
    >
      <Column gap="sm" style={styles.controls}>
        <SearchField
          label={t("publications.search")}
          query={query}
          onChange={handleQueryChange}
          isRaised
          testID="library-search"
        />
        <IndexTabs
          options={[
            { value: "all", title: t("publications.all") },
            ...PUBLICATION_KINDS.map((kind) => ({ value: kind, title: getKindHeading(translator, kind) })),
          ]}
          selectedValue={selectedTab}
          onSelect={setSelectedTab}
          testID="library-tab"
        />
      </Column>
      <SectionList
        sections={sections}
        renderItem={renderPublication}
        scrollResetKey={`${selectedTab}/${query}`}
        ListEmptyComponent={<NoPublicationMatch onAdd={openNewTitle} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md },
});
