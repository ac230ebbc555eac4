import { getRandomValues } from "expo-crypto";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { nativeCryptography, nativeSecureStorage } from "@/lib/security";

jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(7)) }));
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
