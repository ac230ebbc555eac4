import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { useWidthClass } from "@/hooks/use-width-class";

import type { RoutePlanner } from "./use-route-planner";

/** Hands the current leg to the navigation app, and steps through the legs of a long route. */
export function RouteFooter({ planner }: { planner: RoutePlanner }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  const { isLargeText } = useWidthClass();
  const { legStops, legIndex, legCount, startLeg, skipLeg, reopenPreviousLeg, endRoute } = planner;
  const isFinished = legCount > 0 && legStops.length === 0;
  const hasSeveralLegs = legCount > 1 || isFinished;
  const isLastLeg = legIndex >= legCount - 1;
  const stopRange = { first: legStops[0]?.stopNumber, last: legStops.at(-1)?.stopNumber };
  const legLabel = t(legStops.length === 1 ? "route.startStop" : "route.startLeg", stopRange);

  return (
    <Column gap="xs" style={styles.footer}>
      <Row gap="sm">
        {hasSeveralLegs && (
          <IconButton
            label={t("route.previousLeg")}
            icon="chevron-left"
            isDisabled={legIndex === 0}
            onPress={reopenPreviousLeg}
            isRepeatable
            testID="previous-leg-button"
          />
        )}
        <Column isFlexible>
          {isFinished ? (
            <Button label={t("route.end")} icon="flag-checkered" onPress={endRoute} testID="finish-route-button" />
          ) : (
            <Button
              label={hasSeveralLegs ? legLabel : t("route.start")}
              icon={hasSeveralLegs ? undefined : "navigation-variant"}
              isDisabled={legCount === 0}
              onPress={startLeg}
              testID="start-route-button"
            />
          )}
        </Column>
        {hasSeveralLegs && (
          <IconButton
            label={t("route.nextLeg")}
            icon="chevron-right"
            isDisabled={isLastLeg}
            onPress={skipLeg}
            isRepeatable
            testID="next-leg-button"
          />
        )}
      </Row>
      {hasSeveralLegs && !isFinished && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t(isLastLeg || isLargeText ? "route.legPosition" : "route.legHint", { legNumber: legIndex + 1, legCount })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { padding: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
