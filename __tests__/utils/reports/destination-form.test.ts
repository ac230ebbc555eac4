import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { createDestinationFormSchema } from "@/utils/reports/destination-form";

const EMPTY_VALUES = { publisherName: "", reportRecipient: "", reportRecipientName: "", reportRecipientPhone: "" };

const parseForm = (values, isNameRequired = false) =>
  createDestinationFormSchema(ENGLISH_TRANSLATOR.t, isNameRequired).safeParse({ ...EMPTY_VALUES, ...values });

test.each([
  ["", true],
  [" secretary@example.org ", true],
  ["secretary@", false],
  ["a@example.org, b@example.org", false],
])("the e-mail address %j is valid: %s", (reportRecipient, expected) => {
  expect(parseForm({ reportChannel: "mail", reportRecipient }).success).toBe(expected);
});

test.each([
  ["(202) 555-0142", true],
  ["\u202A+1\u00A0202\u00A0555\u20110142\u202C", true],
  ["555 0142; 555 0143", false],
  ["Daniel", false],
])("the phone number %j is valid: %s", (reportRecipientPhone, expected) => {
  expect(parseForm({ reportChannel: "text", reportRecipientPhone }).success).toBe(expected);
});

test("neither checks nor stores the address of another channel", () => {
  expect(parseForm({ reportChannel: "share", reportRecipient: "secretary@" }).data).toEqual({
    reportChannel: "share",
    publisherName: "",
    reportRecipientName: "",
  });
});

test("stores a pasted name on one line", () => {
  expect(parseForm({ reportChannel: "share", publisherName: "Ana\nCosta\n" }).data.publisherName).toBe("Ana Costa");
});

test("rejects a blank name when one is required", () => {
  expect(parseForm({ reportChannel: "share", publisherName: " " }, true).error.issues).toMatchObject([
    { path: ["publisherName"] },
  ]);
});
