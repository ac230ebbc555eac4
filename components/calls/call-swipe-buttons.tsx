import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/hooks/use-theme";

import { useCallActions, type CallAction } from "./use-call-actions";

/** The buttons that a swipe on a call's row reveals. Each calls `onClose` before its action. */
export function CallSwipeButtons({ callId, onClose }: { callId: string; onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const actions = useCallActions(callId);

  const renderButton = ({ title, icon, onPress, testID }: CallAction, backgroundColor: string): ReactElement => (
    <Touchable
      label={title}
      onPress={() => {
        onClose();
        return onPress();
      }}
      testID={testID}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color="onAccent" />
      <AppText
        variant="caption"
        weight="semibold"
        color="onAccent"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
      >
        {title}
      </AppText>
    </Touchable>
  );

  return (
    <>
      {renderButton(actions.visit, colors.accent)}
      {renderButton(actions.share, colors.neutral)}
      {renderButton(actions.delete, colors.error)}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, paddingHorizontal: 2 },
});
