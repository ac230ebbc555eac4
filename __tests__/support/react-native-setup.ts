import { configure } from "@testing-library/react-native";

// Hermes has neither of these.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// React captures a stack for each element in development. This is V8's default, which Jest raises to 100.
Error.stackTraceLimit = 10;

// The mocks that these libraries publish for their native views.
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own setup file also replaces `FlashList` with an export that version 2.0 lacks, so only its layout mock is used.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The bottom sheet needs native layout and scroll handles. The mock that it publishes lacks one hook.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  useBottomSheetScrollableCreator: () => undefined,
}));

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
