import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { Writable } from "node:stream";
import { setTimeout } from "node:timers/promises";

import { BYTES_PER_KILOBYTE } from "@/schemas/limits";

const HEALTH_INTERVAL_MS = 50;

/** Reads the peak resident set size, which only Linux exposes to another process. */
export function readPeakBytes(pid: number): number {
  return Number(/VmHWM:\s*(\d+) kB/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1]) * BYTES_PER_KILOBYTE;
}

/** Downloads the latest backup without keeping it, and returns its size. */
export async function countDownloadedBytes(url: string, headers: Record<string, string>): Promise<number> {
  const response = await fetch(`${url}/backups/latest`, { headers });
  assert.ok(response.ok && response.body, `status is ${response.status}`);
  let byteCount = 0;
  const counter = new Writable({
    write(chunk: Uint8Array, _encoding, done) {
      byteCount += chunk.length;
      done();
    },
  });
  await response.body.pipeTo(Writable.toWeb(counter));
  return byteCount;
}

/** Polls `/health` until `load` has resolved, and returns the longest response time. */
export async function measureSlowestHealthMs(url: string, load: Promise<unknown>): Promise<number> {
  let isLoading = true;
  let slowestMs = 0;

  async function pollHealth(): Promise<void> {
    while (isLoading) {
      const startMs = performance.now();
      const response = await fetch(`${url}/health`);
      await response.arrayBuffer();
      assert.ok(response.ok, `status of /health is ${response.status}`);
      slowestMs = Math.max(slowestMs, performance.now() - startMs);
      await setTimeout(HEALTH_INTERVAL_MS);
    }
  }

  await Promise.all([pollHealth(), load.finally(() => (isLoading = false))]);
  return slowestMs;
}
