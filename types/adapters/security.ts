/** The keychain or keystore. iOS keeps its items when the app is uninstalled. */
export interface SecureStorage {
  /** Rejects on iOS while the phone is locked, and on Android when the keystore cannot decrypt the item. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Cryptography {
  generateRandomBytes: (byteCount: number) => Uint8Array;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  calculateDigest: (text: string) => Promise<string>;
  /** Encrypts with AES-256-GCM off the JavaScript thread. Returns the ciphertext and its 16-byte tag in base64. */
  encryptBytes: (plaintext: Uint8Array, secret: Uint8Array, nonce: Uint8Array) => Promise<string>;
  /** Reverses `encryptBytes`. Rejects when `ciphertext` fails authentication. */
  decryptBytes: (ciphertext: string, secret: Uint8Array, nonce: Uint8Array) => Promise<Uint8Array>;
}
