import type { Coordinates } from "@/schemas/call";
import { RADIANS_PER_DEGREE } from "@/utils/common/distance";

/** A point on the unit sphere. The chord between two points grows with their great-circle distance. */
interface UnitVector {
  x: number;
  y: number;
  z: number;
}

function toUnitVector({ lat, lng }: Coordinates): UnitVector {
  const [latRadians, lngRadians] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  const latCosine = Math.cos(latRadians);
  return { x: latCosine * Math.cos(lngRadians), y: latCosine * Math.sin(lngRadians), z: Math.sin(latRadians) };
}

/**
 * Returns the index of the vector nearest to `origin`. `vectors` is sorted by `z`, and `origin` would be inserted at
 * `originIndex`. The search in each direction ends when the difference in `z` alone exceeds the shortest chord.
 */
function findNearestIndex(vectors: readonly UnitVector[], origin: UnitVector, originIndex: number): number {
  let nearestIndex = 0;
  let minSquaredChord = Infinity;

  function searchFrom(startIndex: number, step: 1 | -1): void {
    for (let index = startIndex; ; index += step) {
      const vector = vectors[index];
      if (!vector) return;
      const deltaZ = vector.z - origin.z;
      if (deltaZ * deltaZ >= minSquaredChord) return;
      const deltaX = vector.x - origin.x;
      const deltaY = vector.y - origin.y;
      const squaredChord = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
      if (squaredChord < minSquaredChord) {
        minSquaredChord = squaredChord;
        nearestIndex = index;
      }
    }
  }

  searchFrom(originIndex, 1);
  searchFrom(originIndex - 1, -1);
  return nearestIndex;
}

/** Orders `stops` by nearest neighbour: each is the nearest remaining one to the stop before it, or to `origin`. */
export function orderRoute<Stop extends Coordinates>(origin: Coordinates, stops: readonly Stop[]): Stop[] {
  const remaining = stops.map((stop) => ({ stop, ...toUnitVector(stop) })).sort((left, right) => left.z - right.z);
  const originVector = toUnitVector(origin);
  const originIndex = remaining.filter(({ z }) => z < originVector.z).length;

  const orderedStops: Stop[] = [];
  let index = findNearestIndex(remaining, originVector, originIndex);
  for (let current = remaining[index]; current; current = remaining[index]) {
    orderedStops.push(current.stop);
    remaining.splice(index, 1);
    index = findNearestIndex(remaining, current, index);
  }
  return orderedStops;
}
