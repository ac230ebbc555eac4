import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { BackHeader } from "@/components/ui/screen-headers";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";

interface ImportFrameProps {
  footer?: ReactNode;
  testID: string;
}

/** The frame of each step of an import. */
export function ImportFrame({ footer, testID, children }: PropsWithChildren<ImportFrameProps>): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen
      header={<BackHeader title={t("transfer.title")} />}
      footer={footer && <ScreenFooter>{footer}</ScreenFooter>}
      testID={testID}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

/** The spinner is drawn natively, so it also turns while a step blocks JavaScript. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Column gap="md" testID="task-progress">
      <Row gap="md">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="rowTitle">{label}</AppText>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

export function ImportProgress({ stage, fraction }: { stage: "reading" | "checking"; fraction: number }): ReactElement {
  const { t } = useTranslator();
  return (
    <ImportFrame testID="import-progress">
      <Card>
        <TaskProgress label={t(`transfer.stage.${stage}`)} fraction={fraction} />
      </Card>
    </ImportFrame>
  );
}
