import { screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { makeCase } from "../support/cases";
import { announcements, renderApp, tap, typeIn } from "../support/renderApp";

const cases = [
  makeCase({ title: "Canine pyometra", species: "Dog", symptoms: ["vomiting"] }),
  makeCase({ title: "Otitis", species: "Dog", status: "closed" }),
  makeCase({ title: "Blocked bladder", species: "Cat", status: "follow_up" }),
];

test("each Library row reads its title, species and status", async () => {
  await renderApp({ url: "/library", cases });
  for (const name of [/^Canine pyometra, Dog, Open/, /^Blocked bladder, Cat, Follow-up/]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

test("a filter chip says whether it is selected, and the new count is spoken", async () => {
  await renderApp({ url: "/library", cases });
  const chip = (name) => within(screen.getByLabelText("Species")).getByRole("radio", { name });
  expect(chip("All")).toBeChecked();
  expect(chip("Dog")).not.toBeChecked();
  await tap("Dog", "radio");
  expect(chip("All")).not.toBeChecked();
  expect(chip("Dog")).toBeChecked();
  expect(announcements().at(-1)).toBe("2 cases");
});

test("the number of search results is spoken, and so is finding none", async () => {
  await renderApp({ url: "/search", cases });
  await typeIn("Search cases", "vomiting");
  expect(announcements().at(-1)).toBe("1 case");
  await typeIn("Search cases", "laminitis");
  expect(announcements().at(-1)).toMatch(/^(No matching|0) cases/);
});

test("an editor section says whether it is open", async () => {
  await renderApp({ url: "/editor" });
  const section = () => screen.getByRole("button", { name: "Patient" });
  expect(section()).toBeCollapsed();
  await tap("Patient");
  expect(section()).toBeExpanded();
  // The iOS gesture button drops the expanded state, and speaks only a value.
  if (Platform.OS === "ios") expect(section()).toHaveAccessibilityValue({ text: /expanded/i });
});

test("a field's error is spoken, and read again with the field", async () => {
  await renderApp({ url: "/editor" });
  await tap("Save");
  expect(announcements()).toContain("Title is required");
  expect(screen.getByLabelText("Title")).toHaveProp("accessibilityHint", "Title is required");
});

test("a toast is spoken, for a failed save and for a good one", async () => {
  const { store } = await renderApp({ url: "/editor" });
  await typeIn("Title", "Colic");
  store.full = true;
  await tap("Save");
  expect(announcements()).toContain("Couldn't save — storage may be full");
  store.full = false;
  await tap("Save");
  expect(announcements()).toContain("Case saved");
});
