import { execFileSync } from "node:child_process";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AccessibilityInfo, Modal, Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { DatePicker } from "@/services/DatePicker";
import { ServicesContext } from "@/stores/services";

import { createMemoryFiles } from "./memoryFiles";
import { createMemoryEraser, storeWithCases } from "./memoryStore";

// As Metro compiles them, so that tests see the styles that a phone gets.
const stylesheet = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: "utf8", stdio: "pipe" },
);
setupAllComponents();

const STEP_MS = 100;

/** Lets time pass on Jest's fake clock: by default, enough for sliced work and the debounce. */
export async function settle(milliseconds = 500) {
  for (let passed = 0; passed < milliseconds; passed += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
    // iOS reports when a hidden modal has gone.
    const hidden = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => !props.visible);
    if (hidden && Platform.OS === "ios") await act(async () => hidden.props.onDismiss?.());
  }
}

/** Launches the whole app at `url`, on stand-in services, with the notice already accepted. */
export async function renderApp({ url = "/", cases = [], services: own = {} } = {}) {
  const store = own.store ?? storeWithCases(cases);
  const services = {
    store,
    files: createMemoryFiles(),
    eraser: createMemoryEraser(store),
    printer: { printAndShare: jest.fn(async () => {}) },
    DatePicker,
    ...own,
  };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  registerCSS(stylesheet, { inlineRem: 16 });
  renderRouter("./app", { initialUrl: url, wrapper });
  await settle();
  return services;
}

export async function tap(name, role = "button") {
  // A dialog comes after the screen that it covers.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

export async function typeIn(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** What a screen reader has been told to say so far in this test. */
export function announcements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  return [announceForAccessibility, announceForAccessibilityWithOptions].flatMap(({ mock }) =>
    mock.calls.map(([message]) => message),
  );
}
