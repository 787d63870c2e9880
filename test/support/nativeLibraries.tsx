// What the iOS and Android presets need in order to run the app as a phone would.
import { NativeModules } from "react-native";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// The router's test library swaps in this mock, which lacks the one hook that the app uses.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => false),
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(100),
  };
});

// Gesture Handler's mock is React Native's own Pressable, whose style NativeWind would take over.
jest.mock("react-native-gesture-handler/lib/commonjs/mocks/Pressable", () => {
  const { Pressable } = jest.requireActual("react-native");
  return function GesturePressable(props) {
    return <Pressable cssInterop={false} {...props} />;
  };
});

// Hermes lacks these, and a library that needs one would pass here and fail on a phone.
for (const missing of ["PluralRules", "RelativeTimeFormat", "Segmenter", "ListFormat"]) {
  delete Intl[missing];
}

// The date picker looks up all of its Android dialogs as it is imported.
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${dialog}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}
