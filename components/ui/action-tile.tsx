import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import type { PressAction } from "@/hooks/use-press";
import { createThemedStyles } from "@/hooks/use-theme";
import { useWidthClass } from "@/hooks/use-width-class";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const MIN_TILE_WIDTH = 72;

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: PressAction;
  testID?: string;
}

/** A tonal button with its icon above its label. The tiles on one line of a wrapping `Row` are equally wide. */
export function ActionTile({ label, icon, onPress, testID }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isLargeText } = useWidthClass();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.tile, isLargeText ? styles.fullWidthTile : { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} color="accent" />
      <AppText variant="secondary" weight="semibold" color="accent" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    maxWidth: "100%",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint1,
  },
  fullWidthTile: {
    flexBasis: "100%",
    flexDirection: "row",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
}));
