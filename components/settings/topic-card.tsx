import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";

export function TopicCard({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactElement {
  return (
    <Card accessible tabIndex={0} style={styles.card}>
      <Row gap="md">
        <Icon name={icon} color="accent" />
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
      </Row>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
