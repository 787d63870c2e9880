import { expect, makeCase, test } from "./app";

const colic = makeCase({ title: "Spasmodic colic", history: "Rolling since dawn" });
const cases = [colic];
const deleteColic = (notebook) => notebook.deleteCase(colic.id);

test("a deleted case can be read and restored", async ({ app }) => {
  await app.open("/deleted", { cases, prepare: deleteColic });
  await app.tap(/^Spasmodic colic.*30 days left/);
  await expect(app.text("Rolling since dawn")).toBeVisible();
  await app.tap("Restore case");
  await expect(app.heading("No deleted cases")).toBeVisible();
  await app.tap("Back");
  await expect(app.rows()).toHaveText([/Spasmodic colic/]);
});

test("Recently deleted can be emptied, after a question", async ({ app }) => {
  await app.open("/deleted", { cases, prepare: deleteColic });
  await app.tap("Empty now");
  await app.tap("Empty");
  await expect(app.heading("No deleted cases")).toBeVisible();
  await expect(app.button("Empty now")).toBeHidden();
});

test("an earlier version can be read and restored", async ({ app }) => {
  const prepare = (notebook) => notebook.saveCase(colic.id, { ...colic, history: "Typed over" });
  await app.open(`/case/${colic.id}`, { cases, prepare });
  await app.tap("More actions");
  await app.tap("Earlier versions");
  await app.tap(/Differs from the case now in: History/);
  await app.tap("Restore this version");
  await expect(app.button("Find similar")).toBeVisible();
  await expect(app.text("Rolling since dawn")).toBeVisible();
});

test("a link to a version that is not kept says so", async ({ app }) => {
  await app.open("/case/ids/version?keptAt=never", { cases });
  await expect(app.heading("This version is no longer kept")).toBeVisible();
});

test("a damaged record is reported, and its text can be saved", async ({ app }) => {
  const [key, text] = [`case:${makeCase().id}`, '{"title":"Half a ca'];
  await app.open("/", { cases, entries: [[key, text]] });
  await expect(app.text("1 damaged record was set aside")).toBeVisible();
  await expect(app.rows()).toHaveCount(1);
  expect(JSON.parse((await app.download("Save the text")).text)).toEqual([{ key, text }]);
  await app.tap("Discard");
  await app.button("Discard", app.dialog("Discard the damaged text?")).click();
  await expect(app.text("1 damaged record was set aside")).toBeHidden();
});

test("a notebook from a newer version asks for an update", async ({ app }) => {
  await app.open("/", { cases, entries: [["settings", '{"schemaVersion":2}']] });
  await expect(app.heading("Update Caseburrow")).toBeVisible();
});

test("Delete all needs the typed word, and takes deleted cases with it", async ({ app }) => {
  await app.open("/settings", { cases: [colic, makeCase()], prepare: deleteColic });
  await app.tap(/^Delete all data/);
  await expect(app.text("Check that your backup file really arrived")).toBeVisible();
  await app.field("Type DELETE to confirm").fill("DELET");
  await expect(app.button("Delete everything")).toBeDisabled();
  await app.field("Type DELETE to confirm").fill("DELETE");
  await app.tap("Delete everything");
  await expect(app.heading("No cases yet")).toBeVisible();
  await app.tap("Settings");
  await app.tap(/^Recently deleted/);
  await expect(app.heading("No deleted cases")).toBeVisible();
});
