import { z } from "zod";

export const ENCRYPTED_FORMAT = "doorleaf-encrypted";
/** Version 1 compresses with gzip. Version 2 uses Snappy, which is three times as fast without a JIT compiler. */
export const ENCRYPTED_FORMAT_VERSION = 2;

export const SALT_BYTES = 16;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const SECRET_BYTES = 32;
export const KEY_ID_BYTES = 16;

function createHexSchema(byteCount: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

/** The fields that every version of the encrypted format has. */
export const encryptedVersionSchema = z.object({ format: z.literal(ENCRYPTED_FORMAT), formatVersion: z.int().min(1) });

/** A key derived from a password. */
export const backupKeySchema = z.object({
  salt: createHexSchema(SALT_BYTES),
  /** Further output of the derivation. It distinguishes a wrong password from a corrupt ciphertext. */
  keyId: createHexSchema(KEY_ID_BYTES),
  secret: createHexSchema(SECRET_BYTES),
});
export type BackupKey = z.infer<typeof backupKeySchema>;

export const encryptedSnapshotSchema = z.object({
  ...encryptedVersionSchema.shape,
  ...backupKeySchema.omit({ secret: true }).shape,
  nonce: createHexSchema(NONCE_BYTES),
  /** The snapshot's JSON after compression and AES-256-GCM, with the tag appended, in base64. */
  ciphertext: z.string(),
});
export type EncryptedSnapshot = z.infer<typeof encryptedSnapshotSchema>;
