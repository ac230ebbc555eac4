import { range } from "es-toolkit/math/range";

import { MAX_HOUSE_COUNT } from "@/schemas/places-api";
import { buildRegionIndex } from "@/server/src/places/region-index";

import { createAddressRow } from "./support/address-fixtures";
import { describeContract, getRejection } from "./support/contract";

const NEAR = { lat: 52, lng: 5 };
/** 1,300 km from `NEAR`. */
const FAR = { lat: 40.3, lng: 5 };

const createDutchRow = (houseNumber, street, postcode) =>
  createAddressRow(houseNumber, street, { locality: "Utrecht", postcode });

describeContract((openApi) => {
  let api;

  beforeEach(async () => {
    api = await openApi();
  });

  const importRows = (rows, regionId = "first", isNumberFirst = true) =>
    api.repositories.places.replaceRegion(buildRegionIndex({ header: { regionId, isNumberFirst }, rows }));
  const lookUp = (route, parameters) => api.getJson(`/places/${route}?${new URLSearchParams(parameters)}`);
  const getPlaces = async (q, position) => (await lookUp("suggest", { q, ...position })).places;

  describe("an address as people write it", () => {
    beforeEach(async () => {
      await importRows([
        createAddressRow("3", "High Street"),
        createAddressRow("5", "High Street"),
        createAddressRow("3921", "Lumo Circle", { locality: "Randallstown", postcode: "21133" }),
      ]);
      const dutchRows = [
        createDutchRow("43", "Mariastraat", "3511LN"),
        createDutchRow("43-BS", "Mariastraat", "3511LN"),
        createDutchRow("13", "Jansveld", "3512BD"),
        createDutchRow("15", "Zuilenstraat", "3512NB"),
        createDutchRow("15E", "Zuilenstraat", "3512NB"),
        createDutchRow("158", "Oudegracht", "3511AZ"),
        createDutchRow("5", "Alkali Flat", "3500AA"),
        createDutchRow("5", "1e Buurkerksteeg", "3511KD"),
        createDutchRow("1E", "3e Buurkerksteeg", "3511KB"),
      ];
      await importRows(dutchRows, "second", false);
    });

    test.each([
      ["3 High Street Apt 5", "3 High Street Apt 5, Wrenfield 89000"],
      ["Flat 5, 3 High Street", "Flat 5, 3 High Street, Wrenfield 89000"],
      ["3 High Street #5", "3 High Street #5, Wrenfield 89000"],
      ["3 High Street, Unit 2B, Wrenfield", "3 High Street Unit 2B, Wrenfield 89000"],
      ["3921 Lumo Circle, Randallstown MD 21133", "3921 Lumo Circle, Randallstown 21133"],
      ["3921 Lumo Circle Randallstown MD", "3921 Lumo Circle, Randallstown 21133"],
      ["3921 Lumo Circle, Randallstown Maryland 21133-1234", "3921 Lumo Circle, Randallstown 21133"],
      ["3921 Lumo Circle, Randallstown, MD", "3921 Lumo Circle, Randallstown 21133"],
      ["Mariastraat 43-BS", "Mariastraat 43-BS, 3511LN Utrecht"],
      ["Mariastraat 43 bs", "Mariastraat 43-BS, 3511LN Utrecht"],
      ["Jansveld 13, 3512 BD Utrecht", "Jansveld 13, 3512BD Utrecht"],
      ["Zuilenstraat 15 E", "Zuilenstraat 15E, 3512NB Utrecht"],
      ["Oude Gracht 158", "Oudegracht 158, 3511AZ Utrecht"],
      ["Alkali Flat 5", "Alkali Flat 5, 3500AA Utrecht"],
    ])("%s finds its building", async (query, label) => {
      expect((await getPlaces(query))[0]).toMatchObject({ label, isExact: true });
    });

    test("a locality of three letters is not dropped as a state code", async () => {
      expect(await getPlaces("Jansveld 13, Ede")).toEqual([]);
    });

    test("an unknown number keeps its unit", async () => {
      expect((await getPlaces("9 High Street Apt 5"))[0].label).toBe("9 High Street Apt 5, Wrenfield 89000");
    });

    test("the number in a street's name is not taken for the house number", async () => {
      expect((await getPlaces("1e Buurkerksteeg 3"))[0].label).toBe("1e Buurkerksteeg 3, 3511KD Utrecht");
    });
  });

  describe("one address in two distant regions", () => {
    beforeEach(async () => {
      await importRows([createAddressRow("12", "Acacia Avenue", { locality: "Springfield", ...NEAR })]);
      await importRows([createAddressRow("12", "Acacia Avenue", { locality: "Springfield", ...FAR })], "second");
    });

    test.each([
      [NEAR, FAR],
      [FAR, NEAR],
    ])("is listed twice, with the one at %j first", async (position, otherPosition) => {
      expect(await getPlaces("12 Acacia Avenue, Springfield", position)).toMatchObject([position, otherPosition]);
    });

    test("is listed twice without a position", async () => {
      expect(await getPlaces("12 Acacia Avenue, Springfield")).toHaveLength(2);
    });

    test("gives the houses of the nearer street only", async () => {
      expect((await lookUp("houses", { street: "Acacia Avenue", ...FAR })).houses).toMatchObject([FAR]);
    });
  });

  test("a near street without the number ranks above a distant house", async () => {
    await importRows([
      createAddressRow("1", "Mill Road"),
      createAddressRow("7", "Mill Road", { locality: "Hays", ...FAR }),
    ]);
    expect(await getPlaces("7 mill road", NEAR)).toMatchObject([{ isExact: false }, { isExact: true }]);
  });

  test("finds the nearest of more equally named streets than it ranks", async () => {
    await importRows(
      range(100).map((index) => createAddressRow("1", "Main Street", { locality: `Town${index}`, lat: index / 2 })),
    );
    expect((await getPlaces("1 main", { lat: 49.5, lng: 5 }))[0].label).toBe("1 Main Street, Town99 89000");
  });

  test("rejects a latitude without a longitude", async () => {
    expect(getRejection(await api.server.inject("/places/suggest?q=mill&lat=52"))).toEqual([400, "invalidRequest"]);
  });

  test("an empty server has no data", async () => {
    expect((await lookUp("suggest", { q: "mill" })).hasData).toBe(false);
  });

  test.each([
    ["suggest", { q: "zzzzz", ...NEAR }, true],
    ["suggest", { q: "zzzzz", ...FAR }, false],
    ["streets", { q: "zzzzz", ...FAR }, false],
    ["houses", { street: "zzzzz", ...FAR }, false],
    ["reverse", { lat: 52.005, lng: 5 }, true],
    ["reverse", FAR, false],
  ])("an empty result of %s for %j has hasData %s", async (route, parameters, expected) => {
    await importRows([createAddressRow("1", "Mill Road")]);
    expect((await lookUp(route, parameters)).hasData).toBe(expected);
  });

  describe("a street that two regions share", () => {
    const MILL_ROAD = { name: "Mill Road", locality: "Wrenfield", isNumberFirst: true, ...NEAR };
    const createRows = (houseNumbers) => houseNumbers.map((houseNumber) => createAddressRow(houseNumber, "Mill Road"));
    const listNumbers = async (parameters) =>
      (await lookUp("houses", parameters)).houses.map(({ houseNumber }) => houseNumber);

    beforeEach(async () => {
      await importRows([...createRows(["11A", "9", undefined]), createAddressRow("2", "Old Mill Road", { lng: 5.1 })]);
      await importRows(createRows(["9", "11", "20"]), "second");
    });

    test("is suggested once", async () => {
      expect((await lookUp("streets", { q: "mill r" })).streets).toMatchObject([MILL_ROAD, { name: "Old Mill Road" }]);
    });

    test("is the street of a position on it", async () => {
      expect((await lookUp("reverse", NEAR)).street).toEqual(MILL_ROAD);
    });

    test("lists each of its numbers once, in natural order", async () => {
      expect(await listNumbers({ street: "Mill Rd", locality: "Wrenfield" })).toEqual(["9", "11", "11A", "20"]);
    });

    test("lists the numbers of a range", async () => {
      expect(await listNumbers({ street: "Mill Road", from: 10, to: 11 })).toEqual(["11", "11A"]);
    });

    test("is not found in another locality", async () => {
      expect((await lookUp("houses", { street: "Mill Road", locality: "Hays" })).street).toBeNull();
    });
  });

  test("truncates the houses of a very long street", async () => {
    await importRows(range(MAX_HOUSE_COUNT + 1).map((index) => createAddressRow(String(index), "Long Road")));
    const { houses, isTruncated } = await lookUp("houses", { street: "Long Road" });
    expect([houses.length, isTruncated]).toEqual([MAX_HOUSE_COUNT, true]);
  });
});
