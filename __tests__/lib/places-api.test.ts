import { createHttpClient } from "@/lib/http-client";
import { createPlacesApi } from "@/lib/places-api";

const { signal } = new AbortController();

function createApi(handleRequest) {
  const httpClient = createHttpClient("https://doorleaf.example");
  httpClient.defaults.adapter = async (config) => ({ headers: {}, ...(await handleRequest(config)), config });
  return createPlacesApi(httpClient);
}

test("rounds the position of a search to about 10 km", async () => {
  const handleRequest = jest.fn(() => ({ status: 200, data: { places: [] } }));
  await createApi(handleRequest).suggestPlaces("mill", signal, { lat: 39.376035, lng: -76.786954 });
  expect(handleRequest.mock.calls[0][0].params).toEqual({ q: "mill", lat: 39.4, lng: -76.8 });
});

test("accepts the response of a version 1.0 server", async () => {
  const api = createApi(() => ({ status: 200, data: { place: null } }));
  expect(await api.findNearestPlace({ lat: 1, lng: 2 }, signal)).toEqual({
    ok: true,
    place: null,
    street: null,
    hasData: true,
  });
});

test.each([
  ["no response", () => Promise.reject(new Error("Network Error")), "offline"],
  ["an error response", () => ({ status: 500, data: { error: "serverError" } }), "serverError"],
])("reports %s to a look-up", async (_description, handleRequest, reason) => {
  expect(await createApi(handleRequest).suggestPlaces("mill", signal)).toEqual({ ok: false, reason });
});
