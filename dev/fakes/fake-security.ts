import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import type { Cryptography, SecureStorage } from "@/types/adapters/security";

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (!/^[\w.-]+$/.test(key))
        throw new Error(`key must contain only letters, digits, ".", "-" and "_", got ${key}`);
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
  };
}

export const fakeCryptography: Cryptography = {
  generateRandomBytes: randomBytes,
  calculateDigest: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
};
