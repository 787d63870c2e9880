import { screen } from "@testing-library/react-native";

import { writtenCases } from "../../dev/samples/written";
import { createMemoryStore } from "../support/memoryStore";
import { controlFaults } from "../support/nativeControls";
import { renderApp, tap, typeIn } from "../support/renderApp";

const cases = writtenCases(new Date()).slice(0, 3);
const caseUrl = `/case/${cases[0].id}`;

function expectSound(heading) {
  expect(screen.getAllByRole("heading", { name: heading })).not.toHaveLength(0);
  expect(controlFaults()).toEqual([]);
}

async function tapFor(button, heading) {
  await tap(button);
  expectSound(heading);
}

describe("every control has a name, a role, its state and a 44 pt target", () => {
  test.each([
    ["/", "Recent cases"],
    ["/caseload", "Caseload"],
    ["/case-log", "Case log"],
    ["/study/lessons", /Lessons/],
    ["/notice", "Caseburrow"],
    ["/case/gone", "This case isn't here"],
    ["/nowhere", "Nothing here"],
  ])("at %s", async (url, heading) => {
    await renderApp({ url, cases });
    expectSound(heading);
  });

  test("on first launch", async () => {
    await renderApp({ services: { store: createMemoryStore() } });
    expectSound("Caseburrow");
    await tapFor("Got it", "No cases yet");
  });

  test("after a screen has failed to draw", async () => {
    const logged = jest.spyOn(console, "error").mockImplementation();
    const DatePicker = () => {
      throw new Error("Couldn't draw");
    };
    await renderApp({ url: "/editor", services: { DatePicker } });
    await tap(/^Date seen/);
    logged.mockRestore();
    expect(screen.getByRole("button", { name: "Export backup" })).toBeOnTheScreen();
    expect(controlFaults()).toEqual([]);
  });

  test("in the Library and its sheets", async () => {
    await renderApp({ url: "/library", cases });
    expectSound("Library");
    await tapFor(/change sort order/, "Sort by");
    await tap("Close");
    await tapFor(/^Filter/, /^Filter/);
  });

  test("in every section of the editor, and around a draft", async () => {
    await renderApp({ url: `/editor?id=${cases[0].id}`, cases });
    for (const section of [
      "Patient",
      "Presentation",
      "Diagnostics",
      "Assessment",
      "Plan",
      "Follow-up",
    ]) {
      await tap(section);
    }
    await typeIn("Lessons learned", "Scan sooner");
    expectSound("Edit case");
    await tapFor("Close", "Discard changes?");
    await tapFor("Keep draft", "Recent cases");
    await tapFor("New case", "Replace your draft?");
  });

  test("on a case and its earlier versions", async () => {
    await renderApp({ url: caseUrl, cases });
    expectSound("Case");
    await tapFor("Change status", "Change status");
    await tap("Closed", "radio");
    await tapFor("More actions", "More actions");
    await tapFor("Share as PDF", "Show the patient's name?");
    await tap("Close");
    await tap("More actions");
    await tapFor("Earlier versions", "Earlier versions");
    await tapFor(/Replaced/, "Earlier version");
  });

  test("when deleting a case and finding it again", async () => {
    await renderApp({ url: caseUrl, cases });
    await tap("More actions");
    await tapFor("Delete", "Delete this case?");
    await tapFor("Delete", "Recent cases");
    await tap("Settings");
    await tapFor("Recently deleted", "Recently deleted");
    await tapFor(/pyometra/, "Deleted case");
  });

  test("in Search, Find similar and Compare", async () => {
    await renderApp({ url: "/search", cases });
    expectSound("Find a case");
    await typeIn("Search cases", "vomiting");
    expect(controlFaults()).toEqual([]);
    await tap(/pyometra/);
    await tap("Find similar");
    expect(controlFaults()).toEqual([]);
    await tapFor(/^Compare with/, "Compare");
  });

  test("through a round of Study", async () => {
    await renderApp({ url: "/study", cases: cases.slice(0, 1) });
    expectSound("Study");
    await tapFor("Study 1 case", "Study");
    await tapFor("Show my notes", "Your notes");
    await tapFor("I remembered", "Round finished");
  });

  test("in Settings and its dialogs", async () => {
    await renderApp({ url: "/settings", cases });
    await tapFor("Delete all data", "Delete all data?");
    await tap("Cancel");
    await tapFor("Species and tags", "Species and tags");
    await tapFor(/^Rename Dog/, "Rename Dog");
  });

  test("in synonyms", async () => {
    await renderApp({ url: "/synonyms" });
    expectSound("Synonyms");
    await tapFor(/^(Add|New) /, /group/);
  });

  test("through the import of a backup", async () => {
    const { files } = await renderApp({ url: "/import", cases: cases.slice(0, 1) });
    const changed = cases.map((record) => ({ ...record, outcome: "Well" }));
    const backup = { format: "case-notebook-backup", schemaVersion: 1, cases: [...changed, {}] };
    expectSound("Import backup");
    files.offer("notes.txt", "Buy hay");
    await tapFor("Choose a file", "This file isn't a case backup");
    files.offer("backup.json", JSON.stringify(backup));
    await tapFor("Choose another file", "For the conflict");
    await tapFor("Import", "Import finished");
  });

  test("through the import of a spreadsheet", async () => {
    const { files } = await renderApp({ url: "/import-csv" });
    expect(controlFaults()).toEqual([]);
    files.offer("log.csv", "Title,Species,Date\nColic,Horse,03/04/2025\n");
    await tap("Choose a CSV file");
    await tapFor(/^Species/, /Where does/);
    await tap("Close");
    await tap(/^Day/, "radio");
    await tap("Next");
    expect(controlFaults()).toEqual([]);
    await tapFor("Import", "Import finished");
  });
});
