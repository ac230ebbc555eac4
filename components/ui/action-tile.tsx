import type { ReactElement } from "react";

import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  testID?: string;
}

/** A tonal button with its icon above its label. Up to three tiles share a line of a wrapping `Row`. */
export function ActionTile({ label, icon, onPress, testID }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} testID={testID} style={styles.tile}>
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
    minWidth: "26%",
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint1,
  },
}));
