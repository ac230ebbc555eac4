import type { Theme } from "./theme";

const LIGHT_MAP_COLORS = {
  land: "#EFEDE6",
  water: "#B5D9EA",
  park: "#D6E8CC",
  wood: "#CBE0C1",
  campus: "#EAE5D8",
  building: "#DDD9CE",
  path: "#C9C4B6",
  railway: "#B4B6B5",
  border: "#B9B4A8",
  street: "#FFFFFF",
  streetCasing: "#E0DCD1",
  mainRoad: "#FBE9B7",
  mainRoadCasing: "#EBD69C",
  motorway: "#F6D38E",
  label: "#555E64",
  placeLabel: "#2F393F",
  waterLabel: "#27607A",
  parkLabel: "#3C6535",
};

export type MapColorName = keyof typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: Record<MapColorName, string> = {
  land: "#1E2224",
  water: "#173A4A",
  park: "#203226",
  wood: "#1F3727",
  campus: "#242829",
  building: "#2D3235",
  path: "#454C50",
  railway: "#50575B",
  border: "#596165",
  street: "#3B4348",
  streetCasing: "#1A1E20",
  mainRoad: "#586169",
  mainRoadCasing: "#1A1E20",
  motorway: "#6A6A62",
  label: "#C3CACE",
  placeLabel: "#ECEDEE",
  waterLabel: "#86BDD4",
  parkLabel: "#93C29A",
};

/** Tile packs store these colours, so a change requires rebuilding them. */
export const MAP_PALETTE: Record<Theme["name"], Record<MapColorName, string>> = {
  light: LIGHT_MAP_COLORS,
  dark: DARK_MAP_COLORS,
};
