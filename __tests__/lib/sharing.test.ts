import { composeAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";
import { Share } from "react-native";

import { nativeMail, nativeSharing, nativeTextMessages } from "@/lib/sharing";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));

const URI = "file:///cache/call.json";
const TEXT = { subject: "Subject", body: "Body" };

test("passes a file's type to the share sheet", async () => {
  await nativeSharing.shareFile({ uri: URI, mimeType: "text/plain", dialogTitle: "Share call" });
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: "text/plain", dialogTitle: "Share call" });
});

test("passes a text's subject in the field of each platform", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await nativeSharing.shareText(TEXT);
  expect(share).toHaveBeenCalledWith({ title: "Subject", message: "Body" }, { subject: "Subject" });
});

test("resolves a text share whose native promise stays pending", async () => {
  jest.spyOn(Share, "share").mockReturnValue(new Promise(() => {}));
  const sharing = nativeSharing.shareText(TEXT);
  jest.advanceTimersByTime(1000);
  await expect(sharing).resolves.toBeUndefined();
});

test("rejects when the share sheet fails to open", async () => {
  jest.spyOn(Share, "share").mockRejectedValue(new Error("Failed to open share dialog"));
  await expect(nativeSharing.shareText(TEXT)).rejects.toThrow("Failed to open");
});

test("attaches files to a mail draft", async () => {
  await nativeMail.composeMail({ ...TEXT, recipients: [], attachmentUris: [URI] });
  expect(composeAsync).toHaveBeenCalledWith({ ...TEXT, recipients: [], attachments: [URI] });
});

test("rejects without a mail account", async () => {
  composeAsync.mockRejectedValueOnce(new Error("Mail services are not available"));
  await expect(nativeMail.composeMail({ ...TEXT, recipients: [], attachmentUris: [] })).rejects.toThrow(
    "not available",
  );
});

test("returns the outcome of a text message", async () => {
  sendSMSAsync.mockResolvedValueOnce({ result: "cancelled" });
  expect(await nativeTextMessages.composeTextMessage({ recipients: ["5550142"], body: "Body" })).toBe("cancelled");
});
