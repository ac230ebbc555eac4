import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { Illustration, type IllustrationName } from "./illustration";
import { Column } from "./layout";

export interface EmptyStateProps {
  illustration: IllustrationName;
  title?: string;
  message: string;
  action?: ButtonProps;
  testID?: string;
}

export function EmptyState({ illustration, title, message, action, testID }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" testID={testID} style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="sm">
        {title !== undefined && (
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
        )}
        <AppText variant="rowLabel" color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
});
