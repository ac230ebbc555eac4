const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const SAMPLE_BYTE_COUNT = 4096;
const MAX_BINARY_FRACTION = 0.05;

const WITNESSWORK_PATTERN = /"(witnesswork-[a-z-]+|serviceReportStore|contactStore|conversationStore)"/;

/** Returns whether `bytes` start like an Excel, Numbers or OpenDocument workbook. */
export function isWorkbook(bytes: Uint8Array): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Returns the start of a file with one character for each byte. It serves only to find ASCII syntax. */
function getSample(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, SAMPLE_BYTE_COUNT));
}

/** Returns whether `bytes` have the control characters of a picture or an archive, which no text encoding produces. */
export function isBinary(bytes: Uint8Array): boolean {
  const sample = bytes.subarray(0, SAMPLE_BYTE_COUNT);
  const controlBytes = sample.filter((byte) => (byte > 0x00 && byte < 0x09) || (byte > 0x0d && byte < 0x20));
  return controlBytes.length > sample.length * MAX_BINARY_FRACTION;
}

/** Returns whether `bytes` start like a JSON object or array, after any byte order mark. */
export function isJson(bytes: Uint8Array): boolean {
  return /^(?:\xef\xbb\xbf)?\s*(?:\{|\[\s*[{["\]])/.test(getSample(bytes));
}

/** Returns whether `bytes` start like a spreadsheet, even one that cannot be read. */
export function isSpreadsheet(bytes: Uint8Array): boolean {
  if (isWorkbook(bytes)) return true;
  if (isBinary(bytes) || isJson(bytes)) return false;
  const lines = getSample(bytes).split(/[\r\n]/);
  return lines.filter((line) => /[,;\t]/.test(line)).length >= 2;
}

/** Returns whether `text` is a WitnessWork backup, or the start of one. */
export function isWitnessWorkText(text: string): boolean {
  return WITNESSWORK_PATTERN.test(text);
}
