// A development build reads this manifest from Metro. The native settings are those of the root `app.config.ts`.
module.exports = {
  name: "Doorleaf",
  slug: "doorleaf",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  extra: { hasMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY) },
};
