import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";

export function DetailLine({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={17} />
      <AppText color="textSecondary">{children}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
});
