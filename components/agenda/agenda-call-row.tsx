import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallAvatar } from "@/components/call-summary/call-avatar";
import { CallActionsSheet } from "@/components/calls/call-actions-sheet";
import { AppText } from "@/components/ui/app-text";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING, type ColorName } from "@/constants/theme";
import { useOpenSheet } from "@/hooks/use-overlays";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";
import type { Call } from "@/schemas/call";
import { getCallTitle } from "@/utils/calls/call-text";

interface AgendaCallRowProps {
  call: Call;
  subtitle: string;
  subtitleColor?: ColorName;
  testID: string;
}

/** A call in the agenda. `children` are its buttons: beside the name or, with large text, below it. */
export function AgendaCallRow({
  call,
  subtitle,
  subtitleColor = "textSecondary",
  testID,
  children,
}: PropsWithChildren<AgendaCallRowProps>): ReactElement {
  const translator = useTranslator();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { isNarrow, isLargeText } = useWidthClass();
  const title = getCallTitle(translator, call);
  const maxLineCount = isNarrow ? 2 : 1;

  return (
    <View testID={testID} style={!isLargeText && styles.row}>
      <Touchable
        label={[title, subtitle, translator.t(`calls.group.${call.priority}`)].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("CallDetail", { callId: call.id })}
        onLongPress={() => openSheet(<CallActionsSheet call={call} />)}
        testID="day-call-row"
        style={[styles.person, !isLargeText && styles.flexible]}
      >
        {!isNarrow && <CallAvatar call={call} />}
        <Column isFlexible>
          <AppText weight="semibold" numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {subtitle !== "" && (
            <AppText variant="secondary" color={subtitleColor} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Column>
      </Touchable>
      {children ? (
        <Row gap="xs" isWrapping={isLargeText} style={isLargeText && styles.stackedActions}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  person: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: 50, paddingVertical: SPACING.xs },
  flexible: { flex: 1 },
  stackedActions: { justifyContent: "flex-end", paddingBottom: SPACING.sm },
});
