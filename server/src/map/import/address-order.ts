import { maxBy } from "es-toolkit/array/maxBy";
import { once } from "es-toolkit/function/once";
import { sumBy } from "es-toolkit/math/sumBy";
import { clipPolygon } from "lineclip";

import { type Box, calculateSignedArea, intersectsBox, padBoxByMeters } from "../geometry";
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

const getCountries = once(loadCountries);

function findMainCountry(box: Box): string | undefined {
  const overlaps = getCountries()
    .filter((country) => intersectsBox(box, country.box))
    .map(({ name, paths }) => ({
      name,
      area: Math.abs(sumBy(paths, (ring) => calculateSignedArea(clipPolygon(ring, box)))),
    }))
    .filter(({ area }) => area > 0);
  return maxBy(overlaps, ({ area }) => area)?.name;
}

/** Returns the convention of the country that covers most of `box`. */
export function isHouseNumberFirst(box: Box): boolean {
  const country = findMainCountry(box) ?? findMainCountry(padBoxByMeters(box, COUNTRY_SEARCH_MARGIN_METERS));
  return NUMBER_FIRST_COUNTRIES.has(country ?? "");
}
