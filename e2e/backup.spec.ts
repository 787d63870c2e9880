import { backupText } from "../test/support/notebooks";
import { expect, makeCase, test } from "./app";

const IMPORT = /^Import backup/;
const [stays, goes, same] = ["Stays", "Goes", "Same"].map((title) => makeCase({ title }));
const cases = [stays, goes, same];
const mixed = backupText([
  { ...stays, title: "Older", updatedAt: "2025-01-01T00:00:00Z" },
  { ...goes, title: "Newer", updatedAt: "2026-02-01T00:00:00+01:00" },
  same,
  makeCase({ title: "Fresh" }),
  makeCase({ title: "Laminitis", weightKg: 5200 }),
]);

test("the preview accounts for every case, and Undo takes the import back", async ({ app }) => {
  await app.open("/settings", { cases });
  await app.pickFile(IMPORT, "old-phone.json", `\uFEFF${mixed}`);
  for (const line of [
    "5 cases",
    "1 stays as it is here, 1 is replaced, 1 is identical",
    "Adds 3 copies, with “(imported)” in the title",
    "Case 5 · Laminitis",
    "Weight must be between 0 and 2,000 kg",
  ]) {
    await expect(app.text(line)).toBeVisible();
  }

  await app.tap("Import");
  await expect(
    app.text("1 case added, 1 conflict replaced, 1 conflict kept local, 1 already here, 1 skipped"),
  ).toBeVisible();
  await app.tap("Undo import");
  await expect(app.heading("Import undone")).toBeVisible();
  await app.tap("Done");
  await expect(app.rows()).toHaveText([/Same/, /Goes/, /Stays/]);
});

test("Keep both adds each conflict as a marked copy", async ({ app, page }) => {
  await app.open("/settings", { cases });
  await app.pickFile(IMPORT, "no-extension", mixed);
  await expect(page.getByRole("radio", { name: "Keep newer" })).toBeChecked();
  await page.getByRole("radio", { name: "Keep both" }).click();
  await app.tap("Import");
  await app.tap("Done");
  await expect(app.rows()).toHaveCount(7);
  const copies = (await app.rowTitles()).filter((title) => title.endsWith("(imported)"));
  expect(copies.sort()).toEqual(["Newer (imported)", "Older (imported)", "Same (imported)"]);
});

test("each refusal names its cause and changes nothing", async ({ app, page }) => {
  const notABackup = "This file isn't a case backup";
  await app.open("/import", { cases });
  for (const [contents, title, cause] of [
    [mixed.slice(0, -40), notABackup, /cut off/],
    [Buffer.from(`\uFEFF${mixed}`, "utf16le"), notABackup, /isn't UTF-8/],
    ['{"format":"recipes"}', notABackup, /JSON of another kind/],
    [backupText([], { schemaVersion: 2 }), /from a newer version/, /Update the app/],
  ]) {
    await app.pickFile(/^Choose (a|another) file/, "backup.json", contents);
    await expect(app.text(cause)).toBeVisible();
    await expect(app.heading(title)).toBeVisible();
  }
  await page.goto("/");
  await expect(app.rows()).toHaveText([/Same/, /Goes/, /Stays/]);
});

test.describe("after many changes", () => {
  const prepare = (notebook) => {
    for (let saves = 0; saves < 20; saves += 1) notebook.saveCase(null, same);
  };
  const REMINDER = "20 changes have not been exported";

  test("Home offers an export, and never says backed up", async ({ app }) => {
    await app.open("/", { prepare });
    await expect(app.text(REMINDER)).toBeVisible();
    const { name, text } = await app.download("Export backup");
    expect(name).toMatch(/^caseburrow-backup-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(text).cases).toHaveLength(20);
    await expect(app.text(REMINDER)).toBeHidden();
    await expect(app.text(/backed up/i)).toBeHidden();
  });

  test("the reminder can be put away", async ({ app }) => {
    await app.open("/", { prepare });
    await app.tap("Not now");
    await expect(app.text(REMINDER)).toBeHidden();
  });
});
