import path from "node:path";

/** Returns "New York" for "new-york-latest.osm.pbf", and for a dated copy such as "new-york-270109.osm.pbf". */
export function deriveExtractName(extractPath: string): string {
  return path
    .basename(extractPath)
    .replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/, "")
    .replace(/[-_]+/g, " ")
    .replace(/(?<=^| )\p{Ll}/gu, (letter) => letter.toUpperCase());
}
