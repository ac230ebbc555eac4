const LIGHT_COLORS = {
  background: "#F5F4F0",
  surface: "#FFFFFF",
  border: "#E6E4DD",
  text: "#11181C",
  textSecondary: "#5C656B",
  /** Has 4.5:1 contrast on `surface` only. */
  textTertiary: "#70777C",
  accent: "#087194",
  onAccent: "#FFFFFF",
  accentTint1: "#E9F4F8",
  accentTint2: "#CDE7F0",
  accentTint3: "#A6D4E5",
  error: "#B93A2B",
  errorTint: "#FBE9E6",
  warning: "#8A5A00",
  warningTint: "#FBF0D6",
  neutral: "#4A6572",
  neutralTint: "#E8EDF0",
  success: "#1E7345",
  successTint: "#E3F3E9",
  noteBackground: "#FFF1A8",
  noteEdge: "#EDDF98",
  noteText: "#3B3200",
  noteDot: "#C48700",
  binderRing: "#C9A54C",
  binderRingHighlight: "#EBD696",
  switchTrack: "#B9BDBF",
  switchThumb: "#FFFFFF",
  snackbarBackground: "#1D2528",
  snackbarText: "#FFFFFF",
  snackbarAction: "#7FD3EC",
  scrim: "rgba(17, 24, 28, 0.45)",
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: "#161819",
  surface: "#242729",
  border: "#363A3D",
  text: "#ECEDEE",
  textSecondary: "#A3AAAF",
  textTertiary: "#8A9196",
  accent: "#5CC2E0",
  onAccent: "#04202A",
  accentTint1: "#24343A",
  accentTint2: "#244450",
  accentTint3: "#22576A",
  error: "#FF9A8C",
  errorTint: "#472823",
  warning: "#F0C060",
  warningTint: "#453716",
  neutral: "#A9C0CB",
  neutralTint: "#303B41",
  success: "#72D39C",
  successTint: "#1F3A2B",
  noteBackground: "#E3D27E",
  noteEdge: "#D3C375",
  noteText: "#2B2400",
  noteDot: "#E0A92E",
  binderRing: "#C9A54C",
  binderRingHighlight: "#EBD696",
  switchTrack: "#565C60",
  switchThumb: "#FFFFFF",
  snackbarBackground: "#3A4145",
  snackbarText: "#FFFFFF",
  snackbarAction: "#7FD3EC",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export interface Theme {
  name: "light" | "dark";
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; note: string; floating: string };
}

export const THEMES: Record<Theme["name"], Theme> = {
  light: {
    name: "light",
    colors: LIGHT_COLORS,
    shadows: {
      card: "0px 1px 2px rgba(17, 24, 28, 0.06), 0px 4px 12px rgba(17, 24, 28, 0.04)",
      note: "0px 2px 4px rgba(59, 50, 0, 0.2)",
      floating: "0px 3px 14px rgba(17, 24, 28, 0.18)",
    },
  },
  dark: {
    name: "dark",
    colors: DARK_COLORS,
    shadows: {
      card: "0px 1px 2px rgba(0, 0, 0, 0.3)",
      note: "0px 2px 4px rgba(0, 0, 0, 0.4)",
      floating: "0px 3px 14px rgba(0, 0, 0, 0.5)",
    },
  },
};

/** A foreground colour with the background on which it has 4.5:1 contrast. */
export const TONES = {
  accent: { foreground: "accent", background: "accentTint1" },
  error: { foreground: "error", background: "errorTint" },
  warning: { foreground: "warning", background: "warningTint" },
  neutral: { foreground: "neutral", background: "neutralTint" },
  success: { foreground: "success", background: "successTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { note: 3, cell: 7, control: 10, card: 12, sheet: 20, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.4;

export const FONT_FAMILY = "Inter";
export const FONT_WEIGHTS = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

export const TEXT_VARIANTS = {
  figure: { fontSize: 44, lineHeight: 52, fontWeight: "700", letterSpacing: -1 },
  dayNumber: { fontSize: 36, lineHeight: 42, fontWeight: "700", letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  rowLabel: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: "400" },
  overline: { fontSize: 11, lineHeight: 15, fontWeight: "600", letterSpacing: 0.8, textTransform: "uppercase" },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
