import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state";
import { createThemedStyles } from "@/hooks/use-theme";

import { ErrorLogButton } from "./error-log-button";

/** An error page for use where no navigator is mounted. */
export function FullScreenMessage({
  children,
  ...emptyStateProps
}: PropsWithChildren<Omit<EmptyStateProps, "illustration">>): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustration="warning" {...emptyStateProps} />
        {children}
        <ErrorLogButton />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center" },
}));
