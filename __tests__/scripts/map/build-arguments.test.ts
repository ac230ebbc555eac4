import { parseBuildArguments } from "@/scripts/map/build-arguments";

test("defaults to the bundled region's directory and a name from the file name", () => {
  expect(parseBuildArguments(["data/new-york-latest.osm.pbf"])).toEqual({
    extractPath: "data/new-york-latest.osm.pbf",
    name: "New York",
    packPath: "assets/map/region/region.pmtiles",
    addressPath: "assets/map/region/addresses.jsonl",
  });
});

test("accepts bounds that start with a negative longitude", () => {
  const { bounds } = parseBuildArguments(["a.osm.pbf", "--bounds", "-76.8,39.3,-76.6,39.4"]);
  expect(bounds).toEqual({ west: -76.8, south: 39.3, east: -76.6, north: 39.4 });
});

test.each(["1,2,3", "1,2,3,4,5", "3,2,1,4", "1,,3,4", "1,2,3,91", "a,b,c,d"])("rejects --bounds %s", (bounds) => {
  expect(() => parseBuildArguments(["a.osm.pbf", "--bounds", bounds])).toThrow(`S < N, got "${bounds}"`);
});

test.each([
  [[], "expected one extract path, got 0"],
  [["a.osm.pbf", "b.osm.pbf"], "expected one extract path, got 2"],
  [["a.osm.pbf", "--zoom", "3"], '"zoom"'],
  [["a.osm.pbf", "--output"], "--output needs a value"],
  [["a.osm.pbf", "--name", " "], "--name must have 1 to 60 characters"],
])("rejects the arguments %j", (args, expectedMessage) => {
  expect(() => parseBuildArguments(args)).toThrow(expectedMessage);
});
