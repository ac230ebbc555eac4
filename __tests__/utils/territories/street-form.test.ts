import { createDoorFixture, STREET } from "@/__tests__/support/territory-fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { sortDoors } from "@/utils/territories/door-walk";
import { listNewDoors, toStreetFormValues } from "@/utils/territories/street-form";
import { describeNewDoors } from "@/utils/territories/territory-text";

const parseForm = (values, existingDoors = [], houses = undefined) =>
  listNewDoors({ ...toStreetFormValues(undefined), ...values }, existingDoors, houses);
const listLabels = (...parameters) => parseForm(...parameters).doors.map(({ label }) => label);

test("1 to 23, odd, with 11A gives 13 doors in walking order", () => {
  const { doors } = parseForm({ first: "1", last: "23", side: "odd", otherLabels: "11A" });
  expect(
    sortDoors(STREET, doors)
      .map(({ label }) => label)
      .join(" "),
  ).toBe("1 3 5 7 9 11 11A 13 15 17 19 21 23");
});

test.each([
  [{ first: "6", last: "2", side: "even" }, ["2", "4", "6"]],
  [{ first: " 7 " }, ["7"]],
  [{ first: "２", last: "３" }, ["2", "3"]],
  [{ otherLabels: "11A, green gate;\n11 a," }, ["11A", "green gate"]],
  [{ kind: "building", first: "1", last: "2", flats: "1-2" }, ["101", "102", "201", "202"]],
  [{ kind: "building", first: "0", last: "0", flats: "left, right" }, ["0 left", "0 right"]],
  [{ kind: "building", flats: "1 – 3" }, ["1", "2", "3"]],
])("%j adds %j", (values, expectedLabels) => {
  expect(listLabels(values)).toEqual(expectedLabels);
});

test("three floors of flats A to D give 12 doors", () => {
  const labels = listLabels({ kind: "building", first: "1", last: "3", flats: "a-d" });
  expect(labels.join(" ")).toBe("1A 1B 1C 1D 2A 2B 2C 2D 3A 3B 3C 3D");
});

test("omits the doors that the street already has", () => {
  expect(listLabels({ first: "1", last: "3" }, [createDoorFixture("2")])).toEqual(["1", "3"]);
});

test("with address data, a range selects the real houses with their positions", () => {
  const houses = ["1", "5", "5A", "6", "31"].map((houseNumber, lng) => ({ houseNumber, lat: 52, lng }));
  expect(parseForm({ first: "2", last: "30", side: "odd" }, [], houses).doors).toEqual([
    { label: "5", lat: 52, lng: 1 },
    { label: "5A", lat: 52, lng: 2 },
  ]);
});

test.each([
  [{ first: "1", last: "100,000" }, "A street or building can have up to 2,000 doors."],
  [{ first: "1", last: "2001" }, "A street or building can have up to 2,000 doors."],
  [{ kind: "building", first: "1", last: "999", flats: "1-9999" }, "A street or building can have up to 2,000 doors."],
  [{ first: "11A" }, "A range takes whole numbers. Add a door like 11A one by one."],
  [{ first: "-3" }, "A range takes whole numbers. Add a door like 11A one by one."],
  [{ kind: "building", first: "1", last: "3" }, "Say which flats each floor has, such as A-D."],
  [{ otherLabels: "x".repeat(31) }, "A door's number or description can have up to 30 characters."],
])("rejects %j with %j", (values, expectedMessage) => {
  expect(describeNewDoors(ENGLISH_TRANSLATOR, parseForm(values))).toBe(expectedMessage);
});
