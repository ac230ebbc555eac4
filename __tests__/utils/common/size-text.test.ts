import { ENGLISH_TRANSLATOR } from "@/dev/fakes/english-translator";
import { describeSize } from "@/utils/common/size-text";

test.each([
  [1, "1\u00A0KB"],
  [55_296, "54\u00A0KB"],
  [1_048_576, "1\u00A0MB"],
  [2_600_000, "2.5\u00A0MB"],
])("describes %i bytes as %j", (sizeBytes, expectedText) => {
  expect(describeSize(ENGLISH_TRANSLATOR, sizeBytes)).toBe(expectedText);
});
