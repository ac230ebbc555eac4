import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ComponentProps, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { Column } from "./layout";
import { SubmissionShield } from "./press-shields";
import { Snackbar } from "./snackbar";

/** The height that a snackbar covers with one line of text at the default size. */
const SNACKBAR_INSET = 64;

/** The space kept between the focused field and the keyboard, for the field's error message. */
const KEYBOARD_INSET = 72;

/** Returns the padding of a screen's scrolling content. `paddingBottom` lets its end scroll above a snackbar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: SPACING.md, paddingBottom: SNACKBAR_INSET * useWindowDimensions().fontScale };
}

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
  testID?: string;
}

/** The frame of every screen: background, safe areas and the snackbar. */
export function Screen({
  header,
  footer,
  isFullBleed,
  testID,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: isFullBleed ? 0 : insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom },
      ]}
    >
      {header}
      <View style={styles.body}>
        {children}
        <Snackbar />
      </View>
      {footer}
      <SubmissionShield />
    </View>
  );
}

type ScreenScrollViewProps = Pick<ComponentProps<typeof KeyboardAwareScrollView>, "ref" | "onLayout" | "onScroll">;

/** A screen's scrolling column of cards. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  ...scrollViewProps
}: PropsWithChildren<ScreenScrollViewProps>): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={KEYBOARD_INSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <Column gap="md" style={contentPadding}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
