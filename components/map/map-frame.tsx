import { useState, type ReactElement } from "react";
import { View, type LayoutChangeEvent } from "react-native";

import { MAP_PALETTE } from "@/constants/map-palette";
import { createThemedStyles } from "@/hooks/use-theme";
import type { Size } from "@/types/adapters/map";

/** Fills its parent and renders its content once the size is known, because a camera depends on the size. */
export function MapFrame({ renderContent }: { renderContent: (size: Size) => ReactElement }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View onLayout={handleLayout} testID="map-frame" style={styles.frame}>
      {size && renderContent(size)}
    </View>
  );
}

const useStyles = createThemedStyles(({ name }) => ({
  frame: { flex: 1, overflow: "hidden", backgroundColor: MAP_PALETTE[name].land },
}));
