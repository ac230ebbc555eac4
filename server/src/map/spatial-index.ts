import Flatbush from "flatbush";

import type { Box, Point } from "./geometry";

export interface SpatialIndex<Item> {
  findIntersecting: (box: Box) => Item[];
  findNearest: (point: Point, maxDistance: number) => Item | undefined;
}

export function createSpatialIndex<Item>(items: Item[], getBox: (item: Item) => Box): SpatialIndex<Item> {
  if (items.length === 0) return { findIntersecting: () => [], findNearest: () => undefined };
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...getBox(item));
  tree.finish();
  const getItem = (index: number): Item => items[index] as Item;
  return {
    findIntersecting: (box) => tree.search(...box).map(getItem),
    findNearest: (point, maxDistance) => tree.neighbors(...point, 1, maxDistance).map(getItem)[0],
  };
}
