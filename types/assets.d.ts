/** Metro resolves an imported asset to a value that `expo-font` and `Image` accept. */
declare module "*.png" {
  const asset: number;
  export default asset;
}

/** Metro resolves an imported tile pack to a value that `expo-asset` accepts. */
declare module "*.pmtiles" {
  const asset: number;
  export default asset;
}
