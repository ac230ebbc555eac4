/** Compares two numbers, or two strings by code unit, for an ascending sort. Undefined sorts last. */
export function compareValues<Value extends string | number>(
  left: Value | undefined,
  right: Value | undefined,
): number {
  if (left === right) return 0;
  if (left === undefined) return 1;
  if (right === undefined) return -1;
  return left < right ? -1 : 1;
}
