/** The limits on what open sign-up can store. A megabyte is `BYTES_PER_MEGABYTE`, after compression. */
export interface Quotas {
  /** The total size of an account's backups. */
  accountMegabytes: number;
  /** What all new accounts together can store from one IP address in a day. */
  newAccountMegabytesPerIp: number;
  /** How many accounts one IP address can create in a day. */
  newAccountsPerIp: number;
}

export const DEFAULT_QUOTAS: Quotas = { accountMegabytes: 256, newAccountMegabytesPerIp: 512, newAccountsPerIp: 300 };
