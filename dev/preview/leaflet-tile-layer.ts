import { GridLayer, type Coords, type DoneCallback } from "leaflet";

import type { FakeMapFiles } from "@/dev/fakes/fake-map-files";
import { TILE_SIZE_PIXELS } from "@/schemas/tile-pack";
import type { TileLayer } from "@/types/adapters/map";

/** How many zooms `UrlTile` on Android goes up in search of an ancestor for a missing tile. */
const MAX_FALLBACK_DEPTH = 3;

/** Draws extracted tiles as `UrlTile` does: for a tile that it lacks, it scales up a part of an ancestor. */
export class ExtractedTileLayer extends GridLayer {
  constructor(
    private readonly mapFiles: FakeMapFiles,
    private readonly tileLayer: TileLayer,
  ) {
    super({ minZoom: tileLayer.minZoom, maxZoom: tileLayer.isEnlarged ? undefined : tileLayer.maxZoom });
  }

  protected override createTile(coords: Coords, onDone: DoneCallback): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_SIZE_PIXELS;
    this.drawTile(canvas, coords).then(() => onDone(undefined, canvas), onDone);
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { z, x, y }: Coords): Promise<void> {
    const { directoryPath, maxZoom, isEnlarged } = this.tileLayer;
    const readAncestor = (depth: number): unknown =>
      this.mapFiles.contentsByPath.get(`${directoryPath}/${z - depth}/${x >> depth}/${y >> depth}`);
    let overzoom = Math.max(0, z - maxZoom);
    while (isEnlarged && overzoom < MAX_FALLBACK_DEPTH && !readAncestor(overzoom)) overzoom += 1;
    const scale = 2 ** overzoom;
    const cropSize = Math.floor(TILE_SIZE_PIXELS / scale);
    const png = readAncestor(overzoom);
    if (!(png instanceof Uint8Array) || cropSize === 0) return;

    const blob = new Blob([png.slice()]);
    const bitmap = await createImageBitmap(blob, (x % scale) * cropSize, (y % scale) * cropSize, cropSize, cropSize);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  }
}
