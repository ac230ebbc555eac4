import { createDecipheriv, scryptSync } from "node:crypto";

import { uncompress } from "snappyjs";

import { createAbortingOptions } from "@/__tests__/support/task-options";
import { fakeCryptography } from "@/dev/fakes/fake-security";
import { decryptSnapshot, deriveBackupKey, encryptSnapshot } from "@/utils/backup/snapshot-encryption";
import { CancellationError } from "@/utils/common/task-progress";

const SALT = "00".repeat(16);

test("writes an envelope that Node's scrypt and AES-256-GCM, and Snappy, open", async () => {
  const json = '{"name":"Zoë"}';
  const key = await deriveBackupKey("password", SALT);
  const envelope = await encryptSnapshot(fakeCryptography, new TextEncoder().encode(json), key);

  const secret = scryptSync("password", Buffer.from(envelope.salt, "hex"), 32, { N: 16384, r: 8, p: 1 });
  const ciphertext = Buffer.from(envelope.ciphertext, "base64");
  const decipher = createDecipheriv("aes-256-gcm", secret, Buffer.from(envelope.nonce, "hex"));
  decipher.setAuthTag(ciphertext.subarray(-16));
  const compressedBytes = Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]);
  expect(uncompress(compressedBytes.subarray(4)).toString()).toBe(json);
});

test("derives one key from composed and decomposed accents", async () => {
  expect(await deriveBackupKey("caf\u00E9", SALT)).toEqual(await deriveBackupKey("cafe\u0301", SALT));
});

test("stops deriving a key when aborted", async () => {
  await expect(deriveBackupKey("password", SALT, createAbortingOptions())).rejects.toThrow(CancellationError);
});

test("does not report a cancelled decryption as a corrupt backup", async () => {
  const key = { salt: SALT, keyId: "01".repeat(16), secret: "02".repeat(32) };
  const envelope = await encryptSnapshot(fakeCryptography, new TextEncoder().encode("{}"), key);
  await expect(decryptSnapshot(fakeCryptography, envelope, key, { signal: AbortSignal.abort() })).rejects.toThrow(
    CancellationError,
  );
});
