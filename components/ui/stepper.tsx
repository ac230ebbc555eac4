import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement, Ref } from "react";
import { useWindowDimensions, View, type TextInput } from "react-native";

import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useAdapters } from "@/hooks/use-adapters";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";
import { MAX_COUNT } from "@/schemas/limits";
import { normalizeTypedNumber } from "@/utils/common/typed-number";

import { AppText } from "./app-text";
import { AppTextInput } from "./app-text-input";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Touchable } from "./touchable";
import { useFieldFrame } from "./use-field-frame";

const DIGIT_WIDTH = 14;
const MAX_VISIBLE_DIGITS = 5;
const SCALE_TEXT_WIDTH = 50;

/** How a stepper moves and shows a value that is not a plain count. */
interface StepperScale {
  step: number;
  max: number;
  text: string;
  incrementLabel: string;
  decrementLabel: string;
}

interface StepperProps {
  /** The name of what is counted, for screen readers. */
  label: string;
  count: number;
  scale?: StepperScale;
  onChange: (count: number) => void;
  /** The prefix of the `-decrement`, `-input` and `-increment` test ids. */
  testID: string;
}

function StepButton({
  direction,
  label,
  count,
  scale,
  onChange,
  testID,
}: StepperProps & { direction: "increment" | "decrement" }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  const { haptics } = useAdapters();
  const isIncrement = direction === "increment";
  const { step, max } = scale ?? { step: 1, max: MAX_COUNT };

  function handlePress(): void {
    haptics.playFeedback("selection");
    const stepCount = isIncrement ? Math.floor(count / step) + 1 : Math.ceil(count / step) - 1;
    onChange(clamp(stepCount * step, 0, max));
  }

  return (
    <Touchable
      label={scale?.[`${direction}Label`] ?? t(`common.${direction}`, { name: label })}
      disabled={isIncrement ? count >= max : count <= 0}
      onPress={handlePress}
      isRepeatable
      testID={`${testID}-${direction}`}
      style={styles.target}
    >
      <View style={styles.circle}>
        <Icon name={isIncrement ? "plus" : "minus"} size={20} color="accent" />
      </View>
    </Touchable>
  );
}

/** A count in `[0, MAX_COUNT]`, or a value on `scale`, between a minus and a plus button. */
export function Stepper(props: StepperProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { count, scale, testID } = props;
  const isOff = scale !== undefined && count === 0;
  return (
    <Row>
      <StepButton {...props} direction="decrement" />
      <AppText
        aria-live="polite"
        variant={isOff ? "rowLabel" : "rowTitle"}
        color={isOff ? "textSecondary" : "text"}
        align="center"
        isTabular
        testID={`${testID}-value`}
        style={scale ? { minWidth: SCALE_TEXT_WIDTH * fontScale } : styles.count}
      >
        {scale?.text ?? count}
      </AppText>
      <StepButton {...props} direction="increment" />
    </Row>
  );
}

interface StepperFieldProps extends Pick<StepperProps, "label" | "testID"> {
  text: string;
  onChangeText: (text: string) => void;
  hasError: boolean;
  ref?: Ref<TextInput>;
}

/** A stepper whose count can also be typed. The form's schema validates `text`. */
export function StepperField({ label, text, onChangeText, hasError, testID, ref }: StepperFieldProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { frameStyle, isFocused, focusHandlers } = useFieldFrame(hasError);
  const count = Number.parseInt(normalizeTypedNumber(text), 10) || 0;
  const buttonProps: StepperProps = { label, count, testID, onChange: (nextCount) => onChangeText(String(nextCount)) };
  return (
    <Row style={styles.field}>
      <StepButton {...buttonProps} direction="decrement" />
      <AppTextInput
        ref={ref}
        label={label}
        value={text}
        onChangeText={onChangeText}
        variant={count === 0 ? "rowLabel" : "subheading"}
        color={count === 0 ? "textSecondary" : "text"}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        testID={`${testID}-input`}
        style={[
          (isFocused || hasError) && frameStyle,
          styles.input,
          { width: Math.max(MIN_TOUCH_SIZE, Math.min(text.length, MAX_VISIBLE_DIGITS) * DIGIT_WIDTH * fontScale) },
        ]}
        {...focusHandlers}
      />
      <StepButton {...buttonProps} direction="increment" />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  circle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: colors.accentTint1,
  },
  field: { marginLeft: "auto" },
  count: { minWidth: 28 },
  input: { minHeight: MIN_TOUCH_SIZE, textAlign: "center" },
}));
