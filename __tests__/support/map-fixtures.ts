import { readFileSync } from "node:fs";

import { SAMPLE_TOWN_CENTER } from "@/dev/sample-data/sample-town";

import { createCallFixture } from "./fixtures";

const { lat, lng } = SAMPLE_TOWN_CENTER;

export const readTownPack = () => new Uint8Array(readFileSync("dev/sample-town/town.pmtiles"));

export function bundlePack({ files, mapFiles }, packBytes = readTownPack()) {
  const { uri } = files.addFile("bundled.pmtiles", packBytes);
  mapFiles.listBundledPacks = async () => [uri];
}

/** Returns a call that lies `blockCount` times 222 m north of the fake device's position. */
export function createPinnedCall(name, blockCount, overrides = {}) {
  return createCallFixture({ id: name, name, lat: lat + blockCount * 0.002, lng, ...overrides });
}
