import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { AppState, DeviceEventEmitter, Modal, NativeModules, Platform } from "react-native";

import { dayOf } from "@/core/case/day";
import { palettes } from "@/theme/tokens";

import { makeCase } from "../support/cases";
import { renderApp, settle, tap, typeIn } from "../support/renderApp";

const record = makeCase({ title: "Colic", dateSeen: "2025-03-10" });
const openEditor = () => renderApp({ url: `/editor?id=${record.id}`, cases: [record] });
const saved = (store) => JSON.parse(store.getString(`case:${record.id}`));
const endOfToday = () => new Date(new Date().setHours(23, 59, 59, 999));

test.each(["inactive", "background"])(
  "the draft is written when the app goes %s",
  async (state) => {
    const { store } = await openEditor();
    await typeIn("Title", "Sand colic");
    expect(store.getString("draft")).toBeUndefined();
    const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
    act(() => listeners.forEach(([, listener]) => listener(state)));
    expect(store.getString("draft")).toContain("Sand colic");
  },
);

test("text has the app's font and size, and its colour follows dark mode", async () => {
  await renderApp({ cases: [record] });
  const look = (scheme) => ({
    color: palettes[scheme].heading.toLowerCase(),
    fontFamily: "Tajawal_700Bold",
    fontSize: 16,
  });
  expect(screen.getByText("Colic")).toHaveStyle(look("light"));
  act(() => colorScheme.set("dark"));
  expect(screen.getByText("Colic")).toHaveStyle(look("dark"));
});

if (Platform.OS === "ios") {
  test("the calendar opens in the form, ends today, and stays open while the year is changed", async () => {
    const { store } = await openEditor();
    await tap(/^Date seen/);
    const calendar = () => screen.UNSAFE_getByType(DateTimePicker);
    expect(calendar().props).toMatchObject({
      display: "inline",
      value: new Date(2025, 2, 10),
      maximumDate: endOfToday(),
    });
    fireEvent(calendar(), "valueChange", {}, new Date(2024, 2, 10));
    fireEvent(calendar(), "valueChange", {}, new Date(2024, 2, 5, 23, 30));
    await tap("Save");
    expect(saved(store).dateSeen).toBe("2024-03-05");
  });

  test("today can be chosen for an empty date", async () => {
    const { store } = await openEditor();
    await tap("Clear Date seen");
    await tap(/^Date seen/);
    await tap("Save");
    expect(saved(store).dateSeen).toBe(dayOf(new Date()));
  });

  test('swiping back from unsaved changes asks "Discard changes?"', async () => {
    await openEditor();
    await typeIn("Title", "Sand colic");
    const editor = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
    expect(editor.props.preventNativeDismiss).toBe(true);
    fireEvent(editor, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
    await settle();
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
}

if (Platform.OS === "android") {
  const openDialog = NativeModules.RNCDatePicker.open;

  async function pressBack() {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
    await settle();
  }

  test("the calendar opens once as a dialog, ends today, and sets the day chosen", async () => {
    let answer;
    openDialog.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const { store } = await openEditor();
    await tap(/^Date seen/);
    await typeIn("Title", "Sand colic");
    answer({ action: "dateSetAction", timestamp: new Date(2024, 2, 5, 23, 30).getTime() });
    await settle();
    await tap("Save");
    expect(openDialog.mock.calls).toMatchObject([
      [{ value: new Date(2025, 2, 10).getTime(), maximumDate: endOfToday().getTime() }],
    ]);
    expect(saved(store).dateSeen).toBe("2024-03-05");
  });

  test("a cancelled calendar leaves an empty date empty", async () => {
    openDialog.mockResolvedValue({ action: "dismissedAction" });
    await openEditor();
    await tap("Clear Date seen");
    await tap(/^Date seen/);
    expect(openDialog).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button", { name: "Date seen, No date" })).toBeCollapsed();
  });

  test('back asks "Discard changes?", and a second back returns to the form', async () => {
    const { store } = await openEditor();
    await typeIn("Title", "Sand colic");
    await pressBack();
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    await settle();
    expect(screen.queryByText("Discard changes?")).toBeNull();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sand colic");
    await pressBack();
    await tap("Discard");
    expect(screen).toHavePathname("/");
    expect(saved(store).title).toBe("Colic");
  });
}
