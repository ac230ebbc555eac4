import type { ReactElement } from "react";
import { View } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";

import { LOGO_PATHS, LOGO_SIZE } from "@/constants/logo";
import { THEMES } from "@/constants/theme";

const MARGIN = 16;
const TILE_SIZE = LOGO_SIZE + 2 * MARGIN;

/** The app's icon, which has the same colours in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = THEMES.light.colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${TILE_SIZE} ${TILE_SIZE}`}>
        <Rect x={-MARGIN} y={-MARGIN} width={TILE_SIZE} height={TILE_SIZE} rx={30} fill={accent} />
        {LOGO_PATHS.map((pathData) => (
          <Path key={pathData} d={pathData} fill={onAccent} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}
