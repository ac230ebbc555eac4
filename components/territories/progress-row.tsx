import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { DoorProgress } from "@/utils/territories/door-status";
import { describeProgress } from "@/utils/territories/territory-text";

import { DoorProgressBar } from "./door-progress-bar";

interface ProgressRowProps {
  title: string;
  icon: IconName;
  progress: DoorProgress;
  detail?: { text: string; isOverdue: boolean };
  onPress: () => void;
  testID: string;
}

/** A territory or a street in a list. */
export function ProgressRow({ title, icon, progress, detail, onPress, testID }: ProgressRowProps): ReactElement {
  const translator = useTranslator();
  const { notAtHomeCount } = progress;
  const summary = [
    describeProgress(translator, progress),
    ...(notAtHomeCount > 0 ? [translator.t("territories.notAtHomeCount", { count: notAtHomeCount })] : []),
  ].join(" · ");
  return (
    <Touchable
      label={[title, summary, detail?.text].filter(Boolean).join(", ")}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      <Icon name={icon} color="accent" />
      <Column isFlexible gap="xs">
        <Row gap="xs" isJustified isWrapping>
          <AppText variant="rowTitle">{title}</AppText>
          {detail && (
            <AppText variant="secondary" color={detail.isOverdue ? "error" : "textSecondary"}>
              {detail.text}
            </AppText>
          )}
        </Row>
        <Column aria-hidden>
          <DoorProgressBar progress={progress} />
        </Column>
        <AppText variant="secondary" color="textSecondary">
          {summary}
        </AppText>
      </Column>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.md },
});
