// Writes https://wiki.openstreetmap.org/wiki/PBF_Format, as input for the sample town, tests and benchmarks.
import { deflateSync } from "node:zlib";

import Pbf from "pbf";

import type { Coordinates } from "@/schemas/call";
import type { Bounds } from "@/schemas/tile-pack";

/** Protocol Buffers field numbers, by message. */
const FIELDS = {
  blobHeader: { type: 1, dataSize: 3 },
  blob: { rawSize: 2, zlibData: 3 },
  headerBlock: { bbox: 1, requiredFeature: 4 },
  primitiveBlock: { stringTable: 1, group: 2 },
  stringTable: { string: 1 },
  group: { node: 1, way: 3, relation: 4 },
  element: { id: 1, keys: 2, values: 3 },
  node: { lat: 8, lon: 9 },
  way: { refs: 8 },
  relation: { roles: 8, memberIds: 9, memberTypes: 10 },
};
const WAY_MEMBER_TYPE = 1;
const EMPTY_STRING_INDEX = 0;
const ELEMENTS_PER_BLOCK = 8000;

export type ElementTags = Record<string, string>;
type ElementType = keyof typeof FIELDS.group;
type WriteFields = (writer: Pbf) => void;

interface Element {
  id: number;
  tags: ElementTags;
  writeFields: WriteFields;
}

/** Each `add` method returns the id of the new element. */
export interface ExtractBuilder {
  addNode: (coordinates: Coordinates, tags?: ElementTags) => number;
  addWay: (path: Coordinates[], tags?: ElementTags) => number;
  /** A node id that the extract lacks gives a cropped way. */
  addWayOfNodes: (nodeIds: number[], tags?: ElementTags) => number;
  addRelation: (wayIds: number[], tags: ElementTags) => number;
  encodeExtract: (headerBounds?: Bounds) => Buffer;
}

function encodeMessage(writeFields: WriteFields): Uint8Array {
  const writer = new Pbf();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlock(type: "OSMHeader" | "OSMData", writeFields: WriteFields): Buffer {
  const content = encodeMessage(writeFields);
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(FIELDS.blob.rawSize, content.length);
    writer.writeBytesField(FIELDS.blob.zlibData, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(FIELDS.blobHeader.type, type);
    writer.writeVarintField(FIELDS.blobHeader.dataSize, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeHeaderBlock(bounds: Bounds | undefined): Buffer {
  return encodeBlock("OSMHeader", (writer) => {
    writer.writeStringField(FIELDS.headerBlock.requiredFeature, "OsmSchema-V0.6");
    if (!bounds) return;
    writer.writeMessage(FIELDS.headerBlock.bbox, () => {
      const fieldValues = [bounds.west, bounds.east, bounds.north, bounds.south];
      fieldValues.forEach((degrees, index) => writer.writeSVarintField(index + 1, Math.round(degrees * 1e9)));
    });
  });
}

function encodeDataBlock(type: ElementType, elements: Element[]): Buffer {
  const stringIndexes = new Map([["", EMPTY_STRING_INDEX]]);

  function internString(text: string): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }

  function writeElement({ id, tags, writeFields }: Element, writer: Pbf): void {
    if (type === "node") writer.writeSVarintField(FIELDS.element.id, id);
    else writer.writeVarintField(FIELDS.element.id, id);
    writer.writePackedVarint(FIELDS.element.keys, Object.keys(tags).map(internString));
    writer.writePackedVarint(FIELDS.element.values, Object.values(tags).map(internString));
    writeFields(writer);
  }

  return encodeBlock("OSMData", (writer) => {
    writer.writeMessage(FIELDS.primitiveBlock.group, () => {
      for (const element of elements) writer.writeMessage(FIELDS.group[type], () => writeElement(element, writer));
    });
    writer.writeMessage(FIELDS.primitiveBlock.stringTable, () => {
      for (const text of stringIndexes.keys()) writer.writeStringField(FIELDS.stringTable.string, text);
    });
  });
}

/** Extracts whose ids do not overlap can be merged. */
export function createExtractBuilder(firstId = 1): ExtractBuilder {
  const elementsByType: Record<ElementType, Element[]> = { node: [], way: [], relation: [] };

  function addElement(type: ElementType, tags: ElementTags, writeFields: WriteFields): number {
    const id = firstId + elementsByType[type].length;
    elementsByType[type].push({ id, tags, writeFields });
    return id;
  }

  const addNode: ExtractBuilder["addNode"] = ({ lat, lng }, tags = {}) =>
    addElement("node", tags, (writer) => {
      writer.writeSVarintField(FIELDS.node.lat, Math.round(lat * 1e7));
      writer.writeSVarintField(FIELDS.node.lon, Math.round(lng * 1e7));
    });

  const addWayOfNodes: ExtractBuilder["addWayOfNodes"] = (nodeIds, tags = {}) =>
    addElement("way", tags, (writer) => writer.writePackedSVarint(FIELDS.way.refs, encodeDeltas(nodeIds)));

  return {
    addNode,
    addWayOfNodes,
    addWay: (path, tags) =>
      addWayOfNodes(
        path.map((coordinates) => addNode(coordinates)),
        tags,
      ),
    addRelation: (wayIds, tags) =>
      addElement("relation", tags, (writer) => {
        writer.writePackedVarint(FIELDS.relation.roles, Array<number>(wayIds.length).fill(EMPTY_STRING_INDEX));
        writer.writePackedSVarint(FIELDS.relation.memberIds, encodeDeltas(wayIds));
        writer.writePackedVarint(FIELDS.relation.memberTypes, Array<number>(wayIds.length).fill(WAY_MEMBER_TYPE));
      }),
    encodeExtract(headerBounds) {
      const blocks = [encodeHeaderBlock(headerBounds)];
      for (const type of ["node", "way", "relation"] as const) {
        for (let index = 0; index < elementsByType[type].length; index += ELEMENTS_PER_BLOCK) {
          blocks.push(encodeDataBlock(type, elementsByType[type].slice(index, index + ELEMENTS_PER_BLOCK)));
        }
      }
      return Buffer.concat(blocks);
    },
  };
}
