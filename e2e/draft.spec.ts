import { formOf } from "@/core/case/form";

import { expect, makeCase, test } from "./app";

test("typing is autosaved, survives a kill, and resumes from Home", async ({ app, page }) => {
  await app.open("/editor");
  await app.field("Title").fill("Half written");
  await app.tap(/^Presentation/);
  await app.field("Symptoms").fill("head til");
  await expect(app.text("Draft saved")).toBeVisible();

  await page.goto("/");
  await app.tap("Resume draft");
  await expect(app.field("Title")).toHaveValue("Half written");
  await app.tap("Save");
  await expect(app.heading("Half written")).toBeVisible();
  await expect(app.text("head til")).toBeVisible();
  await app.tap("Back");
  await expect(app.heading("Recent cases")).toBeVisible();
  await expect(app.button("Resume draft")).toHaveCount(0);
});

test("leaving with changes asks, and Discard leaves nothing behind", async ({ app }) => {
  await app.open();
  await app.tap("New case");
  await app.field("Title").fill("Never mind");
  await expect(app.text("Draft saved")).toBeVisible();
  await app.tap("Close");
  await expect(app.dialog("Discard changes?")).toBeVisible();
  await app.tap("Keep editing");
  await expect(app.field("Title")).toHaveValue("Never mind");
  await app.tap("Close");
  await app.tap("Discard");
  await expect(app.heading("No cases yet")).toBeVisible();
  await expect(app.button("Resume draft")).toHaveCount(0);
});

test("a kept draft is not replaced by another edit without asking", async ({ app }) => {
  await app.open("/", { cases: [makeCase({ title: "Old case" })] });
  await app.tap("New case");
  await app.field("Title").fill("In the middle");
  await app.tap("Close");
  await app.tap("Keep draft");

  await app.tap(/^Old case/);
  await app.tap("Edit");
  await expect(app.heading("Replace your draft?")).toBeVisible();
  await expect(app.text("In the middle · just now")).toBeVisible();
  await app.tap("Discard it and continue");
  await expect(app.field("Title")).toHaveValue("Old case");
});

test("a draft whose case has changed says so, and saving keeps both", async ({ app }) => {
  const record = makeCase({ title: "Original" });
  const prepare = (notebook) =>
    notebook.saveDraft(record.id, { ...formOf(record), title: "Drafted" });
  await app.open(`/case/${record.id}`, { cases: [record], prepare });
  await app.tap("Change status");
  await app.radio("Change status", "Closed").click();
  await app.tap("Back");
  await app.tap("Resume draft");
  await expect(app.text("This case has changed since the draft")).toBeVisible();
  await app.tap("Save");
  await expect(app.heading("Drafted")).toBeVisible();
  await app.tap("More actions");
  await app.tap("Earlier versions");
  await expect(app.button(/^Replaced .*Title, Status/)).toBeVisible();
});

test("a draft whose case was deleted brings it back", async ({ app }) => {
  const record = makeCase({ title: "Original" });
  function prepare(notebook) {
    notebook.saveDraft(record.id, { ...formOf(record), title: "Drafted" });
    notebook.deleteCase(record.id);
  }
  await app.open("/", { cases: [record], prepare });
  await app.tap("Resume draft");
  await expect(app.text("This case was deleted")).toBeVisible();
  await app.tap("Save");
  await app.tap("Back");
  await expect.poll(app.rowTitles).toEqual(["Drafted"]);
});

test("Discard also removes a draft that was autosaved behind the question", async ({ app }) => {
  await app.open("/editor");
  await app.field("Title").fill("Oops");
  await app.tap("Close");
  await expect(app.text("Draft saved")).toBeVisible();
  await app.tap("Discard");
  await expect(app.heading("No cases yet")).toBeVisible();
  await expect(app.button("Resume draft")).toHaveCount(0);
});

test("saving another case's draft leaves the way back to the case being read", async ({ app }) => {
  const [drafted, read] = [makeCase({ title: "Pyometra" }), makeCase({ title: "Colic" })];
  const prepare = (notebook) => notebook.saveDraft(drafted.id, { ...formOf(drafted), age: "8 y" });
  await app.open(`/case/${read.id}`, { cases: [drafted, read], prepare });
  await app.tap("Edit");
  await app.tap("Resume draft");
  await app.tap("Save");
  await expect(app.heading("Pyometra")).toBeVisible();
  await app.tap("Back");
  await expect(app.heading("Colic")).toBeVisible();
});
