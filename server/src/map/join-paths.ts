import { groupBy } from "es-toolkit/array/groupBy";

import { getPoint, isClosed, type Path, type Point } from "./geometry";

export function getEndpoints(path: Path): Point[] {
  return [getPoint(path, 0), getPoint(path, -1)];
}

/** Joins paths that share an endpoint, reversing them where necessary. */
export function joinPaths(paths: Path[]): Path[] {
  const endpoints = paths.flatMap((path) =>
    getEndpoints(path).map((point, index) => ({ path, point, isStart: index === 0 })),
  );
  const endpointsByPoint = groupBy(endpoints, ({ point }) => point.join());
  const unusedPaths = new Set(paths);

  function extendChain(chain: Path): Path {
    while (!isClosed(chain)) {
      const next = endpointsByPoint[getPoint(chain, -1).join()]?.find(({ path }) => unusedPaths.has(path));
      if (!next) break;
      unusedPaths.delete(next.path);
      chain.push(...(next.isStart ? next.path : next.path.toReversed()).slice(1));
    }
    return chain;
  }

  const chains: Path[] = [];
  for (const path of unusedPaths) {
    unusedPaths.delete(path);
    const extendedAtStart = extendChain(path.toReversed()).reverse();
    chains.push(extendChain(extendedAtStart));
  }
  return chains;
}
