import { createInMemoryRepositories } from "@/dev/server/in-memory-repositories";
import { DELIVERY_TIMEOUT_MS } from "@/server/src/auth/code-verification";
import { UnconfirmedDeliveryError } from "@/server/src/mail/mailer";

import {
  createTestApi,
  describeContract,
  EMAIL,
  getRejection,
  getWrongCode,
  runConcurrently,
} from "./support/contract";

const OTHER_CLIENT = { remoteAddress: "192.0.2.1" };

let api;

describeContract((openApi) => {
  beforeEach(async () => {
    api = await openApi();
  });

  test("another client's failures do not block a later sign-in", async () => {
    await runConcurrently(25, () => api.submitCode("00000000", EMAIL, OTHER_CLIENT));
    expect((await api.submitCode(await api.receiveCode())).statusCode).toBe(201);
  });

  test("another client's failures do not use the attempts of an outstanding code", async () => {
    const code = await api.receiveCode();
    await runConcurrently(25, () => api.submitCode(getWrongCode(code), EMAIL, OTHER_CLIENT));
    expect((await api.submitCode(code)).statusCode).toBe(201);
  });

  test("another client's request does not replace an outstanding code", async () => {
    const code = await api.receiveCode();
    await api.requestCode(EMAIL, OTHER_CLIENT);
    expect((await api.submitCode(code)).statusCode).toBe(201);
  });

  test("another client's requests do not reach the limit of the address", async () => {
    await runConcurrently(60, () => api.requestCode(EMAIL, OTHER_CLIENT));
    expect((await api.requestCode()).statusCode).toBe(202);
  });

  test("accepts a code after the IP address has changed", async () => {
    expect((await api.submitCode(await api.receiveCode(), EMAIL, OTHER_CLIENT)).statusCode).toBe(201);
  });

  test("all other clients together get five attempts at a code", async () => {
    const code = await api.receiveCode();
    await runConcurrently(5, (index) =>
      api.submitCode(getWrongCode(code), EMAIL, { remoteAddress: `198.51.100.${index}` }),
    );
    expect(getRejection(await api.submitCode(code, EMAIL, OTHER_CLIENT))).toEqual([429, "tooManyAttempts"]);
  });
});

describe("a delivery without confirmation", () => {
  const getSentCode = (index) => api.mailer.sendMail.mock.calls[index][0].text.match(/\d{8}/)[0];

  /** Returns the response, and a function that fails the delivery afterwards. */
  async function requestCodeWithSlowDelivery() {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    const deliveryStarted = new Promise((resolve) => {
      api.mailer.sendMail.mockImplementationOnce(() => new Promise((_resolve, reject) => resolve(reject)));
    });
    const [response, failDelivery] = await Promise.all([
      api.requestCode(),
      deliveryStarted.finally(() => jest.advanceTimersByTime(DELIVERY_TIMEOUT_MS)),
    ]);
    jest.useRealTimers();
    return { response, failDelivery };
  }

  beforeEach(async () => {
    api = await createTestApi(createInMemoryRepositories());
  });

  test("is answered with 202 before the app's timeout", async () => {
    expect((await requestCodeWithSlowDelivery()).response.statusCode).toBe(202);
  });

  test.each([0, 1])("leaves code %i of two delayed ones valid", async (index) => {
    await requestCodeWithSlowDelivery();
    await requestCodeWithSlowDelivery();
    expect((await api.submitCode(getSentCode(index))).statusCode).toBe(201);
  });

  test("is not counted once it has certainly failed", async () => {
    await runConcurrently(4, () => api.requestCode());
    (await requestCodeWithSlowDelivery()).failDelivery(new Error("message rejected"));
    await new Promise(setImmediate);
    expect((await api.requestCode()).statusCode).toBe(202);
  });

  test("keeps its code valid after the connection is lost", async () => {
    api.mailer.sendMail.mockRejectedValue(new UnconfirmedDeliveryError());
    await api.requestCode();
    expect((await api.submitCode(getSentCode(0))).statusCode).toBe(201);
  });

  test("is counted after the connection is lost", async () => {
    api.mailer.sendMail.mockRejectedValue(new UnconfirmedDeliveryError());
    for (let index = 0; index < 5; index += 1) await api.requestCode();
    expect(getRejection(await api.requestCode())).toEqual([429, "tooManyRequests"]);
  });
});
