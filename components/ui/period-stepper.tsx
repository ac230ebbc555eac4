import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useTranslator } from "@/hooks/use-translator";
import type { ReportPeriod } from "@/types/report-period";
import { preventLineBreaks } from "@/utils/common/formatter";
import { shiftPeriod } from "@/utils/common/report-period";
import { describePeriod } from "@/utils/reports/report-text";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { Row } from "./layout";

const MONTH_YEAR_PATTERN = /\S+ \d{4}/g;

interface PeriodStepperProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
  /** The prefix of the `-previous`, `-label` and `-next` test ids. */
  testID: string;
}

/** The name of a period between a previous and a next button. `children` are rendered after the name. */
export function PeriodStepper({
  period,
  onChange,
  testID,
  children,
}: PropsWithChildren<PeriodStepperProps>): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const name = describePeriod(translator, period);
  return (
    <Row style={styles.stepper}>
      <IconButton
        label={t(`reports.previous.${period.unit}`)}
        icon="chevron-left"
        onPress={() => onChange(shiftPeriod(period, -1))}
        isRepeatable
        testID={`${testID}-previous`}
      />
      <Row isFlexible style={styles.center}>
        <AppText role="heading" aria-live="polite" variant="rowTitle" align="center" testID={`${testID}-label`}>
          {period.unit === "year" ? name.replace(MONTH_YEAR_PATTERN, preventLineBreaks) : name}
        </AppText>
        <View style={styles.action}>{children}</View>
      </Row>
      <IconButton
        label={t(`reports.next.${period.unit}`)}
        icon="chevron-right"
        onPress={() => onChange(shiftPeriod(period, 1))}
        isRepeatable
        testID={`${testID}-next`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons keep their position when the name wraps.
  stepper: { alignItems: "flex-start" },
  action: { alignSelf: "flex-start" },
  center: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
