import { aesDecryptAsync, aesEncryptAsync, getRandomValues } from "expo-crypto";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { nativeCryptography, nativeSecureStorage } from "@/lib/security";

jest.mock("expo-crypto", () => ({
  getRandomValues: jest.fn((bytes) => bytes.fill(7)),
  AESEncryptionKey: { import: async (secret) => secret },
  AESSealedData: {
    fromParts: (nonce, ciphertext) => ({ combinedSize: nonce.length + Buffer.byteLength(ciphertext, "base64") }),
  },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("restricts keychain items to this device", async () => {
  const expectedOptions = { keychainAccessible: 6 };
  await nativeSecureStorage.setItem("key", "value");
  await nativeSecureStorage.getItem("key");
  await nativeSecureStorage.removeItem("key");
  expect(setItemAsync).toHaveBeenCalledWith("key", "value", expectedOptions);
  expect(getItemAsync).toHaveBeenCalledWith("key", expectedOptions);
  expect(deleteItemAsync).toHaveBeenCalledWith("key", expectedOptions);
});

test("takes random bytes from getRandomValues", () => {
  expect([...nativeCryptography.generateRandomBytes(3)]).toEqual([7, 7, 7]);
  expect(getRandomValues).toHaveBeenCalledTimes(1);
});

test("returns the ciphertext and tag without the nonce that precedes them in the sealed data", async () => {
  const nonce = new Uint8Array(12).fill(1);
  const ciphertextWithTag = Buffer.alloc(20, 2);
  aesEncryptAsync.mockImplementation(async (_plaintext, _key, options) => ({
    combined: async (encoding) => Buffer.concat([options.nonce.bytes, ciphertextWithTag]).toString(encoding),
  }));
  const ciphertext = await nativeCryptography.encryptBytes(new Uint8Array(4), new Uint8Array(32), nonce);
  expect(ciphertext).toBe(ciphertextWithTag.toString("base64"));
});

test.each([
  ["iOS and Android 10", 0],
  ["Android 9", 16],
])("returns exactly the plaintext on %s, whose output has %i bytes of padding", async (_system, paddingByteCount) => {
  const plaintext = [1, 2, 0];
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(...plaintext, ...new Uint8Array(paddingByteCount)));
  const ciphertext = Buffer.alloc(plaintext.length + 16).toString("base64");
  const bytes = await nativeCryptography.decryptBytes(ciphertext, new Uint8Array(32), new Uint8Array(12));
  expect([...bytes]).toEqual(plaintext);
});
