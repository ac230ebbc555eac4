import { useCallback, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallFilterBar } from "@/components/calls/call-filter-bar";
import { CallSearchBar } from "@/components/calls/call-search-bar";
import { LocationBanner } from "@/components/calls/location-banner";
import { SwipeableCallRow, useExclusiveReveal } from "@/components/calls/swipeable-call-row";
import { ImportCallButton } from "@/components/sharing/import-call-controls";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-headers";
import { SectionList } from "@/components/ui/section-list";
import { SPACING } from "@/constants/theme";
import { useActiveCalls, useSearchedCalls } from "@/hooks/use-calls";
import { usePositionOnFocus } from "@/hooks/use-position-on-focus";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import type { CallSortOrder } from "@/schemas/call-list-view";
import { updateCallFilter } from "@/services/calls";
import type { TabScreenProps } from "@/types/navigation";
import { countCalls, EMPTY_CALL_FILTER, filterCalls } from "@/utils/call-filter";
import { groupCalls } from "@/utils/call-groups";
import { sortCalls } from "@/utils/call-sort";

interface CallBrowserProps {
  callCount: number;
  query: string;
  onQueryChange: (query: string) => void;
}

function CallBrowser({ callCount, query, onQueryChange }: CallBrowserProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const today = useToday();
  const { position, failure, requestPosition } = usePositionOnFocus();
  const [sortOrder, setSortOrder] = useSetting("callSortOrder");
  const [filter] = useSetting("callFilter");

  const searchedCalls = useSearchedCalls(query);
  const counts = useMemo(() => countCalls(searchedCalls), [searchedCalls]);
  const matchingCalls = useMemo(() => filterCalls(searchedCalls, filter), [searchedCalls, filter]);
  const origin = sortOrder === "distance" ? position : undefined;
  const sections = useMemo(
    () => groupCalls(translator, sortCalls(matchingCalls, sortOrder, origin), { sortOrder, today, origin }),
    [translator, matchingCalls, sortOrder, today, origin],
  );

  const handleReveal = useExclusiveReveal();
  const renderCall = useCallback(
    (call: Call) => <SwipeableCallRow call={call} onReveal={handleReveal} />,
    [handleReveal],
  );

  function handleSortOrderChange(nextSortOrder: CallSortOrder): void {
    setSortOrder(nextSortOrder);
    if (nextSortOrder === "distance") requestPosition();
  }

  function showAllCalls(): void {
    onQueryChange("");
    void updateCallFilter(context, () => EMPTY_CALL_FILTER);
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
      <CallFilterBar
        filter={filter}
        counts={counts}
        matchCount={matchingCalls.length}
        onChange={(update) => void updateCallFilter(context, update)}
      />
      <SectionList
        sections={sections}
        renderItem={renderCall}
        scrollResetKey={JSON.stringify([query, sortOrder, filter])}
        ListHeaderComponent={
          sortOrder === "distance" && failure ? (
            <View style={styles.banner}>
              <LocationBanner failure={failure} onRetry={requestPosition} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            message={t("calls.noMatch")}
            action={{ label: t("calls.showAll"), onPress: showAllCalls }}
          />
        }
        testID="call-list"
      />
    </>
  );
}

export function CallsScreen({ navigation }: TabScreenProps<"Calls">): ReactElement {
  const { t } = useTranslator();
  const callCount = useActiveCalls().length;
  const [query, setQuery] = useState("");

  function openNewCall(): void {
    // The query could hide the new call.
    setQuery("");
    navigation.navigate("CallEditor");
  }

  return (
    <Screen
      testID="calls-screen"
      header={
        <TabHeader title={t("common.tabs.calls")}>
          <ImportCallButton />
          <IconButton
            label={t("calls.newCall")}
            icon="plus"
            variant="filled"
            onPress={openNewCall}
            testID="new-call-button"
          />
        </TabHeader>
      }
    >
      {callCount > 0 ? (
        <CallBrowser callCount={callCount} query={query} onQueryChange={setQuery} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration="door"
            message={t("calls.empty")}
            action={{ label: t("calls.newCall"), icon: "plus", onPress: openNewCall }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.sm },
});
