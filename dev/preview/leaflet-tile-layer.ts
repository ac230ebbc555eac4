import { GridLayer, type Coords, type DoneCallback } from "leaflet";

import type { FakeMapFiles } from "@/dev/fakes/fake-map-files";
import { TILE_SIZE_PIXELS } from "@/schemas/tile-pack";
import type { TileLayer } from "@/types/adapters/map";

/** Draws extracted tiles as `UrlTile` does: above the layer's `maxZoom`, it scales up a part of an ancestor tile. */
export class ExtractedTileLayer extends GridLayer {
  constructor(
    private readonly mapFiles: FakeMapFiles,
    private readonly tileLayer: TileLayer,
  ) {
    super({ minZoom: tileLayer.minZoom });
  }

  protected override createTile(coords: Coords, onDone: DoneCallback): HTMLElement {
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = TILE_SIZE_PIXELS;
    this.drawTile(canvas, coords).then(() => onDone(undefined, canvas), onDone);
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { z, x, y }: Coords): Promise<void> {
    const { directoryPath, maxZoom } = this.tileLayer;
    const overzoom = Math.max(0, z - maxZoom);
    const scale = 2 ** overzoom;
    const cropSize = Math.floor(TILE_SIZE_PIXELS / scale);
    const png = this.mapFiles.contentsByPath.get(`${directoryPath}/${z - overzoom}/${x >> overzoom}/${y >> overzoom}`);
    if (!(png instanceof Uint8Array) || cropSize === 0) return;

    const blob = new Blob([png.slice()]);
    const bitmap = await createImageBitmap(blob, (x % scale) * cropSize, (y % scale) * cropSize, cropSize, cropSize);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  }
}
