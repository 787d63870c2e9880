import { formOf } from "@/core/case/form";

import { backupOf } from "./app";

/**
 * Every screen, sheet and dialog, in legs that can run side by side. Each leg calls `stop` wherever
 * there is something new to check. The first two cases must be alike, and the first one full.
 */
export const TOUR = {
  async "first launch"({ app, page, stop }) {
    await page.goto("/");
    await stop("notice", app.button("Got it"));
    await app.tap("Got it");
    await stop("empty Home", app.heading("No cases yet"));
    const empty = {
      "/library": "No cases yet",
      "/study": "Nothing to study yet",
      "/caseload": "No cases in this period",
      "/deleted": "No deleted cases",
      "/case/gone": "This case isn't here",
    };
    for (const [path, title] of Object.entries(empty)) {
      await page.goto(path);
      await stop(path, app.heading(title));
    }
    await app.open("/", { entries: [["settings", '{"schemaVersion":99}']] });
    await stop("newer store", app.heading("Update Caseburrow"));
  },

  async "Home and the Library"({ app, page, cases, stop }) {
    const prepare = (notebook) => notebook.saveDraft(null, formOf(cases[0]));
    const entries = [
      ["case:broken", "{"],
      ["unexported", '{"changes":25,"dismissed":0}'],
    ];
    await app.open("/", { cases, prepare, entries });
    await app.button("Not now").waitFor();
    await stop("Home", app.button("Save the text"));
    await app.tap("Discard draft");
    await stop("discard a draft", app.dialog("Discard this draft?"));
    await app.tap("Cancel");
    await app.tap("New case");
    await stop("draft in the way", app.heading("Replace your draft?"));
    await app.tap("Close");
    await app.tap("Library");
    await stop("Library", app.radio("Status", "All"));
    await app.tap(/change sort order/);
    await stop("sort", app.dialog("Sort by"));
    await app.tap("Close");
    await app.tap("Filter by tag or date");
    await app.tap(/^Seen until/);
    await stop("more filters", app.button(/^Show \d/));
    await page.locator("input[type=date]").press("Enter");
    await app.tap("Close");
    await stop("filtered Library", app.button(/^Remove Until/));
  },

  async "a case and its history"({ app, cases, stop }) {
    const prepare = (notebook) => notebook.setStatus(cases[0].id, "follow_up");
    await app.open(`/case/${cases[0].id}?from=new`, { cases, prepare });
    await stop("case", app.button("Find similar"));
    await app.tap("Change status");
    await stop("status", app.dialog("Change status"));
    await app.tap("Close");
    await app.tap("More actions");
    await stop("case menu", app.dialog("More actions"));
    await app.tap("Earlier versions");
    await stop("earlier versions", app.button(/^Replaced/));
    await app.tap(/^Replaced/);
    await stop("an earlier version", app.button("Restore this version"));
    await app.tap("Back");
    await app.tap("Back");
    await app.tap("More actions");
    await app.tap("Delete");
    await stop("delete", app.dialog("Delete this case?"));
    await app.tap("Delete");
    await stop("toast", app.button("Undo"));
    await app.tap("Settings");
    await app.tap(/^Recently deleted/);
    await stop("recently deleted", app.rows());
  },

  async recovery({ app, page, cases, stop }) {
    await app.open("/", { cases });
    await app.button(/^\d+ Closed/).waitFor();
    // Any fault while drawing will do.
    await page.evaluate(() => (Date.parse = undefined));
    await app.tap("Library");
    await stop("recovery", app.heading("Something went wrong"));
  },

  async "the editor"({ app, cases, stop }) {
    await app.open(`/editor?id=${cases[0].id}`, { cases });
    await app.field("Title").fill("");
    await app.tap("Save");
    await stop("an error", app.text("Title is required"));
    for (const name of [
      "Follow-up",
      "Plan",
      "Assessment",
      "Diagnostics",
      "Presentation",
      "Patient",
    ]) {
      await app.tap(new RegExp(`^${name} `));
    }
    await app.field("Symptoms").fill("c");
    await stop("every section", app.button(/^Use /));
    await app.tap("Close");
    await stop("discard changes", app.dialog("Discard changes?"));
  },

  async "Search and Compare"({ app, page, cases, stop }) {
    await app.open("/search", { cases });
    await stop("first search", app.heading("Find a case"));
    await app.searchBox().fill("vomiting");
    await page.keyboard.press("Enter");
    await stop("results", app.rows());
    await app.searchBox().fill("zzzz");
    await stop("no results", app.heading("No matching cases"));
    await app.tap("Clear search");
    await stop("recent searches", app.heading("Recent searches"));
    await page.goto(`/search?similarTo=${cases[0].id}`);
    await stop("Find similar", app.rows());
    await page.goto(`/compare?left=${cases[0].id}&right=${cases[1].id}`);
    await stop("Compare", app.heading("Symptoms"));
  },

  async "Study and Caseload"({ app, page, cases, stop }) {
    await app.open("/study", { cases: cases.slice(0, 1) });
    await stop("Study", app.button("Study 1 case"));
    await app.tap("Study 1 case");
    await app.tap("Show results");
    await stop("a case to recall", app.button("Hide results"));
    await app.tap("Show my notes");
    await stop("its notes", app.button("I forgot"));
    await app.tap("I forgot");
    await stop("round finished", app.button("Done"));
    await app.open("/study/lessons", { cases });
    await stop("lessons", app.button(/\d{4}$/));
    await page.goto("/caseload");
    await stop("Caseload", app.heading("Species"));
  },

  async Settings({ app, page, cases, stop }) {
    const prepare = (notebook) => notebook.saveSynonymGroup(null, cases[0].symptoms.slice(0, 20));
    await app.open("/settings", { cases, prepare });
    await stop("Settings", app.button(/^View notice/));
    await app.tap(/^Delete all data/);
    await stop("delete all", app.dialog("Delete all data?"));
    await page.goto("/synonyms");
    await stop("synonyms", app.button("Add group"));
    await app.tap(/^Edit group/);
    await stop("a synonym group", app.field("Terms"));
    await page.goto("/rename");
    await stop("species and tags", app.button(/^Rename/));
    await app.tap(/^Rename Dog,/);
    await stop("rename", app.field("New name"));
  },

  async imports({ app, cases, stop }) {
    await app.open("/settings", { cases: cases.slice(1, 3) });
    await app.pickFile(/^Import backup/, "notes.txt", "hello");
    await stop("a refused file", app.button("Choose another file"));
    const incoming = [cases[0], { ...cases[1], title: "Changed" }, { ...cases[2], weightKg: -1 }];
    await app.pickFile(
      "Choose another file",
      "caseburrow-backup-2026-06-01.json",
      backupOf(incoming),
    );
    await stop("preview", app.button("Import"));
    await app.tap("Import");
    await stop("result", app.button("Undo import"));
  },

  async "spreadsheets in and out"({ app, page, cases, stop }) {
    await app.open("/import-csv", { cases });
    await stop("choose a CSV", app.heading("Bring your cases in"));
    await app.pickFile("Choose a CSV file", "cases.xlsx", "PK\x03\x04");
    await stop("refused CSV", app.button("Choose another file"));
    const csv = `My log\nDate,Sex,Weight,Dx,${"W".repeat(90)}\n01/02/2026,litter,4,Colic,x\n,,,Long,${"W".repeat(5000)}`;
    await app.pickFile("Choose another file", "cases.csv", csv);
    await stop("CSV columns", app.heading("Where each column goes"));
    await app.radio("Is the day or the month first?", "Day first").click();
    await app.tap("Dx goes to Diagnoses");
    await stop("a column's field", app.dialog("Where does “Dx” go?"));
    await app.radio("Where does “Dx” go?", "Title").click();
    await app.tap("Next");
    await stop("CSV preview", app.button("Change columns"));
    await app.tap(/^See the first case/);
    await stop("first case of a CSV", app.dialog("Preview"));
    await page.goto("/case-log?from=2000-01-01&status=open");
    await stop("case log", app.heading("Preview"));
    for (const choice of ["Dates", "Columns"]) {
      await app.tap(new RegExp(`^${choice}`));
      await stop(`case log ${choice}`, app.dialog(choice));
      await app.tap("Done");
    }
  },
};
