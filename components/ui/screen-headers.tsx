import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";

import { AppText } from "./app-text";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { Row } from "./layout";

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row isJustified isWrapping style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <Row gap="xs" style={styles.tabActions}>
        {children}
      </Row>
    </Row>
  );
}

function CenteredHeader({
  leading,
  title,
  trailing,
}: {
  leading: ReactNode;
  title?: string;
  trailing: ReactNode;
}): ReactElement {
  return (
    <Row isWrapping isJustified style={styles.header}>
      <Row style={styles.side}>{leading}</Row>
      {title !== undefined && (
        <AppText role="heading" variant="rowTitle" align="center">
          {title}
        </AppText>
      )}
      <Row style={[styles.side, styles.trailingSide]}>{trailing}</Row>
    </Row>
  );
}

/** The header of a pushed screen. `children` are its actions. */
export function BackHeader({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const backButton = (
    <IconButton label={t("common.back")} icon="chevron-left" onPress={() => navigation.goBack()} testID="back-button" />
  );
  return (
    <CenteredHeader
      leading={backButton}
      title={title}
      trailing={children ?? <View style={styles.backButtonSpacer} />}
    />
  );
}

/** The header of a form. It stays above the keyboard, so Save is always reachable. */
export function EditorHeader({ title, onSave }: { title: string; onSave: () => void }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();

  function handleSave(): void {
    // The screen stays mounted during its exit transition, when a second tap would save twice.
    if (navigation.isFocused()) onSave();
  }

  return (
    <CenteredHeader
      leading={
        <Button label={t("common.cancel")} variant="text" onPress={() => navigation.goBack()} testID="cancel-button" />
      }
      title={title}
      trailing={<Button label={t("common.save")} onPress={handleSave} testID="save-button" />}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  tabHeader: { paddingLeft: SPACING.lg },
  tabActions: { marginLeft: "auto" },
  side: { flexGrow: 1, minWidth: 64 },
  backButtonSpacer: { width: MIN_TOUCH_SIZE },
  trailingSide: { justifyContent: "flex-end" },
});
