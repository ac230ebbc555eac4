import { CALL_FILE_TEXT } from "@/__tests__/support/call-files";
import { readFileText } from "@/__tests__/support/device-files";
import { createTestContext } from "@/__tests__/support/test-context";
import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { getFileName } from "@/dev/fakes/fake-files";
import { composeCallMail, shareCallFile } from "@/services/call-sharing";

let context;
let packet;

beforeEach(async () => {
  context = await createTestContext();
  packet = JSON.parse(CALL_FILE_TEXT);
});

async function shareFile(fileType = "json") {
  await shareCallFile(context, ENGLISH_TRANSLATOR, packet, fileType);
  return context.adapters.sharing.sharedFiles.at(-1);
}

async function composeMail() {
  await composeCallMail(context, ENGLISH_TRANSLATOR, packet);
  return context.adapters.mail.drafts[0];
}

async function readPacket(uri) {
  return JSON.parse(await readFileText(context.adapters, uri));
}

test.each([
  ["json", /\.json$/, "application/json"],
  ["text", /\.json\.txt$/, "text/plain"],
])("shares the packet as a %s file", async (fileType, expectedExtension, expectedMimeType) => {
  const file = await shareFile(fileType);
  expect(file).toMatchObject({ uri: expect.stringMatching(expectedExtension), mimeType: expectedMimeType });
  expect(await readPacket(file.uri)).toEqual(packet);
});

test.each([
  ["Zoë Marchetti", "call-zoe-marchetti-3f9a1c.json"],
  ["../../Flat 2/B\\C: 100%?", "call-flat-2-b-c-100-3f9a1c.json"],
  ["نادية 🙂", "call-3f9a1c.json"],
  ["a".repeat(120), `call-${"a".repeat(40)}-3f9a1c.json`],
])("gives the call %j a safe file name", async (name, expectedFileName) => {
  context.adapters.generateId = () => "3f9a1c77";
  packet.call.name = name;
  expect(getFileName((await shareFile()).uri)).toBe(expectedFileName);
});

test("does not overwrite the file of an earlier share", async () => {
  expect((await shareFile()).uri).not.toBe((await shareFile()).uri);
});

test("rejects a packet that the recipient would reject as too large", async () => {
  packet.visits = Array(300).fill({ ...packet.visits[0], notes: "é".repeat(2000) });
  expect(await shareCallFile(context, ENGLISH_TRANSLATOR, packet, "json")).toEqual({ ok: false, reason: "tooLarge" });
});

test.each([
  ["files", "writeTemporaryFile", "fileNotWritten"],
  ["sharing", "shareFile", "shareSheetFailed"],
])("reports a rejection of %s.%s as %s", async (adapterName, methodName, reason) => {
  jest.spyOn(context.adapters[adapterName], methodName).mockRejectedValue(new Error("native call failed"));
  expect(await shareCallFile(context, ENGLISH_TRANSLATOR, packet, "json")).toEqual({ ok: false, reason });
});

test("attaches the packet to the mail", async () => {
  expect(await readPacket((await composeMail()).attachmentUris[0])).toEqual(packet);
});

test("writes the whole call in the mail's body", async () => {
  expect((await composeMail()).body).toContain(`Zoë Marchetti
12 Chestnut Walk
Map: https://www.google.com/maps/search/?api=1&query=39.37412%2C-76.72251
Phone: 555-0177, evenings
High priority
Magazine route
Next visit: Saturday, January 23, 2027

Prefers to read in Italian. Ring the upper bell.

Jan 16, 2027 · Bible study
Started lesson 1. Her daughter joined in.
Left: Bible in Italian

Jan 9, 2027 · Not at home

Dec 19, 2026 · First call
Asked whether God hears her prayers.
Left: Is Anyone Listening to Our Prayers? ×\u00A02
Shown: Why Study the Bible?`);
});

test("keeps line breaks and control characters out of the subject", async () => {
  packet.call.name = "Zoë\r\nBcc: other@example.com\u0000\u2028";
  expect((await composeMail()).subject).toBe("A call for you: Zoë Bcc: other@example.com");
});
