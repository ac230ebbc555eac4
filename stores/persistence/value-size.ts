/** Android writes a value above about 2 MB but cannot read it back. */
export const MAX_VALUE_BYTES = 1_800_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function fitsInOneValue(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES ||
    (value.length <= MAX_VALUE_BYTES && new TextEncoder().encode(value).length <= MAX_VALUE_BYTES)
  );
}
