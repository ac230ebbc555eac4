import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

/** The bar that marks the top of a sheet as draggable. */
export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
}));
