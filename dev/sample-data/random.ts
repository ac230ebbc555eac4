import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

import type { Coordinates } from "@/schemas/call";

import { SAMPLE_TOWN_CENTER, SAMPLE_TOWN_RADIUS_DEGREES } from "./sample-town";

export interface SeededRandom {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
  /** Returns an id with the length and format of a UUID. */
  drawId: () => string;
  /** Returns a position in the built-up part of the sample town, uniformly distributed. */
  drawTownCoordinates: () => Coordinates;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = xoroshiro128plus(seed);
  const drawInteger: SeededRandom["drawInteger"] = (min, max) => uniformInt(generator, min, max);
  return {
    drawInteger,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
    drawId: () => "xx-x-x-x-xxx".replace(/x/g, () => drawInteger(0, 0xffff).toString(16).padStart(4, "0")),
    drawTownCoordinates() {
      const angle = 2 * Math.PI * uniformFloat64(generator);
      const radiusFraction = Math.sqrt(uniformFloat64(generator));
      return {
        lat: SAMPLE_TOWN_CENTER.lat + SAMPLE_TOWN_RADIUS_DEGREES.lat * radiusFraction * Math.sin(angle),
        lng: SAMPLE_TOWN_CENTER.lng + SAMPLE_TOWN_RADIUS_DEGREES.lng * radiusFraction * Math.cos(angle),
      };
    },
  };
}
