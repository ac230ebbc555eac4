import { createTranslateFunction } from "@/config/i18n";

test("caches a text separately for each count", () => {
  const t = createTranslateFunction("en");
  expect([1, 2, 1].map((count) => t("figures.hourCount", { count }))).toEqual(["1 hour", "2 hours", "1 hour"]);
});

test("interpolates other values on every call", () => {
  const t = createTranslateFunction("en");
  t("calendar.timeAdded", { duration: "0:30", date: "Jan 5" });
  expect(t("calendar.timeAdded", { duration: "1:00", date: "Jan 6" })).toBe("Added 1:00 to Jan 6");
});
