import { AxiosError, create, type AxiosInstance } from "axios";

export interface FakeNetwork {
  /** While true, every request fails as it does in airplane mode. */
  isOffline: boolean;
  /** The method and path of each attempted request. */
  readonly requests: string[];
}

function throwNetworkError(): never {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Returns a client that opens no connection and fails every request. */
export function createDisconnectedHttpClient(): AxiosInstance {
  return create({ adapter: async () => throwNetworkError() });
}

export function createFakeNetwork(httpClient: AxiosInstance): FakeNetwork {
  const network: FakeNetwork = { isOffline: false, requests: [] };
  httpClient.interceptors.request.use((config) => {
    network.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    return network.isOffline ? throwNetworkError() : config;
  });
  return network;
}
