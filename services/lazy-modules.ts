// The launch needs none of the libraries behind these modules, so each is evaluated on its first use.

export function loadSnapshotEncryption(): typeof import("@/utils/backup/snapshot-encryption") {
  return require("@/utils/backup/snapshot-encryption") as typeof import("@/utils/backup/snapshot-encryption");
}

export function loadTilePackReader(): typeof import("@/utils/map-regions/tile-pack") {
  return require("@/utils/map-regions/tile-pack") as typeof import("@/utils/map-regions/tile-pack");
}
