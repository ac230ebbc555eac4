import Supercluster from "supercluster";

import type { Coordinates } from "@/schemas/call";
import type { MapCamera, Size } from "@/types/adapters/map";
import type { PinnedCall } from "@/utils/common/distance";

import { getCameraBounds, MAX_ZOOM } from "./map-camera";

/** Each marker is a native view. With the position and the selected pin, the map mounts at most 150. */
const MAX_CLUSTER_COUNT = 148;
const CLUSTER_RADIUS_POINTS = 44;
/** The height of a pin. A marker whose coordinates are this far outside the view can still extend into it. */
const VIEW_MARGIN_POINTS = 50;

/** One or more calls that share a marker. */
export interface PinCluster {
  id: string;
  coordinates: Coordinates;
  callCount: number;
  /** The call, when `callCount` is 1. */
  onlyCall?: PinnedCall;
  listCalls: () => PinnedCall[];
  /** Returns the zoom at which the calls separate. It exceeds `MAX_ZOOM` for calls at one position. */
  getExpansionZoom: () => number;
}

export type PinIndex = Supercluster<{ call: PinnedCall }, object>;

export function createPinIndex(calls: readonly PinnedCall[]): PinIndex {
  const index: PinIndex = new Supercluster({ radius: CLUSTER_RADIUS_POINTS, extent: 256, maxZoom: MAX_ZOOM });
  return index.load(
    calls.map((call) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [call.lng, call.lat] },
      properties: { call },
    })),
  );
}

function toPinCluster(index: PinIndex, { geometry, properties }: ReturnType<PinIndex["getClusters"]>[0]): PinCluster {
  const [lng = 0, lat = 0] = geometry.coordinates;
  const coordinates = { lat, lng };
  if ("call" in properties) {
    const { call } = properties;
    return {
      id: call.id,
      coordinates,
      callCount: 1,
      onlyCall: call,
      listCalls: () => [call],
      getExpansionZoom: () => Infinity,
    };
  }
  const { cluster_id: clusterId, point_count: callCount } = properties;
  return {
    id: `cluster-${clusterId}`,
    coordinates,
    callCount,
    listCalls: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.call),
    getExpansionZoom: () => index.getClusterExpansionZoom(clusterId),
  };
}

/** Returns the clusters in view. When there are too many, it returns the larger clusters of a lower zoom. */
export function listVisibleClusters(index: PinIndex, camera: MapCamera, { width, height }: Size): PinCluster[] {
  const paddedSize = { width: width + 2 * VIEW_MARGIN_POINTS, height: height + 2 * VIEW_MARGIN_POINTS };
  const { west, south, east, north } = getCameraBounds(camera, paddedSize);
  for (let zoom = Math.round(camera.zoom); ; zoom--) {
    const features = index.getClusters([west, south, east, north], zoom);
    if (features.length <= MAX_CLUSTER_COUNT || zoom <= 0)
      return features.map((feature) => toPinCluster(index, feature));
  }
}
