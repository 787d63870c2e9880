import { writtenCases } from "../dev/samples/written";
import { backupOf, expect, makeCase, test } from "./app";

const twoDogsAndACat = () => [
  makeCase({ title: "Otitis", species: "Dog" }),
  makeCase({ title: "Lameness", species: "Dog", status: "follow_up" }),
  makeCase({ title: "Abscess", species: "cat", status: "closed" }),
];

test("1. a fresh install shows the notice, then No cases yet", async ({ app, page }) => {
  await page.goto("/");
  await expect(page.getByText(/no diagnosis, treatment or dose advice/)).toBeVisible();
  await app.tap("Got it");
  await expect(app.heading("No cases yet")).toBeVisible();
  await page.reload();
  await expect(app.heading("No cases yet")).toBeVisible();
});

test("2. a new case comes first under Recent cases and in the Library", async ({ app }) => {
  await app.open();
  await app.tap("New case");
  await app.field("Title").fill("Canine pyometra");
  await app.radio("Status", "Open").click();
  await app.tap(/^Patient/);
  await app.field("Species").fill("Dog");
  await app.tap("Save");
  await expect(app.heading("Canine pyometra")).toBeVisible();
  await app.tap("Back");

  await expect(app.heading("Recent cases")).toBeVisible();
  await expect(app.rows()).toHaveText([/^Canine pyometraDogOpen/]);
  await app.tap("Library");
  await expect(app.text("1 case")).toBeVisible();
  await expect(app.rows()).toHaveText([/^Canine pyometraDogOpen/]);
});

test("3. saving with an empty title is blocked", async ({ app }) => {
  await app.open();
  await app.tap("New case");
  await app.tap("Save");
  await expect(app.text("Title is required")).toBeVisible();
  await expect(app.field("Title")).toBeFocused();
  await app.tap("Close");
  await expect(app.heading("No cases yet")).toBeVisible();
});

test("4. the Dog chip leaves two of three cases", async ({ app }) => {
  await app.open("/library", { cases: twoDogsAndACat() });
  await expect(app.rows()).toHaveCount(3);
  await app.radio("Species", "Dog").click();
  await expect(app.rows()).toHaveCount(2);
  await expect(app.text("2 cases")).toBeVisible();
});

test("5. vomiting finds emesis, highlighted under Exam findings", async ({ app }) => {
  await app.open("/", {
    cases: [makeCase({ title: "Off colour", examFindings: "emesis twice daily" })],
  });
  await app.tap("Search");
  await app.searchBox().fill("vomiting");
  await expect(app.rows()).toHaveText([/Off colour.*Exam findingsemesis twice daily/]);
  await expect(app.text("emesis")).toHaveCSS("background-color", "rgb(205, 235, 239)");
});

test("6. a diagnosis ranks above a mention in the history", async ({ app }) => {
  const cases = [
    makeCase({ title: "Case A", diagnoses: ["hypothyroidism"] }),
    makeCase({ title: "Case B", history: "Littermate has hypothyroidism" }),
  ];
  await app.open("/search", { cases });
  await app.searchBox().fill("hypothyroidism");
  await expect.poll(app.rowTitles).toEqual(["Case A", "Case B"]);
});

test("7. Find similar is prefilled and leaves out the case itself", async ({ app }) => {
  const shared = { diagnoses: ["Pyometra"], symptoms: ["Lethargy"] };
  const cases = [
    makeCase({ title: "Earlier bitch", ...shared }),
    makeCase({ title: "Tonight", ...shared, examFindings: "Purulent vulval discharge" }),
  ];
  await app.open("/", { cases });
  await app.tap(/^Tonight/);
  await app.tap("Find similar");
  await expect(app.searchBox()).toHaveValue(/pyometra.*lethargy.*(purulent|vulval)/i);
  await expect.poll(app.rowTitles).toEqual(["Earlier bitch"]);
});

test("8. export, delete all and import bring ten cases back identical", async ({ app }) => {
  const cases = writtenCases(new Date()).slice(0, 10);
  await app.open("/settings", { cases });
  const backup = await app.download(/^Export backup/);
  expect(backup.name).toMatch(/\d{4}-\d\d-\d\d\.json$/);

  await app.tap(/^Delete all data/);
  await expect(app.button("Delete everything")).toBeDisabled();
  await app.field(/DELETE/).fill("DELETE");
  await app.tap("Delete everything");
  await expect(app.heading("No cases yet")).toBeVisible();

  await app.pickFile("Import backup", backup.name, backup.text);
  await app.tap("Import");
  await app.tap("Done");
  await expect(app.text("10 cases on this device")).toBeVisible();
  await app.tap("Settings");
  expect(JSON.parse((await app.download(/^Export backup/)).text).cases).toEqual(cases);
});

test("9. Keep newer keeps the local version of a conflict", async ({ app, page }) => {
  const local = makeCase({ title: "Local version", updatedAt: "2026-05-01T00:00:00.000Z" });
  const older = { ...local, title: "Older version", updatedAt: "2026-04-01T00:00:00.000Z" };
  await app.open("/settings", { cases: [local] });
  await app.pickFile(/^Import backup/, "backup.json", backupOf([older]));
  await expect(page.getByRole("radio", { name: /^Keep newer/ })).toBeChecked();
  await app.tap("Import");
  await expect(page.getByRole("alert")).toContainText("1 conflict kept local");
  await page.goto("/");
  await expect.poll(app.rowTitles).toEqual(["Local version"]);
});

test("10. a text file is refused and no data changes", async ({ app, page }) => {
  await app.open("/settings", { cases: twoDogsAndACat() });
  await app.pickFile(/^Import backup/, "shopping.txt", "milk, eggs");
  await expect(app.text("This file isn't a case backup")).toBeVisible();
  await page.goto("/");
  await expect.poll(app.rowTitles).toEqual(["Abscess", "Lameness", "Otitis"]);
});

test("11. an edit saves in airplane mode", async ({ app, page, context }) => {
  await app.open("/", { cases: [makeCase({ title: "Colic" })] });
  await app.tap(/^Colic/);
  await app.tap("Edit");
  await app.field("Title").fill("Spasmodic colic");
  await context.setOffline(true);
  await app.tap("Save");
  await expect(app.heading("Spasmodic colic")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText("Case saved");
  await expect(page.getByText(/network|offline|error/i)).toHaveCount(0);
});

test("12. Library rows read title, species and status, and chips their state", async ({ app }) => {
  await app.open("/library", { cases: twoDogsAndACat() });
  for (const name of [/^Otitis, Dog, Open/, /^Lameness, Dog, Follow-up/, /^Abscess, cat, Closed/]) {
    await expect(app.button(name)).toBeVisible();
  }
  await expect(app.radio("Species", "All")).toBeChecked();
  await expect(app.radio("Status", "Closed")).not.toBeChecked();
  await app.radio("Status", "Closed").click();
  await expect(app.radio("Status", "Closed")).toBeChecked();
  await expect(app.radio("Status", "All")).not.toBeChecked();
});
