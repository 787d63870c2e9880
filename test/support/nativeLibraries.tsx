// Stand-ins for the libraries that can't draw without a phone's layout engine.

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
