// Invented records in the shapes of other apps' files.
import { gzipSync } from "node:zlib";

import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { argon2id } from "@noble/hashes/argon2.js";

export const DAYS_CSV = `Date,Hours,Credit,Magazines,Return visits,Notes
2026-11-14,2:30,,2,1,With José
2026-11-25,1:15,3:00,,,
2026-12-05,3:00,,1,2,"Cart, by the station"
`;

export const CALLS_CSV = `Name,Address,Phone,Priority,Last visit,Notes
José García,"3 Mill Road, Wrenfield",0171 555 0100,High,2026-12-14,Likes the Psalms
Ruth O'Neil,12 Nowhere Lane,,Low,,"Dog, ring twice"
`;

export function createTimeEntry(date, hours, minutes, fields = {}) {
  return { id: `time-${date}`, date: date.includes("T") ? date : `${date}T12:00:00.000Z`, hours, minutes, ...fields };
}

export function createConversation(date, fields = {}) {
  return { id: `talk-${date}`, contact: { id: "mina" }, date: `${date}T10:00:00.000Z`, isBibleStudy: false, ...fields };
}

export const CONTACT = {
  id: "mina",
  name: "Mina Park",
  phone: "5550100",
  address: { line1: "3 Mill Road", city: "Wrenfield" },
};

export function createWitnessWorkBackup({ entries = [], contacts = [CONTACT], conversations = [], ...stores } = {}) {
  return {
    version: 1,
    serviceReportStore: { serviceReports: { 2026: { 10: entries } } },
    contactStore: { contacts, customFieldDefs: [{ id: "field-1", label: "Language" }] },
    conversationStore: { conversations },
    categoryStore: { categories: [{ id: "hall", name: "Hall repairs", isCredit: true }] },
    ...stores,
  };
}

/** Returns the envelope of `payload`, locked with `password` at a cost that is low by default. */
export function lockWitnessWorkBackup(payload, password, cost = { m: 64, t: 1, p: 1 }) {
  const salt = Buffer.alloc(16, 7);
  const nonce = Buffer.alloc(24, 9);
  const kdf = { alg: "argon2id", ...cost, salt: salt.toString("base64url") };
  const key = argon2id(password, salt, { ...cost, dkLen: 32 });
  const associatedData = Buffer.from(["ww-backup-file/v1", "password", ...Object.values(kdf)].join("\n"));
  const ciphertext = xchacha20poly1305(key, nonce, associatedData).encrypt(gzipSync(JSON.stringify({ payload })));
  const data = Buffer.concat([Buffer.of(1), nonce, ciphertext]).toString("base64url");
  return { format: "witnesswork-encrypted-backup", v: 1, lock: "password", kdf, data };
}
