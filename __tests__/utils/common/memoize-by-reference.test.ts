import { memoizeByReference } from "@/utils/common/memoize-by-reference";

test("computes once for each key reference", () => {
  const computeValue = jest.fn(() => "value");
  const getValue = memoizeByReference(computeValue);
  const [key, equalKey] = [{}, {}];
  getValue(key);
  getValue(key);
  getValue(equalKey);
  expect(computeValue).toHaveBeenCalledTimes(2);
});
