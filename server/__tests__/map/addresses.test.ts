import { getCoordinates, parsePath, TEST_BOUNDS } from "@/__tests__/support/map-extracts";
import { projectBounds, projectCoordinates } from "@/server/src/map/geometry";
import { isHouseNumberFirst } from "@/server/src/map/import/address-order";
import { generateAddressRows } from "@/server/src/map/import/addresses";

const CENTER = getCoordinates(50, 50);
const BUILDING_OUTLINE = parsePath("48,48 52,48 52,52 48,52 48,48");

const createHouseTags = (houseNumber, tags) => ({
  "addr:street": "Elm Street",
  "addr:housenumber": houseNumber,
  ...tags,
});
const listHouseNumbers = (rows) => rows.map(({ houseNumber }) => houseNumber);

function buildRows(addElements) {
  const shapes = [];
  const addShape = (geometryType, path, tags) =>
    shapes.push({ geometryType, tags, paths: [path.map(projectCoordinates)] });
  addElements({
    addNode: (coordinates, tags) => addShape("point", [coordinates], tags),
    addWay: (path, tags) => addShape("line", path, tags),
  });
  return [...generateAddressRows(shapes, projectBounds(TEST_BOUNDS))];
}

test("a building's address is at its centre", () => {
  const tags = createHouseTags("7", { building: "yes", "addr:city": "Hays", "addr:postcode": "67601" });
  expect(buildRows(({ addWay }) => addWay(BUILDING_OUTLINE, tags))).toEqual([
    { lat: 39.0005, lng: -99, street: "Elm Street", houseNumber: "7", locality: "Hays", postcode: "67601" },
  ]);
});

test("a house mapped as both a building and a node has one row", () => {
  const rows = buildRows(({ addNode, addWay }) => {
    addNode(getCoordinates(48, 50), createHouseTags("7"));
    addWay(BUILDING_OUTLINE, createHouseTags("7"));
  });
  expect(rows).toHaveLength(1);
});

test("a list of house numbers has one row per number", () => {
  const rows = buildRows(({ addNode }) => addNode(CENTER, createHouseTags("12; 14,16 bis")));
  expect(listHouseNumbers(rows)).toEqual(["12", "14", "16 bis"]);
});

test("an interpolation way adds evenly spaced numbers between its ends", () => {
  const rows = buildRows(({ addNode, addWay }) => {
    addNode(getCoordinates(10, 50), createHouseTags("9"));
    addNode(getCoordinates(90, 50), createHouseTags("1"));
    addWay(parsePath("10,50 90,50"), { "addr:interpolation": "odd" });
  });
  expect(listHouseNumbers(rows.sort((first, second) => first.lng - second.lng))).toEqual(["9", "7", "5", "3", "1"]);
});

test("a street without house numbers has points in the nearest settlement", () => {
  const rows = buildRows(({ addNode, addWay }) => {
    addNode(getCoordinates(0, 900), { place: "town", name: "Ellis" });
    addNode(getCoordinates(0, 200), { place: "village", name: "Hays" });
    addWay(parsePath("10,50 50,50"), { highway: "residential", name: "Oak Road" });
  });
  expect(rows).toEqual(
    [-99.0012, -99.0004].map((lng) => ({ lat: 39.0005, lng, street: "Oak Road", locality: "Hays" })),
  );
});

test("a street takes the locality of its own houses over that of a nearer house", () => {
  const rows = buildRows(({ addNode, addWay }) => {
    addNode(getCoordinates(90, 90), createHouseTags("1", { "addr:city": "Hays" }));
    addNode(getCoordinates(10, 11), createHouseTags("2", { "addr:city": "Ellis", "addr:street": "Oak Road" }));
    addWay(parsePath("5,10 15,10"), { highway: "residential", name: "Elm Street" });
  });
  expect(rows.filter((row) => !row.houseNumber)).toMatchObject([{ street: "Elm Street", locality: "Hays" }]);
});

describe("one house among ten in Spring Hill", () => {
  function listLocalities(rareName, addElements = () => {}) {
    const rows = buildRows((builder) => {
      for (const [index, name] of [rareName, ...Array(10).fill("Spring Hill")].entries())
        builder.addNode(getCoordinates(10 + index, 50), createHouseTags(String(index), { "addr:city": name }));
      addElements(builder);
    });
    return [...new Set(rows.map(({ locality }) => locality))];
  }

  test.each(["spring hill", "Spring-Hill", "Spring Hill, KS", "Sprign Hill", "Sprng Hill", "Spring Hull"])(
    "has its locality %j corrected",
    (rareName) => {
      expect(listLocalities(rareName)).toEqual(["Spring Hill"]);
    },
  );

  test("keeps a locality with a different name", () => {
    expect(listLocalities("Spring Vale")).toEqual(["Spring Vale", "Spring Hill"]);
  });

  test("keeps a similar name that a settlement has", () => {
    const addHamlet = ({ addNode }) => addNode(CENTER, { place: "hamlet", name: "Spring Mill" });
    expect(listLocalities("Spring Mill", addHamlet)).toEqual(["Spring Mill", "Spring Hill"]);
  });
});

test.each([
  ["outside the bounds", getCoordinates(150, 50), createHouseTags("1")],
  ["without a street", CENTER, { "addr:housenumber": "1" }],
  ["whose number exceeds the schema's length", CENTER, createHouseTags("1".repeat(21))],
])("omits a house %s", (_description, coordinates, tags) => {
  expect(buildRows(({ addNode }) => addNode(coordinates, tags))).toEqual([]);
});

test.each([
  ["Miami Beach", true, 25.79, -80.13],
  ["Paris", true, 48.85, 2.35],
  ["Madrid", false, 40.42, -3.7],
  ["Venice", false, 45.43, 12.33],
])("isHouseNumberFirst for %s is %s", (_city, expected, south, west) => {
  expect(isHouseNumberFirst(projectBounds({ west, south, east: west + 0.01, north: south + 0.01 }))).toBe(expected);
});
