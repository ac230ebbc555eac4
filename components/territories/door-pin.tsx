import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RADII } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { DoorStatus } from "@/utils/territories/door-status";

import { DOOR_APPEARANCES } from "./door-appearance";

export function DoorPin({
  label,
  status,
  isCurrent,
}: {
  label: string;
  status: DoorStatus;
  isCurrent: boolean;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background, icon } = DOOR_APPEARANCES[status];
  return (
    <View style={[styles.pin, { backgroundColor: colors[background] }, isCurrent && styles.current]}>
      {icon && <Icon name={icon} size={10} color={foreground} />}
      <AppText variant="caption" weight="bold" color={foreground} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

export function BuildingPin(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.building]}>
      <Icon name="office-building-outline" size={18} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pin: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minWidth: 24,
    maxWidth: "100%",
    height: 22,
    margin: "auto",
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.textTertiary,
    borderRadius: RADII.cell,
    boxShadow: shadows.card,
  },
  current: { borderWidth: 2.5, borderColor: colors.accent, height: 26 },
  building: { width: 30, height: 30, backgroundColor: colors.surface },
}));
