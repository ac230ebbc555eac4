import fc from "fast-check";

import { suggestResponseSchema } from "@/schemas/places-api";
import { buildRegionIndex } from "@/server/src/places/region-index";

import { ADDRESS_FILE_HEADER, createAddressRow } from "./support/address-fixtures";
import { describeContract, getRejection, runConcurrently } from "./support/contract";

const NUMBER_FIRST_ROWS = [
  createAddressRow("7", "Orchard Lane", { lat: 52.001 }),
  createAddressRow("9", "Orchard Lane", { lat: 52.002 }),
  createAddressRow("9A", "Orchard Lane", { lat: 52.003 }),
  createAddressRow("7", "Orchard Lane", { locality: "Millbrook", postcode: "89500" }),
  createAddressRow("7", "Orchardview Road"),
  createAddressRow("12", "West 4th Avenue"),
  createAddressRow("12", "West 41st Avenue"),
  createAddressRow("3", "St. Mary's Rd"),
  createAddressRow("40", "Route 66"),
  createAddressRow("14-16", "Wren Street"),
  createAddressRow("5 bis", "Rue de l’Église"),
  createAddressRow(undefined, "Quarry Path", { postcode: undefined }),
];
const NUMBER_LAST_ROWS = [
  createAddressRow("7", "Hauptstraße", { locality: "Berlin", postcode: "10115" }),
  createAddressRow("21", "Calle de Alcalá", { locality: "Madrid", postcode: "28014" }),
  createAddressRow("2", "Piazza Navona", { locality: "Roma", postcode: "00186" }),
  createAddressRow("4", "Тверская улица", { locality: undefined, postcode: undefined }),
];

