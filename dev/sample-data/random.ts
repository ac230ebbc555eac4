import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

import type { Coordinates } from "@/schemas/call";

import { SAMPLE_TOWN_CENTER } from "./sample-town";

export interface SeededRandom {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
  /** Returns an id with the length and format of a UUID. */
  drawId: () => string;
  drawTownCoordinates: (spanDegrees: number) => Coordinates;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = xoroshiro128plus(seed);
  const drawInteger: SeededRandom["drawInteger"] = (min, max) => uniformInt(generator, min, max);
  return {
    drawInteger,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
    drawId: () => "xx-x-x-x-xxx".replace(/x/g, () => drawInteger(0, 0xffff).toString(16).padStart(4, "0")),
    drawTownCoordinates: (spanDegrees) => ({
      lat: SAMPLE_TOWN_CENTER.lat + (uniformFloat64(generator) - 0.5) * spanDegrees,
      lng: SAMPLE_TOWN_CENTER.lng + (uniformFloat64(generator) - 0.5) * spanDegrees,
    }),
  };
}
