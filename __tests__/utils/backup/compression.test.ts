import { gzipSync } from "node:zlib";

import { createAbortingOptions } from "@/__tests__/support/task-options";
import { compressSnappy, decompressGzip, decompressSnappy } from "@/utils/backup/compression";
import { CancellationError } from "@/utils/common/task-progress";

test.each([131_071, 131_072, 131_073])(
  "returns all of %i bytes, around the end of the second block",
  async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index % 251);
    expect(Buffer.compare(await decompressSnappy(await compressSnappy(bytes, {}), length, {}), bytes)).toBe(0);
  },
);

test("reports the compressed fraction before each block", async () => {
  const onProgress = jest.fn();
  await compressSnappy(new Uint8Array(131_072), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

test("stops compressing when aborted", async () => {
  await expect(compressSnappy(new Uint8Array(1_000_000), createAbortingOptions())).rejects.toThrow(CancellationError);
});

test("stops decompressing Snappy blocks past maxBytes", async () => {
  const compressedBytes = await compressSnappy(new Uint8Array(100_001), {});
  await expect(decompressSnappy(compressedBytes, 100_000, {})).rejects.toThrow("too big");
});

test("stops decompressing gzip past maxBytes", async () => {
  await expect(decompressGzip(gzipSync(new Uint8Array(1001)), 1000, {})).rejects.toThrow("at most 1000 bytes");
});

test("decompresses exactly maxBytes of gzip", async () => {
  expect(await decompressGzip(gzipSync(new Uint8Array(1000)), 1000, {})).toHaveLength(1000);
});
