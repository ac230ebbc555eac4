import { clipPolygon } from "lineclip";

import type { Bounds } from "@/schemas/tile-pack";

import { calculateSignedArea, padBoxByMeters, projectBounds } from "./geometry";
import { loadCountries } from "./world-features";

/** Reaches land from a coastal town that Natural Earth's generalised outline leaves in the sea. */
const COUNTRY_SEARCH_MARGIN_METERS = 10_000;

/** Natural Earth's names of the countries that write the house number before the street. */
const NUMBER_FIRST_COUNTRIES = new Set([
  ...["United States of America", "Canada", "Puerto Rico", "Jamaica", "Bahamas", "Trinidad and Tobago", "Haiti"],
  ...["United Kingdom", "Ireland", "France", "Luxembourg", "Monaco", "Malta"],
  ...["South Africa", "Nigeria", "Ghana", "Kenya", "Zambia", "Zimbabwe", "Senegal", "Algeria", "Morocco", "Tunisia"],
  ...["India", "Pakistan", "Sri Lanka", "Philippines", "Malaysia", "Singapore", "Thailand", "Vietnam", "Hong Kong"],
  ...["Australia", "New Zealand", "Fiji"],
]);

/** Returns the convention of the country that covers most of `bounds`. */
export function isHouseNumberFirst(bounds: Bounds): boolean {
  const box = padBoxByMeters(projectBounds(bounds), COUNTRY_SEARCH_MARGIN_METERS);
  let largestOverlap = { name: "", area: 0 };
  for (const { name = "", paths } of loadCountries()) {
    const area = Math.abs(paths.reduce((sum, ring) => sum + calculateSignedArea(clipPolygon(ring, box)), 0));
    if (area > largestOverlap.area) largestOverlap = { name, area };
  }
  return NUMBER_FIRST_COUNTRIES.has(largestOverlap.name);
}
