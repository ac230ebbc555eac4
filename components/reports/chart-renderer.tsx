import type { ReactElement } from "react";
import type { BarChartRenderer } from "react-native-chart-kit/v2";
import { Circle, Defs, G, Line, Path, Rect, Svg, Text, type RectProps, type TextProps } from "react-native-svg";

function VisibleRect(props: RectProps): ReactElement | null {
  return props.fill === "transparent" ? null : <Rect {...props} />;
}

function VisibleText(props: TextProps): ReactElement | null {
  return props.children === "" ? null : <Text {...props} />;
}

/** Omits transparent rectangles and empty labels, which would be most of a chart's native views. */
export const CHART_RENDERER: BarChartRenderer = {
  Surface: Svg,
  Group: G,
  Rect: VisibleRect,
  Text: VisibleText,
  Circle,
  Defs,
  Line,
  Path,
};
