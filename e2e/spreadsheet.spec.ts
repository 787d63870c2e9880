import { expect, test } from "./app";

const FILE = `My rotations
Date;Patient;Species;Sex;Wt (lb);Dx;Owner;Ward
01/02/2026;Bella;Dog;FS;26;Pyometra;Okafor;Surgery
03/02/2026;Tom;Cat;litter;9,5;Abscess;Reid;Consults
Total;2`;

async function choose(app, contents) {
  await app.open("/import-csv");
  await app.pickFile("Choose a CSV file", "cases.csv", contents);
}

async function send(app, column, from, to) {
  await app.tap(`${column} goes to ${from}`);
  await app.radio(`Where does “${column}” go?`, to).click();
  await expect(app.button(`${column} goes to ${to}`)).toBeVisible();
}

const answerDayFirst = (app) => app.radio("Is the day or the month first?", "Day first").click();

test("a spreadsheet comes in once its columns and dates are checked", async ({ app, page }) => {
  await choose(app, FILE);
  await expect(app.text("Pyometra · Abscess")).toBeVisible();
  await expect(app.text("My rotations")).toBeVisible();
  await expect(app.button("Next")).toBeDisabled();
  await answerDayFirst(app);
  await send(app, "Owner", "History, as a labelled line", "Leave out");
  await app.tap("Next");

  await expect(page.getByText("Row 4 · Sex: litter")).toBeVisible();
  await expect(app.text("This row holds totals, not a case")).toBeVisible();
  await app.tap("Import");
  await app.tap("Done");
  await app.rows().filter({ hasText: "Pyometra" }).click();
  await expect(app.text("Seen 1 Feb 2026")).toBeVisible();
  await expect(app.text("Ward: Surgery")).toBeVisible();
  await expect(page.getByText("Female, spayed · 11.793 kg")).toBeVisible();
  await expect(page.getByText("Okafor")).toHaveCount(0);
});

test("importing the same file again adds nothing", async ({ app, page }) => {
  await choose(app, FILE);
  await answerDayFirst(app);
  for (const button of ["Next", "Import", "Done"]) await app.tap(button);
  await page.goto("/import-csv");
  await app.pickFile("Choose a CSV file", "again.csv", FILE);
  await answerDayFirst(app);
  for (const button of ["Next", "Import", "Done"]) await app.tap(button);
  await expect(app.rows()).toHaveCount(2);
});

test("a row too long for History is flagged, remapped, imported and undone", async ({ app }) => {
  const long = "word ".repeat(600);
  await choose(app, `Title,History,Letter\nColic,${long},${long}`);
  await app.tap("Next");
  await expect(app.text("1 row has too much text for History")).toBeVisible();
  await expect(app.button("Import")).toBeDisabled();
  await app.tap("Change columns");
  await send(app, "Letter", "History, as a labelled line", "Outcome");
  for (const button of ["Next", "Import"]) await app.tap(button);
  await expect(app.text("1 case added")).toBeVisible();
  for (const button of ["Undo import", "Done"]) await app.tap(button);
  await expect(app.heading("No cases yet")).toBeVisible();
});

test("a workbook or another encoding is refused with what to do", async ({ app, page }) => {
  await choose(app, "PK\x03\x04");
  await expect(app.heading("This is a workbook, not a CSV file")).toBeVisible();
  await app.pickFile("Choose another file", "old.csv", Buffer.from("Breed\nfrisé\n", "latin1"));
  await expect(page.getByRole("alert")).toContainText(/isn't UTF-8.*"CSV UTF-8"/);
});
