// Lets Expo's config loader import the TypeScript modules below.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { parseBuildSettings, type EmbeddedSettings } from "./config/build-settings";
import { FONT_FAMILY, THEMES } from "./constants/theme";
import englishNativeText from "./locales/en/native.json";
import { version } from "./package.json";
import { withAndroidAccentColor } from "./plugins/with-android-accent-color";
import { withAsyncStorageSize } from "./plugins/with-async-storage-size";
import { withCallFileTypes } from "./plugins/with-call-file-types";
import { withoutLaunchIntentReplay } from "./plugins/without-launch-intent-replay";
import { withoutMapBackup } from "./plugins/without-map-backup";
import { withoutPushEntitlement } from "./plugins/without-push-entitlement";
import { LANGUAGES } from "./schemas/settings";

const APPLICATION_ID = "app.doorleaf";
const { light, dark } = THEMES;
const { API_URL, GOOGLE_MAPS_ANDROID_API_KEY } = parseBuildSettings(process.env);
// The app never prompts for motion access, but the App Store requires the text because expo-location links the API.
const { NSLocationWhenInUseUsageDescription, NSMotionUsageDescription } = englishNativeText.ios;

const fontDefinitions = ["400Regular", "500Medium", "600SemiBold", "700Bold"].map((styleName) => ({
  path: `./node_modules/@expo-google-fonts/inter/${styleName}/Inter_${styleName}.ttf`,
  weight: Number.parseInt(styleName, 10),
}));

const config: ExpoConfig = {
  name: "Doorleaf",
  slug: "doorleaf",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  icon: "./assets/images/icon.png",
  primaryColor: light.colors.accent,
  extra: { apiUrl: API_URL, hasMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) } satisfies EmbeddedSettings,
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}/native.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "2",
    infoPlist: { LSApplicationQueriesSchemes: ["tel"] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: light.colors.accent,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-font",
      {
        ios: { fonts: fontDefinitions.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions }] },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 180,
        backgroundColor: light.colors.background,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: dark.colors.background },
      },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES, supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: light.colors.accent }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: NSMotionUsageDescription,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
    ["expo-sensors", { motionPermission: NSMotionUsageDescription }],
    ["expo-secure-store", { faceIDPermission: false }],
  ],
};

// Mods run in reverse order of registration, so these run after the listed plugins.
const localPlugins = [
  withAndroidAccentColor,
  withAsyncStorageSize,
  withCallFileTypes,
  withoutLaunchIntentReplay,
  withoutMapBackup,
  withoutPushEntitlement,
];

export default localPlugins.reduce((modifiedConfig, applyPlugin) => applyPlugin(modifiedConfig), config);
