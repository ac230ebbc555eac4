import RBush, { type BBox } from "rbush";

import type { Box } from "../geometry";

export interface CollisionIndex {
  insertBox: (box: Box) => void;
  hasCollision: (box: Box) => boolean;
}

function convertToBBox([minX, minY, maxX, maxY]: Box): BBox {
  return { minX, minY, maxX, maxY };
}

export function createCollisionIndex(): CollisionIndex {
  const tree = new RBush<BBox>();
  return {
    insertBox: (box) => void tree.insert(convertToBBox(box)),
    hasCollision: (box) => tree.collides(convertToBBox(box)),
  };
}
