import { parseBuildSettings } from "@/config/build-settings";

const RELEASE_ENVIRONMENT = { API_URL: "https://api.example.org", GOOGLE_MAPS_ANDROID_API_KEY: "key" };

test("accepts a complete release environment", () => {
  expect(parseBuildSettings(RELEASE_ENVIRONMENT)).toEqual(RELEASE_ENVIRONMENT);
});

test.each(Object.keys(RELEASE_ENVIRONMENT))("names %s when a release lacks it", (name) => {
  expect(() => parseBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test("requires HTTPS in a release", () => {
  expect(() => parseBuildSettings({ ...RELEASE_ENVIRONMENT, API_URL: "http://api.example.org" })).toThrow(
    "API_URL must be the https: address",
  );
});

test("needs no setting for a development build", () => {
  expect(parseBuildSettings({ APP_VARIANT: "development" })).toEqual({ API_URL: "http://localhost:3000" });
});
