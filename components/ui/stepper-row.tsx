import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useWidthClass } from "@/hooks/use-width-class";

import { ListRow, type ListRowProps } from "./list-row";
import { Stepper } from "./stepper";

type StepperRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon"> & ComponentProps<typeof Stepper>;

/** A row with a `Stepper` beside its title or, with large text, below it. */
export function StepperRow({ title, subtitle, icon, ...stepperProps }: StepperRowProps): ReactElement {
  const { isLargeText } = useWidthClass();
  const stepper = <Stepper {...stepperProps} />;
  return (
    <View testID={stepperProps.testID}>
      <ListRow title={title} subtitle={subtitle} icon={icon}>
        {!isLargeText && stepper}
      </ListRow>
      {isLargeText && <View style={styles.stepperLine}>{stepper}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stepperLine: { alignItems: "flex-end" },
});
