import type { ReactElement } from "react";

import type { Theme } from "@/constants/theme";
import type { Coordinates } from "@/schemas/call";

/** `appleSingleStop` is Apple Maps before iOS 18.4, whose URLs have no waypoints. */
export type NavigationApp = "google" | "apple" | "appleSingleStop";

export interface PackFile {
  /** Resolves to fewer than `length` bytes when the range extends past the end of the file. */
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
}

/** Tile packs, and the directory that they are extracted to. Each `path` is relative to that directory. */
export interface MapFiles {
  /** Resolves to the URIs of the packs that are part of the app. */
  listBundledPacks: () => Promise<string[]>;
  openPackFile: (uri: string) => Promise<PackFile>;
  /** Returns the names of the entries of a directory, or none when it does not exist. */
  listDirectory: (path: string) => string[];
  /** Returns null when the file does not exist. */
  readText: (path: string) => string | null;
  /** Creates missing parent directories. Throws when the disk is full. */
  writeFile: (path: string, content: string | Uint8Array) => void;
  /** Replaces any file at `targetPath` and creates its parent directories. Does nothing when the source is missing. */
  moveFile: (sourcePath: string, targetPath: string) => void;
  /** Deletes a file, or a directory with its contents, if it exists. */
  deletePath: (path: string) => void;
  getAbsolutePath: (path: string) => string;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

export interface MapCamera {
  center: Coordinates;
  /** The world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface TileLayer {
  /** The absolute path of a directory of PNG files named `{z}/{x}/{y}`. */
  directoryPath: string;
  minZoom: number;
  maxZoom: number;
  /** Whether a part of an ancestor is drawn for a tile that is missing or above `maxZoom`. */
  isEnlarged: boolean;
}

export interface MapMarker {
  /** Changes whenever `element` looks different, because Android draws a marker from a snapshot. */
  key: string;
  coordinates: Coordinates;
  element: ReactElement;
  size: Size;
  /** The point of `element` that lies on `coordinates`. */
  anchor: "center" | "bottom";
  /** Accessibility label. */
  label: string;
  onPress?: () => void;
  testID: string;
}

export interface TileMapProps {
  size: Size;
  /** The covered height at the bottom. The platform's logo is drawn above it. */
  bottomInset: number;
  /** The map moves to this camera whenever it changes. */
  camera: MapCamera;
  isMotionReduced: boolean;
  /** Bottom to top. Read only at mount, like `theme`. */
  tileLayers: readonly TileLayer[];
  theme: Theme;
  markers: readonly MapMarker[];
  /** The vertices of a dashed line. */
  path: readonly Coordinates[];
  /** Called when a gesture or a move to `camera` ends. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a tap that hits no marker. */
  onPress: (coordinates: Coordinates) => void;
}
