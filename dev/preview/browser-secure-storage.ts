import type { SecureStorage } from "@/types/adapters/security";

/** Like the iOS keychain after a reinstall, `localStorage` outlives a reset of the records in IndexedDB. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
