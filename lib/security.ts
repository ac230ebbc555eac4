import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";

import type { Cryptography, SecureStorage } from "@/types/adapters/security";

/** Keeps the items from moving to another phone with a system backup. */
const STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, STORE_OPTIONS),
};

export const nativeCryptography: Cryptography = {
  // `getRandomBytes` can fall back to `Math.random`; `getRandomValues` cannot.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  calculateDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
