import type { ReactElement } from "react";
import { View } from "react-native";
import { Circle, Ellipse, G, Path, Rect, Svg } from "react-native-svg";

import type { Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type DrawingProps = Pick<Theme, "colors">;

function DoorDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={56} y={22} width={52} height={84} rx={4} fill={colors.noteBackground} />
      <Path d="M56 24 L92 33 V113 L56 106 Z" fill={colors.surface} />
      <Path d="M65 44 L83 48 M65 55 L83 58 M65 66 L75 67.5" stroke={colors.accentTint3} />
      <Circle cx={84} cy={78} r={3} fill={colors.binderRing} stroke="none" />
      <Path d="M28 106 H56 M108 106 H136 M123 106 V88" />
      <Path
        d="M123 94 C123 84 128 80 135 80 C135 88 131 94 123 94 Z"
        fill={colors.successTint}
        stroke={colors.success}
      />
    </>
  );
}

function StreetDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M30 102 V62 L54 40 L78 62 V102 Z" fill={colors.surface} />
      <Rect x={86} y={34} width={44} height={68} rx={3} fill={colors.surface} />
      <Path d="M47 102 V76 H61 V102 Z" fill={colors.noteBackground} />
      <Path d="M102 102 V84 H114 V102 Z" fill={colors.accentTint2} />
      <Path d="M97 48 H103 M113 48 H119 M97 64 H103 M113 64 H119" stroke={colors.accentTint3} strokeWidth={5} />
      <Path d="M20 102 H140" />
    </>
  );
}

function PageDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={44} y={26} width={68} height={80} rx={7} fill={colors.surface} />
      <Path d="M57 52 H99 M57 66 H99 M57 80 H81" stroke={colors.accentTint3} />
      <Path d="M61 20 V31 M78 20 V31 M95 20 V31" stroke={colors.binderRing} strokeWidth={5} />
    </>
  );
}

function SearchDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <PageDrawing colors={colors} />
      <Circle cx={106} cy={86} r={17} fill={colors.accentTint2} />
      <Path d="M119 99 L132 112" strokeWidth={6} />
    </>
  );
}

function WarningDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <PageDrawing colors={colors} />
      <Circle cx={110} cy={94} r={18} fill={colors.warningTint} stroke={colors.warning} />
      <Path d="M110 85 V95 M110 102 V102.5" stroke={colors.warning} strokeWidth={4} />
    </>
  );
}

function ReminderDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M42 30 L114 24 L120 98 L48 104 Z" fill={colors.noteBackground} stroke="none" />
      <Path d="M42 30 L114 24 L115 36 L43 42 Z" fill={colors.noteEdge} stroke="none" />
      <Path
        d="M66 80 C71 74 69 54 82 54 C95 54 93 74 98 80 Z M78 86 C80 89 84 89 86 86 M82 54 V50"
        stroke={colors.noteText}
      />
    </>
  );
}

function MapDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M32 52 L64 42 L96 52 L128 42 V98 L96 108 L64 98 L32 108 Z" fill={colors.surface} />
      <Path d="M64 46 V94 M96 56 V104" stroke={colors.accentTint3} />
      <Path d="M80 78 C68 62 63 54 63 44 A17 17 0 0 1 97 44 C97 54 92 62 80 78 Z" fill={colors.accentTint2} />
      <Circle cx={80} cy={44} r={6} fill={colors.binderRing} stroke="none" />
    </>
  );
}

function CloudDrawing({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M52 96 A20 20 0 0 1 50 56 A30 30 0 0 1 108 54 A21 21 0 0 1 110 96 Z" fill={colors.surface} />
      <Path d="M80 84 V58 M69 68 L80 57 L91 68" stroke={colors.binderRing} strokeWidth={5} />
    </>
  );
}

const DRAWINGS = {
  door: DoorDrawing,
  street: StreetDrawing,
  page: PageDrawing,
  search: SearchDrawing,
  warning: WarningDrawing,
  reminder: ReminderDrawing,
  map: MapDrawing,
  cloud: CloudDrawing,
};
export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={160} height={128} viewBox="0 0 160 128">
        <Ellipse cx={80} cy={66} rx={72} ry={58} fill={colors.accentTint2} opacity={0.55} />
        <G fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Drawing colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
