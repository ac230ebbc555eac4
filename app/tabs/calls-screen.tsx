import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CallList } from "@/components/calls/call-list";
import { CallSearchBar } from "@/components/calls/call-search-bar";
import { useCallQuery } from "@/components/calls/use-call-query";
import { ImportCallButton } from "@/components/sharing/import-call-controls";
import { NewTerritoryButton, TerritoryList } from "@/components/territories/territory-list";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { IndexTabs } from "@/components/ui/index-tabs";
import { Column, Row } from "@/components/ui/layout";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useActiveCalls, useRetainedCalls } from "@/hooks/use-calls";
import { usePositionOnFocus } from "@/hooks/use-position-on-focus";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";
import type { CallSortOrder } from "@/schemas/call-list-view";
import type { TabScreenProps } from "@/types/navigation";

interface CallBrowserProps {
  callCount: number;
  query: string;
  onQueryChange: (query: string) => void;
}

function CallBrowser({ callCount, query, onQueryChange }: CallBrowserProps): ReactElement {
  const { position, failure, requestPosition } = usePositionOnFocus();
  const [sortOrder, setSortOrder] = useSetting("callSortOrder");
  const deferredQuery = useDeferredValue(query);

  function handleSortOrderChange(nextSortOrder: CallSortOrder): void {
    setSortOrder(nextSortOrder);
    if (nextSortOrder === "distance") requestPosition();
  }

  return (
    <>
      <CallSearchBar
        callCount={callCount}
        query={query}
        onQueryChange={onQueryChange}
        sortOrder={sortOrder}
        onSortOrderChange={handleSortOrderChange}
      />
      <CallList
        query={deferredQuery}
        onQueryChange={onQueryChange}
        origin={sortOrder === "distance" ? position : undefined}
        failure={failure}
        requestPosition={requestPosition}
      />
    </>
  );
}

export function CallsScreen({ navigation, route: { params } }: TabScreenProps<"Calls">): ReactElement {
  const { t } = useTranslator();
  const callCount = useActiveCalls().length;
  const hasCalls = useRetainedCalls().length > 0;
  const [query, setQuery] = useCallQuery(params);
  // New `params` ask for the list of calls, so a choice of tab lasts only as long as the `params` that it was made with.
  const [tabChoice, setTabChoice] = useState<{ tab: "calls" | "territories"; params: typeof params }>();
  const tab = tabChoice && tabChoice.params === params ? tabChoice.tab : "calls";
  const openNewCall = (): void => navigation.navigate("CallEditor");

  function renderContent(): ReactElement {
    if (tab === "territories") return <TerritoryList />;
    if (hasCalls) return <CallBrowser callCount={callCount} query={query} onQueryChange={setQuery} />;
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="door"
          message={t("calls.empty")}
          action={{ label: t("calls.newCall"), icon: "plus", onPress: openNewCall }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      testID="calls-screen"
      header={
        <Row gap="xs" style={styles.header}>
          <Column isFlexible>
            <IndexTabs
              options={[
                { value: "calls", title: t("common.tabs.calls") },
                { value: "territories", title: t("territories.title") },
              ]}
              selectedValue={tab}
              onSelect={(nextTab) => setTabChoice({ tab: nextTab, params })}
              testID="calls-tabs"
              tabTestIds={{ calls: "calls-list-tab", territories: "territories-tab" }}
            />
          </Column>
          <Row gap="xs" style={styles.actions}>
            {tab === "calls" ? (
              <>
                <ImportCallButton />
                <IconButton
                  label={t("calls.newCall")}
                  icon="plus"
                  variant="filled"
                  onPress={openNewCall}
                  testID="new-call-button"
                />
              </>
            ) : (
              <NewTerritoryButton />
            )}
          </Row>
        </Row>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: 6, paddingBottom: SPACING.sm },
  // The tabs keep their width with one action or two.
  actions: { minWidth: 2 * MIN_TOUCH_SIZE + SPACING.xs, justifyContent: "flex-end" },
});
