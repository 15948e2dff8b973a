// Replaces only the libraries that need a native runtime or native layout.
import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

// Covers the cold start of an emulated function.
configure({ asyncUtilTimeout: 20_000 });

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ width: 390, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Loading the real module registers for remote push tokens.
jest.mock("expo-notifications", () => ({}));
