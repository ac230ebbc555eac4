import { setTimeZone } from "@/__tests__/support/time-zones";
import { resolveAppLocale } from "@/utils/app-locale";
import { createFormatter } from "@/utils/formatter";

const US_LOCALE = { languageCodes: ["en"], regionCode: "US", firstWeekday: 0, uses24HourClock: false, usesMiles: true };
const IRISH_LOCALE = {
  languageCodes: ["ga", "en"],
  regionCode: "IE",
  firstWeekday: 1,
  uses24HourClock: true,
  usesMiles: false,
};

function createDeviceFormatter(deviceLocale) {
  return createFormatter(resolveAppLocale(deviceLocale, { language: "system", weekStart: "system" }));
}

test("orders day and month as the phone's region does", () => {
  expect(createDeviceFormatter(IRISH_LOCALE).formatDate("2027-01-05", "shortDate")).toBe("5 Jan");
});

test.each([
  [US_LOCALE, /^12:05\sAM$/],
  [IRISH_LOCALE, /^00:05$/],
])("follows the phone's clock format %#", (deviceLocale, expectedPattern) => {
  expect(createDeviceFormatter(deviceLocale).formatTime("00:05")).toMatch(expectedPattern);
});

test("formats the same date after the time zone changes", () => {
  setTimeZone("Pacific/Auckland");
  const formatter = createDeviceFormatter(US_LOCALE);
  formatter.formatDate("2027-03-10", "shortDate");
  setTimeZone("Pacific/Honolulu");
  expect(formatter.formatDate("2027-03-10", "shortDate")).toBe("Mar 10");
});

test.each([
  [US_LOCALE, 30, "90\u00A0ft"],
  [US_LOCALE, 305, "0.2\u00A0mi"],
  [US_LOCALE, 805, "0.5\u00A0mi"],
  [US_LOCALE, 40_000, "25\u00A0mi"],
  [IRISH_LOCALE, 999, "990\u00A0m"],
  [IRISH_LOCALE, 1540, "1.5\u00A0km"],
])("formats a distance in the phone's units %#", (deviceLocale, meters, expectedText) => {
  expect(createDeviceFormatter(deviceLocale).formatDistance(meters)).toBe(expectedText);
});
