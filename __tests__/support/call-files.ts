import { readFileSync } from "node:fs";

const CALL_FILE_PATH = "__tests__/fixtures/v1/call-file.json";
export const CALL_FILE_TEXT = readFileSync(CALL_FILE_PATH, "utf8");

/** Returns the text of the version 1 call file after `editPacket` has mutated its packet. */
export function createCallFileText(editPacket) {
  const packet = JSON.parse(CALL_FILE_TEXT);
  editPacket(packet);
  return JSON.stringify(packet);
}
