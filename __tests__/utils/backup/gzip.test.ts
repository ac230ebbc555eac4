import { gunzipSync, gzipSync } from "node:zlib";

import { createAbortingOptions } from "@/__tests__/support/task-options";
import { compressBytes, decompressBytes } from "@/utils/backup/gzip";
import { CancellationError } from "@/utils/common/task-progress";

test.each([262_143, 262_144, 262_145])(
  "compresses all of %i bytes, around the end of the second chunk",
  async (byteCount) => {
    expect(gunzipSync(await compressBytes(new Uint8Array(byteCount), {})).length).toBe(byteCount);
  },
);

test("reports the compressed fraction before each chunk", async () => {
  const onProgress = jest.fn();
  await compressBytes(new Uint8Array(262_144), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

test("stops compressing when aborted", async () => {
  await expect(compressBytes(new Uint8Array(1_000_000), createAbortingOptions())).rejects.toThrow(CancellationError);
});

test("stops decompressing past maxBytes", async () => {
  await expect(decompressBytes(gzipSync(new Uint8Array(1001)), 1000, {})).rejects.toThrow("at most 1000 bytes");
});

test("decompresses exactly maxBytes", async () => {
  expect(await decompressBytes(gzipSync(new Uint8Array(1000)), 1000, {})).toHaveLength(1000);
});
