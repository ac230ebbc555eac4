import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Illustration, type IllustrationName } from "@/components/ui/illustration";
import { Column } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import type { Viewport } from "@/utils/map/map-camera";

const MIN_ILLUSTRATED_HEIGHT = 320;

interface MapPlaceholderProps {
  viewport: Viewport;
  illustration: IllustrationName;
  title: string;
  message: string;
  testID: string;
}

/** Explains, in the uncovered part of `viewport`, why no map is drawn. */
export function MapPlaceholder({
  viewport: { height, insets },
  illustration,
  title,
  message,
  testID,
  children,
}: PropsWithChildren<MapPlaceholderProps>): ReactElement {
  return (
    <ScrollView
      testID={testID}
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerStyle={styles.content}
    >
      {height - insets.top - insets.bottom >= MIN_ILLUSTRATED_HEIGHT && <Illustration name={illustration} />}
      <Column gap="xs">
        <AppText role="heading" variant="rowTitle" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
});
