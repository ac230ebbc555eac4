import { execFileSync } from "node:child_process";

import { withoutLaunchIntentReplay } from "@/plugins/without-launch-intent-replay";
import { withoutMapBackup } from "@/plugins/without-map-backup";

const TEMPLATE_ARCHIVE_PATH = "node_modules/expo/template.tgz";
const MAIN_ACTIVITY_PATH = "package/android/app/src/main/java/com/helloworld/MainActivity.kt";
const APP_DELEGATE_PATH = "package/ios/HelloWorld/AppDelegate.swift";

let android;
let ios;

beforeAll(() => {
  const output = execFileSync("npm", ["run", "--silent", "expo", "--", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

test("requests only the Android permissions that the app needs", () => {
  const permissions = android.manifest.manifest["uses-permission"]
    .map(({ $ }) => $)
    .filter((attributes) => attributes["tools:node"] !== "remove");
  expect(permissions.map((attributes) => attributes["android:name"].replace("android.permission.", "")).sort()).toEqual(
    [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ],
  );
});

test("keeps the records out of Android's cloud backup", () => {
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("raises AsyncStorage's size on Android", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "256",
  });
});

test("describes only the iOS permissions whose APIs the app links", () => {
  // expo-dev-client adds the local network description, and its build phase removes it from a release.
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
  );
  expect(usageKeys.sort()).toEqual(["NSLocationWhenInUseUsageDescription", "NSMotionUsageDescription"]);
});

test("stores the scene life cycle that iOS 27 requires", () => {
  expect(ios.infoPlist).toHaveProperty("UIApplicationSceneManifest");
});

test("has no push entitlement", () => {
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("opens call files from other Android apps", () => {
  const [mainActivity] = android.manifest.manifest.application[0].activity;
  expect(mainActivity["intent-filter"]).toContainEqual(
    expect.objectContaining({
      action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
      category: [{ $: { "android:name": "android.intent.category.DEFAULT" } }],
      data: expect.arrayContaining(
        ["application/json", "text/plain", "application/octet-stream"].map((mimeType) => ({
          $: { "android:scheme": "content", "android:mimeType": mimeType },
        })),
      ),
    }),
  );
});

test("opens the development client's link, which has no MIME type", () => {
  const [mainActivity] = android.manifest.manifest.application[0].activity;
  expect(mainActivity["intent-filter"]).toContainEqual(
    expect.objectContaining({
      category: expect.arrayContaining([{ $: { "android:name": "android.intent.category.BROWSABLE" } }]),
      data: [{ $: { "android:scheme": "exp+doorleaf" } }],
    }),
  );
});

test("delivers an opened file to the running Android activity", () => {
  const [mainActivity] = android.manifest.manifest.application[0].activity;
  expect(mainActivity.$["android:launchMode"]).toBe("singleTask");
});

test("opens copies of call files and spreadsheets from other iOS apps", () => {
  expect(ios.infoPlist).toMatchObject({
    CFBundleDocumentTypes: [
      {
        LSHandlerRank: "Alternate",
        LSItemContentTypes: ["public.json", "public.plain-text", "public.delimited-values-text"],
      },
    ],
    LSSupportsOpeningDocumentsInPlace: false,
  });
});

test("lets iOS answer whether the device can place calls", () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain("tel");
});

test("declares the app's languages to iOS", () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(["en", "es", "fr", "it", "pt", "de"]);
});

test("keeps the layout left-to-right on an Android phone with a right-to-left language", () => {
  expect(android.strings.resources.string).toContainEqual({
    $: { name: "ExpoLocalization_supportsRTL", translatable: "false" },
    _: "false",
  });
});

test("colours Android's dialogs with the app's accent", () => {
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === "AppTheme");
  expect(appTheme.item).toContainEqual({ $: { name: "colorAccent" }, _: "@color/colorPrimary" });
});

test("replaces a replayed launch intent before Expo's modules read it", async () => {
  const contents = execFileSync("tar", ["-xzOf", TEMPLATE_ARCHIVE_PATH, MAIN_ACTIVITY_PATH], { encoding: "utf8" });
  const config = withoutLaunchIntentReplay({});
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  expect(modResults.contents).toMatch(/fun onCreate.*makeMainActivity.*super\.onCreate/s);
});

test("keeps the map's tiles out of iCloud backups", async () => {
  const contents = execFileSync("tar", ["-xzOf", TEMPLATE_ARCHIVE_PATH, APP_DELEGATE_PATH], { encoding: "utf8" });
  const config = withoutMapBackup({});
  const { modResults } = await config.mods.ios.appDelegate({ ...config, modRequest: {}, modResults: { contents } });
  expect(modResults.contents).toMatch(/didFinishLaunching.*"map".*isExcludedFromBackup = true.*return super/s);
});
