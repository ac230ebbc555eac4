/** Metro resolves an imported font to a value that `expo-font` accepts. */
declare module "*.ttf" {
  const asset: number;
  export default asset;
}

/** Metro resolves an imported image to a value that `Image` accepts. */
declare module "*.png" {
  const asset: number;
  export default asset;
}

/** Metro resolves an imported tile pack to a value that `expo-asset` accepts. */
declare module "*.pmtiles" {
  const asset: number;
  export default asset;
}
