import { createCallFixture, createRecordsFixture } from "./fixtures";
import { pressElements, renderApp } from "./render-app";

/** Renders the app with the records of `fixture`, opens the first call's page and returns the adapters. */
export async function openCall(fixture = {}) {
  const { adapters } = await renderApp({ records: createRecordsFixture({ calls: [createCallFixture()], ...fixture }) });
  await pressElements("tab-calls", "call-row");
  return adapters;
}
