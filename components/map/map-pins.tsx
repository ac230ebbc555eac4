import type { ReactElement } from "react";
import { View } from "react-native";

import { getPriorityColor } from "@/components/call-summary/priority";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADII, THEMES, type ColorName } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { Call, Priority } from "@/schemas/call";
import type { Size } from "@/types/adapters/map";
import { getInitials } from "@/utils/calls/call-text";

const PIN_DIAMETERS: Record<Priority, number> = { high: 36, medium: 32, low: 28 };
const SELECTED_PIN_DIAMETER = 46;

export const PIN_SIZE: Size = { width: 48, height: 50 };
export const SELECTED_PIN_SIZE: Size = { width: 58, height: 62 };

export type PinSubject = Pick<Call, "name" | "priority" | "isPinApproximate">;

function PinText({
  text,
  color,
  isLarge,
}: {
  text: string | number;
  color: ColorName;
  isLarge?: boolean;
}): ReactElement {
  return (
    <AppText variant={isLarge ? "body" : "caption"} weight="bold" color={color} allowFontScaling={false}>
      {text}
    </AppText>
  );
}

/**
 * A teardrop whose tip is at the bottom centre of its parent. Priorities differ in more than colour:
 * high is largest and has an exclamation mark, and low is smallest and outlined.
 * An approximate pin has a question mark.
 */
export function CallPin({ call, isSelected }: { call: PinSubject; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const diameter = isSelected ? SELECTED_PIN_DIAMETER : PIN_DIAMETERS[call.priority];
  const tipHeight = (diameter * (Math.SQRT2 - 1)) / 2;
  const priorityColor = getPriorityColor(call.priority);
  const [fillColor, strokeColor]: [ColorName, ColorName] =
    call.priority === "low" ? ["surface", priorityColor] : [priorityColor, "surface"];
  const initials = getInitials(call.name);

  return (
    <View style={styles.pinFrame}>
      <View style={[styles.centered, { width: diameter, height: diameter, marginBottom: tipHeight }]}>
        <View
          style={[
            styles.teardrop,
            { backgroundColor: colors[fillColor], borderColor: colors[strokeColor] },
            { borderRadius: diameter / 2, borderBottomRightRadius: RADII.note },
          ]}
        />
        {initials === "" ? (
          <Icon name="home" size={diameter / 2} color={strokeColor} />
        ) : (
          <PinText text={initials} color={strokeColor} isLarge={isSelected} />
        )}
        {call.priority === "high" && (
          <View style={[styles.centered, styles.mark, styles.priorityMark]}>
            <Icon name="alert-circle" size={14} color={priorityColor} />
          </View>
        )}
        {call.isPinApproximate && (
          <View style={[styles.centered, styles.mark, styles.approximateMark]}>
            <Icon name="help-circle" size={14} color="textSecondary" />
          </View>
        )}
      </View>
    </View>
  );
}

export function ClusterPin({ callCount }: { callCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.centered, styles.fill]}>
      <View style={styles.halo} />
      <View style={[styles.centered, styles.disc, styles.cluster]}>
        <PinText text={callCount} color="onAccent" isLarge={callCount < 100} />
      </View>
    </View>
  );
}

/** The number of a route's stop. Stops outside the current leg are outlined. */
export function StopPin({ stopNumber, isInLeg }: { stopNumber: number; isInLeg: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.centered, styles.disc, styles.stop, !isInLeg && styles.outlinedStop]}>
      <PinText text={stopNumber} color={isInLeg ? "onAccent" : "accent"} />
    </View>
  );
}

export function PositionDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.centered, styles.fill]}>
      <View style={styles.halo} />
      <View style={[styles.disc, styles.dot]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  pinFrame: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  teardrop: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    boxShadow: shadows.note,
    transform: [{ rotate: "45deg" }],
  },
  priorityMark: { right: -5 },
  approximateMark: { left: -5 },
  mark: {
    position: "absolute",
    top: -4,
    width: 16,
    height: 16,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  halo: { position: "absolute", inset: 0, borderRadius: RADII.full, backgroundColor: colors.accent, opacity: 0.2 },
  disc: { borderWidth: 2, borderColor: colors.surface, borderRadius: RADII.full, backgroundColor: colors.accent },
  cluster: { minWidth: 34, height: 34, paddingHorizontal: 2 },
  stop: { minWidth: 26, height: 26, margin: "auto", paddingHorizontal: 3 },
  outlinedStop: { borderColor: colors.accent, backgroundColor: colors.surface },
  dot: { width: 18, height: 18, borderWidth: 3, borderColor: THEMES.light.colors.surface },
}));
