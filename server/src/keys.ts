import { createHmac, hkdfSync } from "node:crypto";

export const KEY_BYTES = 32;

export interface ServerKeys {
  /** The AES-256 key of stored backups. */
  backupKey: Buffer;
  /** Returns the HMAC under which `value` is stored. The database holds no such value in plain text. */
  hashValue: (purpose: "email" | "code" | "token" | "rateLimit" | "client" | "content", value: string) => string;
}

export function deriveKeys(secretKey: Buffer): ServerKeys {
  const deriveKey = (label: string): Buffer => Buffer.from(hkdfSync("sha256", secretKey, "", label, KEY_BYTES));
  const hmacKey = deriveKey("doorleaf hmac");
  return {
    backupKey: deriveKey("doorleaf backups"),
    hashValue: (purpose, value) => createHmac("sha256", hmacKey).update(`${purpose}:${value}`).digest("base64url"),
  };
}
