import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { nativeFiles } from "@/lib/files";

// expo-file-system runs on the in-memory native module that it publishes for jest-expo.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test("reads back the bytes of a temporary file", async () => {
  const uri = await nativeFiles.writeTemporaryFile("call.json", new Uint8Array([1, 2, 3]));
  expect([...(await nativeFiles.readBytes(uri))]).toEqual([1, 2, 3]);
});

test("measures a file in bytes", async () => {
  expect(await nativeFiles.getSizeBytes(await nativeFiles.writeTemporaryFile("call.json", "Zoë"))).toBe(4);
});

test("rejects the size of a missing file", async () => {
  await expect(nativeFiles.getSizeBytes("file:///missing.json")).rejects.toThrow("does not exist");
});

test("resolves to null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await nativeFiles.pickFile()).toBeNull();
});

test("deletes written, picked and incoming files", async () => {
  const files = [
    new File(await nativeFiles.writeTemporaryFile("call.json", "{}")),
    createFile(Paths.cache, "DocumentPicker", "picked.json"),
    createFile(Paths.document, "Inbox", "opened.json"),
  ];
  await nativeFiles.deleteTemporaryFiles();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, false]);
});

test("keeps the excluded file under either spelling of its path", async () => {
  const file = createFile(Paths.document, "Inbox", "call 2.json");
  await nativeFiles.deleteTemporaryFiles(file.uri.replace("file:///", "file:///private/"));
  expect(file.exists).toBe(true);
});

test("keeps files in other directories", async () => {
  const files = [createFile(Paths.cache, "tiles", "0"), createFile(Paths.document, "region.pmtiles")];
  await nativeFiles.deleteTemporaryFiles();
  expect(files.map(({ exists }) => exists)).toEqual([true, true]);
});
