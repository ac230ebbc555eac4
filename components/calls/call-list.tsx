import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { SectionList } from "@/components/ui/section-list";
import { SPACING } from "@/constants/theme";
import { useSearchedCalls } from "@/hooks/use-calls";
import type { FocusedPosition } from "@/hooks/use-position-on-focus";
import { useServiceContext, useSetting } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTranslator } from "@/hooks/use-translator";
import type { Call, Coordinates } from "@/schemas/call";
import { updateCallFilter } from "@/services/calls";
import { countCalls, EMPTY_CALL_FILTER, filterCalls } from "@/utils/calls/call-filter";
import { groupCalls, groupSearchResults } from "@/utils/calls/call-groups";

import { CallFilterBar } from "./call-filter-bar";
import { LocationBanner } from "./location-banner";
import { SwipeableCallRow, useExclusiveReveal } from "./swipeable-call-row";

interface CallListProps extends Pick<FocusedPosition, "failure" | "requestPosition"> {
  /** The position to sort by distance from. */
  origin: Coordinates | undefined;
  query: string;
  onQueryChange: (query: string) => void;
}

/** The filter chips and the calls that match them and `query`. */
export function CallList({ query, onQueryChange, origin, failure, requestPosition }: CallListProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const context = useServiceContext();
  const today = useToday();
  const [sortOrder] = useSetting("callSortOrder");
  const [filter] = useSetting("callFilter");

  const searchedCalls = useSearchedCalls(query, sortOrder, origin);
  const counts = countCalls(searchedCalls);
  const matchingCalls = filterCalls(searchedCalls, filter);
  const sections =
    query.trim() !== ""
      ? groupSearchResults(translator, matchingCalls, query)
      : groupCalls(translator, matchingCalls, { sortOrder, today, origin });

  const handleReveal = useExclusiveReveal();
  const renderCall = (call: Call): ReactElement => <SwipeableCallRow call={call} onReveal={handleReveal} />;

  function showAllCalls(): void {
    onQueryChange("");
    void updateCallFilter(context, () => EMPTY_CALL_FILTER);
  }

  return (
    <>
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
          searchedCalls.length === 0 && query.trim() === "" ? (
            <EmptyState illustration="door" message={t("calls.archive.allArchived")} />
          ) : (
            <EmptyState
              illustration="search"
              message={t("calls.noMatch")}
              action={{ label: t("calls.showAll"), onPress: showAllCalls }}
            />
          )
        }
        testID="call-list"
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.sm },
});
