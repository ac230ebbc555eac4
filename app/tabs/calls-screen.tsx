import { useDeferredValue, type ReactElement } from "react";

import { CallList } from "@/components/calls/call-list";
import { CallSearchBar } from "@/components/calls/call-search-bar";
import { useCallQuery } from "@/components/calls/use-call-query";
import { ImportCallButton } from "@/components/sharing/import-call-controls";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-headers";
import { useActiveCalls } from "@/hooks/use-calls";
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
  const [query, setQuery] = useCallQuery(params);
  const openNewCall = (): void => navigation.navigate("CallEditor");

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
