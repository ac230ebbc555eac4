import { create, type AxiosInstance } from "axios";

/** Returns the client for the app's own server, which is the only host that the app contacts. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, allowAbsoluteUrls: false });
}
