/** Metro resolves an imported asset to a value that `expo-font` and `Image` accept. */
declare module "*.png" {
  const asset: number;
  export default asset;
}