describeContract((openApi) => {
  let api;

  beforeEach(async () => {
    api = await openApi();
  });

  const importRows = (rows, header = {}) =>
    api.repositories.places.replaceRegion(buildRegionIndex({ header: { ...ADDRESS_FILE_HEADER, ...header }, rows }));
  const getSuggestions = async (q) => (await api.getJson(`/places/suggest?${new URLSearchParams({ q })}`)).places;
  const getLabels = async (query) => (await getSuggestions(query)).map(({ label }) => label);
  const getNearestPlace = async (lat, lng) => (await api.getJson(`/places/reverse?lat=${lat}&lng=${lng}`)).place;

  describe("GET /places/suggest", () => {
    beforeEach(async () => {
      await importRows(NUMBER_FIRST_ROWS);
      await importRows(NUMBER_LAST_ROWS, { regionId: "europe", isNumberFirst: false });
    });

    test.each([
      ["the number first", "9 Orchard Lane", "9 Orchard Lane, Wrenfield 89000"],
      ["the number last", "orchard lane 9", "9 Orchard Lane, Wrenfield 89000"],
      ["an incomplete word", "9 orc", "9 Orchard Lane, Wrenfield 89000"],
      ["a whole label", "7 Orchard Lane, Millbrook 89500", "7 Orchard Lane, Millbrook 89500"],
      ["a state that the data lacks", "7 Orchard Lane, Millbrook, NV 89500", "7 Orchard Lane, Millbrook 89500"],
      ["an incomplete postcode", "7 orchard lane 895", "7 Orchard Lane, Millbrook 89500"],
      ["a postcode and no number", "orchard lane 89500", "Orchard Lane, Millbrook 89500"],
      ["an abbreviation in the query", "9 Orchard Ln.", "9 Orchard Lane, Wrenfield 89000"],
      ["an abbreviation in the data", "3 saint marys road", "3 St. Mary's Rd, Wrenfield 89000"],
      ["an ordinal without its suffix", "12 w 41 ave", "12 West 41st Avenue, Wrenfield 89000"],
      ["a number in the street's name", "route 66 40", "40 Route 66, Wrenfield 89000"],
      ["a detached number suffix", "9 a orchard", "9A Orchard Lane, Wrenfield 89000"],
      ["a number range", "14-16 wren", "14-16 Wren Street, Wrenfield 89000"],
      ["missing accents", "5 bis rue de l'eglise", "5 bis Rue de l’Église, Wrenfield 89000"],
      ["a street without numbers", "quarry", "Quarry Path, Wrenfield"],
      ["a German abbreviation", "hauptstr. 7", "Hauptstraße 7, 10115 Berlin"],
      ["a Spanish abbreviation", "c/ alcala 21", "Calle de Alcalá 21, 28014 Madrid"],
      ["an Italian contraction", "p.za navona 2", "Piazza Navona 2, 00186 Roma"],
      ["Cyrillic text", "ТВЕРСКАЯ 4", "Тверская улица 4"],
      ["a missing letter", "9 orchrd lane", "9 Orchard Lane, Wrenfield 89000"],
      ["an extra letter", "9 orcharrd lane", "9 Orchard Lane, Wrenfield 89000"],
      ["a wrong first letter", "9 archard lane", "9 Orchard Lane, Wrenfield 89000"],
      ["transposed letters", "9 orchard lnae", "9 Orchard Lane, Wrenfield 89000"],
      ["a missing space", "9 orchardlane", "9 Orchard Lane, Wrenfield 89000"],
      ["a typo in an incomplete word", "9 orhca", "9 Orchard Lane, Wrenfield 89000"],
      ["a typo in an ordinal", "12 west 41sst avenue", "12 West 41st Avenue, Wrenfield 89000"],
      ["a typo in the locality", "7 orchard lane milbrook", "7 Orchard Lane, Millbrook 89500"],
    ])("handles %s", async (_description, query, expectedLabel) => {
      expect((await getLabels(query))[0]).toBe(expectedLabel);
    });

    test("returns the coordinates of a known house", async () => {
      expect(await getSuggestions("9a orchard lane wrenfield")).toMatchObject([{ lat: 52.003, lng: 5, isExact: true }]);
    });

    test("keeps an unknown number in the label and returns the middle of the street", async () => {
      expect(await getSuggestions("99b orchard lane wrenfield")).toEqual([
        { label: "99B Orchard Lane, Wrenfield 89000", lat: 52.002, lng: 5, isExact: false },
      ]);
    });

    test("ranks the equal number, then numbers with a suffix, then streets without it", async () => {
      expect(await getLabels("9 orchard lane")).toEqual([
        "9 Orchard Lane, Wrenfield 89000",
        "9A Orchard Lane, Wrenfield 89000",
        "9 Orchard Lane, Millbrook 89500",
      ]);
    });

    test("ranks a whole word before a prefix", async () => {
      await importRows([createAddressRow("1", "Oakes Way"), createAddressRow("1", "Oak Boulevard")]);
      expect((await getLabels("1 oak"))[0]).toBe("1 Oak Boulevard, Wrenfield 89000");
    });

    test("ranks a street that has a word for each query word first", async () => {
      await importRows([createAddressRow("1", "George Street"), createAddressRow("1", "Saint George Street")]);
      expect((await getLabels("1 st george st"))[0]).toBe("1 Saint George Street, Wrenfield 89000");
    });

    test("does not read a compass letter as a number suffix", async () => {
      await importRows([createAddressRow("1", "East Main Street"), createAddressRow("1", "West Main Street")]);
      expect(await getLabels("1 e main st")).toEqual(["1 East Main Street, Wrenfield 89000"]);
    });

    test("lists a street once when its rows differ in case, spacing or Unicode form", async () => {
      const names = ["Café Road", "CAFÉ ROAD", " Café  Road.", "Cafe\u0301 Road"];
      await importRows(names.map((name) => createAddressRow("1", name)));
      expect(await getLabels("cafe")).toEqual(["Café Road, Wrenfield 89000"]);
    });

    test("does not list a locality's streets for the start of its name", async () => {
      expect(await getLabels("wren")).toEqual(["Wren Street, Wrenfield 89000"]);
    });

    test("finds the one house among more equally named streets than it ranks", async () => {
      await importRows(
        Array.from({ length: 100 }, (_, index) =>
          createAddressRow(String(index), "Main Street", { locality: `Town${index}` }),
        ),
      );
      const labels = await getLabels("99 main street");
      expect(labels[0]).toBe("99 Main Street, Town99 89000");
      expect(labels).toHaveLength(8);
    });

    test.each(["", "7 or", "12345", "zzzzzz"])("returns nothing for %j", async (query) => {
      expect(await getSuggestions(query)).toEqual([]);
    });

    test("returns nothing for a word that exceeds 2 KiB once decomposed", async () => {
      expect(await getSuggestions("각".repeat(300))).toEqual([]);
    });

    test("answers any text with a valid response", async () => {
      const fragments = fc.oneof(
        fc.string({ unit: "binary" }),
        fc.constantFrom("orchard", "7", "'", "\\", ":*", "!(", "\0"),
      );
      const property = fc.asyncProperty(fc.array(fragments), async (parts) => {
        const places = await getSuggestions(parts.join(" "));
        expect(suggestResponseSchema.safeParse({ places }).success).toBe(true);
      });
      await fc.assert(property, { seed: 1, numRuns: 50 });
    });
  });

  describe("GET /places/reverse", () => {
    test("returns the nearest house in meters, not in degrees", async () => {
      await importRows([
        createAddressRow("1", "North Road", { lat: 52.0004 }),
        createAddressRow("2", "East Road", { lng: 5.0005 }),
      ]);
      expect(await getNearestPlace(52, 5)).toEqual({
        label: "2 East Road, Wrenfield 89000",
        lat: 52,
        lng: 5.0005,
        isExact: true,
      });
    });

    test("returns a house 99 m away", async () => {
      await importRows([createAddressRow("1", "Mill Road", { lng: 5.00145 })]);
      expect(await getNearestPlace(52, 5)).toMatchObject({ lng: 5.00145 });
    });

    test("returns null for a house 102 m away", async () => {
      await importRows([createAddressRow("1", "Mill Road", { lat: 52.00065, lng: 5.00105 })]);
      expect(await getNearestPlace(52, 5)).toBeNull();
    });

    test("prefers a house to a nearer point on the street", async () => {
      await importRows([
        createAddressRow(undefined, "Mill Road"),
        createAddressRow("1", "Mill Road", { lat: 52.0002 }),
      ]);
      expect((await getNearestPlace(52, 5)).label).toBe("1 Mill Road, Wrenfield 89000");
    });

    test("returns the street when no house is near", async () => {
      await importRows([createAddressRow(undefined, "Mill Road")]);
      expect(await getNearestPlace(52, 5)).toMatchObject({ label: "Mill Road, Wrenfield 89000", isExact: false });
    });

    test("distinguishes houses that are a millionth of a degree apart", async () => {
      const rows = Array.from({ length: 2500 }, (_, index) =>
        createAddressRow(String(index), "Mill Road", {
          lat: (52e6 + Math.floor(index / 50)) / 1e6,
          lng: (5e6 + (index % 50)) / 1e6,
        }),
      );
      await importRows(rows);
      expect((await getNearestPlace(52.000002, 5.000003)).label).toBe("103 Mill Road, Wrenfield 89000");
    });

    test("searches across the antimeridian", async () => {
      await importRows([createAddressRow("1", "Coast Road", { lat: -16.8, lng: -179.9999 })]);
      expect(await getNearestPlace(-16.8, 179.9999)).toMatchObject({ lng: -179.9999 });
    });
  });

  test("a repeated import replaces its own region only", async () => {
    await importRows([createAddressRow("1", "Old Road")]);
    await importRows([createAddressRow("1", "Other Road", { lat: 10 })], { regionId: "other" });
    await importRows([createAddressRow("1", "New Road", { lat: 20 })]);
    expect(await getLabels("1 road")).toEqual(["1 New Road, Wrenfield 89000", "1 Other Road, Wrenfield 89000"]);
    expect(await getNearestPlace(52, 5)).toBeNull();
  });

  test.each([
    ["a missing query", "/places/suggest"],
    ["a query over 300 characters", `/places/suggest?q=${"a".repeat(301)}`],
    ["an empty latitude", "/places/reverse?lat=&lng=5"],
    ["a latitude out of range", "/places/reverse?lat=91&lng=5"],
    ["a longitude that is not a number", "/places/reverse?lat=52&lng=east"],
  ])("rejects %s", async (_description, url) => {
    expect(getRejection(await api.server.inject(url))).toEqual([400, "invalidRequest"]);
  });

  test("rejects an IP address after 300 look-ups in a minute", async () => {
    await runConcurrently(300, () => getSuggestions(""));
    expect(getRejection(await api.server.inject("/places/reverse?lat=52&lng=5"))).toEqual([429, "tooManyRequests"]);
  });
});
