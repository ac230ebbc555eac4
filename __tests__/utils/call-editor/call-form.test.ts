import { createCallFixture } from "@/__tests__/support/fixtures";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { createCallFormSchema, toCallFormValues } from "@/utils/call-editor/call-form";

const PIN = { lat: 52, lng: 5, isApproximate: false };

function parseForm(values) {
  return createCallFormSchema(ENGLISH_TRANSLATOR.t).safeParse({ ...toCallFormValues(undefined), ...values });
}

test("a new call is blank, has medium priority and records a first call", () => {
  expect(toCallFormValues(undefined)).toEqual({
    name: "",
    address: "",
    pin: null,
    phoneNote: "",
    priority: "medium",
    magazineRoute: false,
    notes: "",
    schedule: {},
    hasFirstCall: true,
    placements: {},
  });
});

test("a stored call opens with its own values and records no first call", () => {
  const details = {
    name: "Ana",
    address: "2 Quarry Hill",
    phoneNote: "555-0142",
    priority: "high",
    magazineRoute: true,
    notes: "Has a dog",
  };
  expect(
    toCallFormValues(createCallFixture({ ...details, nextVisit: "2027-01-28", lat: PIN.lat, lng: PIN.lng })),
  ).toEqual({
    ...details,
    schedule: { nextVisit: "2027-01-28" },
    pin: PIN,
    hasFirstCall: false,
    placements: {},
  });
});

test.each([{ name: "Ana" }, { address: "2 Quarry Hill" }, { pin: PIN }])("accepts %j alone", (values) => {
  expect(parseForm(values).data).toMatchObject(values);
});

test("rejects a call with a blank name, no address and no coordinates", () => {
  expect(parseForm({ name: "  " }).error.issues).toMatchObject([
    { path: ["name"], message: "Enter a name or an address, or use your location." },
  ]);
});

describe.each([
  ["name", 120],
  ["address", 300],
  ["phoneNote", 200],
  ["notes", 5000],
])("the field %s", (fieldName, maxLength) => {
  test(`keeps ${maxLength} characters`, () => {
    const text = "n".repeat(maxLength);
    expect(parseForm({ pin: PIN, [fieldName]: text }).data[fieldName]).toBe(text);
  });

  test("names its limit for one more character", () => {
    expect(parseForm({ pin: PIN, [fieldName]: "n".repeat(maxLength + 1) }).error.issues).toMatchObject([
      { path: [fieldName], message: `That's too long. The limit is ${maxLength} characters.` },
    ]);
  });
});
