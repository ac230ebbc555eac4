import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from "expo-crypto";
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from "expo-secure-store";

import { NONCE_BYTES, TAG_BYTES } from "@/schemas/encrypted-snapshot";
import type { Cryptography, SecureStorage } from "@/types/adapters/security";

/** Keeps the items from moving to another phone with a system backup. */
const STORE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };
/** Base64 encodes three bytes as four characters, and the nonce's length is a multiple of three. */
const NONCE_BASE64_LENGTH = (NONCE_BYTES / 3) * 4;

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, STORE_OPTIONS),
};

export const nativeCryptography: Cryptography = {
  // `getRandomBytes` can fall back to `Math.random`; `getRandomValues` cannot.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  calculateDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  encryptBytes: async (plaintext, secret, nonce) => {
    const key = await AESEncryptionKey.import(secret);
    const sealedData = await aesEncryptAsync(plaintext, key, { nonce: { bytes: nonce } });
    // `ciphertext()` always returns bytes: the native modules read `outputFormat`, not the typed `encoding` option.
    return (await sealedData.combined("base64")).slice(NONCE_BASE64_LENGTH);
  },
  decryptBytes: async (ciphertext, secret, nonce) => {
    const sealedData = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTES);
    const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(secret));
    // Before Android 10, `Cipher.getOutputSize` includes the tag, and the module returns that whole zero-padded buffer.
    return output.subarray(0, sealedData.combinedSize - NONCE_BYTES - TAG_BYTES);
  },
};
