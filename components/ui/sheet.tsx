import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/constants/theme";
import { useCloseSheet, useSheetEntry } from "@/hooks/use-overlays";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";
import { SheetHandle } from "./sheet-handle";
import { SheetScrollView } from "./sheet-scroll-view";
import { Touchable } from "./touchable";
import { useSheetAnimation } from "./use-sheet-animation";

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Buttons that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for content that has its own virtualized list. */
  hasOwnList?: boolean;
  /** Replaces closing as the response to the close button, the backdrop, a drag down and Android's back button. */
  onDismiss?: () => void;
  testID?: string;
}

/** The frame of a modal bottom sheet. Render it in an element passed to `useOpenSheet`. */
export function Sheet({
  title,
  subtitle,
  footer,
  hasOwnList,
  onDismiss,
  testID,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslator();
  const { isClosing } = useSheetEntry();
  const closeSheet = useCloseSheet();
  const dismissSheet = onDismiss ?? closeSheet;
  const { scrimStyle, panelStyle, dragGesture } = useSheetAnimation(dismissSheet);

  const handleBackPress = useEffectEvent(() => {
    if (!isClosing) dismissSheet();
    return !isClosing;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Touchable
          label={t("common.close")}
          aria-hidden
          tabIndex={-1}
          onPress={dismissSheet}
          isDismissal
          testID="sheet-backdrop"
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.viewport, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={dismissSheet}
          testID={testID}
          style={[
            styles.panel,
            hasOwnList && styles.fullHeight,
            { paddingBottom: insets.bottom + SPACING.md },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHandle />
              <Row style={styles.header}>
                <Column isFlexible style={styles.titles}>
                  <AppText role="heading" variant="subheading">
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="secondary" color="textSecondary">
                      {subtitle}
                    </AppText>
                  ) : null}
                </Column>
                <IconButton
                  label={t("common.close")}
                  icon="close"
                  color="textSecondary"
                  onPress={dismissSheet}
                  isDismissal
                  testID="sheet-close"
                />
              </Row>
            </View>
          </GestureDetector>
          {hasOwnList ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <SheetScrollView style={styles.content}>{children}</SheetScrollView>
          )}
          {footer ? (
            // Yoga resolves a button's percentage `minWidth` against the row's parent, so the row has no padding.
            <View style={styles.footer}>
              <Row gap="sm" isWrapping>
                {footer}
              </Row>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  viewport: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  titles: { paddingVertical: 6 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
}));
