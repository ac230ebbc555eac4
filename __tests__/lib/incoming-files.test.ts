import * as ExpoLinking from "expo-linking";

import { nativeIncomingFiles } from "@/lib/incoming-files";

jest.mock("expo-linking", () => {
  const listeners = new Set();
  let initialUrl = null;
  return {
    getLinkingURL: () => initialUrl,
    clearInitialURL: () => (initialUrl = null),
    addEventListener: (_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    openURL: (url) => {
      initialUrl = url;
      for (const listener of listeners) listener({ url });
    },
  };
});

function collectDeliveredUris(urls) {
  const uris = [];
  const unsubscribe = nativeIncomingFiles.subscribeToUris((uri) => uris.push(uri));
  for (const url of urls) ExpoLinking.openURL(url);
  unsubscribe();
  return uris;
}

test("returns the launch URI once", () => {
  ExpoLinking.openURL("content://downloads/7");
  expect(nativeIncomingFiles.consumeLaunchUri()).toBe("content://downloads/7");
  expect(nativeIncomingFiles.consumeLaunchUri()).toBeUndefined();
});

test("ignores a launch URL that is not a file", () => {
  ExpoLinking.openURL("exp+doorleaf://expo-development-client");
  expect(nativeIncomingFiles.consumeLaunchUri()).toBeUndefined();
});

test("delivers only file and content URIs to a subscriber", () => {
  expect(collectDeliveredUris(["file:///Inbox/call.json", "app.doorleaf://", "content://mail/1"])).toEqual([
    "file:///Inbox/call.json",
    "content://mail/1",
  ]);
});

test("does not return a delivered URI as the launch URI", () => {
  collectDeliveredUris(["content://mail/1"]);
  expect(nativeIncomingFiles.consumeLaunchUri()).toBeUndefined();
});
