import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { SectionList } from "@/components/ui/section-list";
import { Sheet } from "@/components/ui/sheet";
import { SPACING } from "@/constants/theme";
import { useSearchedCalls } from "@/hooks/use-calls";
import { useCloseSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import type { Call } from "@/schemas/call";
import { describeCallLocation } from "@/utils/calls/call-text";

import { CallRow } from "./call-row";

interface CallPickerSheetProps {
  excludedCallIds: readonly string[];
  onPick: (callId: string) => void;
}

export function CallPickerSheet({ excludedCallIds, onPick }: CallPickerSheetProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const closeSheet = useCloseSheet();

  const [query, setQuery] = useState("");
  const searchedCalls = useSearchedCalls(useDeferredValue(query), "name");

  const calls = searchedCalls.filter(({ id }) => !excludedCallIds.includes(id));
  const sections = [{ key: "calls", title: "", items: calls }];

  function handlePick(call: Call): void {
    closeSheet();
    onPick(call.id);
  }

  return (
    <Sheet title={t("calls.link")} subtitle={t("calls.linkHint")} hasOwnList>
      <SearchField label={t("common.search")} query={query} onChange={setQuery} testID="call-picker-search" />
      <SectionList
        isInSheet
        sections={sections}
        scrollResetKey={query}
        renderItem={(call) => (
          <CallRow
            call={call}
            subtitle={describeCallLocation(translator, call)}
            onPress={() => handlePick(call)}
            testID="call-picker-row"
            style={styles.row}
          />
        )}
        ListEmptyComponent={
          query === "" ? (
            <EmptyState
              illustration="door"
              message={t("calls.nothingToLink")}
              action={{ label: t("common.close"), variant: "tonal", onPress: closeSheet }}
            />
          ) : (
            <EmptyState
              illustration="search"
              message={t("calls.noMatch")}
              action={{ label: t("calls.showAll"), variant: "tonal", onPress: () => setQuery("") }}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
