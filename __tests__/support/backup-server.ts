import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createDevServer } from "@/dev/server/create-dev-server";
import { createHttpClient } from "@/lib/http-client";

import { NOW } from "./test-context";

export const EMAIL = "ruth@example.com";
/** Also the password of the version 1 backup file. */
export const PASSWORD = "olive tree by the gate";

export const respondWithCaptivePortal = async () => ({ status: 200, headers: {}, data: "<html>Wi-Fi</html>" });

/** Returns the server's real routes in memory. Its HTTP clients reach them without a socket. */
export async function createBackupServer() {
  const clock = createFakeClock(NOW);
  const codes = [];
  const pendingResponses = new Set();
  const routes = await createDevServer({ clock, onMail: ({ text }) => codes.push(/\d{8}/.exec(text)[0]) });
  await routes.ready();

  async function injectRequest(config) {
    const { method, url, headers, data } = config;
    const pendingResponse = routes
      .inject({ method, url, headers: headers.toJSON(), body: data })
      .then((response) => response);
    pendingResponses.add(pendingResponse);
    const response = await pendingResponse;
    pendingResponses.delete(pendingResponse);
    return { status: response.statusCode, headers: response.headers, data: response.body, config };
  }

  const interceptors = new Map();
  function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const interceptor = interceptors.get(route);
    interceptors.delete(route);
    return interceptor ? interceptor(() => injectRequest(config), config) : injectRequest(config);
  }

  return {
    clock,
    /** The mailed codes, oldest first. */
    codes,
    getSignInCode: () => codes.at(-1),
    pendingResponses,
    setMode: (mode) => routes.inject({ method: "PUT", url: "/dev/mode", body: { mode } }),
    /** Answers the next request to `route`, such as "POST /backups", with `interceptor(forwardRequest, config)`. */
    interceptOnce: (route, interceptor) => interceptors.set(route, interceptor),
    createHttpClient() {
      const httpClient = createHttpClient("https://backup.doorleaf.example");
      httpClient.defaults.adapter = handleRequest;
      return httpClient;
    },
  };
}
