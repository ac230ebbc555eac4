import { setTimeZone } from "@/__tests__/support/time-zones";
import { resolveAppLocale } from "@/utils/common/app-locale";
import { createFormatter } from "@/utils/common/formatter";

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
  { deviceLocale: US_LOCALE, expectedPattern: /^12:05\sAM$/ },
  { deviceLocale: IRISH_LOCALE, expectedPattern: /^00:05$/ },
])("follows the clock format of a phone in $deviceLocale.regionCode", ({ deviceLocale, expectedPattern }) => {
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
  { deviceLocale: US_LOCALE, meters: 30, expectedText: "90\u00A0ft" },
  { deviceLocale: US_LOCALE, meters: 305, expectedText: "0.2\u00A0mi" },
  { deviceLocale: US_LOCALE, meters: 805, expectedText: "0.5\u00A0mi" },
  { deviceLocale: US_LOCALE, meters: 40_000, expectedText: "25\u00A0mi" },
  { deviceLocale: IRISH_LOCALE, meters: 999, expectedText: "990\u00A0m" },
  { deviceLocale: IRISH_LOCALE, meters: 1540, expectedText: "1.5\u00A0km" },
])("formats $meters m in $deviceLocale.regionCode as $expectedText", ({ deviceLocale, meters, expectedText }) => {
  expect(createDeviceFormatter(deviceLocale).formatDistance(meters)).toBe(expectedText);
});
