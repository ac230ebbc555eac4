import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";

import { AppText } from "./app-text";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { Column, Row } from "./layout";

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

function HeaderTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="rowTitle" align="center">
      {title}
    </AppText>
  );
}

/** The header of a pushed screen. `children` are its actions. */
export function BackHeader({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        label={t("common.back")}
        icon="chevron-left"
        onPress={() => navigation.goBack()}
        testID="back-button"
      />
      <Column isFlexible>{title !== undefined && <HeaderTitle title={title} />}</Column>
      <Row style={styles.backActions}>{children}</Row>
    </Row>
  );
}

/** The header of a form. It stays above the keyboard, so Save is always reachable. Large text puts the title below. */
export function EditorHeader({ title, onSave }: { title: string; onSave: PressAction }): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { isLargeText } = useWidthClass();
  return (
    <Row gap="xs" isWrapping={isLargeText} style={styles.header}>
      <Row style={styles.side}>
        <Button
          label={t("common.cancel")}
          variant="text"
          icon={isLargeText ? "close" : undefined}
          isLabelHidden={isLargeText}
          onPress={() => navigation.goBack()}
          testID="cancel-button"
        />
      </Row>
      {!isLargeText && <HeaderTitle title={title} />}
      <Row style={[styles.side, styles.trailingSide]}>
        <Button label={t("common.save")} onPress={onSave} testID="save-button" />
      </Row>
      {isLargeText && (
        <Column style={styles.titleLine}>
          <HeaderTitle title={title} />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  tabHeader: { paddingLeft: SPACING.lg },
  tabActions: { marginLeft: "auto" },
  side: { flexGrow: 1 },
  backActions: { minWidth: MIN_TOUCH_SIZE },
  titleLine: { width: "100%" },
  trailingSide: { justifyContent: "flex-end" },
});
