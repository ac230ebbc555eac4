import { canOpenURL, openURL } from "expo-linking";

import { nativeLinking } from "@/lib/linking";

jest.mock("expo-linking", () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

beforeEach(() => {
  openURL.mockRejectedValue(new Error("Unable to open URL"));
});

test("resolves when the user cancels the prompt to place a call", async () => {
  canOpenURL.mockResolvedValue(true);
  await expect(nativeLinking.openUrl("tel:5550142")).resolves.toBeUndefined();
});

test("rejects on a device that cannot place calls", async () => {
  canOpenURL.mockResolvedValue(false);
  await expect(nativeLinking.openUrl("tel:5550142")).rejects.toThrow("Unable to open URL");
});

test("rejects when any other URL fails to open", async () => {
  canOpenURL.mockResolvedValue(true);
  await expect(nativeLinking.openUrl("https://maps.apple.com/")).rejects.toThrow("Unable to open URL");
});
