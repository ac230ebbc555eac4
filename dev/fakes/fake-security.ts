import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { fromByteArray, toByteArray } from "base64-js";

import type { Cryptography, SecureStorage } from "@/types/adapters/security";

export interface FakeSecureStorage extends SecureStorage {
  /** While true, reads and writes reject, as they do on a locked iPhone. */
  isLocked: boolean;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const values = new Map<string, string>();
  function assertUnlocked(key: string): void {
    if (secureStorage.isLocked) throw new Error(`keychain item ${key} is not accessible while the device is locked`);
  }

  const secureStorage: FakeSecureStorage = {
    isLocked: false,
    getItem: async (key) => {
      assertUnlocked(key);
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      assertUnlocked(key);
      if (!/^[\w.-]+$/.test(key))
        throw new Error(`key must contain only letters, digits, ".", "-" and "_", got ${key}`);
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
  };
  return secureStorage;
}

async function applyAesGcm(
  operation: "encrypt" | "decrypt",
  bytes: Uint8Array,
  secret: Uint8Array,
  nonce: Uint8Array,
): Promise<Uint8Array> {
  const key = await crypto.subtle.importKey("raw", secret.slice(), "AES-GCM", false, [operation]);
  return new Uint8Array(await crypto.subtle[operation]({ name: "AES-GCM", iv: nonce.slice() }, key, bytes.slice()));
}

export const fakeCryptography: Cryptography = {
  generateRandomBytes: randomBytes,
  calculateDigest: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
  encryptBytes: async (plaintext, secret, nonce) =>
    fromByteArray(await applyAesGcm("encrypt", plaintext, secret, nonce)),
  decryptBytes: async (ciphertext, secret, nonce) => applyAesGcm("decrypt", toByteArray(ciphertext), secret, nonce),
};
