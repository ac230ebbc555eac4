/** The keychain or keystore. iOS keeps its items when the app is uninstalled. */
export interface SecureStorage {
  /** Rejects on Android when the keystore can no longer decrypt the item. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Cryptography {
  generateRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  calculateDigest: (text: string) => Promise<string>;
}
